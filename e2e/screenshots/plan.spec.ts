import { applyStoreEvent, openSetting } from '../support/account-steps';
import { test } from '../support/screenshot-fixtures';

function setStoreBehavior(phone, behavior) {
  return phone.evaluate(({ adapters }, value) => adapters.billing.setBehavior(value), behavior);
}

test('buying', async ({ signedInPhone: phone, page, stack, email, captureScreen }) => {
  await stack.setUsedBytes(email, 1_950_000_000);
  await phone.addLargeVideo();
  await phone.relaunch();
  await page.getByText('Storage almost full').waitFor();
  await captureScreen('quota-banner');

  await page.getByRole('button', { name: 'Upgrade' }).click();
  await page.getByText('Fits your whole library').waitFor();
  await captureScreen('free');

  const buyButton = page.getByRole('button', { name: /^Get 200 GB/ });
  await setStoreBehavior(phone, 'declined');
  await buyButton.click();
  await page.getByText('Your plan didn’t change').waitFor();
  await captureScreen('failed');

  await setStoreBehavior(phone, 'pending');
  await buyButton.click();
  await page.getByText('Waiting for approval').waitFor();
  await captureScreen('pending');

  await phone.evaluate(({ adapters }) => adapters.billing?.approvePendingPurchase());
  await page.getByText(/^Renews on/).waitFor();
  await captureScreen('premium');

  await phone.setConnectionType('offline');
  await page.getByText('Connect to refresh or change your plan.').waitFor();
  await captureScreen('offline');
});

test('lapsed', async ({ signedInPhone: phone, page, account, stack, email, captureScreen }) => {
  await stack.setUsedBytes(email, 52_400_000_000);
  await applyStoreEvent(account, 'refunded');
  await setStoreBehavior(phone, 'unreachable');
  await phone.relaunch();
  await openSetting(page, /^Plan/);
  await page.getByText('We couldn’t load prices from the App Store.').waitFor();
  await captureScreen('store-unreachable');

  await setStoreBehavior(phone, 'purchased');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: /^Get 200 GB/ }).waitFor();
  await captureScreen('lapsed');
});

test('server error', async ({ phone, page, account, captureScreen }) => {
  await phone.failRequests(/^GET \/plan$/);
  await phone.signIn(account);
  await phone.skipOnboarding();
  await openSetting(page, /^Plan/);
  await page.getByText('This didn’t load').waitFor();
  await captureScreen('error');
});

test('loading', async ({ phone, page, account, captureScreen }) => {
  await phone.stallRequests(/^GET \/plan$/);
  await phone.signIn(account);
  await phone.skipOnboarding();
  await openSetting(page, /^Plan/);
  await page.getByRole('heading', { name: 'Plan' }).waitFor();
  await captureScreen('loading');
});

test('server that sells no plan', async ({ signedInPhone: phone, page, captureScreen }) => {
  await phone.evaluate(({ adapters }) => {
    adapters.httpClient.interceptRequests(/^GET \/plan$/, async (request, forward) => {
      const response = await forward(request);
      return Response.json({ ...(await response.json()), premiumTiers: [] });
    });
  });
  await openSetting(page, /^Plan/);
  await page.getByText('Plans aren’t sold here').waitFor();
  await captureScreen('not-sold');
});

test.describe('on Android', () => {
  test.use({ platform: 'android' });

  test('no store', async ({ signedInPhone: { page }, captureScreen }) => {
    await openSetting(page, /^Plan/);
    await page.getByText('Buying isn’t available on Android').waitFor();
    await captureScreen('android');
  });
});
