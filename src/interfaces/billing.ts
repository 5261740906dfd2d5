import type { Unsubscribe } from './subscription';

/** An auto-renewing subscription that the store sells. */
export interface Offer {
  id: string;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
  period: 'month' | 'year';
}

export interface Purchase {
  transactionId: string;
  /** Signed by the store, and verified by the server. */
  receipt: string;
  /** The paid period is over or was refunded. */
  hasEnded: boolean;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** `pending` awaits a parent or a bank. An approval reaches the purchase listener. */
  | { status: 'pending' | 'canceled' };

/** The app store. Calls reject when it refuses or is unreachable. */
export interface Billing {
  offers(): Promise<Offer[]>;
  /** The store signs `accountId` into the receipt, so that no other account can claim it. */
  purchase(id: string, accountId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's current purchases, or null if its sign-in is canceled. */
  restore(): Promise<Purchase[] | null>;
  /** Shows the store's subscription page, and resolves when it closes. */
  manage(): Promise<void>;
  /** The store keeps each purchase and renewal, across launches, until `finishPurchase`. */
  listUnfinishedPurchases(): Promise<Purchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  /** Reports a new unfinished purchase that no `purchase` call returned. */
  addPurchaseListener(listener: () => void): Unsubscribe;
}
