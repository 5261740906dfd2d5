import { act, screen, waitFor } from '@testing-library/react-native';

import { dropRequest } from '../../../test/fakes/request-handlers';
import { listShownNames, openFiles, renameItem } from '../../../test/file-steps';
import { pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

function addFolder(phone, name) {
  phone.server.addFolder(TEST_EMAIL, { name });
}

function requestOneItemPerPage(request, forward) {
  const url = new URL(request.url);
  url.searchParams.set('limit', '1');
  return forward(new Request(url.href, { headers: request.headers }));
}

it('opens a folder', async () => {
  const phone = await createSignedInPhone();
  addFolder(phone, 'Taxes');
  await openFiles(phone);

  await pressControl('Taxes');

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
});

it('returns to the root folder on a second tap of the tab', async () => {
  const phone = await createSignedInPhone();
  addFolder(phone, 'Taxes');
  await openFiles(phone);
  await pressControl('Taxes');
  await screen.findByText('This folder is empty');

  await pressControl('Files', 'tab');

  expect(await screen.findByRole('heading', { name: 'Files' })).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const phone = await createSignedInPhone();
  addFolder(phone, 'Letters');
  addFolder(phone, 'Taxes');
  phone.adapters.httpClient.interceptRequests(/GET \/files$/, requestOneItemPerPage);

  await openFiles(phone);

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
  expect(phone.adapters.httpClient.countRequests(/GET \/files$/)).toBe(2);
});

it('loads the listing on retry after a failure', async () => {
  const phone = await createSignedInPhone();
  addFolder(phone, 'Taxes');
  const restoreServer = phone.adapters.httpClient.interceptRequests(/GET \/files/, dropRequest);
  await openFiles(phone);
  await screen.findByText(/^We can’t reach your cloud/);
  restoreServer();

  await pressControl('Try again');

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});

it('loads the listing when the connection returns', async () => {
  const phone = await createSignedInPhone();
  addFolder(phone, 'Taxes');
  phone.adapters.networkMonitor.setConnectionType('offline');
  await openFiles(phone);
  await screen.findByText(/^You’re offline/);

  await act(async () => phone.adapters.networkMonitor.setConnectionType('wifi'));

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});

it('offers an upload when there are no files', async () => {
  await openFiles(await createSignedInPhone());

  await pressControl('Upload');

  expect(await screen.findByRole('button', { name: 'New folder' })).toBeOnTheScreen();
});

it('sorts by size', async () => {
  const phone = await createSignedInPhone();
  phone.server.addFile(TEST_EMAIL, { name: 'a.txt', sizeBytes: 1 });
  phone.server.addFile(TEST_EMAIL, { name: 'b.txt', sizeBytes: 2 });
  await openFiles(phone);

  await pressControl('Sort by');
  await pressControl('Largest first', 'radio');

  await waitFor(() => expect(listShownNames()).toEqual(['b.txt', 'a.txt']));
});

it('returns to an ancestor through the breadcrumb', async () => {
  const phone = await createSignedInPhone();
  const parent = phone.server.addFolder(TEST_EMAIL, { name: 'Taxes' });
  phone.server.addFolder(TEST_EMAIL, { name: '2026', parentId: parent.id });
  await openFiles(phone);
  await pressControl('Taxes');
  await pressControl('2026');

  await pressControl('Taxes', 'link');

  expect(await screen.findByRole('heading', { name: 'Taxes' })).toBeOnTheScreen();
});

it('shows the new name of a renamed parent in the back link', async () => {
  const phone = await createSignedInPhone();
  const parent = phone.server.addFolder(TEST_EMAIL, { name: 'Taxes' });
  phone.server.addFolder(TEST_EMAIL, { name: '2026', parentId: parent.id });
  await openFiles(phone);
  await pressControl('Taxes');
  await renameItem('this folder', 'Money');
  await screen.findByRole('heading', { name: 'Money' });

  await pressControl('2026');

  expect(await screen.findByLabelText('Back to Money')).toBeOnTheScreen();
});

it('mounts only the rows near the screen', async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index < 1_000; index++) addFolder(phone, `Folder ${index}`);

  await openFiles(phone);

  await screen.findByText('Folder 12');
  expect(listShownNames().length).toBeLessThan(40);
});

it('explains that the open folder was deleted on another device', async () => {
  const phone = await createSignedInPhone();
  const folder = phone.server.addFolder(TEST_EMAIL, { name: 'Taxes' });
  await openFiles(phone);
  await pressControl('Taxes');
  await screen.findByText('This folder is empty');

  folder.trashedAt = new Date().toISOString();
  phone.adapters.webSocketClient.emitEvent('files_changed');

  expect(await screen.findByText('This folder is no longer available')).toBeOnTheScreen();
});
