import type { Page } from '@playwright/test';

import { chooseItemAction, getButton } from './file-steps';
import type { PhoneDriver } from './phone-driver';
import type { TestAccount } from '../../dev/accounts/test-account';
import { unwrapResponse } from '../../src/api/client';
import type { MemberRole } from '../../src/services/sharing/share';

export function shareItem(owner: TestAccount, itemId: string, email: string, role: MemberRole) {
  return unwrapResponse(owner.api.POST('/shares', { body: { itemId, email, role } }));
}

/** The tab's name ends with the number of pending requests. */
export async function openShared(page: Page) {
  await page.getByRole('tab', { name: /^Shared/ }).click();
}

/** Starts from the open share sheet. */
export async function sendInvitation(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Share with' }).fill(email);
  await getButton(page, 'Send invitation').click();
}

export async function replaceContent(phone: PhoneDriver, name: string, content: string) {
  await phone.evaluate(({ adapters }, file) => adapters.filePicker.selectFiles([file]), {
    name,
    content,
  });
  const uploadResponse = phone.page.waitForResponse(/\/uploads\/direct$/);
  await chooseItemAction(phone.page, name, 'Replace content');
  await uploadResponse;
}
