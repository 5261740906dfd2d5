import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

test('backup states', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.loadCameraRoll();
  await page.getByText('Similar shots').waitFor();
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

test('denied access', async ({ signedInPhone: phone, page, captureScreen }) => {
  await turnOnBackup(page);
  await phone.setPhotoAccess('denied');
  await page.getByText('Photo access needed').waitFor();
  await captureScreen('denied');
});

test('over quota', async ({ signedInPhone: phone, page, stack, email, captureScreen }) => {
  await stack.setUsedBytes(email, 2_000_000_000);
  await phone.loadCameraRoll();
  await phone.relaunch();
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Storage full/ }).waitFor();
  await captureScreen('over-quota');
});
