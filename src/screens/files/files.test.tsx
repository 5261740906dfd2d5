import { act, screen } from '@testing-library/react-native';

import { dropRequest } from '../../../test/fakes/request-handlers';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';

function createFolder(phone, name) {
  return phone.account.api.POST('/files', { body: { kind: 'folder', name } });
}

async function openFiles(phone) {
  await renderApp(phone);
  await pressControl('Files', 'tab');
}

it('opens a folder', async () => {
  const phone = await createSignedInPhone();
  await createFolder(phone, 'Taxes');
  await openFiles(phone);

  await pressControl('Taxes');

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
});

it('returns to the root folder on a second tap of the tab', async () => {
  const phone = await createSignedInPhone();
  await createFolder(phone, 'Taxes');
  await openFiles(phone);
  await pressControl('Taxes');
  await screen.findByText('This folder is empty');

  await pressControl('Files', 'tab');

  expect(await screen.findByRole('heading', { name: 'Files' })).toBeOnTheScreen();
});

it('loads the listing on retry after a failure', async () => {
  const phone = await createSignedInPhone();
  await createFolder(phone, 'Taxes');
  const restoreServer = phone.adapters.httpClient.interceptRequests(/GET \/files/, dropRequest);
  await openFiles(phone);
  await screen.findByText(/^We can’t reach your cloud/);
  restoreServer();

  await pressControl('Try again');

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});

it('loads the listing when the connection returns', async () => {
  const phone = await createSignedInPhone();
  await createFolder(phone, 'Taxes');
  phone.adapters.networkMonitor.setConnectionType('offline');
  await openFiles(phone);
  await screen.findByText(/^You’re offline/);

  await act(async () => phone.adapters.networkMonitor.setConnectionType('wifi'));

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
});
