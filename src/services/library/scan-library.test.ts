import { createBackupFixture } from '../../../test/backup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';

afterEach(() => jest.restoreAllMocks());

describe('assets', () => {
  it('indexes photos and videos of every album, selected or not', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    mediaLibrary.addAssets(2, { sizeBytes: 100 });
    mediaLibrary.addAsset({ mediaType: 'video', sizeBytes: 5_000, albumIds: ['Chats'] });

    await library.scan();

    expect(await library.getLibraryTotals()).toEqual({
      photo: { assetCount: 2, sizeBytes: 200 },
      video: { assetCount: 1, sizeBytes: 5_000 },
    });
  });

  it('finds a newly imported photo dated 2009', async () => {
    const { library, mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.addAssets(3);
    await scanAndBackUp();
    const imported = mediaLibrary.addAsset({ capturedAt: Date.UTC(2009, 5, 1) });

    await library.scan();

    expect(await listItems('queued')).toMatchObject([{ assetId: imported.id }]);
  });

  it('drops an asset that was deleted from the phone', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    const [deleted] = mediaLibrary.addAssets(2);
    await library.scan();
    mediaLibrary.removeAsset(deleted.id);

    await library.scan();

    expect((await library.getLibraryTotals()).photo.assetCount).toBe(1);
  });

  it('reads the details of only the changed assets in a library of several pages', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    const assets = mediaLibrary.addAssets(4_001);
    await library.scan();
    mediaLibrary.editAsset(assets[3_000].id);
    const getAssets = jest.spyOn(mediaLibrary, 'getAssets');

    await library.scan();

    expect(getAssets.mock.calls).toEqual([[[assets[3_000].id]]]);
  });

  it('does not mistake a new photo for a verified one when the system reuses its id', async () => {
    const { library, mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
    const { id, modifiedAt } = mediaLibrary.addAsset();
    await scanAndBackUp();
    mediaLibrary.rebuildLibrary();
    mediaLibrary.addAsset({ id, modifiedAt, content: createByteSource('another photo') });

    await library.scan();

    expect(await listItems('queued')).toMatchObject([{ assetId: id }]);
  });
});

describe('a failure to list the library', () => {
  async function failSecondScan() {
    const fixture = await createBackupFixture();
    fixture.mediaLibrary.addAsset();
    await fixture.library.scan();
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(fixture.mediaLibrary, 'listAssetVersions').mockImplementation(() => {
      throw new Error('Injected failure');
    });
    await fixture.library.scan();
    return fixture;
  }

  it('is reported through scanState', async () => {
    const { library } = await failSecondScan();

    expect(library.store.getState().scanState).toBe('failed');
  });

  it('keeps the index', async () => {
    const { listItems } = await failSecondScan();

    expect(await listItems('queued')).toHaveLength(1);
  });
});

describe('albums', () => {
  it('lists the camera roll first, even if it is empty', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    mediaLibrary.addAsset({ albumIds: ['Family'] });

    await library.scan();

    expect(await library.listAlbums()).toMatchObject([
      { isCameraRoll: true, assetCount: 0, sizeBytes: 0, coverAssetId: null },
      { isCameraRoll: false, name: 'Family' },
    ]);
  });

  it('summarizes an album by its count, size and newest asset', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    const newestAsset = mediaLibrary.addAsset({ sizeBytes: 100 });
    mediaLibrary.addAsset({ sizeBytes: 50, capturedAt: 0 });

    await library.scan();

    expect(await library.listAlbums()).toMatchObject([
      { assetCount: 2, sizeBytes: 150, coverAssetId: newestAsset.id },
    ]);
  });

  it('counts an asset once when two selected albums hold it', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    const albumIds = [CAMERA_ROLL_ALBUM_ID, 'Family'];
    mediaLibrary.addAsset({ albumIds, sizeBytes: 100 });

    await library.scan();

    expect(await library.getSelectionTotals(albumIds)).toMatchObject({
      assetCount: 1,
      sizeBytes: 100,
    });
  });

  it('follows an unmodified asset from one album to another', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    const { id, modifiedAt } = mediaLibrary.addAsset({
      albumIds: [CAMERA_ROLL_ALBUM_ID, 'Family'],
    });
    await library.scan();
    mediaLibrary.updateAsset(id, { modifiedAt, albumIds: ['Trips'] });

    await library.scan();

    expect(await library.listAlbums()).toMatchObject([
      { isCameraRoll: true, assetCount: 0 },
      { name: 'Trips', assetCount: 1 },
    ]);
  });
});

describe('permission', () => {
  it('lists nothing before access is granted, since iOS would show its prompt', async () => {
    const { library, mediaLibrary } = await createBackupFixture();
    mediaLibrary.setAccess('undetermined');
    const listAlbums = jest.spyOn(mediaLibrary, 'listAlbums');

    await library.scan();

    expect(listAlbums).not.toHaveBeenCalled();
  });

  it.each(['limited', 'denied'])(
    'keeps an asset verified through a period of %s access',
    async (access) => {
      const { library, mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
      mediaLibrary.addAsset({ isInLimitedSelection: false });
      await scanAndBackUp();

      mediaLibrary.setAccess(access);
      await library.scan();
      mediaLibrary.setAccess('full');
      await library.scan();

      expect(await listItems('verified')).toHaveLength(1);
    },
  );
});
