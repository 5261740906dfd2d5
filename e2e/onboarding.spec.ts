import { expect, test } from './support/fixtures';

test('onboarding backs up the camera roll into Backups/<device>/<year>', async ({
  phone,
  page,
  account,
}) => {
  await phone.takePhoto({ fileName: 'beach.jpg', capturedAt: Date.UTC(2024, 6, 1) });
  await phone.signIn(account);

  await page.getByRole('button', { name: 'Allow photo access' }).click();
  await expect(page.getByRole('switch', { name: 'Recents' })).toBeChecked();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Turn on backup' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(page.getByText('1 item verified in your cloud')).toBeVisible();
  await page.getByRole('tab', { name: 'Files' }).click();
  for (const folderName of [/^Backups/, /^iPhone 16/, /^2024/]) {
    await page.getByRole('button', { name: folderName }).click();
  }
  await expect(page.getByText('beach.jpg')).toBeVisible();
});
