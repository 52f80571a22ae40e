import type { ServerContext } from '../../context';
import { selectSubscription } from './entitlements';
import { callPaymentProvider } from './provider-calls';
import { finishSync, startSync } from './queries';

/** Copies the provider's current state to the user with `billingId`. Nothing else changes a user's plan. */
export async function syncSubscription(context: ServerContext, billingId: string): Promise<void> {
  const { database, clock } = context;
  const sync = await startSync(database, billingId);
  if (sync === undefined) return;

  const entitlements = await callPaymentProvider(context, (provider) => provider.listEntitlements(billingId));
  const subscription = selectSubscription(entitlements, clock.getCurrentTime());
  await database.transaction().execute((transaction) => finishSync(transaction, sync, subscription));
}
