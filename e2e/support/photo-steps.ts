import type { Page } from '@playwright/test';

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
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) => [
    { id: 0, x: 180 - radius, y: 400 },
    { id: 1, x: 180 + radius, y: 400 },
  ];
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(40),
  });
  for (let radius = 45; radius <= 120; radius += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(radius),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
