import { dropRequest } from '../../../test/fakes/request-handlers';
import { createTransferFixture } from '../../../test/transfer-fixture';
import { NetworkError } from '../../api/errors';
import { createCloudItem } from '../viewer/viewer-item';

const PREVIEW = 'PDF of the cells';

let fixture;
let file;
let previewState;
let servePreview;

beforeEach(async () => {
  fixture = await createTransferFixture();
  file = await fixture.addCloudFile({ name: 'Budget.xlsx', content: 'cells' });
  previewState = { state: 'ready' };
  servePreview = async () => new Response(PREVIEW);
  const { httpClient } = fixture;
  httpClient.interceptRequests(/^POST .+\/preview$/, async () => Response.json(previewState));
  httpClient.interceptRequests(/^GET .+\/preview$/, () => servePreview());
});

const getAccount = () => fixture.phone.account;
const listPins = () => getAccount().offlineFiles.store.getState().pins;
const readLocalCopies = () => Promise.all(fixture.listLocalCopies().map(fixture.readText));

async function readPreview(item) {
  const { signal } = new AbortController();
  const { contentLoader } = getAccount();
  return fixture.readText(await contentLoader.loadPreviewUri(createCloudItem(item), { signal }));
}

async function pinAndSync(item) {
  await getAccount().offlineFiles.pinItems([item]);
  await getAccount().offlineFiles.runSync();
}

it('opens a viewed spreadsheet offline after a relaunch', async () => {
  await readPreview(file);
  fixture.networkMonitor.setConnectionType('offline');
  await fixture.relaunch();

  expect(await readPreview(file)).toBe(PREVIEW);
});

it('opens a pinned spreadsheet offline although it was never viewed', async () => {
  await pinAndSync(file);
  fixture.networkMonitor.setConnectionType('offline');

  expect(await readPreview(file)).toBe(PREVIEW);
});

it('reports a pin as incomplete until its preview is stored', async () => {
  servePreview = dropRequest;

  await expect(pinAndSync(file)).rejects.toThrow(NetworkError);
  await getAccount().offlineFiles.refreshStore();

  expect(await readLocalCopies()).toEqual(['cells']);
  expect(listPins()).toMatchObject([{ isComplete: false }]);
});

it('completes a pin whose file the server cannot convert', async () => {
  previewState = { state: 'failed', failure: 'password_protected' };

  await pinAndSync(file);

  expect(listPins()).toMatchObject([{ isComplete: true }]);
});

it('replaces the preview when a pinned file changes', async () => {
  await pinAndSync(file);
  await fixture.setCloudContent(file, 'new cells');
  servePreview = async () => new Response('new PDF');

  await getAccount().offlineFiles.runSync();

  expect((await readLocalCopies()).sort()).toEqual(['new PDF', 'new cells']);
});

it('evicts the preview with its file', async () => {
  await pinAndSync(file);

  await getAccount().downloads.evictItems([file.id]);

  expect(fixture.listLocalCopies()).toEqual([]);
});

it('evicts the preview of a file that was never downloaded', async () => {
  await readPreview(file);

  await getAccount().downloads.evictItems([file.id]);

  expect(fixture.listLocalCopies()).toEqual([]);
});

it('counts a preview toward the cache size', async () => {
  await readPreview(file);
  await getAccount().downloads.fetchFile(file);

  const { cacheBytes } = await getAccount().downloads.getTotals();

  expect(cacheBytes).toBe(file.sizeBytes + PREVIEW.length);
});

it('does not store the preview of newer content under an old hash', async () => {
  await fixture.setCloudContent(file, 'new cells');

  await expect(readPreview(file)).rejects.toThrow('no longer has sha256');

  expect(fixture.listLocalCopies()).toEqual([]);
});
