import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test.beforeEach(async ({ page, stack }) => {
  await page.goto(`/?${new URLSearchParams({ apiUrl: stack.apiUrl, mailUrl: stack.mailbox.url })}`);
});

test('the preview signs in to a seeded account that has files', async ({ page }) => {
  const app = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Seeded account' }).click();
  await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByRole('tab', { name: 'Files' }).click();

  await expect(app.getByText('Recipes', { exact: true })).toBeVisible();
});

test('the preview shows the mail that the server sends', async ({ page, account }) => {
  await expect(page.getByRole('region', { name: 'Mail' })).toContainText(account.email);
});

test('the phone keeps its conditions across a relaunch', async ({ page }) => {
  await page.getByRole('radio', { name: 'Hotspot' }).check();

  await page.getByRole('button', { name: 'Kill and relaunch' }).click();

  await expect(page.getByRole('radio', { name: 'Hotspot' })).toBeChecked();
});

test('erasing the phone returns the app to sign-in', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: 'New account' }).click();
  await app.getByRole('button', { name: 'Skip' }).waitFor();

  await page.getByRole('button', { name: 'Erase phone' }).click();

  await expect(app.getByRole('textbox', { name: 'Email' })).toBeVisible();
});
