import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as baseTest } from './fixtures';
import { PhoneDriver } from './phone-driver';

// Each list ends with the default, so a test continues as it was.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** About the first of iOS's accessibility sizes. */
const LARGE_FONT_SCALE = 1.8;

// A spinner never yields two identical frames.
const MAX_FRAME_COUNT = 5;

/** Starts a gesture, and resolves to the function that ends it. */
type GestureStarter = () => Promise<() => Promise<unknown>>;

interface ScreenshotFixtures {
  /** Saves `<spec>-<name>-<variant>.png` for each variant of `applyVariants`. */
  captureScreen(name: string, page?: Page): Promise<void>;
  /** As `captureScreen`, but repeats the gesture in each variant, since a resize would distort it. */
  captureGesture(name: string, startGesture: GestureStarter): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  captureScreen: ({ page: defaultPage }, provide) =>
    provide(async (name, page = defaultPage) => {
      for await (const variant of applyVariants(page)) {
        await saveStableScreenshot(page, getScreenshotPath(name, variant));
      }
    }),

  captureGesture: ({ page }, provide) =>
    provide(async (name, startGesture) => {
      for await (const variant of applyVariants(page)) {
        await page.evaluate(waitForTransitions);
        const endGesture = await startGesture();
        await saveStableScreenshot(page, getScreenshotPath(name, variant));
        await endGesture();
      }
    }),
});

function getScreenshotPath(name: string, variant: string): string {
  const { file, outputDir } = test.info();
  const fileName = `${path.basename(file, '.spec.ts')}-${name}-${variant}.png`;
  return path.join(process.env.SCREENSHOT_DIRECTORY ?? outputDir, fileName);
}

/** Yields the name of each variant while the phone shows it. */
async function* applyVariants(page: Page): AsyncGenerator<string> {
  const phone = new PhoneDriver(page);
  await page.evaluate(preserveMediaChangeEvents);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      yield `${viewport.width}-${colorScheme}`;
    }
    yield* applyKeyboardVariant(phone, `${viewport.width}-keyboard`);
  }
  await phone.setFontScale(LARGE_FONT_SCALE);
  yield '390-large-text';
  yield* applyKeyboardVariant(phone, '390-large-text-keyboard');
  await phone.setFontScale(1);
}

async function* applyKeyboardVariant(phone: PhoneDriver, variant: string): AsyncGenerator<string> {
  if (await phone.page.locator(':focus:read-write').isHidden()) return;
  await phone.setKeyboardEnabled(true);
  yield variant;
  await phone.setKeyboardEnabled(false);
}

async function saveStableScreenshot(page: Page, filePath: string) {
  await page.evaluate(waitForTransitions);
  await page.waitForFunction(() => {
    // A lazy image would stay incomplete while it is hidden or off screen.
    for (const image of document.images) image.loading = 'eager';
    return [...document.images].every((image) => image.complete);
  });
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
