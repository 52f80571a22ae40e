import { PAID_PLANS, type Subscription } from '@wind-band/contract/plans';
import type { Entitlement } from '../../ports/payment-provider';

/** Returns the subscription to the highest plan that has not expired at `now`. */
export function selectSubscription(entitlements: Entitlement[], now: Date): Subscription {
  const entitlement = entitlements
    .filter(({ expiresAt }) => expiresAt === null || new Date(expiresAt) > now)
    .sort((left, right) => PAID_PLANS.indexOf(left.plan) - PAID_PLANS.indexOf(right.plan))
    .at(-1);
  if (entitlement === undefined) return { plan: 'free', planExpiresAt: null, willRenew: false };
  return { plan: entitlement.plan, planExpiresAt: entitlement.expiresAt, willRenew: entitlement.willRenew };
}
