import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as baseTest } from './fixtures';

// Each list ends with the default, so a test continues as it was.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

// A spinner never yields two identical frames.
const MAX_FRAME_COUNT = 5;

interface ScreenshotFixtures {
  /** Saves `<spec>-<name>-<width>-<color scheme>.png` for each viewport and color scheme. */
  captureScreen(name: string, page?: Page): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  captureScreen: async ({ page: defaultPage }, provide, testInfo) => {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
    const specName = path.basename(testInfo.file, '.spec.ts');

    await provide(async (name, page = defaultPage) => {
      await page.evaluate(preserveMediaChangeEvents);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          const fileName = `${specName}-${name}-${viewport.width}-${colorScheme}.png`;
          await saveStableScreenshot(page, path.join(outputDirectory, fileName));
        }
      }
    });
  },
});

async function saveStableScreenshot(page: Page, filePath: string) {
  await page.evaluate(waitForTransitions);
  // An image that loads lazily stays incomplete while it is hidden or off screen.
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

/** Runs in the page. After a resize, the app gets its new safe-area insets when a transition ends. */
async function waitForTransitions() {
  await new Promise(requestAnimationFrame);
  const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
  await Promise.allSettled(transitions.map((transition) => transition.finished));
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 }));
}

/**
 * Runs in the page. Chromium drops a list's `change` event if `matches` is read before the next
 * frame, and react-native-web's useColorScheme reads it in every render. Reads go to a new list.
 */
function preserveMediaChangeEvents() {
  const { prototype } = MediaQueryList;
  const descriptor = Object.getOwnPropertyDescriptor(prototype, 'matches');
  Object.defineProperty(prototype, 'matches', {
    get(this: MediaQueryList): unknown {
      return descriptor?.get?.call(matchMedia(this.media));
    },
  });
}
