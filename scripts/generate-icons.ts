// Renders the mark in src/theme/mark.ts to the PNG files in assets/.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { runScript } from '../dev/stack/run-script';
import { findChromium } from '../e2e/support/find-chromium';
import { lightColors } from '../src/theme/colors';
import { markElements, markSilhouetteElements, markTileElements } from '../src/theme/mark';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

/** An Android launcher shows only the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;
/** Android crops a splash icon to a circle. */
const SPLASH_ICON_SCALE = 0.6;
/** A notification icon has no background, so the mark fills the canvas. */
const NOTIFICATION_ICON_SCALE = 1.3;

function scaleAroundCenter(elements: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${elements}</g>`;
}

const icons = [
  {
    name: 'icon',
    sizePixels: 1024,
    elements: `<rect width="100" height="100" fill="${lightColors.accent}"/>${markElements}`,
  },
  {
    name: 'adaptive-icon',
    sizePixels: 1024,
    elements: scaleAroundCenter(markElements, ADAPTIVE_ICON_SCALE),
  },
  {
    name: 'adaptive-icon-monochrome',
    sizePixels: 1024,
    elements: scaleAroundCenter(markSilhouetteElements, ADAPTIVE_ICON_SCALE),
  },
  {
    name: 'splash-icon',
    sizePixels: 1024,
    elements: scaleAroundCenter(markTileElements, SPLASH_ICON_SCALE),
  },
  {
    name: 'notification-icon',
    sizePixels: 96,
    elements: scaleAroundCenter(markSilhouetteElements, NOTIFICATION_ICON_SCALE),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePixels, elements } of icons) {
      await page.setViewportSize({ width: sizePixels, height: sizePixels });
      await page.setContent(
        `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${elements}</svg>`,
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

runScript(generateIcons);
