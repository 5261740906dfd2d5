import { seedAccount } from '../../dev/accounts/seed-account';
import { chooseItemAction, getButton, getItem, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';

test('items', async ({ signedInPhone: { page }, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await openFiles(page);
  await getButton(page, 'Trash').click();
  await page.getByText('Trash is empty').waitFor();
  await captureScreen('empty');

  const ids = (await account.listFiles()).map(({ id }) => id);
  await account.api.POST('/trash', { body: { ids } });
  await getItem(page, 'Prints.zip').waitFor();
  await captureScreen('list');

  await getItem(page, 'Prints.zip').click();
  await captureScreen('menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Select').click();
  await getItem(page, 'Norway', 'checkbox').click();
  await captureScreen('selection');

  await getButton(page, 'Delete forever').click();
  await captureScreen('purge');
});

test('states', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.stallRequests(/^GET \/trash$/);
  await openFiles(page);
  await getButton(page, 'Trash').click();
  await captureScreen('loading');

  await phone.setConnectionType('offline');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('offline');
});

test('long name', async ({ signedInPhone: { page }, account, captureScreen }) => {
  const { id, name } = await account.uploadFile(`${'A very long name '.repeat(14)}2.txt`, 'text');
  await account.api.DELETE('/files/{id}', { params: { path: { id } } });
  await openFiles(page);
  await getButton(page, 'Storage').click();
  await getItem(page, 'Review trash').click();
  await chooseItemAction(page, name, 'Delete forever');
  await getButton(page, 'Cancel').waitFor();
  await captureScreen('purge-long-name');
});
