import { createCleanupFixture } from '../../../test/cleanup-fixture';
import { createByteSource } from '../../../test/fakes/byte-source';
import { DAY_MS } from '../../lib/time-units';

const NOW = Date.UTC(2027, 0, 1);
const COPY = { content: createByteSource('same bytes') };
const SHOT = { sceneNumber: 1, capturedAt: NOW - DAY_MS };

let phone;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  phone = await createCleanupFixture();
});
afterEach(() => jest.restoreAllMocks());

async function scanCandidateIds(category) {
  await phone.library.scan();
  await phone.cleanup.scanner.scan();
  return phone.listCandidateIds(category);
}

it('is pending again when photo access is granted', async () => {
  phone.mediaLibrary.setAccess('undetermined');
  await scanCandidateIds('duplicates');
  const { stop } = phone.cleanup.startScheduler();

  await phone.library.requestPermission();
  stop();

  expect(phone.cleanup.scanner.store.getState().status).toBe('pending');
});

it('stays pending when its first scan ends before the library is indexed', async () => {
  phone.library.store.setState({ scanState: 'scanning' });

  await phone.cleanup.scanner.scan();

  expect(phone.cleanup.scanner.store.getState().status).toBe('pending');
});

describe('duplicates', () => {
  it('groups identical files, and not files that only share a size', async () => {
    phone.mediaLibrary.addAsset({ ...COPY, id: 'a' });
    phone.mediaLibrary.addAsset({ ...COPY, id: 'b' });
    phone.mediaLibrary.addAsset({ content: createByteSource('diff bytes') });

    expect(await scanCandidateIds('duplicates')).toEqual(['a', 'b']);
  });

  it('keeps the favorite copy', async () => {
    phone.mediaLibrary.addAsset({ ...COPY, id: 'a' });
    phone.mediaLibrary.addAsset({ ...COPY, id: 'favorite', isFavorite: true });

    expect(await scanCandidateIds('duplicates')).toEqual(['favorite', 'a']);
  });

  it('notices a favorite that did not change the modification time', async () => {
    phone.mediaLibrary.addAsset({ ...COPY, id: 'a' });
    const { modifiedAt } = phone.mediaLibrary.addAsset({ ...COPY, id: 'b' });
    await phone.scanPhone();

    phone.mediaLibrary.updateAsset('b', { isFavorite: true, modifiedAt });

    expect(await scanCandidateIds('duplicates')).toEqual(['b', 'a']);
  });

  it('drops a group when its last redundant copy is deleted', async () => {
    phone.mediaLibrary.addAsset({ ...COPY, id: 'a' });
    phone.mediaLibrary.addAsset({ ...COPY, id: 'b' });
    await phone.scanAndBackUp();
    await phone.scanPhone();

    await phone.removeItems(['b']);

    expect(await phone.listCandidateIds('duplicates')).toEqual([]);
  });
});

describe('similar shots', () => {
  it.each([
    { gapMs: 60_000, expectedCount: 2 },
    { gapMs: 60_001, expectedCount: 0 },
  ])('lists $expectedCount shots that are $gapMs ms apart', async ({ gapMs, expectedCount }) => {
    phone.mediaLibrary.addAsset(SHOT);
    phone.mediaLibrary.addAsset({ ...SHOT, capturedAt: SHOT.capturedAt + gapMs });

    expect(await scanCandidateIds('similar')).toHaveLength(expectedCount);
  });

  it('does not pair different scenes', async () => {
    phone.mediaLibrary.addAsset(SHOT);
    phone.mediaLibrary.addAsset({ ...SHOT, sceneNumber: 2 });

    expect(await scanCandidateIds('similar')).toEqual([]);
  });

  it('does not pair screenshots', async () => {
    phone.mediaLibrary.addAssets(2, { ...SHOT, isScreenshot: true });

    expect(await scanCandidateIds('similar')).toEqual([]);
  });

  it('does not pair black frames', async () => {
    phone.mediaLibrary.addAssets(2, SHOT);
    phone.mediaLibrary.renderThumbnail = async (_, sideLength) => new Uint8Array(sideLength ** 2);

    expect(await scanCandidateIds('similar')).toEqual([]);
  });

  it('leaves identical files to Duplicates', async () => {
    phone.mediaLibrary.addAssets(2, { ...SHOT, ...COPY });

    expect(await scanCandidateIds('similar')).toEqual([]);
  });

  it('compares an edited photo again', async () => {
    const [{ id }] = phone.mediaLibrary.addAssets(2, SHOT);
    await phone.scanPhone();

    phone.mediaLibrary.updateAsset(id, { sceneNumber: 2 });

    expect(await scanCandidateIds('similar')).toEqual([]);
  });

  it('finds the groups that span two pages of the index', async () => {
    for (let sceneNumber = 0; sceneNumber < 100; sceneNumber++) {
      phone.mediaLibrary.addAssets(3, { sceneNumber, capturedAt: sceneNumber * DAY_MS });
    }

    expect(await scanCandidateIds('similar')).toHaveLength(300);
  });
});

