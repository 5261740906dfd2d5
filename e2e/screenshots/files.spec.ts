import { seedAccount } from '../../dev/accounts/seed-account';
import { chooseItemAction, getButton, getItem, openFiles, renameItem } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';

test('browsing', async ({ signedInPhone: { page }, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await openFiles(page);
  await getItem(page, 'Prints.zip').waitFor();
  await getButton(page, 'Recent: Citrus.jpg').locator('img').waitFor();
  await captureScreen('root');

  await getButton(page, 'Sort by').click();
  await captureScreen('sort');
  await getButton(page, 'Close').click();

  await getItem(page, 'Norway').click();
  await getItem(page, 'Summit.jpg').waitFor();
  await captureScreen('folder');

  await getButton(page, 'Show as grid').click();
  await captureScreen('grid');

  await getButton(page, 'Select').click();
  await getItem(page, 'Fjord.jpg', 'checkbox').click();
  await getItem(page, 'Harbor.jpg', 'checkbox').click();
  await captureScreen('selection');

  await getButton(page, 'Cancel').click();
  await page.getByRole('link', { name: 'Files' }).click();
  await captureScreen('root-grid');
});

test('actions', async ({ signedInPhone: { page }, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await openFiles(page);
  await getItem(page, 'Norway').click();
  await getItem(page, 'Fjord.jpg').locator('img').waitFor();
  await getButton(page, 'More for Fjord.jpg').click();
  await captureScreen('menu');

  await getButton(page, 'Info').click();
  await page.getByText('Files › Norway').waitFor();
  await captureScreen('info');
  await getButton(page, 'Close').click();

  await renameItem(page, 'Fjord.jpg', 'harbor.jpg');
  await page.getByRole('textbox', { name: 'Name' }).focus();
  await captureScreen('rename');
  await getButton(page, 'Cancel').click();

  await chooseItemAction(page, 'Fjord.jpg', 'Move');
  await getButton(page, 'Open Recipes').waitFor();
  await captureScreen('move');
  await getButton(page, 'Close').click();

  await chooseItemAction(page, 'Fjord.jpg', 'Delete');
  await getButton(page, 'Move to trash').waitFor();
  await captureScreen('last-copy');
});

test('states', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await phone.stallRequests(/^GET \/files$/);
  await openFiles(page);
  await captureScreen('loading');

  await phone.setConnectionType('offline');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('error');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByText('No files yet').waitFor();
  await captureScreen('empty');

  await account.uploadFile('Draft.txt', 'first');
  await getItem(page, 'Draft.txt').waitFor();
  await phone.setConnectionType('offline');
  await renameItem(page, 'Draft.txt', 'Lease.txt');
  await page.getByText('Waiting to sync').waitFor();
  await captureScreen('offline');

  await account.uploadFile('Lease.txt', 'second');
  await phone.setConnectionType('wifi');
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen('refusal');
});

test('nested folders', async ({ signedInPhone: { page }, account, captureScreen }) => {
  const names = [
    'Home',
    'Insurance',
    'Claims and letters',
    'Water damage in the kitchen, March 2026',
  ];
  const { data: folder } = await account.api.POST('/files/paths', { body: { names } });
  await account.uploadFile(`${'A very long name '.repeat(14)}.txt`, 'first', folder.id);
  await account.uploadFile('تقرير الأضرار.txt', 'second', folder.id);
  await openFiles(page);
  for (const name of names) await getItem(page, name).click();
  await getButton(page, 'More for تقرير الأضرار.txt').waitFor();
  await captureScreen('nested');

  await account.api.DELETE('/files/{id}', { params: { path: { id: folder.id } } });
  await getButton(page, 'Go back').waitFor();
  await captureScreen('missing');
});

test('folder picker', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.createFolder('Taxes');
  await account.uploadFile('Receipt.txt', 'first');
  await openFiles(page);
  await chooseItemAction(page, 'Receipt.txt', 'Move');
  await phone.stallRequests(/^GET \/files$/);
  await getButton(page, 'Open Taxes').click();
  await captureScreen('picker-loading');

  await phone.setConnectionType('offline');
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('picker-offline');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByText('No folders in here').waitFor();
  await captureScreen('picker-empty');

  await getButton(page, 'New folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Receipts');
  await captureScreen('new-folder');
});

test('over quota', async ({ signedInPhone: phone, page, account, stack, captureScreen }) => {
  await account.createFolder('Taxes');
  await account.uploadFile('Receipt.txt', 'first');
  await stack.setUsedBytes(account.email, 2_100_000_000);
  await phone.relaunch();
  await openFiles(page);
  await getItem(page, 'Taxes').waitFor();
  await captureScreen('over-quota');

  await getItem(page, 'Taxes').click();
  await page.getByText('This folder is empty').waitFor();
  await captureScreen('empty-folder');
});
