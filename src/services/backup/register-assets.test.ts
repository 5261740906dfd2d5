import { createBackupFixture } from '../../../test/backup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { recordRequestBodies, runBeforeResponse } from '../../../test/request-spies';

const TWO_ALBUM_IDS = [CAMERA_ROLL_ALBUM_ID, 'Family'];

describe('with the upload', () => {
  it('sends capture time, offset, dimensions, duration, albums and favorite', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
    const metadata = { captureOffsetMinutes: -300, width: 1280, height: 720, durationMs: 4_500 };
    const capturedAt = '2026-01-01T03:30:00.000Z';
    mediaLibrary.addAsset({
      ...metadata,
      capturedAt: Date.parse(capturedAt),
      albumIds: TWO_ALBUM_IDS,
      isFavorite: true,
    });
    const uploads = recordRequestBodies(httpClient, /direct/);

    await scanAndBackUp();

    expect(uploads[0].media).toMatchObject({
      ...metadata,
      capturedAt,
      albumNames: ['Family', 'Recents'],
      favorite: true,
    });
  });

  it('gives the files of a Live Photo one asset key', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
    mediaLibrary.addLivePhoto();
    const uploads = recordRequestBodies(httpClient, /direct/);

    await scanAndBackUp();

    expect(uploads.map((upload) => upload.media)).toMatchObject([
      { assetKey: uploads[0].sha256, resourceRole: 'original' },
      { assetKey: uploads[0].sha256, resourceRole: 'live_video' },
    ]);
  });

  it('uses the modification time when the capture time is in the wrong unit', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
    const modifiedAt = Date.UTC(2024, 0);
    mediaLibrary.addAsset({ capturedAt: modifiedAt * 1_000, modifiedAt });
    const uploads = recordRequestBodies(httpClient, /direct/);

    await scanAndBackUp();

    expect(uploads[0].media.capturedAt).toBe('2024-01-01T00:00:00.000Z');
  });
});

describe('after the upload', () => {
  async function backUpOnePhoto() {
    const fixture = await createBackupFixture();
    const content = createByteSource('photo');
    const asset = fixture.mediaLibrary.addAsset({ content });
    await fixture.scanAndBackUp();
    return { ...fixture, asset, content, sha256: fixture.listCloudFiles()[0].sha256 };
  }

  async function runAndListRegistrations({ httpClient, scanAndBackUp }) {
    const requests = recordRequestBodies(httpClient, /assets/);
    await scanAndBackUp();
    return requests.flatMap((request) => request.assets);
  }

  it('registers a new favorite', async () => {
    const fixture = await backUpOnePhoto();

    fixture.mediaLibrary.updateAsset(fixture.asset.id, { isFavorite: true });

    expect(await runAndListRegistrations(fixture)).toMatchObject([
      { favorite: true, replacesAssetKey: null },
    ]);
  });

  it('registers a new favorite whose modification time is unchanged', async () => {
    const fixture = await backUpOnePhoto();
    const { id, modifiedAt } = fixture.asset;

    fixture.mediaLibrary.updateAsset(id, { isFavorite: true, modifiedAt });

    expect(await runAndListRegistrations(fixture)).toMatchObject([{ favorite: true }]);
  });

  it('registers a new album of an unmodified photo', async () => {
    const fixture = await backUpOnePhoto();
    const { id, modifiedAt } = fixture.asset;

    fixture.mediaLibrary.updateAsset(id, { modifiedAt, albumIds: TWO_ALBUM_IDS });

    expect(await runAndListRegistrations(fixture)).toMatchObject([
      { albumNames: ['Family', 'Recents'] },
    ]);
  });

  it('replaces the unedited asset with its edit', async () => {
    const fixture = await backUpOnePhoto();

    fixture.mediaLibrary.editAsset(fixture.asset.id);

    expect(await runAndListRegistrations(fixture)).toMatchObject([
      {
        replacesAssetKey: fixture.sha256,
        resources: [{ role: 'original' }, { role: 'edited' }, { role: 'adjustment' }],
      },
    ]);
  });

  it('lets one original serve both a photo and its edited copy', async () => {
    const fixture = await backUpOnePhoto();
    const { mediaLibrary, content, sha256 } = fixture;
    mediaLibrary.editAsset(mediaLibrary.addAsset({ content }).id);

    const [photo, copy] = await runAndListRegistrations(fixture);

    expect(copy.assetKey).not.toBe(photo.assetKey);
    expect(copy.replacesAssetKey).toBeNull();
    expect(copy.resources).toContainEqual({ role: 'original', sha256 });
  });

  it('leaves the albums of a photo that was deleted from the phone', async () => {
    const fixture = await backUpOnePhoto();

    fixture.mediaLibrary.removeAsset(fixture.asset.id);

    expect(await runAndListRegistrations(fixture)).toEqual([]);
  });

  it('registers a change made while a registration was in flight', async () => {
    const fixture = await backUpOnePhoto();
    const { library, mediaLibrary, httpClient } = fixture;
    const { id, modifiedAt } = mediaLibrary.updateAsset(fixture.asset.id, { isFavorite: true });

    runBeforeResponse(httpClient, /assets/, () => {
      mediaLibrary.updateAsset(id, { modifiedAt, albumIds: TWO_ALBUM_IDS });
      return library.scan();
    });

    expect(await runAndListRegistrations(fixture)).toMatchObject([
      { albumNames: ['Family', 'Recents'] },
    ]);
  });
});
