import { screen, waitFor } from '@testing-library/react-native';

import { CAMERA_ROLL_ALBUM_ID } from '../../../test/fakes/fake-asset';
import { dropRequest, respondWithError } from '../../../test/fakes/request-handlers';
import { createPlanFixture } from '../../../test/plan-fixture';
import { pressControl, renderApp } from '../../../test/render-app';
import { TEST_EMAIL } from '../../../test/test-phone';

const BUY_LABEL = 'Get 200 GB for $2.99 a month';

let fixture;

beforeEach(async () => {
  fixture = await createPlanFixture();
});

async function openPlan(phone = fixture.phone) {
  await renderApp(phone);
  await pressControl('Settings', 'tab');
  await pressControl(/^Plan/);
}

it('buys the selected tier at the store’s price', async () => {
  await openPlan();

  await pressControl(/^2 TB/, 'radio');
  await pressControl('Get 2 TB for $9.99 a month');

  expect(await screen.findByText('Your new space is ready')).toBeOnTheScreen();
  expect(await screen.findByText('0 B of 2 TB used')).toBeOnTheScreen();
});

it.each([
  { behavior: 'pending', message: 'Waiting for approval' },
  { behavior: 'canceled', message: 'Purchase canceled. You weren’t charged.' },
  { behavior: 'declined', message: 'Your plan didn’t change' },
])('explains a $behavior purchase', async ({ behavior, message }) => {
  fixture.billing.setBehavior(behavior);
  await openPlan();

  await pressControl(BUY_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shows the plan when a pending purchase is approved', async () => {
  fixture.billing.setBehavior('pending');
  await openPlan();
  await pressControl(BUY_LABEL);
  await screen.findByText('Waiting for approval');

  fixture.billing.approvePendingPurchase();

  expect(await screen.findByText('Renews on Mar 15, 2030')).toBeOnTheScreen();
});

it('prevents a second payment while a receipt is unsent', async () => {
  fixture.handleReceipt = dropRequest;
  await openPlan();

  await pressControl(BUY_LABEL);
  await screen.findByText('Purchase received');

  expect(await screen.findByRole('button', { name: BUY_LABEL, busy: false })).toBeDisabled();
});

it('says when a purchase belongs to another account', async () => {
  fixture.handleReceipt = respondWithError(422, 'receipt_of_other_account');
  await openPlan();

  await pressControl(BUY_LABEL);

  expect(await screen.findByText(/belongs to another Tuckaway account/)).toBeOnTheScreen();
});

it('says when there is no purchase to restore', async () => {
  await openPlan();

  await pressControl('Restore purchase');

  expect(await screen.findByText('This Apple Account has no active plan')).toBeOnTheScreen();
});

it('opens the store’s page for a subscriber', async () => {
  fixture.setSubscription();
  await openPlan();

  await pressControl(/^Manage subscription/);

  await waitFor(() => expect(fixture.billing.manageCount).toBe(1));
});

it('offers no store page for a plan that an operator granted', async () => {
  fixture.setSubscription({ periodEnd: null });

  await openPlan();
  await screen.findByText('0 B of 200 GB used');

  expect(screen.queryByText('Manage subscription')).toBeNull();
});

it.each([
  { state: 'canceled', message: 'Canceled. Ends on Mar 15, 2030' },
  { state: 'expired', message: 'Premium ended on Mar 15, 2030' },
])('gives the end date of a subscription that is $state', async ({ state, message }) => {
  fixture.setSubscription({ state });

  await openPlan();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('disables buying while offline', async () => {
  await openPlan();
  await screen.findByText(BUY_LABEL);

  fixture.networkMonitor.setConnectionType('offline');
  await screen.findByText('Connect to refresh or change your plan.');

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
});

it('loads the prices again after the store was unreachable', async () => {
  fixture.billing.setBehavior('unreachable');
  await openPlan();
  await screen.findByText('We couldn’t load prices from the App Store.');

  fixture.billing.setBehavior('purchased');
  await pressControl('Try again');

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});

it('sells nothing when the server cannot verify a receipt', async () => {
  fixture.premiumTiers = [];

  await openPlan();

  expect(await screen.findByText('Plans aren’t sold here')).toBeOnTheScreen();
  expect(screen.queryByText(BUY_LABEL)).toBeNull();
});

it('says on Android that buying is not available', async () => {
  const { phone } = await createPlanFixture({ platform: 'android' });

  await openPlan(phone);

  expect(await screen.findByText('Buying isn’t available on Android')).toBeOnTheScreen();
});

it('opens from the quota banner', async () => {
  fixture.phone.server.setQuota(TEST_EMAIL, 0);
  await renderApp(fixture.phone);

  await pressControl('Upgrade');

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});

it('opens from a backup that is over quota', async () => {
  fixture.phone.server.setQuota(TEST_EMAIL, 0);
  fixture.mediaLibrary.addAsset({ sizeBytes: 5_000 });
  await fixture.phone.account.backup.updateSettings({
    isEnabled: true,
    albumIds: [CAMERA_ROLL_ALBUM_ID],
  });
  await renderApp(fixture.phone);

  await pressControl('Get more space');

  expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
});
