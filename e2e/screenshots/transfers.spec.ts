import { seedAccount } from '../../dev/accounts/seed-account';
import { test } from '../support/screenshot-fixtures';
import { chooseFileAction, openCloudStorage, uploadPickedFiles } from '../support/transfer-steps';

test('uploads', async ({ signedInPhone: phone, page, account, baseURL, stack, captureScreen }) => {
  await seedAccount(account, baseURL);
  await stack.setUsedBytes(account.email, 1_900_000_000);
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByText('Upload a folder').waitFor();
  await captureScreen('add-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await uploadPickedFiles(phone, [{ name: 'Packing list.txt' }]);
  await page.getByText('1 item uploaded').waitFor();
  await captureScreen('card-completed');

  await uploadPickedFiles(phone, [{ name: 'Wedding speeches.mov', sizeBytes: 120_000_000 }]);
  await page.getByText('1 item doesn’t fit').waitFor();
  await captureScreen('card-storage-full');

  await phone.stallRequests(/parts\/3$/);
  await uploadPickedFiles(phone, [
    { name: 'Interview with Grandma, part one.m4a', sizeBytes: 24_000_000 },
    { name: 'Lease.pdf', sizeBytes: 420_000 },
  ]);
  await page.getByText(/17.2 MB of/).waitFor();
  await captureScreen('card-progress');
  await page.getByText(/17.2 MB of/).click();
  await page.getByText('Not enough cloud space').waitFor();
  await captureScreen('list');

  await page.getByRole('button', { name: /Files$/ }).click();
  await phone.setConnectionType('offline');
  await page.getByText('Waiting for a connection').waitFor();
  await captureScreen('card-offline');
});

test('downloads', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Offline files/ }).click();
  await page.getByText('Nothing saved offline').waitFor();
  await captureScreen('offline-empty');
  await page.getByRole('button', { name: /Settings$/ }).click();

  await page.getByRole('tab', { name: 'Files' }).click();
  await chooseFileAction(page, 'Norway', 'Make available offline');
  await page.getByLabel('Available offline', { exact: true }).waitFor();
  await phone.stallRequests(/content$/);
  await chooseFileAction(page, 'Documents', 'Make available offline');
  await chooseFileAction(page, 'Packing list.txt', 'Send a copy');
  await page.getByText('Getting your file ready').waitFor();
  await captureScreen('send');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Offline files/ }).click();
  await page.getByText('2 files left').waitFor();
  await captureScreen('offline-pins');
  await phone.setConnectionType('cellular');
  await page.getByRole('button', { name: 'Update now' }).waitFor();
  await captureScreen('offline-mobile-data');
  await page.getByRole('button', { name: /^Norway/ }).click();
  await page.getByRole('heading', { name: 'Norway' }).waitFor();
  await captureScreen('offline-folder');
});

test('cloud storage', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await phone.stallRequests(/^GET \/usage$/);
  await openCloudStorage(page);
  await captureScreen('cloud-loading');
  await phone.setConnectionType('offline');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('cloud-error');
  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByText('Your cloud is empty').waitFor();
  await captureScreen('cloud-empty');

  await seedAccount(account, baseURL);
  const folder = await account.createFolder('Old laptop');
  for (const parentId of [undefined, folder.id]) {
    await account.uploadFile('Choir rehearsal.mp3', new Uint8Array(6_400_000), parentId);
    await account.uploadFile('Tax return.docx', new Uint8Array(310_000), parentId);
  }
  await page.getByText('2 extra copies').waitFor();
  await captureScreen('cloud');

  await page.getByRole('button', { name: /Largest files/ }).click();
  await page.getByText('Choir rehearsal.mp3').first().waitFor();
  await captureScreen('cloud-largest');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Identical copies/ }).click();
  await page.getByRole('button', { name: 'Select all extra copies' }).click();
  await captureScreen('cloud-duplicates');
});
