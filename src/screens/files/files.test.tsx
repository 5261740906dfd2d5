import { act, screen } from '@testing-library/react-native';

import { dropRequest } from '../../../test/fakes/request-handlers';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

function addFolder(phone, name) {
  phone.server.addFolder(TEST_EMAIL, { name });
}

function requestOneItemPerPage(request, forward) {
  const url = new URL(request.url);
  url.searchParams.set('limit', '1');
  return forward(new Request(url.href, { headers: request.headers }));
}

async function openFiles(phone) {
  await renderApp(phone);
  await pressControl('Files', 'tab');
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
  phone.adapters.httpClient.interceptRequests(/GET \/files/, requestOneItemPerPage);

  await openFiles(phone);

  expect(await screen.findByText('Taxes')).toBeOnTheScreen();
  expect(phone.adapters.httpClient.countRequests(/GET \/files/)).toBe(2);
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
