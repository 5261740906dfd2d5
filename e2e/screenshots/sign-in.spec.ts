import type { Page } from '@playwright/test';

import { test } from '../support/screenshot-fixtures';

const CODE_REQUEST = /^POST \/auth\/codes$/;

async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

test('email step', async ({ phone, page, email, captureScreen }) => {
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await captureScreen('empty');

  await submitEmail(page, 'alex@example');
  await page.getByRole('alert').waitFor();
  await captureScreen('invalid-email');

  await phone.stallRequests(CODE_REQUEST);
  await submitEmail(page, email);
  await captureScreen('loading');
});

test('server error', async ({ phone, page, email, captureScreen }) => {
  await phone.failRequests(CODE_REQUEST);
  await submitEmail(page, email);
  await page.getByRole('alert').waitFor();
  await captureScreen('error');
});

test('offline', async ({ phone, page, email, captureScreen }) => {
  await phone.setConnectionType('offline');
  await submitEmail(page, email);
  await page.getByRole('alert').waitFor();
  await captureScreen('offline');
});

test('code step', async ({ phone: { page }, stack, email, captureScreen }) => {
  await submitEmail(page, email);
  await page.getByText('Check your email').waitFor();
  await captureScreen('code');

  const code = await stack.waitForSignInCode(email);
  await page.getByLabel('Sign-in code').fill(code === '123456' ? '654321' : '123456');
  await page.getByRole('alert').waitFor();
  await captureScreen('wrong-code');
});

test('expired session', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.failRequests(/^GET \/files$/, 401, 'unauthorized');
  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByText(/^You were signed out/).waitFor();
  await page.getByRole('textbox', { name: 'Email' }).focus();
  await captureScreen('expired');
});
