import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseItemAction,
  listShownNames,
  openFiles,
  setConnectionType,
} from '../../../test/file-steps';
import { pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function openTrash(...names) {
  const phone = await createSignedInPhone();
  const trashedAt = new Date().toISOString();
  const files = names.map((name) => phone.server.addFile(TEST_EMAIL, { name, trashedAt }));
  await openFiles(phone);
  await pressControl('Trash');
  await screen.findByText(names[0]);
  return { phone, files };
}

it('shows the days that an item has left', async () => {
  await openTrash('a.txt');

  expect(screen.getByText(/30 days left/)).toBeOnTheScreen();
});

it('restores an item', async () => {
  const { files } = await openTrash('a.txt');

  await chooseItemAction('a.txt', 'Restore');

  await waitFor(() => expect(files).toMatchObject([{ trashedAt: null }]));
});

it('deletes only the chosen item forever', async () => {
  const { phone } = await openTrash('a.txt', 'b.txt');
  await chooseItemAction('a.txt', 'Delete forever');
  await screen.findByText('Delete “a.txt” forever?');

  await pressControl('Delete forever');

  await waitFor(() => expect(listShownNames()).toEqual(['b.txt']));
  expect(phone.server.listFiles(TEST_EMAIL)).toMatchObject([{ name: 'b.txt' }]);
});

it('explains that a cleanup holds an item', async () => {
  const { phone } = await openTrash('a.jpg');
  phone.adapters.httpClient.interceptRequests(/DELETE \/trash/, async () =>
    Response.json({ purgedCount: 0, heldCount: 1 }),
  );

  await pressControl('Empty trash');
  await pressControl('Delete forever');

  expect(await screen.findByText(/^1 item is kept for up to an hour/)).toBeOnTheScreen();
});

it('refuses to empty the trash offline', async () => {
  const { phone } = await openTrash('a.txt');
  await setConnectionType(phone, 'offline');

  await pressControl('Empty trash');
  await pressControl('Delete forever');

  expect(await screen.findAllByText('You’re offline. Connect and try again.')).not.toHaveLength(0);
});
