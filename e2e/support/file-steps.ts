import type { Page } from '@playwright/test';

import { moveFingers, type TouchPath } from './touch';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The row or grid cell of an item. Its accessible name starts with the item's name. */
export function getItem(page: Page, name: string, role: 'button' | 'checkbox' = 'button') {
  const escapedName = name.replace(/[^\w\s]/g, '\\$&');
  return page.getByRole(role, { name: new RegExp(`^${escapedName} `) });
}

export async function openFiles(page: Page) {
  await page.getByRole('tab', { name: 'Files' }).click();
}

export async function chooseItemAction(page: Page, name: string, actionLabel: string) {
  await getButton(page, `More for ${name}`).click();
  await getButton(page, actionLabel).click();
}

export async function renameItem(page: Page, name: string, newName: string) {
  await chooseItemAction(page, name, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await getButton(page, 'Save').click();
}

export async function createFolder(page: Page, name: string) {
  await getButton(page, 'Add').click();
  await getButton(page, 'New folder').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Create').click();
}

/** Drags a row sideways with a finger, and returns a function that lifts the finger. */
export async function dragRow(page: Page, name: string, distance: number) {
  const box = await getItem(page, name).boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const path: TouchPath = [
    [x, y],
    [x + distance, y],
  ];
  return moveFingers(page, [path], 8);
}
