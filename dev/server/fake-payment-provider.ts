import { randomUUID } from 'node:crypto';
import { PAYMENT_CALLBACK_PATH, PLAN_PRODUCT_IDS } from '@wind-band/contract/plans';
import { API_PREFIX } from '@wind-band/contract/route';
import { type } from '@wind-band/contract/schema';
import type { Clock } from '@wind-band/server/ports/clock';
import type { Entitlement, PaymentEvent, PaymentProvider } from '@wind-band/server/ports/payment-provider';
import type { Hono } from 'hono';
import { createFakeStoreRoutes, type FakeStore } from './fake-store-routes';
import { SAMPLE_BILLING_ID } from './sample-data/plans';

const BILLING_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const parseEvent = type('string.json.parse').to({ id: 'string', billingIds: 'string[]' });

interface FakePaymentProviderOptions {
  clock: Clock;
  getServerUrl: () => string;
}

export interface FakePaymentProvider extends PaymentProvider {
  /** Served by the stand-in server, for the app's fake store. */
  routes: Hono;
  store: FakeStore;
  /** By billing id. Changing it sends no callback. */
  entitlements: Map<string, Entitlement>;
  isReachable: boolean;
  sendCallback(event: PaymentEvent): Promise<Response>;
  resetState(): void;
}

/** Keeps subscriptions in memory and reports each change to the server's real callback route. */
export function createFakePaymentProvider({ clock, getServerUrl }: FakePaymentProviderOptions): FakePaymentProvider {
  const callbackAuthorization = randomUUID();
  const entitlements = new Map<string, Entitlement>();

  function startBillingPeriod(billingId: string, plan: Entitlement['plan']): void {
    const expiresAt = new Date(clock.getCurrentTime().getTime() + BILLING_PERIOD_MS).toISOString();
    entitlements.set(billingId, { plan, expiresAt, willRenew: true });
  }

  function sendCallback(event: PaymentEvent): Promise<Response> {
    return fetch(getServerUrl() + API_PREFIX + PAYMENT_CALLBACK_PATH, {
      method: 'POST',
      headers: { authorization: callbackAuthorization },
      body: JSON.stringify(event),
    });
  }

  function respondWith<Result>(result: Result): Promise<Result> {
    return provider.isReachable ? Promise.resolve(result) : Promise.reject(new Error('isReachable=false'));
  }

  const store: FakeStore = {
    async completePurchase(billingId, plan) {
      startBillingPeriod(billingId, plan);
      await sendCallback({ id: randomUUID(), billingIds: [billingId] });
    },
    async updateEntitlement(billingId, changes) {
      const entitlement = entitlements.get(billingId);
      if (entitlement !== undefined) entitlements.set(billingId, { ...entitlement, ...changes });
      await sendCallback({ id: randomUUID(), billingIds: [billingId] });
    },
  };

  const provider: FakePaymentProvider = {
    routes: createFakeStoreRoutes(store, clock),
    store,
    entitlements,
    isReachable: true,
    sendCallback,
    resetState() {
      provider.isReachable = true;
      entitlements.clear();
    },

    start: (billingId, plan) => respondWith({ billingId, productId: PLAN_PRODUCT_IDS[plan] }),
    // A path only: the app's fake store resolves it against the address at which it reaches the stand-in server.
    cancel: (billingId) => respondWith(entitlements.has(billingId) ? `/store/subscriptions/${billingId}` : null),
    listEntitlements(billingId) {
      const entitlement = entitlements.get(billingId);
      return respondWith(entitlement === undefined ? [] : [entitlement]);
    },
    isCallbackAuthorized: (authorization) => authorization === callbackAuthorization,
    parseCallback(body) {
      const event = parseEvent(body);
      return event instanceof type.errors ? null : event;
    },
  };

  startBillingPeriod(SAMPLE_BILLING_ID, 'concertmaster');
  return provider;
}
