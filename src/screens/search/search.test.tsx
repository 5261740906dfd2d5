import { screen, waitFor } from '@testing-library/react-native';

import { listShownNames, openFiles, setConnectionType } from '../../../test/file-steps';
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
