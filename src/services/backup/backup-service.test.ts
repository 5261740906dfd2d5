import { createBackupFixture } from '../../../test/backup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { holdRequests } from '../../../test/request-spies';

describe('selection', () => {
  it('backs up only the selected albums', async () => {
    const { mediaLibrary, scanAndBackUp, listCloudNames, getStatus } = await createBackupFixture();
    mediaLibrary.addAsset({ fileName: 'camera.jpg' });
    mediaLibrary.addAsset({ fileName: 'chat.jpg', albumIds: ['Chats'] });

    await scanAndBackUp();

    expect(listCloudNames()).toEqual(['camera.jpg']);
    expect(getStatus()).toMatchObject({ state: 'complete', totalCount: 1, verifiedCount: 1 });
  });

  it('backs up nothing while it is off', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture({
      settings: { isEnabled: false },
    });
    mediaLibrary.addAsset();

    await scanAndBackUp();

    expect(httpClient.requestLines).toEqual([]);
  });

  it('backs up the accessible photos under limited access, without reporting complete', async () => {
    const { mediaLibrary, scanAndBackUp, getStatus } = await createBackupFixture();
    mediaLibrary.addAsset({ isInLimitedSelection: true });
    mediaLibrary.addAsset({ isInLimitedSelection: false });
    mediaLibrary.setAccess('limited');

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ state: 'limited', verifiedCount: 1 });
  });

  it('backs up a requested asset from an unselected album', async () => {
    const { backup, library, mediaLibrary, listCloudNames } = await createBackupFixture();
    const asset = mediaLibrary.addAsset({ fileName: 'chat.jpg', albumIds: ['Chats'] });
    await library.scan();

    await backup.backUpAssets([asset.id]);
    await backup.runBackup();

    expect(listCloudNames()).toEqual(['chat.jpg']);
  });

  it('does not repeat a fulfilled request after the cloud copy is deleted', async () => {
    const { backup, library, mediaLibrary, setCloudState, listItems } = await createBackupFixture();
    const asset = mediaLibrary.addAsset({ fileName: 'A.JPG' });
    await library.scan();
    await backup.backUpAssets([asset.id]);
    await backup.runBackup();

    await library.refreshCloudStates([setCloudState('A.JPG', 'deleted')]);

    expect(await listItems('queued')).toEqual([]);
  });

  it('drops the pending requests when it is turned off', async () => {
    const { backup, library, mediaLibrary, getStatus } = await createBackupFixture();
    const asset = mediaLibrary.addAsset();
    await library.scan();
    await backup.backUpAssets([asset.id]);

    await backup.updateSettings({ isEnabled: false });

    expect(getStatus()).toMatchObject({ state: 'off', queuedCount: 0 });
  });

  it('aborts an upload when its album is deselected', async () => {
    const { backup, mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
    mediaLibrary.addAsset();
    const { firstRequest } = holdRequests(httpClient, /direct/);
    const run = scanAndBackUp();
    await firstRequest;

    await backup.updateSettings({ albumIds: [] });

    expect(await run).toBe('stopped');
  });
});

describe('deduplication', () => {
  it('uploads two identical photos once', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = await createBackupFixture();
    mediaLibrary.addAssets(2, { content: createByteSource('same bytes') });

    await scanAndBackUp();

    expect(httpClient.countRequests(/direct/)).toBe(1);
    expect(getStatus().verifiedCount).toBe(2);
  });

  it('stores two different photos named IMG_0001.JPG as two files', async () => {
    const { mediaLibrary, scanAndBackUp, listCloudNames } = await createBackupFixture();
    mediaLibrary.addAssets(2, { fileName: 'IMG_0001.JPG' });

    await scanAndBackUp();

    expect(listCloudNames()).toEqual(['IMG_0001 (2).JPG', 'IMG_0001.JPG']);
  });

  it('hashes and sends nothing for an unchanged library', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, relaunch } = await createBackupFixture();
    mediaLibrary.addAssets(5);
    await scanAndBackUp();
    mediaLibrary.hashedByteCount = 0;
    httpClient.requestLines = [];

    await (await relaunch()).scanAndBackUp();

    expect(mediaLibrary.hashedByteCount).toBe(0);
    expect(httpClient.requestLines).toEqual([]);
  });

  it('needs 3 uploads and 3 lookups after a reinstall with 1,000 stored and 3 new assets', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, reinstall } = await createBackupFixture();
    mediaLibrary.addAssets(1_000, { sizeBytes: 20 });
    await scanAndBackUp();
    mediaLibrary.addAssets(3);
    const reinstalled = await reinstall();
    httpClient.requestLines = [];

    await reinstalled.scanAndBackUp();

    expect(httpClient.countRequests(/uploads/)).toBe(3);
    expect(httpClient.countRequests(/lookup|assets/)).toBe(3);
    expect(reinstalled.getStatus().verifiedCount).toBe(1_003);
  });
});

describe('settings', () => {
  it('keeps the settings after a relaunch', async () => {
    const { backup, relaunch } = await createBackupFixture();
    await backup.updateSettings({ wifiOnly: false, albumIds: ['Family'] });

    const relaunched = await relaunch();

    expect(relaunched.backup.settingsStore.getState()).toMatchObject({
      isEnabled: true,
      wifiOnly: false,
      albumIds: ['Family'],
    });
  });

  it('starts another account on the same phone off and on Wi-Fi only', async () => {
    const { relaunch } = await createBackupFixture({ settings: { wifiOnly: false } });

    const { backup } = await relaunch({ email: 'grace@example.com' });

    expect(backup.settingsStore.getState()).toMatchObject({ isEnabled: false, wifiOnly: true });
  });

  it('reverts a setting that could not be saved', async () => {
    const { backup, database } = await createBackupFixture();
    await database.executeScript('PRAGMA query_only = ON');

    await expect(backup.updateSettings({ wifiOnly: false })).rejects.toThrow('readonly');

    expect(backup.settingsStore.getState().wifiOnly).toBe(true);
  });
});
