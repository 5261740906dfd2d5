import { turnOnBackup } from '../support/backup-steps';
import { test } from '../support/screenshot-fixtures';

test('keep screen on', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.stallRequests(/parts\/3$/);
  await phone.addAsset({ fileName: 'IMG_2041.MOV', mediaType: 'video', sizeBytes: 24_000_000 });
  await turnOnBackup(page);
  await page.getByRole('button', { name: /Backing up/ }).click();
  await page.getByText('16.8 MB of 24 MB').waitFor();
  await captureScreen('keep-awake-link');

  await page.getByRole('button', { name: /Keep screen on/ }).click();
  await page.getByText(/The screen stays on/).waitFor();
  await captureScreen('keep-awake-running');

  await phone.setConnectionType('cellular');
  await page.getByRole('heading', { name: 'Waiting for Wi-Fi' }).waitFor();
  await captureScreen('keep-awake-waiting');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByRole('heading', { name: 'All backed up' }).waitFor();
  await captureScreen('keep-awake-finished');
});

test('restricted', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.evaluate(({ adapters }) =>
    adapters.backgroundTasks.setRestrictions(['refresh_disabled']),
  );
  await turnOnBackup(page);
  await page.getByText('Background backup is off').waitFor();
  await captureScreen('restricted');

  await page.getByRole('button', { name: /All backed up/ }).click();
  await page.getByText(/Swiping the app away/).scrollIntoViewIfNeeded();
  await captureScreen('activity');
});
