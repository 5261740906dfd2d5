import { createStore } from 'zustand/vanilla';

import type { Billing, Offer, Purchase, PurchaseResult } from '../../src/interfaces/billing';
import type { Unsubscribe } from '../../src/interfaces/subscription';

/** `declined` fails only purchases, and `unreachable` every call that needs the store's servers. */
type StoreBehavior = PurchaseResult['status'] | 'declined' | 'unreachable';

interface FakeBillingState {
  behavior: StoreBehavior;
  currentPurchase: Purchase | null;
  pendingPurchase: Purchase | null;
  unfinishedPurchases: Purchase[];
}

const OFFERS: Offer[] = [
  { id: 'premium_200gb', displayPrice: '$2.99', period: 'month' },
  { id: 'premium_2tb', displayPrice: '$9.99', period: 'month' },
];

/** Only dev/dev_server/receipt_verifier.py accepts the receipt. */
export function createFakePurchase(productId: string, accountId: string): Purchase {
  const transactionId = `${productId}/${accountId}`;
  return { transactionId, receipt: `fake-receipt/${transactionId}`, hasEnded: false };
}

export class FakeBilling implements Billing {
  readonly store = createStore<FakeBillingState>(() => ({
    behavior: 'purchased',
    currentPurchase: null,
    pendingPurchase: null,
    unfinishedPurchases: [],
  }));
  manageCount = 0;
  private readonly listeners = new Set<() => void>();

  setBehavior(behavior: StoreBehavior): void {
    this.store.setState({ behavior });
  }

  /** Adds a purchase that happened outside the app, such as a renewal. */
  deliverPurchase(purchase: Purchase): void {
    this.recordPurchase(purchase);
    for (const listener of this.listeners) listener();
  }

  approvePendingPurchase(): void {
    const { pendingPurchase } = this.store.getState();
    if (!pendingPurchase) throw new Error('No purchase is pending');
    this.store.setState({ pendingPurchase: null });
    this.deliverPurchase(pendingPurchase);
  }

  async offers(): Promise<Offer[]> {
    this.requireConnection();
    return OFFERS;
  }

  async purchase(id: string, accountId: string): Promise<PurchaseResult> {
    const { behavior } = this.store.getState();
    const purchase = createFakePurchase(id, accountId);
    switch (behavior) {
      case 'purchased':
        this.recordPurchase(purchase);
        return { status: 'purchased', purchase };
      case 'pending':
        this.store.setState({ pendingPurchase: purchase });
        return { status: 'pending' };
      case 'canceled':
        return { status: 'canceled' };
      default:
        throw new Error(`The purchase failed: ${behavior}`);
    }
  }

  async restore(): Promise<Purchase[] | null> {
    this.requireConnection();
    const { behavior, currentPurchase } = this.store.getState();
    if (behavior === 'canceled') return null;
    return currentPurchase ? [currentPurchase] : [];
  }

  async manage(): Promise<void> {
    this.requireConnection();
    this.manageCount += 1;
  }

  async listUnfinishedPurchases(): Promise<Purchase[]> {
    return this.store.getState().unfinishedPurchases;
  }

  async finishPurchase(transactionId: string): Promise<void> {
    this.store.setState(({ unfinishedPurchases }) => ({
      unfinishedPurchases: unfinishedPurchases.filter(
        (purchase) => purchase.transactionId !== transactionId,
      ),
    }));
  }

  addPurchaseListener(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private recordPurchase(purchase: Purchase): void {
    this.store.setState(({ unfinishedPurchases }) => ({
      currentPurchase: purchase,
      unfinishedPurchases: [...unfinishedPurchases, purchase],
    }));
  }

  private requireConnection(): void {
    if (this.store.getState().behavior === 'unreachable') {
      throw new Error('The store is unreachable');
    }
  }
}
