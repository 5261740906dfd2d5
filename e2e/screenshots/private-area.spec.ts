import { seedAccount } from '../../dev/accounts/seed-account';
import { createPatternSource, readSource } from '../../test/fakes/byte-source';
import { chooseItemAction, getButton, getItem, openFiles } from '../support/file-steps';
import {
  chooseAreaAction,
  enterPassphrase,
  getPassphraseField,
  goBack,
  lockFirstItem,
  openPrivateArea,
  setPassphrase,
} from '../support/private-area-steps';
import { test } from '../support/screenshot-fixtures';
import { readSample } from '../support/viewer-steps';

test('passphrase', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.stallRequests(/^GET \/private\/lock$/);
  await openPrivateArea(page);
  await captureScreen('connecting');

  await phone.setConnectionType('offline');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('offline');

  await phone.restoreRequests();
  await phone.setConnectionType('wifi');
  await getPassphraseField(page).focus();
  await captureScreen('set-up');

  await setPassphrase(page);
  await page.getByText('No locked files yet').waitFor();
  await captureScreen('empty');

  await chooseAreaAction(page, 'Private trash');
  await page.getByText('Trash is empty').waitFor();
  await captureScreen('trash-empty');

  await goBack(page);
  await chooseAreaAction(page, 'Change passphrase');
  await getButton(page, 'Save').click();
  await page.getByText('Enter your passphrase.').waitFor();
  await captureScreen('change');

  await goBack(page);
  await getButton(page, 'Lock now').click();
  await enterPassphrase(page, 'a wrong guess');
  await page.getByText('That passphrase isn’t right.').waitFor();
  await captureScreen('unlock');

  await getButton(page, 'Forgot your passphrase?').click();
  await captureScreen('reset');

  await getButton(page, 'Reset in 7 days').click();
  await page.getByText('A reset was requested').waitFor();
  await captureScreen('reset-pending');
});

test('locking', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await account.uploadFile('Summit copy.jpg', readSample('Norway/Summit.jpg'));
  const folder = (await account.listFiles()).find(({ name }) => name === 'Norway');
  await account.api.POST('/shares', {
    body: { itemId: folder.id, email: 'sam@example.com', role: 'viewer' },
  });
  await openFiles(page);
  await chooseItemAction(page, 'Norway', 'Lock');
  await setPassphrase(page);
  await page.getByText('What happens').waitFor();
  await captureScreen('review');

  await phone.stallRequests(/^POST \/uploads/);
  await getButton(page, 'Lock').click();
  await page.getByText('0 of 7 done').waitFor();
  await captureScreen('progress');

  await getButton(page, 'Cancel').click();
  await phone.restoreRequests();
  await phone.failRequests(/plaintext\/purge/);
  await chooseItemAction(page, 'Norway', 'Lock');
  await enterPassphrase(page);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen('failed');

  await goBack(page);
  await phone.restoreRequests();
  await openPrivateArea(page);
  await enterPassphrase(page);
  await getButton(page, 'Finish').waitFor();
  await captureScreen('interrupted');

  await getButton(page, 'Finish').click();
  await getButton(page, 'Lock').click();
  await page.getByText('7 files locked').waitFor();
  await captureScreen('summary');
});

test('locked items', async ({ signedInPhone: phone, page, account, baseURL, captureScreen }) => {
  await seedAccount(account, baseURL);
  await openFiles(page);
  await lockFirstItem(page, 'Norway');
  await getButton(page, 'Open private area').click();
  await getItem(page, 'Norway').click();
  await getItem(page, 'Summit.jpg').locator('img').waitFor();
  await captureScreen('folder');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /Summit/ }).click();
  await captureScreen('selection');

  await getButton(page, 'Cancel').click();
  await getItem(page, 'Summit.jpg').click();
  await getButton(page, 'Move out').waitFor();
  await captureScreen('viewer');

  await getButton(page, 'Close').click();
  await getButton(page, 'More for Fjord.jpg').click();
  await captureScreen('menu');

  await phone.stallRequests(/^POST \/uploads/);
  await getButton(page, 'Move to Files').click();
  await getButton(page, 'Move here').click();
  await page.getByText(/^\d+%$/).waitFor();
  await captureScreen('moving-out');

  await getButton(page, 'Cancel').click();
  await chooseItemAction(page, 'Fjord.jpg', 'Delete');
  await getButton(page, 'Undo').waitFor();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await goBack(page);
  await chooseAreaAction(page, 'Private trash');
  await getItem(page, 'Fjord.jpg').waitFor();
  await captureScreen('trash');
});

test('loading', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  await account.uploadFile('Diary.txt', 'Dear diary');
  await phone.stallRequests(/^(GET \/private\/items|POST \/photos\/lookup)/);
  await openPrivateArea(page);
  await setPassphrase(page);
  await getButton(page, 'Lock now').waitFor();
  await captureScreen('loading');

  await goBack(page);
  await chooseItemAction(page, 'Diary.txt', 'Lock');
  await enterPassphrase(page);
  await getPassphraseField(page).waitFor({ state: 'hidden' });
  await captureScreen('review-loading');
});

test('over quota', async ({ signedInPhone: phone, page, account, stack, captureScreen }) => {
  const name = 'Scanned letters from Grandmother Müller, 1952 to 1961 (complete).txt';
  await account.uploadFile(name, 'Dear Anna');
  await account.uploadFile('Diary.txt', 'Dear diary');
  await openFiles(page);
  await lockFirstItem(page, name);
  await stack.setUsedBytes(account.email, 2_100_000_000);
  await getButton(page, 'Done').click();
  await chooseItemAction(page, 'Diary.txt', 'Lock');
  await enterPassphrase(page);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Get more space').waitFor();
  await captureScreen('locking-over-quota');

  await goBack(page);
  await openPrivateArea(page);
  await enterPassphrase(page);
  await getButton(page, `More for ${name}`).waitFor();
  await captureScreen('over-quota');

  await getButton(page, 'Add').click();
  await getButton(page, 'Upload files').waitFor();
  await captureScreen('add');

  await phone.evaluate(({ adapters }) => adapters.filePicker.selectFiles([{ name: 'Will.pdf' }]));
  await getButton(page, 'Upload files').click();
  await getButton(page, 'See plans').waitFor();
  await captureScreen('add-over-quota');
});

test('phone copy', async ({ signedInPhone: phone, page, account, captureScreen }) => {
  const { id } = await phone.addAsset({ sizeBytes: 2_000 });
  await phone.evaluate(({ services }) => services.session.getAccount().library.scan());
  await account.uploadFile('Passport.jpg', await readSource(createPatternSource(id, 2_000)));
  await openFiles(page);
  await chooseItemAction(page, 'Passport.jpg', 'Lock');
  await setPassphrase(page);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Remove from this phone').waitFor();
  await captureScreen('phone-copy');

  await getButton(page, 'Remove from this phone').click();
  await page.getByText('Removed from this phone').waitFor();
  await captureScreen('phone-copy-removed');
});

test('no preview', async ({ signedInPhone: { page }, account, captureScreen }) => {
  await account.uploadFile('Kitchen plan.dwg', 'drawing');
  await openFiles(page);
  await lockFirstItem(page, 'Kitchen plan.dwg');
  await getButton(page, 'Open private area').click();
  await getItem(page, 'Kitchen plan.dwg').click();
  await page.getByText('Move it out of the private area').waitFor();
  await captureScreen('no-preview');
});
