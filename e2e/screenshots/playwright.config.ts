import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  use: {
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    contextOptions: { reducedMotion: 'reduce' },
  },
});
