import type { Checkout } from '@wind-band/contract/plans';

/** `pending` means that the store waits for a guardian's approval or a later payment. */
export type PurchaseOutcome = 'completed' | 'pending' | 'cancelled';

/** The phone's app store. Every method rejects if the store is unavailable. */
export interface Purchases {
  /** Returns the price as the store formats it, with its currency. */
  getPrice(productId: string): Promise<string>;
  purchaseProduct(checkout: Checkout): Promise<PurchaseOutcome>;
  /** Assigns the store account's subscriptions to `billingId`. */
  restorePurchases(billingId: string): Promise<void>;
  openManagementPage(managementUrl: string): Promise<void>;
}
