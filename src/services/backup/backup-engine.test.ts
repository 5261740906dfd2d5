import { createBackupFixture } from '../../../test/backup-fixture';
import { createByteSource, hashSource } from '../../../test/fakes/byte-source';
import { dropRequest } from '../../../test/fakes/request-handlers';
import { holdRequests, runBeforeResponse } from '../../../test/request-spies';
import { MAX_BATCHED_FILE_BYTES } from '../uploads/batch-limits';
import { PART_SIZE_BYTES } from '../uploads/parts';

describe('conditions', () => {
  it.each([
    [
      'moving to mobile data',
      'wifi',
      (phone) => phone.networkMonitor.setConnectionType('cellular'),
    ],
    [
      'joining a metered hotspot',
      'wifi',
      (phone) => phone.networkMonitor.setConnectionType('metered_wifi'),
    ],
    ['going offline', 'offline', (phone) => phone.networkMonitor.setConnectionType('offline')],
    ['unplugging', 'charging', (phone) => phone.powerMonitor.setPluggedIn(false)],
    ['pausing', 'user', (phone) => phone.backup.updateSettings({ isPaused: true })],
  ])(
    'stops before the next part after %s, with reason %s',
    async (_, pauseReason, changeCondition) => {
      const fixture = await createBackupFixture({ settings: { chargingOnly: true } });
      const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = fixture;
      mediaLibrary.addAsset({ mediaType: 'video', sizeBytes: 5 * PART_SIZE_BYTES });
      let partCountAtChange;
      runBeforeResponse(httpClient, /^PUT/, async () => {
        await changeCondition(fixture);
        partCountAtChange = httpClient.countRequests(/^PUT/);
      });
      holdRequests(httpClient, /^PUT/);

      await scanAndBackUp();

      expect(httpClient.countRequests(/^PUT/)).toBe(partCountAtChange);
      expect(getStatus()).toMatchObject({ state: 'paused', pauseReason, queuedCount: 1 });
    },
  );

  it('uses mobile data when Wi-Fi only is off', async () => {
    const { mediaLibrary, networkMonitor, scanAndBackUp, getStatus } = await createBackupFixture({
      settings: { wifiOnly: false },
    });
    networkMonitor.setConnectionType('cellular');
    mediaLibrary.addAsset();

    await scanAndBackUp();

    expect(getStatus().verifiedCount).toBe(1);
  });

  it('downloads no iCloud original over mobile data', async () => {
    const { mediaLibrary, networkMonitor, scanAndBackUp } = await createBackupFixture();
    networkMonitor.setConnectionType('cellular');
    mediaLibrary.addAsset({ isLocal: false });

    await scanAndBackUp();

    expect(mediaLibrary.iCloudDownloadCount).toBe(0);
  });

  it('pauses on Android without location access', async () => {
    const { mediaLibrary, scanAndBackUp, getStatus } = await createBackupFixture({
      platform: 'android',
    });
    mediaLibrary.addAsset();
    mediaLibrary.setCanReadOriginals(false);

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ pauseReason: 'location_access', verifiedCount: 0 });
  });

  it('stores only the unaltered bytes once Android grants location access', async () => {
    const { mediaLibrary, scanAndBackUp, listCloudFiles } = await createBackupFixture({
      platform: 'android',
    });
    const content = createByteSource('a photo with GPS tags');
    mediaLibrary.addAsset({ content });
    mediaLibrary.setCanReadOriginals(false);
    await scanAndBackUp();

    mediaLibrary.setCanReadOriginals(true);
    await scanAndBackUp();

    expect(listCloudFiles()).toMatchObject([await hashSource(content)]);
  });
});

describe('interruptions', () => {
  it.each([/lookup/, /files/, /direct/])(
    'pauses and fails nothing when %s gets no reply',
    async (pattern) => {
      const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = await createBackupFixture();
      mediaLibrary.addAssets(3);
      httpClient.interceptRequests(pattern, dropRequest);

      await scanAndBackUp();

      expect(getStatus()).toMatchObject({ pauseReason: 'server_unreachable', queuedCount: 3 });
    },
  );

  it('stays paused while a retry waits for an unreachable server', async () => {
    const { backup, mediaLibrary, httpClient, scanAndBackUp, getStatus } =
      await createBackupFixture();
    mediaLibrary.addAsset();
    const stopDropping = httpClient.interceptRequests(/./, dropRequest);
    await scanAndBackUp();
    stopDropping();
    const { firstRequest, releaseRequests } = holdRequests(httpClient, /./);

    const retry = backup.runBackup();
    await firstRequest;
    await backup.retryFailures();
    const statusDuringRetry = getStatus();
    releaseRequests();
    await retry;

    expect(statusDuringRetry.pauseReason).toBe('server_unreachable');
  });

  it('keeps the queue through a 401 and the next sign-in', async () => {
    const { server, mediaLibrary, httpClient, scanAndBackUp, relaunch } =
      await createBackupFixture();
    mediaLibrary.addAssets(3);
    runBeforeResponse(httpClient, /lookup/, server.revokeSessions);

    const outcome = await scanAndBackUp();

    expect(outcome).toBe('unauthorized');
    expect((await relaunch()).getStatus().queuedCount).toBe(3);
  });

  it('stops when the signal of its caller aborts', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, listCloudFiles } = await createBackupFixture();
    mediaLibrary.addAsset();
    const deadline = new AbortController();
    runBeforeResponse(httpClient, /lookup/, () => deadline.abort());

    const outcome = await scanAndBackUp({ signal: deadline.signal });

    expect(outcome).toBe('stopped');
    expect(listCloudFiles()).toEqual([]);
  });

  it('uploads each photo once when two runs are started together', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
    mediaLibrary.addAssets(10, { sizeBytes: MAX_BATCHED_FILE_BYTES + 1 });

    await Promise.all([scanAndBackUp(), scanAndBackUp()]);

    expect(httpClient.countRequests(/direct/)).toBe(10);
  });
});
