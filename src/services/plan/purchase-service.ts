import { createStore } from 'zustand/vanilla';

import { StoreError } from './store-error';
import type { ApiClient } from '../../api/client';
import { hasErrorCode, isTransientError } from '../../api/errors';
import { RetryingTask } from '../../api/retrying-task';
import type { Adapters } from '../../interfaces/adapters';
import type { Billing, Offer, Purchase, PurchaseResult } from '../../interfaces/billing';
import { addReconnectListener } from '../connection';
import type { Scheduler } from '../scheduler';

export interface PurchaseState {
  /** What the latest purchase still needs: the store's approval, or the server's confirmation. */
  pendingStep: 'approval' | 'confirmation' | null;
  /** Increases with each receipt that the server accepts. */
  revision: number;
}

export type RestoreOutcome = 'restored' | 'not_found' | 'canceled';

interface PurchaseDependencies {
  accountId: string;
  adapters: Pick<Adapters, 'billing' | 'networkMonitor'>;
  api: ApiClient;
  /** Requeues what the previous quota refused. */
  resumeUploads: () => Promise<unknown>;
}

/**
 * Carries receipts from the store to the server. A paid purchase is finished only after the server
 * has accepted it, so the store itself is the queue of unsent receipts.
 */
export class PurchaseService {
  readonly store = createStore<PurchaseState>(() => ({ pendingStep: null, revision: 0 }));
  readonly hasStore: boolean;
  private readonly deliveryTask = new RetryingTask('Receipt delivery', (signal) =>
    this.submitUnfinishedPurchases(signal),
  );

  constructor(private readonly dependencies: PurchaseDependencies) {
    this.hasStore = dependencies.adapters.billing !== null;
  }

  /** Sends unfinished purchases now, when the store adds one, and when a connection returns. */
  startScheduler(): Scheduler {
    const { billing, networkMonitor } = this.dependencies.adapters;
    if (!billing) return { stop: () => undefined };

    const subscriptions = [
      billing.addPurchaseListener(() => this.deliveryTask.runInBackground()),
      addReconnectListener(networkMonitor, () => this.deliveryTask.runInBackground()),
    ];
    this.deliveryTask.runInBackground();
    return { stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
  }

  dispose(): Promise<void> {
    return this.deliveryTask.dispose();
  }

  listOffers(): Promise<Offer[]> {
    return this.callStore((billing) => billing.offers());
  }

  async purchaseOffer(offerId: string): Promise<PurchaseResult['status']> {
    const { accountId, api } = this.dependencies;
    // Fails before the user is charged if the server cannot take the receipt.
    await api.GET('/plan');
    const result = await this.callStore((billing) => billing.purchase(offerId, accountId));
    if (result.status === 'pending') this.store.setState({ pendingStep: 'approval' });
    if (result.status !== 'purchased') return result.status;

    try {
      await this.submitPurchase(result.purchase);
      return 'purchased';
    } catch (error) {
      if (!isTransientError(error)) throw error;
      this.store.setState({ pendingStep: 'confirmation' });
      this.deliveryTask.runInBackground();
      return 'pending';
    }
  }

  async restorePurchases(): Promise<RestoreOutcome> {
    const purchases = await this.callStore((billing) => billing.restore());
    if (purchases === null) return 'canceled';
    for (const purchase of purchases) await this.submitPurchase(purchase);
    return purchases.length > 0 ? 'restored' : 'not_found';
  }

  manageSubscription(): Promise<void> {
    return this.callStore((billing) => billing.manage());
  }

  private async submitUnfinishedPurchases(signal: AbortSignal): Promise<void> {
    for (const purchase of await this.callStore((billing) => billing.listUnfinishedPurchases())) {
      try {
        await this.submitPurchase(purchase, signal);
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_receipt', 'receipt_of_other_account')) throw error;
        // A running period stays queued, for its own account or a reconfigured server.
        if (purchase.hasEnded) await this.finishPurchase(purchase);
        this.store.setState({ pendingStep: null });
      }
    }
  }

  private async submitPurchase(purchase: Purchase, signal?: AbortSignal): Promise<void> {
    const { api, resumeUploads } = this.dependencies;
    await api.POST('/plan/receipts', { body: { receipt: purchase.receipt }, signal });
    await this.finishPurchase(purchase);
    this.store.setState(({ revision }) => ({ pendingStep: null, revision: revision + 1 }));
    await resumeUploads();
  }

  private finishPurchase({ transactionId }: Purchase): Promise<void> {
    return this.callStore((billing) => billing.finishPurchase(transactionId));
  }

  private async callStore<Result>(call: (billing: Billing) => Promise<Result>): Promise<Result> {
    const { billing } = this.dependencies.adapters;
    if (!billing) throw new StoreError('adapters.billing is null on this platform');
    try {
      return await call(billing);
    } catch (cause) {
      throw new StoreError('The store call failed', { cause });
    }
  }
}
