import {
  applyStoreEvent,
  confirmAccountDeletion,
  openAccountDeletion,
  openSetting,
} from './support/account-steps';
import { turnOnBackup } from './support/backup-steps';
import { expect, test } from './support/fixtures';
import { TestAccount } from '../dev/accounts/test-account';

async function signInAgain({ phone, stack, email }) {
  await phone.signIn(new TestAccount(stack.apiUrl, await stack.signIn(email)));
  await phone.skipOnboarding();
}

test('acceptance 12: sign-in after a deletion creates an empty account', async ({
  signedInPhone: phone,
  page,
  stack,
  email,
}) => {
  await phone.takePhoto();
  await turnOnBackup(page);
  await expect(page.getByText('All backed up')).toBeVisible();
  await phone.setConnectionType('cellular');

  await openAccountDeletion(page);
  await confirmAccountDeletion(page);
  await signInAgain({ phone, stack, email });

  await expect(page.getByText('0 B of 2 GB')).toBeVisible();
  await turnOnBackup(page);
  await expect(page.getByText(/^1 left/)).toBeVisible();
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('Delete account counts the photos that exist only in the cloud', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.takePhoto();
  await phone.takePhoto({ id: 'removed' });
  await turnOnBackup(page);
  await expect(page.getByText('All backed up')).toBeVisible();
  await phone.evaluate(({ adapters }) => adapters.mediaLibrary.removeAsset('removed'));

  await openAccountDeletion(page);

  await expect(page.getByText('1 photo or video')).toBeVisible();
});

test('a second phone erases its data when the account is deleted', async ({
  signedInPhone: phone,
  account,
}) => {
  const readStoredKeys = async () =>
    (await phone.evaluate(({ adapters }) => adapters.keyValueStore.getAllKeys())).join();
  expect(await readStoredKeys()).toContain(account.session.user.id);

  await account.api.DELETE('/account');
  await phone.relaunch();

  await expect.poll(readStoredKeys).not.toContain(account.session.user.id);
});

test('the purchase of a deleted account is restored to a new one', async ({
  signedInPhone: phone,
  page,
  stack,
  email,
}) => {
  await openSetting(page, /^Plan/);
  await page.getByRole('button', { name: 'Get 200 GB for $2.99 a month' }).click();
  await expect(page.getByText('0 B of 200 GB used')).toBeVisible();
  await page.getByRole('button', { name: 'Back to Settings' }).click();
  await openAccountDeletion(page);
  await confirmAccountDeletion(page);
  await signInAgain({ phone, stack, email });
  await openSetting(page, /^Plan/);
  await expect(page.getByText('0 B of 2 GB used')).toBeVisible();

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('0 B of 200 GB used')).toBeVisible();
});

test.describe('on Android', () => {
  test.use({ platform: 'android' });

  test('a plan that was bought elsewhere applies', async ({ signedInPhone: { page }, account }) => {
    await applyStoreEvent(account, 'renewed');

    await openSetting(page, /^Plan/);

    await expect(page.getByText('0 B of 200 GB used')).toBeVisible();
  });
});
