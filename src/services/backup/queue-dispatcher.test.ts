import { pollUntil } from '../../../dev/poll-until';
import { createBackupFixture } from '../../../test/backup-fixture';
import { holdRequests } from '../../../test/request-spies';
import { waitForState } from '../../../test/wait-for-state';
import { selectUploadHashes } from '../../database/queries/backup-uploads';
import { MAX_BATCHED_FILE_BYTES } from '../uploads/batch-limits';
import { PART_SIZE_BYTES } from '../uploads/parts';

/** Returns a function that lists the resources in the order in which they were read for upload. */
function recordUploadOrder(mediaLibrary) {
  const copyResourceRanges = jest.spyOn(mediaLibrary, 'copyResourceRanges');
  return () => copyResourceRanges.mock.calls.map(([resourceId]) => resourceId);
}

it('uploads the newest assets first', async () => {
  const { mediaLibrary, scanAndBackUp } = await createBackupFixture();
  // Each year has its own folder, so no two of these share a request.
  const oldestFirst = Array.from({ length: 30 }, (_, index) =>
    mediaLibrary.addAsset({ capturedAt: Date.UTC(1990 + index, 5) }),
  ).map((asset) => asset.resources[0].id);
  const getUploadOrder = recordUploadOrder(mediaLibrary);

  await scanAndBackUp();

  expect(getUploadOrder()).toEqual(oldestFirst.reverse());
});

it('uploads a requested asset before newer ones', async () => {
  const { backup, library, mediaLibrary } = await createBackupFixture();
  const [oldest] = mediaLibrary.addAssets(30);
  const getUploadOrder = recordUploadOrder(mediaLibrary);
  await library.scan();

  await backup.backUpAssets([oldest.id]);
  await backup.runBackup();

  expect(getUploadOrder()[0]).toBe(oldest.resources[0].id);
});

it('keeps four uploads in flight', async () => {
  const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = await createBackupFixture();
  mediaLibrary.addAssets(8, { sizeBytes: MAX_BATCHED_FILE_BYTES + 1 });
  const waiters = [];
  httpClient.interceptRequests(/direct/, async (request, forward) => {
    await new Promise((resolve) => {
      if (waiters.push(resolve) === 4) waiters.splice(0).forEach((release) => release());
    });
    return forward(request);
  });

  await scanAndBackUp();

  expect(getStatus().verifiedCount).toBe(8);
});

it('sends many small assets in few requests when the link is slow', async () => {
  const { database, mediaLibrary, httpClient, scanAndBackUp } = await createBackupFixture();
  mediaLibrary.addAssets(100);
  const { releaseRequests } = holdRequests(httpClient, /direct/);

  const run = scanAndBackUp();
  await pollUntil('100 uploads', async () => (await selectUploadHashes(database)).length === 100);
  releaseRequests();
  await run;

  expect(httpClient.countRequests(/direct/)).toBeLessThan(15);
});

it('uploads while older assets are still being hashed', async () => {
  const { backup, mediaLibrary, startScheduler } = await createBackupFixture();
  mediaLibrary.addAsset({ readBehavior: 'hanging' });
  mediaLibrary.addAssets(16);

  startScheduler();

  const status = await waitForState(
    backup.statusStore,
    ({ verifiedCount }) => verifiedCount === 16,
  );
  expect(status).toMatchObject({ state: 'running', queuedCount: 1 });
});

it('backs up a new photo without waiting for a video in progress', async () => {
  const { backup, mediaLibrary, httpClient, startScheduler, listCloudNames } =
    await createBackupFixture();
  mediaLibrary.addAsset({ mediaType: 'video', sizeBytes: PART_SIZE_BYTES + 1 });
  const { firstRequest } = holdRequests(httpClient, /^PUT/);
  startScheduler();
  await firstRequest;

  mediaLibrary.addAsset({ fileName: 'new.jpg' });

  await waitForState(backup.statusStore, ({ verifiedCount }) => verifiedCount === 1);
  expect(listCloudNames()).toEqual(['new.jpg']);
});
