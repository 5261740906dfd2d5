import { startBackupScheduler } from './backup-scheduler';
import { MAX_BATCH_BYTES } from './batch-hand-off';
import { createBackgroundFixture, FILE_REQUESTS } from '../../../test/background-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { PART_SIZE_BYTES } from '../uploads/parts';

afterEach(() => jest.restoreAllMocks());

function listStagedUris(fileSystem) {
  return fileSystem.listFileUris().filter((uri) => uri.endsWith('.part'));
}

it('sends only the parts that iOS did not deliver', async () => {
  const { backgroundUploads, httpClient, ...fixture } = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset({ fileName: 'Long.mov', sizeBytes: PART_SIZE_BYTES + 1 });
  await fixture.runTaskOutOfTime();
  await backgroundUploads.sendPendingUploads(httpClient, 1);
  httpClient.requestLines = [];

  await fixture.runTaskInNewProcess();

  expect(fixture.listCloudNames()).toEqual(['Long.mov']);
  expect(httpClient.countRequests(FILE_REQUESTS)).toBe(1);
});

it('does not count a delivered photo as verified before its upload is completed', async () => {
  const { backgroundUploads, httpClient, phone, ...fixture } = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();

  await fixture.runTaskOutOfTime();
  await backgroundUploads.sendPendingUploads(httpClient);

  expect(await phone.account.backup.listItems('queued', 10)).toHaveLength(1);
});

it('hands off both files of a Live Photo', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addLivePhoto();

  await fixture.runTaskOutOfTime();

  expect(fixture.backgroundUploads.pendingUploads).toHaveLength(2);
});

it('hands off identical photos once', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAssets(2, { content: createByteSource('identical bytes') });

  await fixture.runTaskOutOfTime();

  expect(fixture.backgroundUploads.pendingUploads).toHaveLength(1);
});

it.each([true, false])('passes wifiOnly %s to iOS', async (wifiOnly) => {
  const fixture = await createBackgroundFixture({ settings: { wifiOnly } });
  fixture.mediaLibrary.addAsset();

  await fixture.runTaskOutOfTime();

  expect(fixture.backgroundUploads.pendingUploads).toMatchObject([{ wifiOnly }]);
});

it('limits the size of a batch', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset({ sizeBytes: MAX_BATCH_BYTES + 1 });

  await fixture.runTaskOutOfTime();

  expect(fixture.backgroundUploads.pendingUploads).toHaveLength(MAX_BATCH_BYTES / PART_SIZE_BYTES);
});

it('stages at most a quarter of the free space', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAssets(5, { sizeBytes: 1_000 });
  fixture.fileSystem.setFreeBytes(8_000);

  await fixture.runTaskOutOfTime();

  expect(listStagedUris(fixture.fileSystem)).toHaveLength(2);
});

it('hands off the other photos when one does not fit in the cloud', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset({ sizeBytes: 1_000 });
  fixture.mediaLibrary.addAsset({ sizeBytes: 9_000 });
  fixture.setQuota(5_000);

  await fixture.runTaskOutOfTime();

  expect(fixture.backgroundUploads.pendingUploads).toHaveLength(1);
});

it('hands off nothing if the user has opened the app meanwhile', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();

  await fixture.runTaskOutOfTime(() => fixture.device.setAppState('active'));

  expect(fixture.backgroundUploads.pendingUploads).toEqual([]);
});

it('cancels the batch on a wake without the charger that backup requires', async () => {
  const fixture = await createBackgroundFixture({ settings: { chargingOnly: true } });
  fixture.mediaLibrary.addAsset();
  await fixture.runTaskOutOfTime();
  fixture.powerMonitor.setPluggedIn(false);

  await fixture.runTask();

  expect(fixture.backgroundUploads.pendingUploads).toEqual([]);
});

it('sweeps the staged files at the next launch, even offline', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();
  await fixture.runTaskOutOfTime();
  fixture.networkMonitor.setConnectionType('offline');

  await fixture.runTaskInNewProcess();

  expect(listStagedUris(fixture.fileSystem)).toEqual([]);
});

it('cancels the batch at sign-out', async () => {
  const fixture = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();
  await fixture.runTaskOutOfTime();

  await fixture.phone.services.session.signOut();

  expect(fixture.backgroundUploads.pendingUploads).toEqual([]);
});

it('keeps the batch when the library changes before the app is suspended', async () => {
  const { phone, ...fixture } = await createBackgroundFixture();
  fixture.mediaLibrary.addAsset();
  await fixture.runTaskOutOfTime();
  const { backup, library } = phone.account;
  const scheduler = startBackupScheduler({ adapters: phone.adapters, backup, library });

  await library.scan();
  await scheduler.stop();

  expect(fixture.backgroundUploads.pendingUploads).toHaveLength(1);
});
