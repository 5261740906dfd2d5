import { StoreBilling } from '../../modules/store-billing/store-billing';
import type { Billing } from '../interfaces/billing';

/** StoreKit cannot list an app's products. These ids match server/app/plans/tiers.py. */
const PRODUCT_IDS = ['premium_200gb', 'premium_2tb'];

export function createBilling(): Billing | null {
  const storeBilling = StoreBilling;
  if (!storeBilling) return null;

  return {
    offers: () => storeBilling.listOffers(PRODUCT_IDS),
    purchase: (id, accountId) => storeBilling.purchaseProduct(id, accountId),
    restore: () => storeBilling.restorePurchases(),
    manage: () => storeBilling.showSubscriptions(),
    listUnfinishedPurchases: () => storeBilling.listUnfinishedPurchases(),
    finishPurchase: (transactionId) => storeBilling.finishPurchase(transactionId),
    addPurchaseListener(listener) {
      const subscription = storeBilling.addListener('onTransactionUpdated', listener);
      return () => subscription.remove();
    },
  };
}
