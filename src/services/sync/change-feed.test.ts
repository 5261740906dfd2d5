import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { respondWithError } from '../../../test/fakes/request-handlers';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

let phone;
let listener;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await pullChanges();
  listener = jest.fn();
  phone.account.changeFeed.addListener(listener);
});

const pullChanges = () => phone.account.changeFeed.pullChanges();
const addFile = (name) => phone.server.addFile(TEST_EMAIL, { name });
const listDeliveredNames = () => listener.mock.calls.flat(2).map(({ item }) => item.name);

it('delivers a change once', async () => {
  addFile('a.txt');

  await pullChanges();
  await pullChanges();

  expect(listDeliveredNames()).toEqual(['a.txt']);
});

it('reads every page', async () => {
  for (let index = 0; index < 600; index++) addFile(`${index}.txt`);

  await pullChanges();

  expect(listDeliveredNames()).toHaveLength(600);
});

it('delivers the changes that were made while the app was closed', async () => {
  await phone.restartServices();
  addFile('a.txt');
  await phone.services.session.restoreSession();
  phone.account.changeFeed.addListener(listener);

  await pullChanges();

  expect(listDeliveredNames()).toEqual(['a.txt']);
});

it('delivers a page again after a listener fails', async () => {
  addFile('a.txt');
  listener.mockRejectedValueOnce(new Error('Listener failed'));
  await expect(pullChanges()).rejects.toThrow('Listener failed');

  await pullChanges();

  expect(listDeliveredNames()).toEqual(['a.txt', 'a.txt']);
});

it("delivers 'all' when the cursor has expired", async () => {
  const rejectCursor = respondWithError(410, 'cursor_expired');
  phone.adapters.httpClient.interceptRequests(/GET \/changes$/, rejectCursor, 1);

  await pullChanges();

  expect(listener.mock.calls).toEqual([['all']]);
});

it('ends the verified state of a photo that another device has trashed', async () => {
  const { backup, library } = phone.account;
  phone.adapters.mediaLibrary.addAsset();
  await backup.updateSettings({ isEnabled: true, albumIds: [CAMERA_ROLL_ALBUM_ID] });
  await library.scan();
  await backup.runBackup();
  phone.server.listFiles(TEST_EMAIL)[0].trashedAt = new Date().toISOString();

  await pullChanges();

  expect(await backup.listItems('skipped', 10)).toHaveLength(1);
});
