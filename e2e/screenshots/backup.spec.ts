import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

test('queue', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.loadCameraRoll();
  await phone.setConnectionType('cellular');
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Waiting for Wi-Fi/ }).click();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Show all' }).click();
  await page
    .getByText(/^\d+ items$/)
    .filter({ visible: true })
    .waitFor();
  await captureScreen('queue');
});

test('failed item', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.takePhoto({ readBehavior: 'unreadable' });
  await turnOnBackup(page);
  await page.getByRole('button', { name: 'Review items' }).click();
  await page.getByRole('button', { name: 'Retry all' }).waitFor();
  await captureScreen('not-backed-up');
});

test('denied access', async ({ signedInPhone: phone, page, captureScreen }) => {
  await turnOnBackup(page);
  await phone.setPhotoAccess('denied');
  await page.getByRole('button', { name: /Photo access needed/ }).click();
  await captureScreen('denied');
});
