import { getActivePlan, type Checkout, type PaidPlan, type Subscription } from '@wind-band/contract/plans';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { HOUR_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { enqueueJob } from '../../jobs/job';
import { syncSubscriptionJob } from './jobs';
import { callPaymentProvider, requirePaymentProvider } from './provider-calls';
import { ensureBillingId, getSubscription, insertPaymentEvent } from './queries';
import { syncSubscription } from './subscription-sync';

const BILLING_REQUESTS_PER_USER: RateLimit = {
  name: 'billing_requests_per_user',
  maxCount: 60,
  windowSeconds: HOUR_SECONDS,
};

/** Counts the request against the user's limit and returns the user's billing id. */
async function prepareBillingRequest({ database, rateLimiter, user }: UserContext): Promise<string> {
  await rateLimiter.consume(BILLING_REQUESTS_PER_USER, user.id);
  return ensureBillingId(database, user.id);
}

export async function startPurchase(context: UserContext, plan: PaidPlan): Promise<Checkout> {
  // The app's copy of the plan can be stale, and another store would bill the same plan a second time.
  if (getActivePlan(context.user, context.clock.getCurrentTime()) === plan) {
    throw new ApiError('CONFLICT', `the user already has plan=${plan}`);
  }
  const billingId = await prepareBillingRequest(context);
  return callPaymentProvider(context, (provider) => provider.start(billingId, plan));
}

export async function startRestore(context: UserContext): Promise<{ billingId: string }> {
  requirePaymentProvider(context);
  return { billingId: await prepareBillingRequest(context) };
}

export async function startCancellation(context: UserContext): Promise<{ managementUrl: string | null }> {
  const billingId = await prepareBillingRequest(context);
  return { managementUrl: await callPaymentProvider(context, (provider) => provider.cancel(billingId)) };
}

export async function refreshSubscription(context: UserContext): Promise<Subscription> {
  const billingId = await prepareBillingRequest(context);
  await syncSubscription(context, billingId);
  return getSubscription(context.database, context.user.id);
}

export async function receiveCallback(context: ServerContext, authorization: string, body: string): Promise<void> {
  const provider = requirePaymentProvider(context);
  if (!provider.isCallbackAuthorized(authorization)) {
    throw new ApiError('UNAUTHORIZED', 'the Authorization header is not that of the payment provider');
  }
  const event = provider.parseCallback(body);
  if (event === null) throw new ApiError('INVALID_INPUT', 'the body is not a payment event');

  await context.database.transaction().execute(async (transaction) => {
    const isNewEvent = await insertPaymentEvent(transaction, event.id, context.clock.getCurrentTime());
    if (!isNewEvent) return;
    for (const billingId of event.billingIds) await enqueueJob(transaction, syncSubscriptionJob, { billingId });
  });
}
