import type { Page } from '@playwright/test';

import type { PhoneDriver } from './phone-driver';
import type { FakePickedFile } from '../../test/fakes/fake-file-picker';

/** The action runs only once its sheet has closed. */
async function chooseSheetAction(page: Page, label: string) {
  const action = page.getByRole('button', { name: label });
  await action.click();
  await action.waitFor({ state: 'detached' });
}

export async function chooseAddAction(page: Page, label: string) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await chooseSheetAction(page, label);
}

/** Starts from a folder screen. */
export async function uploadPickedFiles(phone: PhoneDriver, files: FakePickedFile[]) {
  await phone.evaluate(({ adapters }, value) => adapters.filePicker.selectFiles(value), files);
  await chooseAddAction(phone.page, 'Upload files');
}

export async function chooseFileAction(page: Page, name: string, label: string) {
  await page.getByRole('button', { name: `More for ${name}` }).click();
  await chooseSheetAction(page, label);
}

export async function openCloudStorage(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Cloud/ }).click();
}
