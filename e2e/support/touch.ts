import type { Page } from '@playwright/test';

type Point = [x: number, y: number];
export type TouchPath = [from: Point, to: Point];

/** Moves one finger along each path at the same time, and returns a function that lifts them. */
export async function moveFingers(page: Page, paths: TouchPath[], stepCount: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([from, to], id) => ({
        id,
        x: from[0] + (to[0] - from[0]) * fraction,
        y: from[1] + (to[1] - from[1]) * fraction,
      })),
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
