import { fireEventAsync, screen } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { pressControl, renderApp } from '../../../test/render-app';
import { createSignedInPhone, TEST_EMAIL } from '../../../test/test-phone';

async function openAccountScreen(phone) {
  await renderApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl(`Account, ${TEST_EMAIL}`);
}

it('names the tab that a pushed screen returns to', async () => {
  await openAccountScreen(await createSignedInPhone());

  expect(await screen.findByRole('button', { name: 'Back to Settings' })).toBeOnTheScreen();
});

it('returns to sign-in after a confirmed sign-out', async () => {
  await openAccountScreen(await createSignedInPhone());

  await pressControl('Sign out');
  await screen.findByText('Sign out of Tuckaway?');
  await fireEventAsync.press(screen.getByLabelText('Sign out'));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('');
});

it('warns of items that are not backed up before signing out', async () => {
  const phone = await createSignedInPhone();
  phone.adapters.mediaLibrary.addAssets(3);
  await phone.account.backup.updateSettings({
    isEnabled: true,
    isPaused: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
  });
  await openAccountScreen(phone);

  await pressControl('Sign out');

  expect(await screen.findByText('3 items aren’t backed up yet.')).toBeOnTheScreen();
});
