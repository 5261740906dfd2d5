import { createDocx, createPdf, createWav } from '../../test/factories/documents';
import { getItem, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { replaceContent } from '../support/sharing-steps';
import {
  getDocument,
  openFile,
  pausePlayback,
  pressButton,
  readSample,
} from '../support/viewer-steps';

const CODE =
  '# Splits the bill\ndef split_cost(total, people=2):\n    print("Each pays", total / people)\n';

test('media', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Fjord.jpg', readSample('Norway/Fjord.jpg'));
  await account.uploadFile('Harbor.jpg', readSample('Norway/Harbor.jpg'));
  await account.uploadFile('From the ferry.mp4', readSample('Norway/From the ferry.mp4'));
  await account.uploadFile('Grandma tells the story of the lighthouse.wav', createWav(95));

  await openFile(page, 'Grandma');
  await pausePlayback(page);
  await pressButton(page, 'Forward 15 seconds');
  await captureScreen('audio');
  await pressButton(page, 'Close');

  await openFile(page, 'From the ferry.mp4');
  await pausePlayback(page);
  await captureScreen('video');
  await pressButton(page, 'Close');

  await openFile(page, 'Fjord.jpg');
  await page.getByRole('img', { name: 'Fjord.jpg' }).locator('img').nth(1).waitFor();
  await captureScreen('photo');
  await pressButton(page, 'Close');

  await phone.failRequests(/content$/);
  await openFile(page, 'Harbor.jpg');
  await page.getByText('This is a small preview').waitFor();
  await captureScreen('photo-preview-only');
});

test('documents', async ({ signedInPhone: { page }, account, captureScreen }) => {
  for (const [name, content, selector] of [
    ['Cabin booking.pdf', readSample('Documents/Cabin booking.pdf'), 'canvas'],
    ['Lemon cake.md', readSample('Recipes/Lemon cake.md'), 'h1'],
    ['Budget.csv', readSample('Documents/Budget.csv'), 'td'],
    ['Packing list.txt', readSample('Packing list.txt'), 'article:not(:empty)'],
    ['split.py', CODE, 'span'],
    [
      'Letter.docx',
      createDocx(['Dear Sam,', 'The cabin is booked for the last week of June.']),
      'p',
    ],
  ]) {
    await account.uploadFile(name, content);
    await openFile(page, name);
    await getDocument(page).locator(selector).first().waitFor();
    await captureScreen(name.split('.').pop());
    await pressButton(page, 'Close');
  }
});

test('failures', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Kitchen plan.dwg', 'drawing');
  await account.uploadFile('Scan.pdf', createPdf().subarray(0, 60));
  await account.uploadFile('Payslip.pdf', createPdf({ password: 'sesame' }));

  await openFile(page, 'Kitchen plan.dwg');
  await captureScreen('unsupported');
  await pressButton(page, 'Close');

  await openFile(page, 'Scan.pdf');
  await page.getByText('This file is damaged').waitFor();
  await captureScreen('damaged');
  await pressButton(page, 'Close');

  await phone.stallRequests(/content$/);
  await openFile(page, 'Payslip.pdf');
  await captureScreen('loading');
  await phone.setConnectionType('offline');
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
  await captureScreen('offline');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await page.getByText('This PDF is locked').waitFor();
  await captureScreen('pdf-password');

  await pressButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('pdf-password-dismissed');
});

test('editor', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Packing list.txt', readSample('Packing list.txt'));
  await openFile(page, 'Packing list.txt');
  await pressButton(page, 'Edit');
  await page.getByLabel('File contents').fill(`${readSample('Packing list.txt')}Sun cream`);
  await captureScreen('editor');

  await phone.failRequests(/^POST \/uploads/, 413, 'quota_exceeded');
  await pressButton(page, 'Save');
  await page.getByText('Your changes aren’t saved yet').waitFor();
  await pressButton(page, 'Back to Preview');
  await captureScreen('editor-discard');
});

test('editor states', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Packing list.txt', readSample('Packing list.txt'));
  await openFile(page, 'Packing list.txt');
  await getDocument(page).getByText('Passports').waitFor();
  await phone.evaluate(({ services }) => services.session.getAccount().downloads.clearCache());
  await phone.stallRequests(/content$/);
  await pressButton(page, 'Edit');
  await captureScreen('editor-loading');

  await phone.setConnectionType('offline');
  await page.getByRole('heading', { name: 'You’re offline' }).waitFor();
  await captureScreen('editor-offline');

  await phone.restoreRequests();
  await phone.failRequests(/content$/);
  await phone.setConnectionType('wifi');
  await page.getByText('This didn’t load').waitFor();
  await captureScreen('editor-error');
});

test('editor conflict', async ({ signedInPhone: { page }, account, openPhone, captureScreen }) => {
  await account.uploadFile('Packing list.txt', readSample('Packing list.txt'));
  await openFile(page, 'Packing list.txt');
  await pressButton(page, 'Edit');
  await page.getByLabel('File contents').fill(`${readSample('Packing list.txt')}Sun cream`);
  const otherPhone = await openPhone(account);
  await openFiles(otherPhone.page);
  await replaceContent(otherPhone, 'Packing list.txt', 'Boots');
  await getItem(otherPhone.page, 'Packing list.txt').filter({ hasText: '5 B ·' }).last().waitFor();

  await pressButton(page, 'Save');
  await page.getByText('Saved as a separate file').waitFor();
  await captureScreen('editor-conflict');
});
