import { createSignedInPhone, TEST_EMAIL } from './test-phone';
import type { Schemas } from '../src/api/types';

export const RECEIPT_REQUEST = /^POST \/plan\/receipts$/;

export const PREMIUM_TIERS = [
  { productId: 'premium_200gb', quotaBytes: 200e9 },
  { productId: 'premium_2tb', quotaBytes: 2e12 },
];

/** A signed-in phone whose in-memory server also sells tiers and accepts the fake's receipts. */
export async function createPlanFixture(options?: Parameters<typeof createSignedInPhone>[0]) {
  const phone = await createSignedInPhone(options);
  const { httpClient } = phone.adapters;
  const { user } = phone.server.state.ensureAccount(TEST_EMAIL);
  let subscription: Schemas['SubscriptionResponse'] | null = null;

  const fixture = {
    ...phone.adapters,
    phone,
    premiumTiers: PREMIUM_TIERS,
    /** A test replaces it to fail the request. */
    handleReceipt: acceptReceipt,
    acceptReceipt,
    setSubscription,
  };

  function setSubscription(fields: Partial<Schemas['SubscriptionResponse']> = {}) {
    subscription = {
      productId: 'premium_200gb',
      state: 'active',
      periodEnd: '2030-03-15T12:00:00',
      ...fields,
    };
    if (subscription.state === 'expired') return;
    user.plan = 'premium';
    user.quotaBytes = PREMIUM_TIERS.find(
      (tier) => tier.productId === subscription.productId,
    ).quotaBytes;
  }

  async function acceptReceipt(request, _forward) {
    const [, productId] = (await request.json()).receipt.split('/');
    setSubscription({ productId });
    return Response.json({});
  }

  httpClient.interceptRequests(RECEIPT_REQUEST, (request, forward) =>
    fixture.handleReceipt(request, forward),
  );
  httpClient.interceptRequests(/^GET \/plan$/, async (request, forward) => {
    const response = await forward(request);
    const body = { ...(await response.json()), subscription, premiumTiers: fixture.premiumTiers };
    return Response.json(body, { status: response.status });
  });
  return fixture;
}
