import type { Page } from '@playwright/test';

/** Turns on backup of the camera roll. It starts and ends on Home. */
export async function turnOnBackup(page: Page) {
  await page.getByRole('button', { name: 'Set up backup' }).click();
  await page.getByRole('switch', { name: /^(Recents|Camera)$/ }).click();
  await page.getByRole('switch', { name: 'Automatic backup' }).click();
  await page.getByRole('button', { name: 'Back to Home' }).click();
}
