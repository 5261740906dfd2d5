import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  globalSetup: require.resolve('./e2e/support/serve-preview'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Each worker runs its own API and Celery worker.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
