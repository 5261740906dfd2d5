import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';

async function openSetUp() {
  const phone = await createSignedInPhone();
  phone.adapters.httpClient.interceptRequests(/^GET \/private\/lock/, async () =>
    Response.json({ lock: null }),
  );
  await renderApp(phone);
  await pressControl('Files', 'tab');
  await pressControl('Private');
  await screen.findByText('A forgotten passphrase can’t be recovered');
  return phone.adapters;
}

it.each([
  ['short', 'short', 'Use at least 8 characters.'],
  ['long enough', 'long enouhg', 'The two passphrases don’t match.'],
])('refuses the passphrase %j repeated as %j', async (passphrase, confirmation, expectedError) => {
  const { httpClient } = await openSetUp();

  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', confirmation);
  await pressControl('Set passphrase');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(httpClient.countRequests(/^POST \/private/)).toBe(0);
});

it('blocks screenshots until the user leaves', async () => {
  const { screenGuard } = await openSetUp();
  expect(screenGuard.isProtected).toBe(true);

  await pressControl('Back to Files');

  await waitFor(() => expect(screenGuard.isProtected).toBe(false));
});
