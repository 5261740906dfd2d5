import {
  FIRST_RETRY_DELAY_MS,
  RESCAN_INTERVAL_MS,
  SCAN_COOLDOWN_PER_ASSET_MS,
} from './backup-scheduler';
import { createBackupFixture } from '../../../test/backup-fixture';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { waitForState } from '../../../test/wait-for-state';

afterEach(() => jest.useRealTimers());

const waitForStatus = (backup, state) =>
  waitForState(backup.statusStore, (status) => status.state === state);
const waitForVerifiedItem = (backup) =>
  waitForState(backup.statusStore, (status) => status.verifiedCount > 0);
const suppressChangeEvents = (mediaLibrary) =>
  jest.spyOn(mediaLibrary, 'addChangeListener').mockReturnValue(() => undefined);
const installFakeTimeouts = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

describe('on mobile data with Wi-Fi only', () => {
  async function takePhotoOnMobileData() {
    const fixture = await createBackupFixture();
    fixture.networkMonitor.setConnectionType('cellular');
    fixture.startScheduler();
    await waitForStatus(fixture.backup, 'complete');
    fixture.mediaLibrary.addAsset({ fileName: 'new.jpg' });
    await waitForStatus(fixture.backup, 'paused');
    return fixture;
  }

  it('acceptance 2: a new photo is queued and waits for Wi-Fi', async () => {
    const { httpClient, getStatus } = await takePhotoOnMobileData();

    expect(getStatus()).toMatchObject({ pauseReason: 'wifi', queuedCount: 1 });
    expect(httpClient.requestLines).toEqual([]);
  });

  it('acceptance 2: joining Wi-Fi uploads and verifies it', async () => {
    const { backup, networkMonitor, listCloudNames } = await takePhotoOnMobileData();

    networkMonitor.setConnectionType('wifi');

    await waitForStatus(backup, 'complete');
    expect(listCloudNames()).toEqual(['new.jpg']);
  });
});

it('reports complete only after the photos taken while the app was closed are verified', async () => {
  const { backup, mediaLibrary, startScheduler } = await createBackupFixture();
  mediaLibrary.addAssets(2);

  startScheduler();

  expect(await waitForStatus(backup, 'complete')).toMatchObject({ verifiedCount: 2 });
});

it('starts when an album is selected', async () => {
  const { backup, mediaLibrary, startScheduler, listCloudNames } = await createBackupFixture();
  mediaLibrary.addAsset({ fileName: 'chat.jpg', albumIds: ['Chats'] });
  startScheduler();
  await waitForStatus(backup, 'complete');

  await backup.updateSettings({ albumIds: ['Chats'] });

  await waitForVerifiedItem(backup);
  expect(listCloudNames()).toEqual(['chat.jpg']);
});

it('picks up a permission granted in the system settings on return to the app', async () => {
  const { backup, device, mediaLibrary, startScheduler } = await createBackupFixture();
  mediaLibrary.addAsset();
  mediaLibrary.setAccess('denied');
  suppressChangeEvents(mediaLibrary);
  startScheduler();
  await waitForStatus(backup, 'paused');

  device.setAppState('background');
  mediaLibrary.setAccess('full');
  device.setAppState('active');

  expect(await waitForStatus(backup, 'complete')).toMatchObject({ verifiedCount: 1 });
});

it('retries an unreachable server with doubling delays', async () => {
  const { mediaLibrary, httpClient, scanAndBackUp, startScheduler } = await createBackupFixture();
  mediaLibrary.addAsset();
  httpClient.interceptRequests(/lookup/, dropRequest);
  await scanAndBackUp();
  installFakeTimeouts();
  startScheduler();
  await jest.advanceTimersByTimeAsync(0);
  httpClient.requestLines = [];

  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * FIRST_RETRY_DELAY_MS);

  expect(httpClient.countRequests(/lookup/)).toBe(3);
});

it('finds a change that sent no event at the periodic scan', async () => {
  const { backup, mediaLibrary, startScheduler, listCloudNames } = await createBackupFixture();
  suppressChangeEvents(mediaLibrary);
  installFakeTimeouts();
  startScheduler();
  await jest.advanceTimersByTimeAsync(0);
  mediaLibrary.addAsset({ fileName: 'new.jpg' });

  await jest.advanceTimersByTimeAsync(RESCAN_INTERVAL_MS);

  await waitForVerifiedItem(backup);
  expect(listCloudNames()).toEqual(['new.jpg']);
});

it('scans once more for all the changes that closely follow a scan', async () => {
  const { library, mediaLibrary, startScheduler } = await createBackupFixture({
    settings: { isEnabled: false },
  });
  const assets = mediaLibrary.addAssets(100);
  installFakeTimeouts();
  startScheduler();
  await jest.advanceTimersByTimeAsync(0);
  const scan = jest.spyOn(library, 'scan');

  for (let index = 0; index < 5; index++) {
    mediaLibrary.addAsset();
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.advanceTimersByTimeAsync(assets.length * SCAN_COOLDOWN_PER_ASSET_MS);

  expect(scan).toHaveBeenCalledTimes(2);
});

describe('a photo that is added during the scan cooldown', () => {
  async function addPhotoDuringCooldown() {
    const { backup, mediaLibrary, startScheduler } = await createBackupFixture();
    installFakeTimeouts();
    startScheduler();
    mediaLibrary.addAsset();
    await waitForVerifiedItem(backup);
    mediaLibrary.addAsset();
    return backup;
  }

  it('keeps the status from being complete', async () => {
    const backup = await addPhotoDuringCooldown();

    await backup.runBackup();

    expect(backup.statusStore.getState()).toMatchObject({ state: 'scanning', totalCount: 1 });
  });

  it('is backed up after the cooldown', async () => {
    const backup = await addPhotoDuringCooldown();

    jest.advanceTimersToNextTimer();
    await waitForState(backup.statusStore, (status) => status.verifiedCount === 2);

    expect(backup.statusStore.getState().state).toBe('complete');
  });
});

it('leaves no timer behind when it stops', async () => {
  const { startScheduler } = await createBackupFixture();
  installFakeTimeouts();
  const scheduler = startScheduler();
  await jest.advanceTimersByTimeAsync(0);

  await scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});
