import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { moveFingers, type TouchPath } from './touch';

const DRAG_STEP_COUNT = 10;

export function readSample(relativePath: string): Buffer {
  return readFileSync(path.join(__dirname, '../../dev/public/samples/cloud', relativePath));
}

/** Opens a file of the root folder. */
export async function openFile(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Files' }).click();
  await pressRow(page, name);
}

/** Takes the last match, because the Recent strip above the list repeats names. */
export async function pressRow(page: Page, name: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Waits for the first second, because a browser rejects a `play()` that a pause interrupts. */
export async function pausePlayback(page: Page) {
  await page.getByRole('slider', { name: 'Position' }).filter({ hasNotText: '0:00' }).waitFor();
  await pressButton(page, 'Pause');
}

export function getDocument(page: Page) {
  return page.frameLocator('iframe[title="Document"]');
}

/** Moves one finger along each path, all at the same time. */
export async function dragFingers(page: Page, ...paths: TouchPath[]) {
  const liftFingers = await moveFingers(page, paths, DRAG_STEP_COUNT);
  await liftFingers();
}

export async function pinchOpen(page: Page) {
  await dragFingers(
    page,
    [
      [170, 420],
      [40, 420],
    ],
    [
      [220, 420],
      [350, 420],
    ],
  );
}
