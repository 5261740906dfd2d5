import { chooseItemAction, getButton, getItem, openFiles, renameItem } from './support/file-steps';
import { expect, test } from './support/fixtures';
import {
  chooseAreaAction,
  enterPassphrase,
  goBack,
  lockFirstItem,
  openPrivateArea,
  setPassphrase,
} from './support/private-area-steps';
import { readPhoneStorage, readServerStorage } from './support/stored-data';
import { getDocument } from './support/viewer-steps';

const MARKER = 'zq7marker';

async function pickDocument(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload files').click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function openAreaWithFile(page, account) {
  await account.uploadFile('Diary.txt', 'Dear diary');
  await openFiles(page);
  await lockFirstItem(page, 'Diary.txt');
  await getButton(page, 'Open private area').click();
  await getItem(page, 'Diary.txt').waitFor();
}

async function openFolderWithTwoFiles(page, account) {
  const folder = await account.createFolder('Taxes');
  await account.uploadFile('First.txt', 'first', folder.id);
  await account.uploadFile('Second.txt', 'second', folder.id);
  await openFiles(page);
  await lockFirstItem(page, 'Taxes');
  await getButton(page, 'Open private area').click();
  await getItem(page, 'Taxes').click();
  await getItem(page, 'First.txt').waitFor();
}

async function chooseActionForAll(page, actionLabel) {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, actionLabel).click();
}

test('acceptance 9: a locked file leaves Files, and only the right passphrase shows it', async ({
  signedInPhone: { page },
  account,
}) => {
  await account.uploadFile('Diary.txt', 'Dear diary');
  await openFiles(page);

  await lockFirstItem(page, 'Diary.txt');
  await getButton(page, 'Done').click();
  await expect(page.getByText('No files yet')).toBeVisible();
  expect(await account.listFiles()).toEqual([]);

  await openPrivateArea(page);
  await enterPassphrase(page, 'a wrong guess');
  await expect(page.getByText('That passphrase isn’t right.')).toBeVisible();

  await enterPassphrase(page);
  await getItem(page, 'Diary.txt').click();
  await expect(getDocument(page).getByText('Dear diary')).toBeVisible();
});

test('the name and content of a locked file are stored nowhere', async ({
  signedInPhone: phone,
  page,
  account,
  stack,
}) => {
  const name = `${MARKER}.txt`;
  const listLeaks = async () => {
    const contents = {
      ...(await readServerStorage(stack, account)),
      ...(await readPhoneStorage(phone)),
    };
    return Object.keys(contents).filter((location) => contents[location].includes(MARKER));
  };
  const viewFile = async () => {
    // The upload card shows the name too, but it has no menu.
    await getButton(page, `More for ${name}`).waitFor();
    await getItem(page, name).first().click();
    await getDocument(page).getByText(`body ${MARKER}`).waitFor();
    await getButton(page, 'Close').click();
  };
  await openFiles(page);
  await getButton(page, 'Upload').click();
  await pickDocument(page, name, `body ${MARKER}`);
  await viewFile();
  await expect
    .poll(listLeaks)
    .toEqual(['tables', 'objects', 'changeFeed', 'phoneFiles', 'phoneTables', 'phoneValues']);

  await lockFirstItem(page, name);
  await getButton(page, 'Open private area').click();
  await viewFile();
  await goBack(page);

  await expect.poll(listLeaks).toEqual([]);
});

test('a picked file is added, renamed and moved to Files', async ({
  signedInPhone: { page },
  account,
}) => {
  await openPrivateArea(page);
  await setPassphrase(page);
  await getButton(page, 'Add files').click();
  await pickDocument(page, 'Draft.txt', 'text');

  await renameItem(page, 'Draft.txt', 'Final.txt');
  await getItem(page, 'Final.txt').click();
  await getButton(page, 'Move out').click();
  await getButton(page, 'Move here').click();

  await expect(page.getByText('No locked files yet')).toBeVisible();
  expect(await account.listFiles()).toMatchObject([{ name: 'Final.txt', sizeBytes: 4 }]);
});

test('a deleted file is restored from the private trash', async ({
  signedInPhone: { page },
  account,
}) => {
  await openAreaWithFile(page, account);
  await chooseItemAction(page, 'Diary.txt', 'Delete');
  await page.getByText('No locked files yet').waitFor();

  await chooseAreaAction(page, 'Private trash');
  await chooseItemAction(page, 'Diary.txt', 'Restore');
  await page.getByText('Trash is empty').waitFor();
  await goBack(page);

  await expect(getItem(page, 'Diary.txt')).toBeVisible();
});

test('a deleted file leaves the list before the server responds', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await openAreaWithFile(page, account);
  await phone.stallRequests(/^DELETE \/private\/items/);

  await chooseItemAction(page, 'Diary.txt', 'Delete');

  await expect(page.getByText('No locked files yet')).toBeVisible();
});

test('a file returns to the list when its deletion fails', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await openAreaWithFile(page, account);
  await phone.failRequests(/^DELETE \/private\/items/);

  await chooseItemAction(page, 'Diary.txt', 'Delete');

  await page.getByText('Something went wrong on our side').waitFor();
  await expect(getItem(page, 'Diary.txt')).toBeVisible();
});

test('a deletion from the viewer can be undone', async ({ signedInPhone: { page }, account }) => {
  await openAreaWithFile(page, account);
  await getItem(page, 'Diary.txt').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Undo').click();

  await expect(getItem(page, 'Diary.txt')).toBeVisible();
});

test('selected files move to Files together', async ({ signedInPhone: { page }, account }) => {
  await openFolderWithTwoFiles(page, account);

  await chooseActionForAll(page, 'Move to Files');
  await getButton(page, 'Move here').click();

  await expect(page.getByText('This folder is empty')).toBeVisible();
  expect(await account.listFiles()).toMatchObject([{ name: 'First.txt' }, { name: 'Second.txt' }]);
});

test('selected files are deleted forever from the private trash', async ({
  signedInPhone: { page },
  account,
}) => {
  await openFolderWithTwoFiles(page, account);
  await chooseActionForAll(page, 'Delete');
  await page.getByText('This folder is empty').waitFor();
  await goBack(page);
  await chooseAreaAction(page, 'Private trash');
  await getItem(page, 'First.txt').waitFor();

  await chooseActionForAll(page, 'Delete forever');
  await getButton(page.getByRole('dialog'), 'Delete forever').click();

  await expect(page.getByText('Trash is empty')).toBeVisible();
});

test('the area is covered in the app switcher', async ({ signedInPhone: phone, page }) => {
  await openPrivateArea(page);
  await setPassphrase(page);

  await phone.setAppState('inactive');

  await expect(page.getByTestId('app-switcher-cover')).toBeAttached();
});

test('an open file closes after 5 minutes in the background', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await openAreaWithFile(page, account);
  await getItem(page, 'Diary.txt').click();
  await getDocument(page).getByText('Dear diary').waitFor();

  await phone.setAppState('background');
  await page.clock.setSystemTime(Date.now() + 5 * 60_000);
  await phone.setAppState('active');

  await expect(page.getByText('Diary.txt')).toHaveCount(0);
  await enterPassphrase(page);
  await expect(getItem(page, 'Diary.txt')).toBeVisible();
});
