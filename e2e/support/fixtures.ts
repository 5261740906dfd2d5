import { truncate } from 'node:fs/promises';

import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { PhoneDriver } from './phone-driver';
import { createUniqueEmail } from '../../dev/accounts/sign-in';
import { TestAccount } from '../../dev/accounts/test-account';
import { type ServerStack, startServerStack } from '../../dev/stack/server-stack';
import type { Device } from '../../src/interfaces/device';

interface TestFixtures {
  /** Set it with `test.use({ platform: 'android' })`. */
  platform: Device['platform'];
  /** The address of `account`. It has no account unless the test uses that fixture. */
  email: string;
  account: TestAccount;
  /** A fresh install in `page`: signed out, with no photos and no permissions. */
  phone: PhoneDriver;
  /** `phone` on Home, signed in to `account`, with full photo access and backup off. */
  signedInPhone: PhoneDriver;
  createAccount(name?: string): Promise<TestAccount>;
  /** Opens another phone, in the same state as `signedInPhone`. */
  openPhone(account: TestAccount): Promise<PhoneDriver>;
  /** Fails the test if the app throws an uncaught error. */
  launchApp(page: Page): Promise<PhoneDriver>;
}

export const test = baseTest.extend<TestFixtures, { stack: ServerStack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startServerStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  platform: ['ios', { option: true }],

  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  email: ({}, provide) => provide(createUniqueEmail('alex')),

  account: async ({ stack, email }, provide) =>
    provide(new TestAccount(stack.apiUrl, await stack.signIn(email))),

  createAccount: ({ stack }, provide) =>
    provide(
      async (name) => new TestAccount(stack.apiUrl, await stack.signIn(createUniqueEmail(name))),
    ),

  launchApp: async ({ stack, platform }, provide, testInfo) => {
    const uncaughtErrors: Error[] = [];
    await truncate(stack.logPath);
    await provide(async (page) => {
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      // With PREVIEW_URL, a source edit would otherwise reload the page through Metro's sockets.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      const phone = new PhoneDriver(page);
      await phone.launch({ platform, apiUrl: stack.apiUrl });
      return phone;
    });
    await testInfo.attach('server-log', { path: stack.logPath });
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ page, launchApp }, provide) => provide(await launchApp(page)),

  signedInPhone: async ({ phone, account }, provide) => provide(await openHome(phone, account)),

  openPhone: async ({ browser, launchApp }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      return openHome(await launchApp(await context.newPage()), account);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

async function openHome(phone: PhoneDriver, account: TestAccount) {
  await phone.setPhotoAccess('full');
  await phone.signIn(account);
  await phone.skipOnboarding();
  return phone;
}
