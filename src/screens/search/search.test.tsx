import { screen, waitFor } from '@testing-library/react-native';

import { listShownNames, openFiles, renameItem, setConnectionType } from '../../../test/file-steps';
import { fillField, pressControl } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function openSearch() {
  const phone = await createSignedInPhone();
  const folder = phone.server.addFolder(TEST_EMAIL, { name: 'Trips' });
  phone.server.addFile(TEST_EMAIL, { name: 'Café.jpg', parentId: folder.id });
  phone.server.addFile(TEST_EMAIL, { name: 'Café menu.pdf' });
  await openFiles(phone);
  await screen.findByText('Trips');
  await pressControl('Search');
  return phone;
}

it('finds files in every folder', async () => {
  await openSearch();

  await fillField('Search files', 'cafe');

  await waitFor(() => expect(listShownNames()).toEqual(['Café menu.pdf', 'Café.jpg']));
});

it('filters the results by type', async () => {
  await openSearch();
  await fillField('Search files', 'cafe');

  await pressControl('Documents', 'radio');

  await waitFor(() => expect(listShownNames()).toEqual(['Café menu.pdf']));
});

it('says when nothing matches', async () => {
  await openSearch();

  await fillField('Search files', 'passport');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('searches the cached folders offline', async () => {
  const phone = await openSearch();
  await setConnectionType(phone, 'offline');

  await fillField('Search files', 'cafe');

  await waitFor(() => expect(listShownNames()).toEqual(['Café menu.pdf']));
});

it('finds a file offline by the name of its pending rename', async () => {
  const phone = await openSearch();
  await setConnectionType(phone, 'offline');
  await fillField('Search files', 'cafe');
  await renameItem('Café menu.pdf', 'Lunch.pdf');
  await screen.findByText('Waiting to sync');

  await fillField('Search files', 'passport');
  await screen.findByText('Nothing found');
  await fillField('Search files', 'lunch');

  await waitFor(() => expect(listShownNames()).toEqual(['Lunch.pdf']));
});
