import { createHash, timingSafeEqual } from 'node:crypto';
import { PAID_PLANS, PLAN_PRODUCT_IDS } from '@wind-band/contract/plans';
import { type } from '@wind-band/contract/schema';
import type { Entitlement, PaymentEvent, PaymentProvider } from '../ports/payment-provider';

const DEFAULT_BASE_URL = 'https://api.revenuecat.com';
const DEFAULT_TIMEOUT_MS = 8000;

interface RevenueCatOptions {
  /** A secret key for version 1 of the REST API. */
  apiKey: string;
  /** The whole Authorization header value that is set on the webhook in RevenueCat's dashboard. */
  webhookAuthorization: string;
  baseUrl?: string;
  timeoutMs?: number;
}

const RevenueCatEntitlement = type({
  product_identifier: 'string',
  expires_date: 'string | null',
  'grace_period_expires_date?': 'string | null',
});

const Subscriber = type({
  entitlements: { '[string]': RevenueCatEntitlement },
  subscriptions: { '[string]': { 'unsubscribe_detected_at?': 'string | null' } },
  'management_url?': 'string | null',
});
type Subscriber = typeof Subscriber.infer;

const SubscriberResponse = type({ subscriber: Subscriber });

const parseWebhookBody = type('string.json.parse').to({
  event: {
    id: '1 <= string <= 200',
    'app_user_id?': 'string | null',
    'aliases?': 'string[] | null',
    'transferred_from?': 'string[] | null',
    'transferred_to?': 'string[] | null',
  },
});

function getExpiry({ expires_date, grace_period_expires_date }: typeof RevenueCatEntitlement.infer): string | null {
  if (expires_date === null) return null;
  const expiryTime = Math.max(Date.parse(expires_date), Date.parse(grace_period_expires_date ?? expires_date));
  return new Date(expiryTime).toISOString();
}

/** The identifier of each entitlement in RevenueCat is the name of its plan. */
function toEntitlements({ entitlements, subscriptions }: Subscriber): Entitlement[] {
  return PAID_PLANS.flatMap((plan) => {
    const entitlement = entitlements[plan];
    if (entitlement === undefined) return [];

    const subscription = subscriptions[entitlement.product_identifier];
    const willRenew = subscription !== undefined && !subscription.unsubscribe_detected_at;
    return { plan, expiresAt: getExpiry(entitlement), willRenew };
  });
}

function parseCallback(body: string): PaymentEvent | null {
  const webhook = parseWebhookBody(body);
  if (webhook instanceof type.errors) return null;

  const { id, app_user_id, aliases, transferred_from, transferred_to } = webhook.event;
  const billingIds = [app_user_id, aliases, transferred_from, transferred_to].flatMap((value) => value ?? []);
  return { id, billingIds: [...new Set(billingIds)] };
}

// timingSafeEqual needs inputs of equal length.
function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function createRevenueCatPaymentProvider({
  apiKey,
  webhookAuthorization,
  baseUrl = DEFAULT_BASE_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RevenueCatOptions): PaymentProvider {
  /** RevenueCat creates the subscriber if `billingId` is new to it. */
  async function fetchSubscriber(billingId: string): Promise<Subscriber> {
    const response = await fetch(`${baseUrl}/v1/subscribers/${encodeURIComponent(billingId)}`, {
      headers: { authorization: `Bearer ${apiKey}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`RevenueCat answered status=${response.status} body=${await response.text()}`);
    return SubscriberResponse.assert(await response.json()).subscriber;
  }

  return {
    async start(billingId, plan) {
      // If RevenueCat is unreachable, this fails before the store charges for a plan that could not be confirmed.
      await fetchSubscriber(billingId);
      return { billingId, productId: PLAN_PRODUCT_IDS[plan] };
    },
    cancel: async (billingId) => (await fetchSubscriber(billingId)).management_url ?? null,
    listEntitlements: async (billingId) => toEntitlements(await fetchSubscriber(billingId)),
    isCallbackAuthorized: (authorization) =>
      authorization !== '' && timingSafeEqual(hashText(authorization), hashText(webhookAuthorization)),
    parseCallback,
  };
}
