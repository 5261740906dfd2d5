import { text } from 'node:stream/consumers';

import { expect, test } from './support/fixtures';
import {
  chooseAddAction,
  chooseFileAction,
  openCloudStorage,
  uploadPickedFiles,
} from './support/transfer-steps';

const UNUSUAL_NAMES = ['a:b.pdf', '🎉 party.txt', 'تقرير.txt', `${'n'.repeat(251)}.txt`];

test('acceptance 6: a 200 MB upload with 1.9 GB used is blocked with "Storage full"', async ({
  signedInPhone: phone,
  page,
  account,
  stack,
}) => {
  await stack.setUsedBytes(account.email, 1_900_000_000);
  await page.getByRole('tab', { name: 'Files' }).click();

  await uploadPickedFiles(phone, [{ name: 'Holiday.mov', sizeBytes: 200_000_000 }]);

  await expect(page.getByText('Storage full', { exact: true })).toBeVisible();
  expect(await phone.listRequests(/\/parts\//)).toEqual([]);

  await page.getByRole('button', { name: 'See plans' }).last().click();

  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();
});

test('uploads a folder with nested and empty folders', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  await phone.evaluate(({ adapters }) =>
    adapters.filePicker.selectDirectoryTree({
      Trip: [],
      'Trip/Day 1': [{ name: 'a.txt' }, { name: 'b.txt' }],
      'Trip/Empty': [],
    }),
  );
  await page.getByRole('tab', { name: 'Files' }).click();

  await chooseAddAction(page, 'Upload a folder');
  await page.getByText(/items uploaded/).waitFor();

  const [trip] = await account.listFiles();
  const subfolders = await account.listFiles(trip.id);
  expect(subfolders).toMatchObject([{ name: 'Day 1' }, { name: 'Empty' }]);
  expect(await account.listFiles(subfolders[0].id)).toMatchObject([
    { name: 'a.txt' },
    { name: 'b.txt' },
  ]);
});

test('uploads and sends files with unusual names intact', async ({
  signedInPhone: phone,
  page,
}) => {
  await page.getByRole('tab', { name: 'Files' }).click();
  await uploadPickedFiles(
    phone,
    UNUSUAL_NAMES.map((name) => ({ name, content: name })),
  );

  const contents = [];
  for (const name of UNUSUAL_NAMES) {
    const download = page.waitForEvent('download');
    await chooseFileAction(page, name, 'Send a copy');
    contents.push(await text(await (await download).createReadStream()));
  }

  const names = await phone.evaluate(({ adapters }) =>
    adapters.shareSheet.sharedFiles.map(({ name }) => name),
  );
  expect(names).toEqual(UNUSUAL_NAMES);
  expect(contents).toEqual(UNUSUAL_NAMES);
});

test('lists and opens an offline folder after a cold start without a connection', async ({
  signedInPhone: phone,
  page,
  account,
}) => {
  const folder = await account.createFolder('Trip');
  await account.uploadFile('Tickets.txt', 'Seat 14A', folder.id);
  await page.getByRole('tab', { name: 'Files' }).click();
  await chooseFileAction(page, 'Trip', 'Make available offline');
  await page.getByLabel('Available offline', { exact: true }).waitFor();
  await phone.setConnectionType('offline');
  await phone.relaunch();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Offline files/ }).click();
  await page.getByRole('button', { name: /^Trip/ }).click();
  await page.getByRole('button', { name: /^Tickets/ }).click();

  await expect(page.frameLocator('iframe').getByText('Seat 14A')).toBeVisible();
});

test('trashes extra identical copies and keeps the oldest', async ({
  signedInPhone: phone,
  account,
}) => {
  const { page } = phone;
  for (const name of ['first.txt', 'second.txt', 'third.txt'])
    await account.uploadFile(name, 'Same');
  await openCloudStorage(page);
  await page.getByRole('button', { name: /Identical copies/ }).click();

  await page.getByRole('button', { name: 'Select all extra copies' }).click();
  await page.getByRole('button', { name: 'Move 8 B to trash' }).click();

  await expect(page.getByText('No identical copies')).toBeVisible();
  expect(await account.listFiles()).toMatchObject([{ name: 'first.txt' }]);
});