it('lists a video as large from 100 MB', async () => {
  phone.mediaLibrary.addAsset({ id: 'large', mediaType: 'video', sizeBytes: 100_000_000 });
  phone.mediaLibrary.addAsset({ id: 'small', mediaType: 'video', sizeBytes: 99_999_999 });

  expect(await scanCandidateIds('large_videos')).toEqual(['large']);
});

it('lists a download as old after more than 90 days', async () => {
  phone.phoneStorage.setAccess('downloads', 'granted');
  const oldUri = phone.phoneStorage.addDownload('old.pdf', { modifiedAt: NOW - 90 * DAY_MS - 1 });
  phone.phoneStorage.addDownload('recent.pdf', { modifiedAt: NOW - 90 * DAY_MS });

  expect(await scanCandidateIds('old_downloads')).toEqual([oldUri]);
});

it('lists backed-up items from the chosen age', async () => {
  phone.mediaLibrary.addAsset({ id: 'old', capturedAt: NOW - 30 * DAY_MS });
  phone.mediaLibrary.addAsset({ id: 'recent', capturedAt: NOW - 29 * DAY_MS });

  await phone.scanAndBackUp();

  expect(await phone.listCandidateIds('backed_up', 30)).toEqual(['old']);
});

it('finds by hash the cloud copy of a photo in an album that is not backed up', async () => {
  const { id } = phone.mediaLibrary.addAsset(COPY);
  await phone.scanAndBackUp();
  phone.mediaLibrary.removeAsset(id);
  phone.mediaLibrary.addAsset({ ...COPY, id: 'received', albumIds: ['Messages'] });

  await phone.scanPhone();

  expect(await phone.listCandidateIds('backed_up')).toEqual(['received']);
});

it('counts an item once in the total when two categories list it', async () => {
  phone.mediaLibrary.addAssets(2, COPY);
  await phone.scanAndBackUp();
  await phone.scanPhone();

  expect(await phone.cleanup.getSuggestions()).toEqual({
    totalBytes: 20,
    categories: [
      { category: 'backed_up', itemCount: 2, sizeBytes: 20 },
      { category: 'duplicates', itemCount: 1, sizeBytes: 10 },
    ],
  });
});

it('hashes nothing in a second scan', async () => {
  phone.mediaLibrary.addAssets(3, SHOT);
  await phone.scanPhone();
  const { hashedByteCount, thumbnailCount } = phone.mediaLibrary;

  await phone.scanPhone();

  expect(phone.mediaLibrary).toMatchObject({ hashedByteCount, thumbnailCount });
});

it('downloads no original from iCloud', async () => {
  phone.mediaLibrary.addAssets(2, { isLocal: false });

  await phone.scanPhone();

  expect(phone.mediaLibrary.iCloudDownloadCount).toBe(0);
});

it('finishes while offline', async () => {
  phone.mediaLibrary.addAssets(2, COPY);
  phone.networkMonitor.setConnectionType('offline');

  await phone.scanPhone();

  expect(phone.cleanup.scanner.store.getState().status).toBe('finished');
});
