import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

/** The rows that the Backup screen shows. A later one proves that the full list has loaded. */
const PREVIEW_ROW_COUNT = 5;

test('after skipped onboarding', async ({ phone, page, account, captureScreen }) => {
  await phone.signIn(account);
  await phone.skipOnboarding();
  await page.getByRole('button', { name: 'Set up backup' }).click();
  await page.getByRole('button', { name: 'Allow photo access' }).waitFor();
  await captureScreen('off');
});

test('queue', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.loadCameraRoll();
  await phone.setConnectionType('cellular');
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Waiting for Wi-Fi/ }).click();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Show all' }).click();
  await page
    .getByText(/^Waiting · /)
    .filter({ visible: true })
    .nth(PREVIEW_ROW_COUNT)
    .waitFor();
  await captureScreen('queue');
});

test('failed item', async ({ signedInPhone: phone, page, captureScreen }) => {
  const { id } = await phone.takePhoto({ readBehavior: 'unreadable' });
  await turnOnBackup(page);
  await page.getByRole('button', { name: 'Review items' }).click();
  await page.getByRole('button', { name: 'Retry all' }).waitFor();
  await captureScreen('not-backed-up');

  await phone.evaluate(
    ({ adapters }, assetId) =>
      adapters.mediaLibrary.updateAsset(assetId, { readBehavior: 'readable' }),
    id,
  );
  await page.getByText('Nothing to review').waitFor();
  await captureScreen('nothing-to-review');
});

test('denied access', async ({ signedInPhone: phone, page, captureScreen }) => {
  await turnOnBackup(page);
  await phone.setPhotoAccess('denied');
  await page.getByRole('button', { name: /Photo access needed/ }).click();
  await captureScreen('denied');
});

test('unreachable server', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.failRequests(/hashes|health|uploads/, 503, 'service_unavailable');
  await phone.addAsset({ fileName: 'Grandma’s 90th birthday at the lake house (edited copy).jpg' });
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Can’t reach your cloud/ }).click();
  await captureScreen('unreachable');

  await page.getByRole('button', { name: 'Pause backup' }).click();
  await page.getByRole('button', { name: 'Resume backup' }).waitFor();
  await captureScreen('paused');
});

test('limited access', async ({ signedInPhone: phone, page, captureScreen }) => {
  await turnOnBackup(page);
  await phone.setPhotoAccess('limited');
  await page.getByRole('button', { name: /Limited photo access/ }).click();
  await captureScreen('limited');
});

test('over quota', async ({ signedInPhone: phone, account, stack, page, captureScreen }) => {
  await stack.setUsedBytes(account.email, 2_100_000_000);
  await phone.takePhoto();
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Storage full/ }).click();
  await captureScreen('over-quota');
});
