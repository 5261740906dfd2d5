import { createBackupFixture } from '../../../test/backup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { runBeforeResponse } from '../../../test/request-spies';

describe('resources', () => {
  it('stores every file of an edited Live Photo', async () => {
    const { mediaLibrary, scanAndBackUp, listCloudNames } = await createBackupFixture();
    mediaLibrary.editAsset(mediaLibrary.addLivePhoto({ fileName: 'A.HEIC' }).id);

    await scanAndBackUp();

    expect(listCloudNames()).toEqual(['A-edited.HEIC', 'A.AAE', 'A.HEIC', 'A.MOV']);
  });

  it.each(['live_video', 'edited'])('does not verify a photo whose %s file fails', async (role) => {
    const { mediaLibrary, httpClient, scanAndBackUp, listCloudNames, getStatus } =
      await createBackupFixture();
    const extraResources = [{ role, fileName: 'A.BIN', content: createByteSource(role) }];
    mediaLibrary.addAsset({ fileName: 'A.HEIC', extraResources });
    runBeforeResponse(httpClient, /direct/, () =>
      httpClient.interceptRequests(/direct/, respondWithError(500, 'internal_error')),
    );

    await scanAndBackUp();

    expect(listCloudNames()).toEqual(['A.HEIC']);
    expect(getStatus()).toMatchObject({ state: 'incomplete', verifiedCount: 0 });
  });

  it('takes verified away from a photo as soon as a scan finds it edited', async () => {
    const { library, mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
    const asset = mediaLibrary.addAsset();
    await scanAndBackUp();

    mediaLibrary.editAsset(asset.id);
    await library.scan();

    expect(await listItems('verified')).toEqual([]);
  });

  it.each([
    ['ios', ['A-edited.JPG', 'A.AAE', 'A.JPG']],
    ['android', ['A (2).JPG', 'A.JPG']],
  ])('backs up a later edit on %s and keeps the original', async (platform, expectedNames) => {
    const { mediaLibrary, scanAndBackUp, listCloudNames } = await createBackupFixture({ platform });
    const asset = mediaLibrary.addAsset({ fileName: 'A.JPG' });
    await scanAndBackUp();

    mediaLibrary.editAsset(asset.id);
    await scanAndBackUp();

    expect(listCloudNames()).toEqual(expectedNames);
  });

  it('takes the size from hashing when the platform reports none', async () => {
    const { mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.addAsset({ isSizeKnown: false, sizeBytes: 777 });

    await scanAndBackUp();

    expect(await listItems('verified')).toMatchObject([{ sizeBytes: 777 }]);
  });

  it("reports progress across an asset's files, then clears it", async () => {
    const { backup, mediaLibrary, scanAndBackUp } = await createBackupFixture();
    const asset = mediaLibrary.addLivePhoto({ sizeBytes: 500 });
    const reportedBytes = [];
    backup.progressStore.subscribe((progress) => reportedBytes.push(progress[asset.id]));

    await scanAndBackUp();

    expect(reportedBytes).toEqual([500, 500 + asset.resources[1].sizeBytes, undefined]);
  });
});
