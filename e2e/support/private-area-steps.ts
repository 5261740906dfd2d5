import type { Page } from '@playwright/test';

import { chooseItemAction, getButton, openFiles } from './file-steps';

const PASSPHRASE = 'correct horse battery';

export function getPassphraseField(page: Page, label = 'Passphrase') {
  return page.getByLabel(label, { exact: true });
}

export async function openPrivateArea(page: Page) {
  await openFiles(page);
  await getButton(page, 'Private').click();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: /^Back( to |$)/ }).click();
}

export async function setPassphrase(page: Page) {
  await getPassphraseField(page).fill(PASSPHRASE);
  await getPassphraseField(page, 'Repeat passphrase').fill(PASSPHRASE);
  await getButton(page, 'Set passphrase').click();
}

export async function enterPassphrase(page: Page, passphrase = PASSPHRASE) {
  await getPassphraseField(page).fill(passphrase);
  await getButton(page, 'Unlock').click();
}

export async function chooseAreaAction(page: Page, actionLabel: string) {
  await chooseItemAction(page, 'the private area', actionLabel);
}

/** Sets the passphrase and locks an item of the open folder. It ends on the summary. */
export async function lockFirstItem(page: Page, name: string) {
  await chooseItemAction(page, name, 'Lock');
  await setPassphrase(page);
  await getButton(page, 'Lock').click();
  await getButton(page, 'Open private area').waitFor();
}
