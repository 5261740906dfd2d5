import { respondWithError } from '../../../test/fakes/request-handlers';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

let phone;
let fileProvider;
let file;
let params;

beforeEach(async () => {
  phone = await createSignedInPhone();
  fileProvider = phone.adapters.fileProvider;
  file = phone.server.addFile(TEST_EMAIL, { name: 'passport.pdf' });
  params = { path: { id: file.id } };
  await phone.account.changeFeed.pullChanges();
  fileProvider.openItem(file.id);
});

/** The feed reports a locked file as it does a purged one: with a tombstone. */
function lockFile() {
  phone.server.state.ensureAccount(TEST_EMAIL).items.delete(file.id);
}

function trashFile() {
  return phone.account.api.DELETE('/files/{id}', { params });
}

function renameFile() {
  return phone.account.api.PATCH('/files/{id}', { params, body: { name: 'visa.pdf' } });
}

it.each([
  ['locked', lockFile],
  ['trashed', trashFile],
  ['renamed', renameFile],
])('signals the provider when a file is %s', async (_change, changeFile) => {
  await changeFile();

  await phone.account.changeFeed.pullChanges();

  expect(fileProvider.state.signalCount).toBe(1);
});

it.each([
  ['locked', lockFile],
  ['trashed', trashFile],
])('evicts only the copy of the file that was %s', async (_change, changeFile) => {
  fileProvider.openItem('other-file');
  await changeFile();

  await phone.account.changeFeed.pullChanges();

  expect(fileProvider.state.downloadedItemIds).toEqual(['other-file']);
});

it('keeps the copy of a renamed file', async () => {
  await renameFile();

  await phone.account.changeFeed.pullChanges();

  expect(fileProvider.state.downloadedItemIds).toEqual([file.id]);
});

it('evicts every copy when the cursor has expired', async () => {
  const handler = respondWithError(410, 'cursor_expired');
  phone.adapters.httpClient.interceptRequests(/GET \/changes/, handler, 1);

  await phone.account.changeFeed.pullChanges();

  expect(fileProvider.state.downloadedItemIds).toEqual([]);
});

it('signals the provider even if eviction fails', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(fileProvider, 'evictItems').mockRejectedValueOnce(new Error('Native'));
  lockFile();

  await phone.account.changeFeed.pullChanges();

  expect(fileProvider.state.signalCount).toBe(1);
});
