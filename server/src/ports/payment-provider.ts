import type { Checkout, PaidPlan } from '@wind-band/contract/plans';

export interface Entitlement {
  plan: PaidPlan;
  /** Includes any billing grace period. Null if the entitlement does not expire. */
  expiresAt: string | null;
  willRenew: boolean;
}

/** Says whose entitlements changed. It carries no state, because events arrive late and out of order. */
export interface PaymentEvent {
  id: string;
  billingIds: string[];
}

/** Every asynchronous method rejects if the provider fails or does not answer in time. */
export interface PaymentProvider {
  /** Prepares a purchase, which the app completes in the store. */
  start(billingId: string, plan: PaidPlan): Promise<Checkout>;
  /** Returns the URL of the store page on which the user cancels, or null without an active subscription. */
  cancel(billingId: string): Promise<string | null>;
  /** Includes expired entitlements. */
  listEntitlements(billingId: string): Promise<Entitlement[]>;
  /** Checks the Authorization header of a callback. */
  isCallbackAuthorized(authorization: string): boolean;
  /** Returns null if `body` is malformed. */
  parseCallback(body: string): PaymentEvent | null;
}
