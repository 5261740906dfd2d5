import { seedAccount } from '../../dev/accounts/seed-account';
import { getButton, getItem } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { openCloudStorage } from '../support/transfer-steps';

/** The categories, the trash and the versions add up to 2.1 GB. */
const OVER_QUOTA_USAGE = {
  categories: [
    { category: 'image', fileCount: 412, sizeBytes: 1_100_000_000 },
    { category: 'video', fileCount: 9, sizeBytes: 620_000_000 },
    { category: 'audio', fileCount: 21, sizeBytes: 130_000_000 },
    { category: 'document', fileCount: 64, sizeBytes: 70_000_000 },
  ],
  trashBytes: 160_000_000,
  trashItemCount: 37,
  versionBytes: 20_000_000,
  lockedBytes: 0,
  duplicateBytes: 48_000_000,
  duplicateFileCount: 14,
};

test('usage', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await phone.stallRequests(/^GET \/usage$/);
  await openCloudStorage(page);
  await captureScreen('loading');
  await phone.setConnectionType('offline');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('offline');
  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByText('Your cloud is empty').waitFor();
  await captureScreen('empty');

  await seedAccount(account, baseURL);
  const folder = await account.createFolder('Old laptop');
  for (const parentId of [undefined, folder.id]) {
    await account.uploadFile('Choir rehearsal.mp3', new Uint8Array(6_400_000), parentId);
    await account.uploadFile('Tax return.docx', new Uint8Array(310_000), parentId);
  }
  await page.getByText('2 extra copies').waitFor();
  await page.getByText(/^15(\.\d)? MB$/).waitFor();
  await captureScreen('usage');

  await page.getByRole('button', { name: /Largest files/ }).click();
  await page.getByText('Choir rehearsal.mp3').first().waitFor();
  await captureScreen('largest');
  await getButton(page, 'Back to Cloud storage').click();
  await page.getByRole('button', { name: /Identical copies/ }).click();
  await page.getByRole('button', { name: 'Select all extra copies' }).click();
  await captureScreen('duplicates');
});

test('server error', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.failRequests(/^GET \/usage$/);
  await openCloudStorage(page);
  await page.getByText('This didn’t load').waitFor();
  await captureScreen('error');
});

test('over quota', async ({ signedInPhone: phone, page, account, stack, captureScreen }) => {
  await stack.setUsedBytes(account.email, 2_100_000_000);
  await phone.relaunch();
  await phone.stubResponses(/^GET \/usage$/, OVER_QUOTA_USAGE);
  await openCloudStorage(page);
  await getItem(page, 'Trash').waitFor();
  await captureScreen('over-quota');

  await getButton(page, 'Get more space').scrollIntoViewIfNeeded();
  await captureScreen('categories');
});

test('list states', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  const { id } = await account.uploadFile('Draft.txt', 'first');
  await account.api.DELETE('/files/{id}', { params: { path: { id } } });
  await openCloudStorage(page);

  for (const [name, label, emptyTitle] of [
    ['largest', 'Largest files', 'No files here'],
    ['duplicates', 'Identical copies', 'No identical copies'],
  ]) {
    await phone.stallRequests(/^GET \/usage\//);
    await getItem(page, label).click();
    await captureScreen(`${name}-loading`);

    await phone.setConnectionType('offline');
    await getButton(page, 'Try again').waitFor();
    await captureScreen(`${name}-offline`);

    await phone.restoreRequests();
    await phone.setConnectionType('wifi');
    await page.getByText(emptyTitle).waitFor();
    await captureScreen(`${name}-empty`);
    await getButton(page, 'Back to Cloud storage').click();
  }
});
