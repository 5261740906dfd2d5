import type { ApiClient } from '../../src/api/client';
import type { Purchase } from '../../src/interfaces/billing';

export type StoreEvent = 'renewed' | 'canceled' | 'refunded';

/** Tells the development server what the App Store would about `purchase`. */
export async function sendStoreNotification(
  api: ApiClient,
  event: StoreEvent,
  purchase: Purchase,
): Promise<void> {
  await api.POST('/plan/app-store-notifications', {
    body: { signedPayload: `${event}:${purchase.receipt}` },
  });
}
