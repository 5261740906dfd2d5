import { FAILURE_RETRY_DELAY_MS } from './backup-engine';
import { createBackupFixture } from '../../../test/backup-fixture';
import { hashSource } from '../../../test/fakes/byte-source';
import { dropRequest, respondWithError } from '../../../test/fakes/request-handlers';
import { EMAIL } from '../../../test/upload-fixture';
import { PART_SIZE_BYTES } from '../uploads/parts';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('failures', () => {
  it('verifies 99 of 100 when one is unreadable', async () => {
    const { mediaLibrary, scanAndBackUp, listItems, getStatus } = await createBackupFixture();
    const assets = mediaLibrary.addAssets(100);
    mediaLibrary.setReadBehavior(assets[50].id, 'unreadable');

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ state: 'incomplete', verifiedCount: 99 });
    expect(await listItems('skipped')).toMatchObject([
      { assetId: assets[50].id, state: 'unreadable' },
    ]);
  });

  it('verifies 99 of 100 when the first read never settles', async () => {
    const { mediaLibrary, scanAndBackUp, listItems, getStatus } = await createBackupFixture();
    mediaLibrary.addAssets(100);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    // No other read has started yet, so only this one times out.
    jest
      .spyOn(mediaLibrary, 'hashResource')
      .mockImplementationOnce(() => new Promise(() => jest.runOnlyPendingTimers()));

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ state: 'incomplete', verifiedCount: 99 });
    expect(await listItems('skipped')).toMatchObject([{ state: 'unreadable' }]);
  });

  it('fails an asset that has no resources', async () => {
    const { mediaLibrary, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.updateAsset(mediaLibrary.addAsset().id, { resources: [] });

    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state: 'unreadable' }]);
  });

  it('only pauses when an iCloud original is unreadable on Wi-Fi without internet', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, getStatus } = await createBackupFixture();
    mediaLibrary.addAsset({ isLocal: false, readBehavior: 'unreadable' });
    httpClient.interceptRequests(/./, dropRequest);

    await scanAndBackUp();

    expect(getStatus()).toMatchObject({ pauseReason: 'server_unreachable', skippedCount: 0 });
  });

  it('fails an item after its part was retried 3 times', async () => {
    const { mediaLibrary, httpClient, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.addAsset({ sizeBytes: PART_SIZE_BYTES + 1 });
    httpClient.interceptRequests(/parts\/2/, respondWithError(500, 'internal_error'));

    await scanAndBackUp();

    expect(httpClient.countRequests(/parts\/2/)).toBe(4);
    expect(await listItems('skipped')).toMatchObject([{ state: 'upload_failed' }]);
  });

  it.each([
    [422, 'hash_mismatch', 'hash_mismatch'],
    [422, 'invalid_part', 'hash_mismatch'],
    [413, 'file_too_large', 'too_large'],
    [422, 'validation_failed', 'upload_failed'],
  ])('lists an upload refused with %i %s as %s', async (status, code, state) => {
    const { mediaLibrary, httpClient, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.addAsset();
    httpClient.interceptRequests(/direct/, respondWithError(status, code));

    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state }]);
  });

  it('lists a photo that was purged before a repeated upload as deleted', async () => {
    const { mediaLibrary, httpClient, server, scanAndBackUp, listItems } =
      await createBackupFixture();
    const { id } = mediaLibrary.addAsset();
    const { sha256 } = await hashSource(mediaLibrary.requireAsset(id).resources[0].content);
    httpClient.interceptRequests(/direct/, (request, forward) => {
      server.setHashState(EMAIL, sha256, 'deleted');
      return respondWithError(410, 'upload_purged')(request, forward);
    });

    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state: 'deleted' }]);
  });

  it('names a full phone as the reason', async () => {
    const { mediaLibrary, fileSystem, scanAndBackUp, listItems } = await createBackupFixture();
    mediaLibrary.addAsset();
    fileSystem.setFreeBytes(0);

    await scanAndBackUp();

    expect(await listItems('skipped')).toMatchObject([{ state: 'device_storage_full' }]);
  });
});

describe('retries', () => {
  async function failOnePhoto() {
    const fixture = await createBackupFixture();
    const asset = fixture.mediaLibrary.addAsset({ readBehavior: 'unreadable' });
    await fixture.scanAndBackUp();
    fixture.mediaLibrary.setReadBehavior(asset.id, 'readable');
    return { ...fixture, asset };
  }

  it('leaves a recent failure out of the next run', async () => {
    const { scanAndBackUp, getStatus } = await failOnePhoto();

    await scanAndBackUp();

    expect(getStatus().skippedCount).toBe(1);
  });

  it.each([
    ['a retry of that item', ({ backup, asset }) => backup.backUpAssets([asset.id])],
    ['a retry of all items', ({ backup }) => backup.retryFailures()],
    ['an edit', ({ mediaLibrary, asset }) => mediaLibrary.editAsset(asset.id)],
    [
      'an hour',
      () => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + FAILURE_RETRY_DELAY_MS),
    ],
  ])('backs up a failed item after %s', async (_, triggerRetry) => {
    const fixture = await failOnePhoto();

    await triggerRetry(fixture);
    await fixture.scanAndBackUp();

    expect(fixture.getStatus()).toMatchObject({ state: 'complete', verifiedCount: 1 });
  });

  it('hashes a photo again on the retry after a hash mismatch', async () => {
    const { backup, mediaLibrary, scanAndBackUp, getStatus } = await createBackupFixture();
    mediaLibrary.addAsset({ sizeBytes: 100 });
    jest
      .spyOn(mediaLibrary, 'hashResource')
      .mockResolvedValueOnce({ sha256: '0'.repeat(64), sizeBytes: 100 });
    await scanAndBackUp();

    await backup.retryFailures();
    await backup.runBackup();

    expect(getStatus().verifiedCount).toBe(1);
  });
});
