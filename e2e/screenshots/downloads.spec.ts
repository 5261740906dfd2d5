import { seedAccount } from '../../dev/accounts/seed-account';
import { getButton, getItem, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { chooseFileAction } from '../support/transfer-steps';

test('downloads', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Offline files/ }).click();
  await page.getByText('Nothing saved offline').waitFor();
  await captureScreen('empty');
  await page.getByRole('button', { name: /Settings$/ }).click();

  await page.getByRole('tab', { name: 'Files' }).click();
  await getItem(page, 'Prints.zip').click();
  await getItem(page, 'Harbor.jpg').waitFor();
  await getButton(page, 'Back to Files').click();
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
  await captureScreen('pins');
  await phone.setConnectionType('cellular');
  await page.getByRole('button', { name: 'Update now' }).waitFor();
  await captureScreen('mobile-data');
  await page.getByRole('button', { name: /^Norway/ }).click();
  await page.getByRole('heading', { name: 'Norway' }).waitFor();
  await captureScreen('folder');
});

test('empty folder', async ({ signedInPhone: { page }, account, captureScreen }) => {
  await account.createFolder('Taxes');
  await openFiles(page);
  await chooseFileAction(page, 'Taxes', 'Make available offline');
  await page.getByLabel('Available offline', { exact: true }).waitFor();
  await getButton(page, 'Offline').click();
  await getItem(page, 'Taxes').click();
  await page.getByRole('heading', { name: 'Taxes' }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('folder-empty');
});
