import type { PaidPlan } from '@wind-band/contract/plans';
import type { TestServer } from '../server/test-server';
import { createUser, type TestUser } from './users';

/** Creates a user whose plan outlasts any time that a test sets. The payment provider does not know them. */
export function createSubscriber(server: TestServer, plan: PaidPlan): Promise<TestUser> {
  return createUser(server, { plan, planExpiresAt: '2100-01-01T00:00:00Z' });
}

export async function expirePlan(server: TestServer, user: { id: string }): Promise<void> {
  await server.database
    .updateTable('appUser')
    .set({ planExpiresAt: '2000-01-01T00:00:00Z' })
    .where('id', '=', user.id)
    .execute();
}

/** Creates a user who has bought `plan` in the fake store. */
export async function createPurchaser(server: TestServer, plan: PaidPlan) {
  const user = await createUser(server);
  const { billingId } = await user.client.plans.startPurchase({ plan });
  await server.paymentProvider.store.completePurchase(billingId, plan);
  await server.waitForJobs();
  return { ...user, billingId };
}
