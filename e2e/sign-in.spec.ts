import { turnOnBackup } from './support/backup-steps';
import { expect, test } from './support/fixtures';

async function enterMailedCode({ page, stack, email }) {
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await stack.waitForSignInCode(email));
}

test('acceptance 1: a new account has no files and uses 0 B of 2 GB', async ({
  phone: { page },
  stack,
  email,
}) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await enterMailedCode({ page, stack, email });
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByText('0 B of 2 GB')).toBeVisible();
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('the session survives a relaunch', async ({ signedInPhone: phone, page }) => {
  await phone.relaunch();

  await expect(page.getByText('0 B of 2 GB')).toBeVisible();
});

test('signing out revokes the token', async ({ signedInPhone: { page }, account }) => {
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(() => expect(account.api.GET('/plan')).rejects.toThrow()).toPass();
});

test('a 401 returns to sign-in and keeps the backup queue', async ({
  signedInPhone: phone,
  page,
  account,
  stack,
  email,
}) => {
  await phone.setConnectionType('cellular');
  await phone.takePhoto();
  await turnOnBackup(page);
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();

  await account.api.DELETE('/auth/session');
  await page.getByRole('tab', { name: 'Files' }).click();
  await enterMailedCode({ page, stack, email });

  await expect(page.getByText(/^1 left/)).toBeVisible();
});
