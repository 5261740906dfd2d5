import { seedAccount } from '../../dev/accounts/seed-account';
import { getButton, openFiles } from '../support/file-steps';
import { test } from '../support/screenshot-fixtures';

test('search', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await openFiles(page);
  await getButton(page, 'Search').click();
  await captureScreen('prompt');

  await phone.stallRequests(/^GET \/search$/);
  await page.getByRole('searchbox').fill('lease');
  await captureScreen('loading');

  await phone.restoreRequests();
  await phone.failRequests(/^GET \/search$/);
  await page.getByRole('searchbox').fill('budget');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('error');

  await phone.restoreRequests();
  await page.getByRole('searchbox').fill('in');
  await getButton(page, 'More for Prints.zip').waitFor();
  await captureScreen('results');

  await phone.setConnectionType('offline');
  await page.getByRole('searchbox').fill('passport');
  await page.getByText('Nothing found').waitFor();
  await captureScreen('offline');
});
