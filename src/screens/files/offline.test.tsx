import { screen, waitFor } from '@testing-library/react-native';

import { stallRequest } from '../../../test/fakes/request-handlers';
import { listShownNames, openFiles, renameItem, setConnectionType } from '../../../test/file-steps';
import { pressControl, relaunchApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';
import { QUERY_CACHE_KEY } from '../../services/account-storage';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

const addFile = (name, fields = {}) => phone.server.addFile(TEST_EMAIL, { name, ...fields });
const readStoredCache = () => phone.account.storage.getItem(QUERY_CACHE_KEY);

async function openFilesThenDisconnect(...names) {
  for (const name of names) addFile(name);
  await openFiles(phone);
  await screen.findByText(names[0]);
  await setConnectionType(phone, 'offline');
}

it('shows a cached listing with its pending rename after a cold start offline', async () => {
  await openFilesThenDisconnect('a.txt', 'b.txt');
  await renameItem('a.txt', 'c.txt');
  await waitFor(async () => expect(await readStoredCache()).toContain('b.txt'));

  await relaunchApp(phone);
  await pressControl('Files', 'tab');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(listShownNames()).toEqual(['b.txt', 'c.txt']);
});

it('explains and rolls back a rename that the server refuses', async () => {
  await openFilesThenDisconnect('a.txt');
  await renameItem('a.txt', 'b.txt');
  await screen.findByText('Waiting to sync');
  addFile('b.txt');

  await setConnectionType(phone, 'wifi');

  expect(await screen.findByText('Couldn’t rename “a.txt” to “b.txt”')).toBeOnTheScreen();
  await waitFor(() => expect(listShownNames()).toEqual(['a.txt', 'b.txt']));
});

it('keeps showing an applied rename until the listing is refetched', async () => {
  await openFilesThenDisconnect('a.txt');
  await renameItem('a.txt', 'b.txt');
  await screen.findByText('Waiting to sync');
  phone.adapters.httpClient.interceptRequests(/GET \/files$/, stallRequest);

  await setConnectionType(phone, 'wifi');

  await waitFor(() => expect(screen.queryAllByLabelText('Waiting to sync').length).toBe(0));
  expect(listShownNames()).toEqual(['b.txt']);
});

it('sorts a cached listing offline', async () => {
  await openFilesThenDisconnect('a.txt', 'b.txt');

  await pressControl('Sort by');
  await pressControl('Name, Z to A', 'radio');

  await waitFor(() => expect(listShownNames()).toEqual(['b.txt', 'a.txt']));
});

it('removes a purged file from the stored listing of a closed folder', async () => {
  const folder = phone.server.addFolder(TEST_EMAIL, { name: 'Taxes' });
  const file = addFile('secret.txt', { parentId: folder.id });
  await openFiles(phone);
  await pressControl('Taxes');
  await screen.findByText('secret.txt');
  await waitFor(async () => expect(await readStoredCache()).toContain('secret.txt'));
  await pressControl('Back to Files');

  phone.server.state.ensureAccount(TEST_EMAIL).items.delete(file.id);
  phone.adapters.webSocketClient.emitEvent('files_changed');

  await waitFor(async () => expect(await readStoredCache()).not.toContain('secret.txt'));
});
