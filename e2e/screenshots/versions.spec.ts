import { chooseItemAction, getButton, getItem, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { replaceContent } from '../support/sharing-steps';
import { getDocument } from '../support/viewer-steps';

test('versions', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Menu.txt', 'Fish soup\nRoast lamb with rosemary\nLemon cake\n');
  await openFiles(page);
  await replaceContent(phone, 'Menu.txt', 'Pizza');
  await getItem(page, 'Menu.txt').filter({ hasText: '5 B ·' }).last().waitFor();
  await page.getByText('Uploading a new version').waitFor({ state: 'hidden' });
  await phone.stallRequests(/\/versions$/);
  await chooseItemAction(page, 'Menu.txt', 'Earlier versions');
  await page.getByRole('heading', { name: 'Earlier versions' }).waitFor();
  await captureScreen('loading');

  await phone.setConnectionType('offline');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('offline');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await getItem(page, 'Version 1').waitFor();
  await captureScreen('list');

  await getItem(page, 'Version 1').click();
  await getDocument(page).getByText('Fish soup').first().waitFor();
  await captureScreen('viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'More for version 1').click();
  await getButton(page, 'Restore').waitFor();
  await captureScreen('menu');

  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove version').waitFor();
  await captureScreen('remove');

  await getButton(page, 'Remove version').click();
  await page.getByText('No earlier versions').waitFor();
  await page.getByText('Version 1 removed').last().waitFor({ state: 'hidden' });
  await captureScreen('empty');
});

test('restoring', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Menu.txt', 'Fish soup');
  await openFiles(page);
  await replaceContent(phone, 'Menu.txt', 'Pizza');
  await getItem(page, 'Menu.txt').filter({ hasText: '5 B ·' }).last().waitFor();
  await phone.stallRequests(/\/restore$/);
  await chooseItemAction(page, 'Menu.txt', 'Earlier versions');
  await chooseItemAction(page, 'version 1', 'Restore');
  await page.getByText('Restoring…').waitFor();
  await page.getByText('Uploading a new version').waitFor({ state: 'hidden' });
  await captureScreen('restoring');
});
