import { stallRequest } from '../../../test/fakes/request-handlers';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { waitForState } from '../../../test/wait-for-state';

let fixture;
let folder;
let file;

beforeEach(async () => {
  fixture = await createTransferFixture();
  folder = fixture.addCloudFolder('Trip');
  const subfolder = fixture.addCloudFolder('Day 1', folder.id);
  file = await fixture.addCloudFile({ parentId: subfolder.id, content: 'Tickets' });
});

const getOfflineFiles = () => fixture.phone.account.offlineFiles;
const readLocalCopies = () => Promise.all(fixture.listLocalCopies().map(fixture.readText));

async function pinAndSync(...items) {
  await getOfflineFiles().pinItems(items);
  await getOfflineFiles().runSync();
}

it('downloads the nested files of a pinned folder', async () => {
  await pinAndSync(folder);

  expect(await readLocalCopies()).toEqual(['Tickets']);
  expect(getOfflineFiles().store.getState().pins).toMatchObject([
    { fileCount: 1, isComplete: true },
  ]);
});

it('reports a folder that was pinned offline as incomplete', async () => {
  fixture.networkMonitor.setConnectionType('offline');

  await getOfflineFiles().pinItems([folder]);

  expect(getOfflineFiles().store.getState().pins).toMatchObject([{ isComplete: false }]);
});

it('lists a pinned folder offline after a relaunch', async () => {
  await pinAndSync(folder);
  fixture.networkMonitor.setConnectionType('offline');
  await fixture.relaunch();

  expect(await getOfflineFiles().listChildren(file.parentId)).toEqual([file]);
});

it('downloads a file that the change feed reports in a pinned folder', async () => {
  await pinAndSync(folder);
  const item = await fixture.addCloudFile({ parentId: folder.id, content: 'Map' });

  await getOfflineFiles().applyChanges([{ itemId: item.id, item, sha256: item.sha256 }]);
  await waitForState(
    getOfflineFiles().store,
    ({ pins: [pin] }) => pin.fileCount === 2 && pin.isComplete,
  );

  expect(await readLocalCopies()).toEqual(['Tickets', 'Map']);
});

it('replaces an edited file', async () => {
  await pinAndSync(file);
  await fixture.setCloudContent(file, 'New tickets');

  await getOfflineFiles().runSync();

  expect(await readLocalCopies()).toEqual(['New tickets']);
});

it('deletes the copy of a purged or locked file', async () => {
  await pinAndSync(folder);
  fixture.removeCloudItem(file);

  await getOfflineFiles().applyChanges([{ itemId: file.id, item: null, sha256: null }]);

  expect(fixture.listLocalCopies()).toEqual([]);
});

it('removes a pin whose folder is no longer accessible', async () => {
  await pinAndSync(folder);
  fixture.removeCloudItem(folder);

  await getOfflineFiles().runSync();

  expect(getOfflineFiles().store.getState().pins).toEqual([]);
  expect(fixture.listLocalCopies()).toEqual([]);
});

it('deletes the copies of an unpinned folder', async () => {
  await pinAndSync(folder);

  await getOfflineFiles().unpinItems([folder.id]);

  expect(fixture.listLocalCopies()).toEqual([]);
});

it('keeps a copy that another pin covers', async () => {
  await pinAndSync(folder, file);

  await getOfflineFiles().unpinItems([folder.id]);

  expect(await readLocalCopies()).toEqual(['Tickets']);
});

it('keeps pinned files when the cache is cleared', async () => {
  const { downloads } = fixture.phone.account;
  await pinAndSync(file);
  await downloads.fetchFile(await fixture.addCloudFile());

  await downloads.clearCache();

  expect(await readLocalCopies()).toEqual(['Tickets']);
});

it('reports a damaged file and downloads the others', async () => {
  fixture.corruptCloudContent(await fixture.addCloudFile({ parentId: folder.id, content: 'a' }));

  await pinAndSync(folder);

  expect(getOfflineFiles().store.getState().errorsByPinId[folder.id].reason).toBe('hash_mismatch');
  expect(await readLocalCopies()).toEqual(['Tickets']);
});

describe('on mobile data with Wi-Fi only', () => {
  const waitForPin = (predicate) =>
    waitForState(getOfflineFiles().store, ({ pins: [pin] }) => predicate(pin));

  async function runAutomaticSync() {
    const { listingRevision } = getOfflineFiles().store.getState();
    getOfflineFiles().requestSync();
    await waitForState(getOfflineFiles().store, (state) => state.listingRevision > listingRevision);
  }

  async function deferEdit() {
    await pinAndSync(file);
    const editedFile = await fixture.setCloudContent(file, 'New tickets');
    await runAutomaticSync();
    return editedFile;
  }

  beforeEach(async () => {
    fixture.phone.account.startForegroundTasks();
    await fixture.phone.account.changeFeed.pullChanges();
    fixture.networkMonitor.setConnectionType('cellular');
  });

  it('downloads what the user has just pinned', async () => {
    await getOfflineFiles().pinItems([folder]);
    await waitForPin((pin) => pin.isComplete);

    expect(await readLocalCopies()).toEqual(['Tickets']);
  });

  it('keeps listing the version that is on the phone', async () => {
    await deferEdit();

    expect(getOfflineFiles().store.getState().pins).toMatchObject([
      { item: { sha256: file.sha256 }, isComplete: true },
    ]);
  });

  it.each([
    ['on Wi-Fi', () => fixture.networkMonitor.setConnectionType('wifi')],
    ['without Wi-Fi only', () => fixture.phone.account.backup.updateSettings({ wifiOnly: false })],
  ])('downloads the new version %s', async (_description, allowDownloads) => {
    const { sha256 } = await deferEdit();

    await allowDownloads();
    await waitForPin((pin) => pin.item.sha256 === sha256 && pin.isComplete);

    expect(await readLocalCopies()).toContain('New tickets');
  });

  it('still removes a pin that is no longer accessible', async () => {
    await pinAndSync(folder);
    fixture.removeCloudItem(folder);

    await runAutomaticSync();

    expect(fixture.listLocalCopies()).toEqual([]);
  });

  it('aborts an update that began on Wi-Fi', async () => {
    await deferEdit();
    const stalledRequest = new Promise((resolve) => {
      fixture.beforeContentResponse = (request) => {
        resolve(request);
        return stallRequest();
      };
    });
    fixture.networkMonitor.setConnectionType('wifi');
    const { signal } = await stalledRequest;

    fixture.networkMonitor.setConnectionType('cellular');

    expect(signal.aborted).toBe(true);
  });
});
