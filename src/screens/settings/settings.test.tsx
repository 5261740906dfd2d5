import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, relaunchApp, renderApp } from '../../../test/render-app';
import { createSignedInPhone } from '../../../test/test-phone';
import { darkColors } from '../../theme/colors';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  await renderApp(phone);
  await pressControl('Settings', 'tab');
});

it('applies the chosen appearance to the app and to system controls', async () => {
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  await waitFor(() =>
    expect(screen.getByText('Privacy')).toHaveStyle({ color: darkColors.textPrimary }),
  );
  expect(phone.adapters.systemAppearance.preference).toBe('dark');
});

it('keeps the appearance after a relaunch', async () => {
  await phone.services.appearance.savePreference('dark');

  await relaunchApp(phone);

  expect(await screen.findByRole('heading', { name: 'Home' })).toHaveStyle({
    color: darkColors.textPrimary,
  });
});

it('explains how to turn on the file provider on iOS', async () => {
  await pressControl('Use in other apps');

  expect(await screen.findByText(/The first time, turn it on/)).toBeOnTheScreen();
});

it('discloses what the server can read', async () => {
  await pressControl('Privacy');

  expect(await screen.findByText(/the server can read them/)).toBeOnTheScreen();
});
