import { screen } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakes/request-handlers';
import { fillField, pressControl } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { addServedFile, openFile } from '../../../test/viewer-fixture';

async function typeText(text) {
  const phone = await createSignedInPhone();
  addServedFile(phone, 'List.txt', 'Boots');
  await openFile(phone, 'List.txt');
  await pressControl('Edit');
  await fillField('File contents', text);
  return phone;
}

it('asks before leaving with unsaved text', async () => {
  await typeText('Map');

  await pressControl('Back to Preview');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the viewer when the changes are discarded', async () => {
  await typeText('Map');
  await pressControl('Back to Preview');

  await pressControl('Discard');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('stays open and names the cause when saving fails', async () => {
  const phone = await typeText('Map');
  phone.adapters.httpClient.interceptRequests(
    /^POST \/uploads/,
    respondWithError(413, 'quota_exceeded'),
  );

  await pressControl('Save');

  expect(await screen.findByText(/^Storage full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
