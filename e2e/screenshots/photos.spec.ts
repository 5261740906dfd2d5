import { seedAccount } from '../../dev/accounts/seed-account';
import { openPhotos } from '../support/photo-steps';
import { test } from '../support/screenshot-fixtures';

test('timeline', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await phone.loadCameraRoll();
  await openPhotos(page);
  await page.getByRole('button', { name: 'Select photos' }).click();
  const phoneTiles = page.getByRole('checkbox', { name: /Not backed up$/ });
  for (const index of [0, 1, 2, 5]) await phoneTiles.nth(index).click();
  await captureScreen('selection');

  await page.getByRole('button', { name: 'Back up', exact: true }).click();
  await page
    .getByRole('button', { name: /, Backed up$/ })
    .nth(3)
    .waitFor();
  await page.getByText('added to backup').waitFor({ state: 'hidden' });
  await captureScreen('timeline');

  await page.getByRole('button', { name: /on this phone/ }).click();
  await page.getByText('Where your photos are').waitFor();
  await captureScreen('totals');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Select photos' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByText('last copies').waitFor();
  await captureScreen('delete');
  await page.keyboard.press('Escape');
  await page.getByText('last copies').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Change grid size' }).click();
  await phone.setConnectionType('offline');
  await page.getByText('Cloud photos may be out of date').waitFor();
  await captureScreen('dense-offline');
});

test('save to phone', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await phone.setPhotoAccess('denied');
  await phone.relaunch();
  await openPhotos(page);
  await page.getByRole('button', { name: 'Allow access' }).waitFor();
  await page
    .getByRole('button', { name: /Only in your cloud$/ })
    .nth(5)
    .waitFor();
  await captureScreen('cloud-only');

  await page.getByRole('button', { name: 'Select photos' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen('save-denied');

  await phone.setPhotoAccess('full');
  await phone.relaunch();
  await openPhotos(page);
  await phone.stallRequests(/\/content$/);
  await page.getByRole('button', { name: /on this phone/ }).click();
  await page.getByRole('button', { name: /^Save \d+ items/ }).click();
  await page.getByRole('button', { name: 'Hide' }).waitFor();
  await captureScreen('saving');

  await page.getByRole('button', { name: 'Hide' }).click();
  await phone.setConnectionType('offline');
  await page.getByRole('button', { name: /Saving is paused/ }).waitFor();
  await captureScreen('save-paused');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByRole('button', { name: /items saved to this phone/ }).click();
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await captureScreen('saved');
});

test('without photos', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.stallRequests(/^GET \/photos$/);
  await openPhotos(page);
  await captureScreen('loading');

  await phone.relaunch();
  await phone.failRequests(/^GET \/photos$/);
  await openPhotos(page);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('error');

  await phone.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('No photos yet').waitFor();
  await captureScreen('empty');

  await phone.setPhotoAccess('denied');
  await phone.relaunch();
  await openPhotos(page);
  await page.getByText('See your photos here').waitFor();
  await captureScreen('denied');
});

test('limited access', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.setPhotoAccess('limited');
  await phone.loadCameraRoll();
  await openPhotos(page);
  await page
    .getByRole('button', { name: /Not backed up$/ })
    .nth(2)
    .waitFor();
  await captureScreen('limited');
});
