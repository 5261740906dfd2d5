import type { Page } from '@playwright/test';

import { sendStoreNotification, type StoreEvent } from '../../dev/accounts/store-notifications';
import type { TestAccount } from '../../dev/accounts/test-account';
import { createFakePurchase } from '../../test/fakes/fake-billing';

export async function openSetting(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

export async function openAccountDeletion(page: Page) {
  await openSetting(page, /^Account, /);
  await page.getByRole('button', { name: 'Delete account' }).click();
}

export async function confirmAccountDeletion(page: Page) {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Your account was deleted').waitFor();
}

/** Changes the account's 200 GB subscription on the server, without the phone. */
export function applyStoreEvent(account: TestAccount, event: StoreEvent) {
  const purchase = createFakePurchase('premium_200gb', account.session.user.id);
  return sendStoreNotification(account.api, event, purchase);
}
