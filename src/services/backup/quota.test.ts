import { createBackupFixture } from '../../../test/backup-fixture';
import { MAX_BATCHED_FILE_BYTES } from '../uploads/batch-limits';

async function exceedQuota({ sizeBytes = 1_001 } = {}) {
  const fixture = await createBackupFixture();
  fixture.setQuota(1_000);
  fixture.mediaLibrary.addAsset({ fileName: 'small.jpg', sizeBytes: 900 });
  fixture.mediaLibrary.addAssets(15, { sizeBytes });
  await fixture.scanAndBackUp();
  return fixture;
}

it('sends the older item that fits, then pauses with reason quota', async () => {
  const { listCloudNames, getStatus } = await exceedQuota();

  expect(listCloudNames()).toEqual(['small.jpg']);
  expect(getStatus()).toMatchObject({ state: 'paused', pauseReason: 'quota' });
});

it('lists each item that does not fit', async () => {
  const { listItems } = await exceedQuota();

  expect(await listItems('skipped')).toMatchObject(Array(15).fill({ state: 'quota' }));
});

it('does not send every large item to learn that it is refused', async () => {
  const { httpClient } = await exceedQuota({ sizeBytes: MAX_BATCHED_FILE_BYTES + 1 });

  expect(httpClient.countRequests(/direct/)).toBeLessThan(10);
});

it('only asks for the plan while the account stays full', async () => {
  const { backup, httpClient } = await exceedQuota();
  httpClient.requestLines = [];

  await backup.runBackup();

  expect(httpClient.requestLines).toEqual(['GET /plan']);
});

it('sends the rest once the quota has grown', async () => {
  const { backup, setQuota, getStatus } = await exceedQuota();
  setQuota(1_000_000);

  await backup.runBackup();

  expect(getStatus()).toMatchObject({ state: 'complete', verifiedCount: 16 });
});

it('fills the quota to its last byte', async () => {
  const { mediaLibrary, setQuota, scanAndBackUp, getStatus } = await createBackupFixture();
  setQuota(2_000);
  mediaLibrary.addAssets(40, { sizeBytes: 100 });

  await scanAndBackUp();

  expect(getStatus()).toMatchObject({ verifiedCount: 20, skippedCount: 20 });
});
