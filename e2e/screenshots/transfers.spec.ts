import { seedAccount } from '../../dev/accounts/seed-account';
import { getButton } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';
import { uploadPickedFiles } from '../support/transfer-steps';

test('uploads', async ({ signedInPhone: phone, page, account, baseURL, stack, captureScreen }) => {
  await seedAccount(account, baseURL);
  await stack.setUsedBytes(account.email, 1_900_000_000);
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByText('Upload a folder').waitFor();
  await captureScreen('add-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await uploadPickedFiles(phone, [{ name: 'Packing list.txt' }]);
  await page.getByText('1 item uploaded').waitFor();
  await captureScreen('card-completed');

  await uploadPickedFiles(phone, [{ name: 'Wedding speeches.mov', sizeBytes: 120_000_000 }]);
  await page.getByText('1 item doesn’t fit').waitFor();
  await captureScreen('card-storage-full');

  await phone.stallRequests(/parts\/3$/);
  await uploadPickedFiles(phone, [
    { name: 'Interview with Grandma, part one.m4a', sizeBytes: 24_000_000 },
    { name: 'Lease.pdf', sizeBytes: 420_000 },
  ]);
  await page.getByText(/17.2 MB of/).waitFor();
  await captureScreen('card-progress');
  await page.getByText(/17.2 MB of/).click();
  await page.getByText('Not enough cloud space').waitFor();
  await captureScreen('list');

  await page.getByRole('button', { name: /Files$/ }).click();
  await phone.setConnectionType('offline');
  await page.getByText('Waiting for a connection').waitFor();
  await captureScreen('card-offline');

  await page.getByText('Waiting for a connection').click();
  await getButton(page, 'Cancel all').click();
  await captureScreen('cancel-all');

  await getButton(page, 'Cancel uploads').click();
  await phone.evaluate(({ services }) =>
    services.session.getAccount().uploadQueue.clearCompleted(),
  );
  await page.getByText('No uploads').waitFor();
  await captureScreen('empty');

  await getButton(page, 'Back to Files').click();
  await phone.setConnectionType('wifi');
  await phone.failRequests(/^POST \/uploads/, 404, 'not_found');
  await uploadPickedFiles(phone, [{ name: 'Tickets.pdf' }]);
  await page.getByText('1 item wasn’t uploaded').waitFor();
  await captureScreen('card-failed');
});
