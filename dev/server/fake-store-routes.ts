import { Checkout, PAID_PLANS, PLAN_PRODUCT_IDS, type PaidPlan } from '@wind-band/contract/plans';
import type { Clock } from '@wind-band/server/ports/clock';
import type { Entitlement } from '@wind-band/server/ports/payment-provider';
import { Hono } from 'hono';

/** What a user does in an app store. Each change sends a callback to the server. */
export interface FakeStore {
  completePurchase(billingId: string, plan: PaidPlan): Promise<void>;
  updateEntitlement(billingId: string, changes: Partial<Entitlement>): Promise<void>;
}

const PAGE_START = '<!doctype html><meta name="viewport" content="width=device-width"><h1>Fake store</h1>';

const MANAGEMENT_PAGE = `${PAGE_START}
<form method="post">
  <p><button name="action" value="cancel">Cancel at the end of the period</button></p>
  <p><button name="action" value="expire">Expire now</button></p>
</form>`;

export function createFakeStoreRoutes(store: FakeStore, clock: Clock): Hono {
  const routes = new Hono();

  routes.post('/store/purchases', async (http) => {
    const { billingId, productId } = Checkout.assert(await http.req.json());
    const plan = PAID_PLANS.find((paidPlan) => PLAN_PRODUCT_IDS[paidPlan] === productId);
    if (plan === undefined) return http.notFound();

    await store.completePurchase(billingId, plan);
    return http.body(null, 204);
  });

  routes.get('/store/subscriptions/:billingId', (http) => http.html(MANAGEMENT_PAGE));

  routes.post('/store/subscriptions/:billingId', async (http) => {
    const { action } = await http.req.parseBody();
    const expiry = action === 'expire' ? { expiresAt: clock.getCurrentTime().toISOString() } : {};
    await store.updateEntitlement(http.req.param('billingId'), { willRenew: false, ...expiry });
    return http.html(`${PAGE_START}<p>Done. Return to the app.</p>`);
  });

  return routes;
}
