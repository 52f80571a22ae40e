import type { Subscription } from '@wind-band/contract/plans';
import type { Database } from '../../database/connection';
import { lockUser } from '../account/queries';

export async function getSubscription(database: Database, userId: string): Promise<Subscription> {
  const row = await database
    .selectFrom('appUser')
    .leftJoin('billingAccount', 'billingAccount.userId', 'appUser.id')
    .select(['plan', 'planExpiresAt', 'willRenew'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...row, willRenew: row.willRenew ?? false };
}

/** Returns the user's billing id, creating it on first use. */
export async function ensureBillingId(database: Database, userId: string): Promise<string> {
  const { billingId } = await database
    .insertInto('billingAccount')
    .values({ userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('billingId')
    .executeTakeFirstOrThrow();
  return billingId;
}

interface Sync {
  userId: string;
  syncNumber: number;
}

/** Returns undefined if no user has `billingId`. */
export function startSync(database: Database, billingId: string): Promise<Sync | undefined> {
  return database
    .updateTable('billingAccount')
    .set((builder) => ({ startedSyncNumber: builder('startedSyncNumber', '+', 1) }))
    .where('billingId', '=', billingId)
    .returning(['userId', 'startedSyncNumber as syncNumber'])
    .executeTakeFirst();
}

/** Stores `subscription`, unless a sync that started later has already stored its own. */
export async function finishSync(
  transaction: Database,
  { userId, syncNumber }: Sync,
  { plan, planExpiresAt, willRenew }: Subscription,
): Promise<void> {
  await lockUser(transaction, userId);
  const result = await transaction
    .updateTable('billingAccount')
    .set({ willRenew, storedSyncNumber: syncNumber })
    .where('userId', '=', userId)
    .where('storedSyncNumber', '<', syncNumber)
    .executeTakeFirst();
  if (result.numUpdatedRows === 0n) return;

  await transaction.updateTable('appUser').set({ plan, planExpiresAt }).where('id', '=', userId).execute();
}

/** Lists the billing ids of users whose stored plan is a paid one that has expired. */
export async function listExpiredBillingIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('appUser')
    .innerJoin('billingAccount', 'billingAccount.userId', 'appUser.id')
    .select('billingId')
    .where('plan', '<>', 'free')
    .where('planExpiresAt', '<=', now.toISOString())
    .execute();
  return rows.map((row) => row.billingId);
}

/** Returns false if the event has been received before. */
export async function insertPaymentEvent(database: Database, id: string, receivedAt: Date): Promise<boolean> {
  const result = await database
    .insertInto('paymentEvent')
    .values({ id, receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deletePaymentEventsBefore(database: Database, cutoffTime: Date): Promise<void> {
  await database.deleteFrom('paymentEvent').where('receivedAt', '<', cutoffTime.toISOString()).execute();
}
