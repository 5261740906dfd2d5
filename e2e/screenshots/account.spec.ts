import { seedAccount } from '../../dev/accounts/seed-account';
import { applyStoreEvent, openAccountDeletion, openSetting } from '../support/account-steps';
import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

const DEVICES_REQUEST = /^GET \/auth\/sessions$/;

test('settings', async ({ signedInPhone: { page }, captureScreen }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Free plan').waitFor();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Privacy' }).click();
  await page.getByText('What the server can read').waitFor();
  await captureScreen('privacy');

  await page.getByRole('button', { name: 'Back to Settings' }).click();
  await page.getByRole('button', { name: 'Use in other apps' }).click();
  await page.getByText('Attach from any app').waitFor();
  await captureScreen('other-apps');

  await page.getByRole('button', { name: 'Back to Settings' }).click();
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByText('Dark').waitFor();
  await captureScreen('appearance');
});

test('devices', async ({ signedInPhone: phone, page, account, stack, email, captureScreen }) => {
  await account.api.POST('/auth/codes', { body: { email } });
  const code = await stack.waitForSignInCode(email);
  await account.api.POST('/auth/session', {
    body: { email, code, deviceName: 'Pixel 9', platform: 'android' },
  });
  await phone.setConnectionType('cellular');
  await phone.takePhoto();
  await turnOnBackup(page);
  await openSetting(page, /^Account, /);
  await page.getByText('Pixel 9').waitFor();
  await captureScreen('devices');

  await page.getByRole('button', { name: /Pixel 9/ }).click();
  await captureScreen('device-sign-out');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Cancel' }).waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByText('Sign out of Tuckaway?').waitFor();
  await captureScreen('sign-out');
});

test('devices that do not load', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.failRequests(DEVICES_REQUEST);
  await openSetting(page, /^Account, /);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('devices-error');

  await phone.restoreRequests();
  await phone.stallRequests(DEVICES_REQUEST);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('devices-loading');
});

test('deletion', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await applyStoreEvent(account, 'renewed');
  await phone.setConnectionType('offline');
  await openAccountDeletion(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('delete-offline');

  await phone.setConnectionType('wifi');
  await page.getByText('Cancel your subscription first').waitFor();
  await page.getByText(/files in all$/).waitFor();
  await captureScreen('delete');

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await captureScreen('delete-confirmed');
});

test('uncounted photos', async ({
  signedInPhone: phone,
  page,
  account,
  baseURL,
  captureScreen,
}) => {
  await phone.stallRequests(/ \/photos/);
  await seedAccount(account, baseURL);
  await openAccountDeletion(page);
  await page.getByText('May be only in your cloud').waitFor();
  await captureScreen('delete-counting');
});
