import { createBackupFixture } from '../../../test/backup-fixture';
import { hashSource } from '../../../test/fakes/byte-source';

it('refuses to hash without location access', async () => {
  const { library, mediaLibrary } = await createBackupFixture({ platform: 'android' });
  const asset = mediaLibrary.addAsset();
  mediaLibrary.setCanReadOriginals(false);
  await library.scan();

  const result = library.hashAssets([asset.id], new AbortController().signal);

  await expect(result).rejects.toThrow('canReadOriginals');
});

it('discards the hashes of a photo that was edited while it was hashed', async () => {
  const { library, mediaLibrary, scanAndBackUp, listCloudFiles } = await createBackupFixture({
    platform: 'android',
  });
  const { id } = mediaLibrary.addAsset();
  const hashContent = () => hashSource(mediaLibrary.requireAsset(id).resources[0].content);
  jest.spyOn(mediaLibrary, 'hashResource').mockImplementationOnce(async () => {
    const digestBeforeEdit = await hashContent();
    mediaLibrary.editAsset(id);
    await library.scan();
    return digestBeforeEdit;
  });

  await scanAndBackUp();

  expect(listCloudFiles()).toMatchObject([await hashContent()]);
});

it('stops after the batch in which maxDurationMs passes', async () => {
  const { library, mediaLibrary } = await createBackupFixture();
  const assetIds = mediaLibrary.addAssets(17).map(({ id }) => id);
  await library.scan();

  const { attemptedIds } = await library.hashAssets(assetIds, new AbortController().signal, 0);

  expect(attemptedIds).toEqual(assetIds.slice(0, 16));
});
