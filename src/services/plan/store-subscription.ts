import type { Schemas } from '../../api/types';

const STATUSES = {
  active: 'renewing',
  canceled: 'ending',
  expired: 'lapsed',
} as const;

interface StoreSubscription {
  status: (typeof STATUSES)[Schemas['SubscriptionState']];
  periodEnd: string;
}

/** Returns null if the account never subscribed, or if an operator granted its plan. */
export function getStoreSubscription({
  subscription,
}: Schemas['PlanResponse']): StoreSubscription | null {
  if (!subscription?.periodEnd) return null;
  return { status: STATUSES[subscription.state], periodEnd: subscription.periodEnd };
}

/** True while a period that was paid in the store is running. */
export function isSubscribed(plan: Schemas['PlanResponse']): boolean {
  const subscription = getStoreSubscription(plan);
  return subscription !== null && subscription.status !== 'lapsed';
}
