import { createZip } from '../../test/factories/zip-archive';
import { getButton } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { openFile, pressButton, pressRow, readSample } from '../support/viewer-steps';

test('archives', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  const content = readSample('Norway/Summit.jpg');
  await account.uploadFile('Empty.zip', createZip([]));
  await account.uploadFile(
    'Scans.zip',
    createZip([{ name: 'Scan.jpg', content }]).subarray(0, 9_000),
  );
  await account.uploadFile(
    'Trip.zip',
    createZip([
      { name: 'Photos/Summit.jpg', content },
      { name: 'Tickets.pdf', content, isEncrypted: true },
      { name: 'Route.txt', content: 'Bergen, Flåm, Oslo' },
    ]),
  );

  await phone.stallRequests(/content$/);
  await openFile(page, 'Scans.zip');
  await captureScreen('loading');
  await pressButton(page, 'Back to Files');

  await phone.restoreRequests();
  await openFile(page, 'Scans.zip');
  await getButton(page, 'Open in another app').waitFor();
  await captureScreen('damaged');
  await pressButton(page, 'Back to Files');

  await openFile(page, 'Empty.zip');
  await page.getByText('This archive is empty').waitFor();
  await captureScreen('empty');
  await pressButton(page, 'Back to Files');

  await openFile(page, 'Trip.zip');
  await page.getByText('Route.txt').waitFor();
  await captureScreen('list');
  await pressRow(page, 'Photos');
  await pressRow(page, 'Summit.jpg');
  await page.getByRole('img', { name: 'Summit.jpg' }).locator('img').waitFor();
  await pressButton(page, 'Info');
  await captureScreen('entry-info');
});
