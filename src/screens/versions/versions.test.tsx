import { screen } from '@testing-library/react-native';

import { respondWithError, stallRequest } from '../../../test/fakes/request-handlers';
import { chooseItemAction, openFiles } from '../../../test/file-steps';
import { pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

const FIRST_VERSION = {
  id: 'first',
  version: 1,
  sizeBytes: 2_000,
  replacedAt: '2026-03-01T12:00:00Z',
  replacedByEmail: 'sam@example.com',
  expiresAt: '2026-03-31T12:00:00Z',
};

async function openVersions() {
  const phone = await createSignedInPhone();
  const { httpClient } = phone.adapters;
  const page = { items: [FIRST_VERSION], nextCursor: null };
  phone.server.addFile(TEST_EMAIL, { name: 'Menu.txt', version: 2 });
  httpClient.interceptRequests(/^GET .*\/versions$/, async () => Response.json(page));
  httpClient.interceptRequests(/^DELETE \/versions\/first$/, async () => {
    page.items = [];
    return new Response(null, { status: 204 });
  });
  await openFiles(phone);
  await chooseItemAction('Menu.txt', 'Earlier versions');
  return httpClient;
}

it('names who replaced a version', async () => {
  await openVersions();

  expect(await screen.findByText(/^Replaced by sam@example.com/)).toBeOnTheScreen();
});

it('names the open version in the viewer', async () => {
  await openVersions();

  await pressControl('Version 1');

  expect(await screen.findByText('Version 1 · 2 KB')).toBeOnTheScreen();
});

it('removes a version after confirmation', async () => {
  await openVersions();

  await chooseItemAction('version 1', 'Remove');
  await pressControl('Remove version');

  expect(await screen.findByText('No earlier versions')).toBeOnTheScreen();
});

it('marks a version as restoring until the server responds', async () => {
  const httpClient = await openVersions();
  httpClient.interceptRequests(/\/versions\/first\/restore$/, stallRequest);

  await chooseItemAction('version 1', 'Restore');

  expect(await screen.findByRole('button', { name: 'Restoring…' })).toBeDisabled();
});

it('reports a refused restore', async () => {
  const httpClient = await openVersions();
  httpClient.interceptRequests(/\/versions\/first\/restore$/, respondWithError(404, 'not_found'));

  await chooseItemAction('version 1', 'Restore');

  expect(await screen.findByText('This item is no longer available.')).toBeOnTheScreen();
});
