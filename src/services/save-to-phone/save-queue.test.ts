import { getSavePhase } from './save-status';
import { readSource } from '../../../test/fakes/byte-source';
import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { hashText } from '../../../test/fakes/fake-photo-cloud';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { createPhotosFixture } from '../../../test/photos-fixture';
import { holdRequests } from '../../../test/request-spies';
import { TEST_EMAIL, type TestPhone } from '../../../test/test-phone';
import { waitForState } from '../../../test/wait-for-state';
import type { FileItem } from '../files/file-item';

const EDITED_LIVE_PHOTO = {
  extraContents: { live_video: 'motion', edited: 'edit', adjustment: 'recipe' },
};

function waitForPhase(phone: TestPhone, phase: ReturnType<typeof getSavePhase>) {
  return waitForState(phone.account.saveQueue.store, (status) => getSavePhase(status) === phase);
}

async function saveFiles(phone: TestPhone, ...files: FileItem[]) {
  await phone.account.saveQueue.enqueue({ files });
  return waitForPhase(phone, 'finished');
}

/** Returns "role: content" for each resource in the phone's library. */
function describeResources(phone: TestPhone) {
  const resources = phone.adapters.mediaLibrary.listAllAssets().flatMap((asset) => asset.resources);
  return Promise.all(
    resources.map(
      async ({ role, content }) => `${role}: ${Buffer.from(await readSource(content))}`,
    ),
  );
}

describe('restoring', () => {
  it('restores the date, albums and favorite mark', async () => {
    const { phone, cloud, mediaLibrary } = await createPhotosFixture();
    const capturedAt = '2019-07-04T09:30:00Z';
    const albumNames = ['Favorites', 'Norway', 'Recents'];

    await saveFiles(
      phone,
      cloud.addPhoto('beach', { capturedAt, albumNames, favorite: true }).file,
    );

    expect(mediaLibrary.listAllAssets()).toMatchObject([
      {
        capturedAt: Date.parse(capturedAt),
        albumIds: [CAMERA_ROLL_ALBUM_ID, 'Norway'],
        isFavorite: true,
      },
    ]);
  });

  it('restores an edited Live Photo with all its files', async () => {
    const { phone, cloud } = await createPhotosFixture();

    await saveFiles(phone, cloud.addPhoto('beach', EDITED_LIVE_PHOTO).file);

    expect(await describeResources(phone)).toEqual([
      'original: beach',
      'live_video: motion',
      'edited: edit',
      'adjustment: recipe',
    ]);
  });

  it('leaves out a superseded edit', async () => {
    const { phone, cloud } = await createPhotosFixture();

    await saveFiles(phone, cloud.addPhoto('beach', { extraContents: { other: 'old edit' } }).file);

    expect(await describeResources(phone)).toEqual(['original: beach']);
  });

  it('saves the edit as a plain photo on Android', async () => {
    const { phone, cloud } = await createPhotosFixture({ platform: 'android' });

    await saveFiles(phone, cloud.addPhoto('beach', EDITED_LIVE_PHOTO).file);

    expect(await describeResources(phone)).toEqual(['original: edit']);
  });

  it('counts a photo that was saved without its other files as flattened', async () => {
    const { phone, cloud } = await createPhotosFixture({ platform: 'android' });

    const { counts } = await saveFiles(phone, cloud.addPhoto('beach', EDITED_LIVE_PHOTO).file);

    expect(counts.flattened).toBe(1);
  });

  it('saves a plain photo when iOS refuses the set of files', async () => {
    const { phone, cloud, mediaWriter } = await createPhotosFixture();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    mediaWriter.acceptsSeveralResources = false;

    await saveFiles(phone, cloud.addPhoto('beach', EDITED_LIVE_PHOTO).file);

    expect(await describeResources(phone)).toEqual(['original: edit']);
  });

  it('saves a shared file, which is not in the timeline', async () => {
    const { phone, cloud } = await createPhotosFixture();
    const file = phone.server.addFile('sam@example.com', {
      name: 'gift.jpg',
      sha256: hashText('gift'),
      sizeBytes: 4,
    });
    cloud.contentsByFileId.set(file.id, 'gift');

    await saveFiles(phone, file);

    expect(await describeResources(phone)).toEqual(['original: gift']);
  });

  it('saves a selection of several batches', async () => {
    const { phone, cloud, mediaLibrary, synchronize, selectAllTiles } = await createPhotosFixture();
    for (let index = 0; index < 150; index++) cloud.addPhoto(`photo ${index}`);
    await synchronize();

    await phone.account.saveQueue.enqueue({ tiles: await selectAllTiles() });
    await waitForPhase(phone, 'finished');

    expect(mediaLibrary.listAllAssets()).toHaveLength(150);
  });

  it('scans the library only before the first batch and after the last', async () => {
    const { phone, cloud, mediaLibrary, synchronize, selectAllTiles } = await createPhotosFixture();
    for (let index = 0; index < 150; index++) cloud.addPhoto(`photo ${index}`);
    await synchronize();
    const listAssetVersions = jest.spyOn(mediaLibrary, 'listAssetVersions');

    await phone.account.saveQueue.enqueue({ tiles: await selectAllTiles() });
    await waitForState(phone.account.library.store, ({ assetCount }) => assetCount === 150);

    expect(listAssetVersions).toHaveBeenCalledTimes(2);
  });

  it('leaves no download behind', async () => {
    const { phone, cloud, fileSystem } = await createPhotosFixture();

    await saveFiles(phone, cloud.addPhoto('beach').file);

    expect(fileSystem.listFileUris()).toEqual([]);
  });
});

