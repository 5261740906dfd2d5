import type { Page } from '@playwright/test';

/** Starts the removal of what is selected in Cleanup. */
export async function confirmRemoval(page: Page) {
  await page.getByRole('button', { name: /^Free up \d/ }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
}
