import type { Page } from '@playwright/test';

import { moveFingers, type TouchPath } from './touch';

export async function openPhotos(page: Page) {
  await page.getByRole('tab', { name: 'Photos' }).click();
}

/** Presses the date scrubber and drags it down by `distance`, without releasing it. */
export async function dragScrubber(page: Page, distance: number) {
  const box = await page.getByRole('slider', { name: 'Scroll by month' }).boundingBox();
  if (!box) throw new Error('The date scrubber has no bounding box');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + distance, { steps: 10 });
}

/** Moves two fingers apart in the middle of the screen, to three times their distance. */
export async function spreadFingers(page: Page) {
  const paths = [-1, 1].map((direction): TouchPath => [
    [180 + direction * 40, 400],
    [180 + direction * 120, 400],
  ]);
  const liftFingers = await moveFingers(page, paths, 16);
  await liftFingers();
}
