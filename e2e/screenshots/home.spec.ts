import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

test('backup states', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.loadCameraRoll();
  await page.getByText('0 B of 2 GB').waitFor();
  await captureScreen('off');

  await phone.setConnectionType('cellular');
  await turnOnBackup(page);
  await page.getByText('Waiting for Wi-Fi').waitFor();
  await captureScreen('waiting');

  await phone.setConnectionType('wifi');
  await page.getByText('All backed up').waitFor({ timeout: 120_000 });
  await captureScreen('complete');

  await phone.stallRequests(/\/uploads/);
  await phone.takePhoto();
  await page.getByText('Backing up').waitFor();
  await captureScreen('running');

  await phone.setConnectionType('offline');
  await page.getByText('Waiting for a connection').waitFor();
  await captureScreen('offline');
});

test('loading', async ({ phone, account, captureScreen }) => {
  await phone.stallRequests(/^GET \/plan$/);
  await phone.signIn(account);
  await phone.skipOnboarding();
  await captureScreen('loading');
});

test('error', async ({ phone, page, account, captureScreen }) => {
  await phone.failRequests(/^GET \/plan$/);
  await phone.signIn(account);
  await phone.skipOnboarding();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('error');
});

test('expired session', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.api.DELETE('/auth/session');
  await phone.relaunch();
  await page.getByRole('button', { name: 'Email me a code' }).waitFor();
  await captureScreen('expired-session');
});
