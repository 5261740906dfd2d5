import {
  chooseItemAction,
  createFolder,
  dragRow,
  getButton,
  getItem,
  openFiles,
  renameItem,
} from './support/file-steps';
import { expect, test } from './support/fixtures';

async function listNames(account, parentId = undefined) {
  return (await account.listFiles(parentId)).map(({ name }) => name);
}

test('acceptance 11: a rename in airplane mode is pending, and syncs on reconnect', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await account.uploadFile('Draft.txt', 'text');
  await openFiles(page);
  await getItem(page, 'Draft.txt').waitFor();
  await phone.setConnectionType('offline');

  await renameItem(page, 'Draft.txt', 'Final.txt');
  await expect(getItem(page, 'Final.txt')).toContainText('Waiting to sync');
  expect(await listNames(account)).toEqual(['Draft.txt']);
  await phone.setConnectionType('wifi');

  await expect(page.getByLabel('Waiting to sync')).toHaveCount(0);
  expect(await listNames(account)).toEqual(['Final.txt']);
});

test('a new folder, a move and a rename made offline arrive after a restart', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await account.uploadFile('Draft.txt', 'text');
  await openFiles(page);
  await getItem(page, 'Draft.txt').waitFor();
  await phone.setConnectionType('offline');
  await createFolder(page, 'Letters');
  await chooseItemAction(page, 'Draft.txt', 'Move');
  await getButton(page, 'Open Letters').click();
  await getButton(page, 'Move here').click();
  await getItem(page, 'Letters').click();
  await renameItem(page, 'Draft.txt', 'Final.txt');
  await getItem(page, 'Final.txt').waitFor();

  await phone.relaunch();
  await phone.setConnectionType('wifi');

  await expect.poll(() => listNames(account)).toEqual(['Letters']);
  const [folder] = await account.listFiles();
  await expect.poll(() => listNames(account, folder.id)).toEqual(['Final.txt']);
});

test('a file from another device appears without a refresh', async ({
  signedInPhone: { page },
  account,
}) => {
  await openFiles(page);
  await account.uploadFile('First.txt', 'first');
  // Once this shows, the refreshes that follow a launch are over.
  await getItem(page, 'First.txt').waitFor();

  await account.uploadFile('Second.txt', 'second');

  await expect(getItem(page, 'Second.txt')).toBeVisible();
});

test('a swipe to the left moves a file to the trash', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Draft.txt', 'text');
  await openFiles(page);

  const releaseRow = await dragRow(page, 'Draft.txt', -150);
  await releaseRow();

  await expect(getButton(page, 'Undo')).toBeVisible();
  await expect.poll(() => listNames(account)).toEqual([]);
});

test('emptying the trash frees the storage', async ({ signedInPhone: { page }, account }) => {
  await account.uploadFile('Draft.txt', 'text');
  await openFiles(page);
  await chooseItemAction(page, 'Draft.txt', 'Delete');
  await getButton(page, 'Trash').click();

  await getButton(page, 'Empty trash').click();
  await getButton(page, 'Delete forever').click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
  expect((await account.api.GET('/plan')).data.usedBytes).toBe(0);
});

test('search ignores accents and treats % as a literal', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Café 100%.txt', 'first');
  await account.uploadFile('Café 1000.txt', 'second');
  await openFiles(page);
  await getButton(page, 'Search').click();

  await page.getByRole('searchbox').fill('CAFE 100%');

  await expect(getButton(page, 'More for Café 100%.txt')).toBeVisible();
  await expect(getButton(page, 'More for Café 1000.txt')).toHaveCount(0);
});
