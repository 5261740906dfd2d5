import { DownloadCache } from './download-cache';
import { stallRequest } from '../../../test/fakes/request-handlers';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { waitForState } from '../../../test/wait-for-state';
import { NetworkError } from '../../api/errors';
import { openAccountDatabase } from '../../database/account-database';
import { AbortError } from '../../lib/abort';

let fixture;

beforeEach(async () => {
  fixture = await createTransferFixture();
});

const getCache = () => fixture.phone.account.downloads;

async function addDownloadedFile(fields) {
  const file = await fixture.addCloudFile(fields);
  await getCache().fetchFile(file);
  return file;
}

async function createBoundedCache(maxBytes) {
  const { fileSystem, sqlite, phone } = fixture;
  const database = await openAccountDatabase(sqlite, 'bounded');
  const directoryUri = fileSystem.documentDirectoryUri;
  return new DownloadCache({
    api: phone.account.api,
    database,
    fileSystem,
    directoryUri,
    maxBytes,
  });
}

describe('fetching', () => {
  it('serves a downloaded file offline after a relaunch', async () => {
    const file = await addDownloadedFile({ content: 'Hello' });
    fixture.networkMonitor.setConnectionType('offline');
    await fixture.relaunch();

    expect(await fixture.readText(await getCache().fetchFile(file))).toBe('Hello');
  });

  it('downloads once for concurrent callers', async () => {
    const file = await fixture.addCloudFile();

    await Promise.all([getCache().fetchFile(file), getCache().fetchFile(file)]);

    expect(fixture.requestedRanges).toHaveLength(1);
  });

  it('serves an empty file', async () => {
    const file = await fixture.addCloudFile({ content: '' });

    expect(await fixture.readText(await getCache().fetchFile(file))).toBe('');
  });

  it('discards content that does not match the hash', async () => {
    const file = await fixture.addCloudFile();
    fixture.corruptCloudContent(file);

    await expect(getCache().fetchFile(file)).rejects.toMatchObject({ reason: 'hash_mismatch' });
    expect(fixture.listLocalCopies()).toEqual([]);
  });

  it('refuses a file that does not fit on the phone', async () => {
    const file = await fixture.addCloudFile();
    fixture.fileSystem.setFreeBytes(1);

    await expect(getCache().fetchFile(file)).rejects.toMatchObject({
      reason: 'device_storage_full',
    });
  });

  it('replaces the copy of an older version', async () => {
    const file = await addDownloadedFile();

    const fileUri = await getCache().fetchFile(await fixture.setCloudContent(file, 'Edited'));

    expect(fixture.listLocalCopies()).toEqual([fileUri]);
    expect(await fixture.readText(fileUri)).toBe('Edited');
  });

  it('renames the copy with the file', async () => {
    const file = await addDownloadedFile();

    const fileUri = await getCache().findFile({ ...file, name: 'renamed.txt' });

    expect(fileUri).toMatch(/\/renamed\.txt$/);
    expect(fixture.listLocalCopies()).toEqual([fileUri]);
  });
});

describe('eviction', () => {
  it('evicts the least recently used file', async () => {
    const cache = await createBoundedCache(8);
    const [first, second, third] = await Promise.all(
      ['1111', '2222', '3333'].map((content) => fixture.addCloudFile({ name: content, content })),
    );

    for (const file of [first, second, first, third]) await cache.fetchFile(file);

    const texts = await Promise.all(fixture.listLocalCopies().map(fixture.readText));
    expect(texts).toEqual(['1111', '3333']);
  });

  it('serves a file that is larger than the cache', async () => {
    const cache = await createBoundedCache(2);
    const file = await fixture.addCloudFile({ content: 'Hello' });

    expect(await fixture.readText(await cache.fetchFile(file))).toBe('Hello');
  });

  it('evicts nothing for a large file that failed to download', async () => {
    const cache = await createBoundedCache(8);
    const [first, second, large] = await Promise.all(
      ['1111', '2222', 'Larger than the cache'].map((content) =>
        fixture.addCloudFile({ name: content, content }),
      ),
    );
    for (const file of [first, second]) await cache.fetchFile(file);
    fixture.networkMonitor.setConnectionType('offline');
    await expect(cache.fetchFile(large)).rejects.toThrow(NetworkError);

    await cache.fetchFile(first);

    expect(await cache.findFile(second)).not.toBeNull();
  });

  it('aborts the download of an evicted item', async () => {
    const file = await fixture.addCloudFile();
    fixture.beforeContentResponse = () => {
      void getCache().evictItems([file.id]);
      return stallRequest();
    };

    await expect(getCache().fetchFile(file)).rejects.toThrow(AbortError);
  });

  it('evicts a file whose share has ended', async () => {
    fixture.removeCloudItem(await addDownloadedFile({ role: 'viewer' }));
    const { revision } = getCache().store.getState();

    fixture.phone.account.startForegroundTasks();
    await waitForState(getCache().store, (state) => state.revision > revision);

    expect(fixture.listLocalCopies()).toEqual([]);
  });

  it('has no downloads after signing out and in', async () => {
    await addDownloadedFile();

    await fixture.phone.services.session.signOut();
    await fixture.phone.signIn();

    expect(fixture.listLocalCopies()).toEqual([]);
    expect(await getCache().getTotals()).toEqual({ cacheBytes: 0, offlineBytes: 0 });
  });
});