describe('duplicates', () => {
  it('marks a saved photo as backed up, even if the result is dismissed at once', async () => {
    const { phone, cloud, describeTiles } = await createPhotosFixture();
    await saveFiles(phone, cloud.addPhoto('beach').file);

    await phone.account.saveQueue.clear();
    // Runs never overlap, so the end of a second one shows that the first has ended.
    await saveFiles(phone, cloud.addPhoto('mountain').file);

    expect(await describeTiles()).toContain('beach.jpg: backed_up');
  });

  it('skips a photo that is on the phone, even if backup never hashed it', async () => {
    const { phone, cloud, mediaLibrary, addPhonePhoto } = await createPhotosFixture();
    addPhonePhoto('beach');

    const { counts } = await saveFiles(phone, cloud.addPhoto('beach').file);

    expect(counts.already_on_phone).toBe(1);
    expect(mediaLibrary.listAllAssets()).toHaveLength(1);
  });

  it('adds one copy when a photo is saved twice', async () => {
    const { phone, cloud, mediaLibrary } = await createPhotosFixture();
    const { file } = cloud.addPhoto('beach');

    await saveFiles(phone, file);
    await saveFiles(phone, file);

    expect(mediaLibrary.listAllAssets()).toHaveLength(1);
  });

  it.each(['ios', 'android'] as const)(
    'does not back up a saved photo again on %s',
    async (platform) => {
      const { phone, cloud, httpClient } = await createPhotosFixture({ platform });
      const { backup, library } = phone.account;
      await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
      await saveFiles(phone, cloud.addPhoto('beach', EDITED_LIVE_PHOTO).file);

      await library.scan();
      await backup.runBackup();

      expect(httpClient.countRequests(/^POST \/(uploads|assets)/)).toBe(0);
      expect(phone.server.listFiles(TEST_EMAIL)).toHaveLength(4);
    },
  );
});

