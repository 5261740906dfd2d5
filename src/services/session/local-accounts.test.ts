import { createByteSource } from '../../../test/fakes/byte-source';
import { dropResponse } from '../../../test/fakes/request-handlers';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';
import { NetworkError } from '../../api/errors';
import { getTransfersDirectoryUri } from '../transfers/transfer-directories';

let phone;
let accountId;

beforeEach(async () => {
  phone = await createSignedInPhone();
  accountId = phone.account.user.id;
  const { fileSystem } = phone.adapters;
  const queuedCopyUri = `${getTransfersDirectoryUri(fileSystem, accountId)}uploads/notes.txt`;
  fileSystem.writeFile(queuedCopyUri, createByteSource('Notes'));
});

/** Lists the databases, keys and files that belong to the first account. */
function listLocalData() {
  const { fileSystem, keyValueStore, sqlite } = phone.adapters;
  const names = [
    ...sqlite.listDatabaseNames(),
    ...keyValueStore.items.keys(),
    ...fileSystem.listFileUris(fileSystem.documentDirectoryUri),
  ];
  return names.filter((name) => name.includes(accountId));
}

const deleteAccountElsewhere = () => phone.server.state.accountsByEmail.delete(TEST_EMAIL);

it('erases the database, keys and files of a deleted account', async () => {
  await phone.services.session.deleteAccount();

  expect(listLocalData()).toEqual([]);
});

it('keeps no token and no address of a deleted account', async () => {
  await phone.services.session.deleteAccount();

  expect(phone.adapters.secureStore.items.size).toBe(0);
  expect([...phone.adapters.keyValueStore.items.values()].join()).not.toContain(TEST_EMAIL);
});

it('keeps the data of another account', async () => {
  await phone.services.session.signOut();
  const expected = listLocalData();
  await phone.signIn('sam@example.com');

  await phone.services.session.deleteAccount();

  expect(expected).not.toEqual([]);
  expect(listLocalData()).toEqual(expected);
});

it('stays signed in when the deletion does not reach the server', async () => {
  phone.adapters.networkMonitor.setConnectionType('offline');

  await expect(phone.services.session.deleteAccount()).rejects.toThrow(NetworkError);

  expect(phone.account.user.id).toBe(accountId);
});

it('completes a deletion whose first response was lost', async () => {
  phone.adapters.httpClient.interceptRequests(/^DELETE \/account$/, dropResponse, 1);
  await expect(phone.services.session.deleteAccount()).rejects.toThrow(NetworkError);

  await phone.services.session.deleteAccount();

  expect(listLocalData()).toEqual([]);
});

it('erases the data when a request shows that another phone deleted the account', async () => {
  deleteAccountElsewhere();

  await expect(phone.account.api.GET('/plan')).rejects.toMatchObject({ status: 401 });
  await phone.services.session.waitUntilIdle();

  expect(listLocalData()).toEqual([]);
});

it('erases the data of a signed-out account when its address gets a new account', async () => {
  await phone.services.session.signOut();
  deleteAccountElsewhere();

  await phone.signIn();

  expect(listLocalData()).toEqual([]);
});

it('resumes a failed purge at the next launch', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.adapters.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('Busy'));
  await phone.services.session.deleteAccount();

  await phone.relaunch();

  expect(listLocalData()).toEqual([]);
});
