import type { Locator } from '@playwright/test';

import { openAccountDeletion } from './support/account-steps';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(({ phone }) => phone.setKeyboardEnabled(true));

function isAboveKeyboard(locator: Locator) {
  return locator.evaluate((element) => {
    const keyboardTop = document.querySelector('.keyboard')?.getBoundingClientRect().top;
    return keyboardTop !== undefined && element.getBoundingClientRect().bottom <= keyboardTop;
  });
}

test('the error of a wrong code stays above the keyboard', async ({ phone, page, email }) => {
  await phone.failRequests(/^POST \/auth\/session$/, 400, 'invalid_code');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();

  await page.getByLabel('Sign-in code').fill('123456');

  await expect.poll(() => isAboveKeyboard(page.getByRole('alert'))).toBe(true);
});

test('the button that deletes the account stays above the keyboard', async ({
  signedInPhone: { page },
}) => {
  await openAccountDeletion(page);

  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');

  const button = page.getByRole('button', { name: 'Delete my account' });
  await expect.poll(() => isAboveKeyboard(button)).toBe(true);
});