describe('failures', () => {
  it('refuses bytes that fail the hash check, and saves the other photos', async () => {
    const { phone, cloud } = await createPhotosFixture();
    const damagedFile = cloud.addPhoto('beach').file;
    cloud.contentsByFileId.set(damagedFile.id, 'bench');

    const { counts } = await saveFiles(phone, damagedFile, cloud.addPhoto('mountain').file);

    expect(counts).toMatchObject({ failed: 1, saved: 1 });
    expect(await describeResources(phone)).toEqual(['original: mountain']);
  });

  it('pauses while the phone is full, and continues once there is space', async () => {
    const { phone, cloud, fileSystem } = await createPhotosFixture();
    fileSystem.setFreeBytes(0);
    await phone.account.saveQueue.enqueue({ files: [cloud.addPhoto('beach').file] });
    await waitForPhase(phone, 'paused');

    fileSystem.setFreeBytes(1_000);
    await phone.account.saveQueue.resume();

    expect((await waitForPhase(phone, 'finished')).counts.saved).toBe(1);
  });

  it('keeps the photos queued while the server is unavailable', async () => {
    const { phone, cloud, httpClient } = await createPhotosFixture();
    const { file } = cloud.addPhoto('beach');
    httpClient.interceptRequests(/\/content$/, respondWithError(503, 'service_unavailable'));
    cloud.answerRequests(httpClient);

    await phone.account.saveQueue.enqueue({ files: [file] });

    expect((await waitForPhase(phone, 'paused')).counts).toMatchObject({ queued: 1, failed: 0 });
  });

  it('downloads nothing after photo access is withdrawn', async () => {
    const { phone, cloud, httpClient, mediaLibrary } = await createPhotosFixture();
    mediaLibrary.setAccess('denied');

    await phone.account.saveQueue.enqueue({ files: [cloud.addPhoto('beach').file] });
    await waitForPhase(phone, 'paused');

    expect(httpClient.countRequests(/\/content$/)).toBe(0);
  });

  it('continues after a restart', async () => {
    const { phone, cloud, networkMonitor, synchronize, selectAllTiles, relaunch } =
      await createPhotosFixture();
    cloud.addPhoto('beach');
    await synchronize();
    networkMonitor.setConnectionType('offline');
    await phone.account.saveQueue.enqueue({ tiles: await selectAllTiles() });
    await waitForPhase(phone, 'paused');

    await relaunch();
    networkMonitor.setConnectionType('wifi');
    phone.account.startForegroundTasks();
    await waitForPhase(phone, 'finished');

    expect(await describeResources(phone)).toEqual(['original: beach']);
  });

  it('saves nothing more after it is stopped', async () => {
    const { phone, cloud, mediaLibrary } = await createPhotosFixture();
    const { saveQueue } = phone.account;
    const files = Array.from({ length: 20 }, (_, index) => cloud.addPhoto(`photo ${index}`).file);
    await saveQueue.enqueue({ files });
    await waitForState(saveQueue.store, ({ counts }) => counts.saved > 0);

    await saveQueue.clear();
    await saveQueue.resume();

    expect(getSavePhase(saveQueue.store.getState())).toBe('idle');
    expect(mediaLibrary.listAllAssets().length).toBeLessThan(20);
  });
});

describe('wake lock', () => {
  it('is held while a photo is downloaded', async () => {
    const { phone, cloud, httpClient, wakeLock } = await createPhotosFixture();
    const { firstRequest } = holdRequests(httpClient, /\/content$/);
    cloud.answerRequests(httpClient);

    await phone.account.saveQueue.enqueue({ files: [cloud.addPhoto('beach').file] });
    await firstRequest;

    expect(wakeLock.isHeld).toBe(true);
  });

  it('is released when the save is stopped', async () => {
    const { phone, cloud, httpClient, wakeLock } = await createPhotosFixture();
    const { firstRequest } = holdRequests(httpClient, /\/content$/);
    cloud.answerRequests(httpClient);
    await phone.account.saveQueue.enqueue({ files: [cloud.addPhoto('beach').file] });
    await firstRequest;

    await phone.account.saveQueue.clear();

    expect(wakeLock.isHeld).toBe(false);
  });
});
