import { oc } from '@orpc/contract';
import { Plan, PLANS } from './account';
import { Timestamp } from './fields';
import { type } from './schema';

export const PLANS_ERRORS = { PLAN_REQUIRED: 403, PAYMENT_UNAVAILABLE: 503 } as const;

/** In ascending order. */
export const PAID_PLANS = ['partLeader', 'concertmaster'] as const;
export const PaidPlan = type.enumerated(...PAID_PLANS);
export type PaidPlan = typeof PaidPlan.infer;

/** The monthly subscription of each plan. Both stores use the same ids. */
export const PLAN_PRODUCT_IDS: Record<PaidPlan, string> = {
  partLeader: 'part_leader_monthly',
  concertmaster: 'concertmaster_monthly',
};

/** Where the payment provider reports a change, relative to API_PREFIX. */
export const PAYMENT_CALLBACK_PATH = '/payment-callbacks';

interface PlanHolder {
  plan: Plan;
  /** Null if the plan does not expire. */
  planExpiresAt: string | null;
}

export function getActivePlan({ plan, planExpiresAt }: PlanHolder, now: Date): Plan {
  return planExpiresAt === null || new Date(planExpiresAt) > now ? plan : 'free';
}

export function hasPlan(holder: PlanHolder, minPlan: Plan, now: Date): boolean {
  return PLANS.indexOf(getActivePlan(holder, now)) >= PLANS.indexOf(minPlan);
}

export const Subscription = type({ plan: Plan, planExpiresAt: Timestamp.or('null'), willRenew: 'boolean' });
export type Subscription = typeof Subscription.infer;

/** `billingId` identifies the user to the payment provider. It is private, unlike the user id. */
export const Checkout = type({ billingId: 'string', productId: 'string' });
export type Checkout = typeof Checkout.infer;

export const plansContract = {
  getSubscription: oc.route({ method: 'GET', path: '/me/subscription' }).output(Subscription),
  startPurchase: oc
    .route({ method: 'POST', path: '/me/subscription/purchase' })
    .input(type({ plan: PaidPlan }))
    .output(Checkout),
  startRestore: oc.route({ method: 'POST', path: '/me/subscription/restore' }).output(type({ billingId: 'string' })),
  startCancellation: oc
    .route({ method: 'POST', path: '/me/subscription/cancellation' })
    .output(type({ managementUrl: 'string | null' })),
  refreshSubscription: oc.route({ method: 'POST', path: '/me/subscription/refresh' }).output(Subscription),
};
