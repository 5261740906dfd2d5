import type { Page } from '@playwright/test';

import { moveFingers, type TouchPath } from './touch';

export async function openPhotos(page: Page) {
  await page.getByRole('tab', { name: 'Photos' }).click();
}

/** Drags the date scrubber to `fraction` of the window's height, and returns its release. */
export async function dragScrubber(page: Page, fraction: number) {
  await page.getByRole('slider', { name: 'Scroll by month' }).hover();
  await page.mouse.down();
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.mouse.move(width - 1, height * fraction, { steps: 10 });
  return () => page.mouse.up();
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
