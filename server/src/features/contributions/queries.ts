import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Contribution } from '../../database/schema';

export type StoredContribution = Selectable<Contribution>;

/**
 * A retry can carry further edits, so it replaces the same user's result or program while that is pending.
 * Returns false if any other contribution has the id.
 */
export async function upsertSubmission(database: Database, submission: Insertable<Contribution>): Promise<boolean> {
  const result = await database
    .insertInto('contribution')
    .values(submission)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(submission)
        .whereRef('contribution.userId', '=', 'excluded.userId')
        .where('contribution.status', '=', 'pending')
        .where('contribution.kind', '!=', 'flyer'),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export function lockContribution(
  transaction: Database,
  contributionId: string,
): Promise<StoredContribution | undefined> {
  return transaction
    .selectFrom('contribution')
    .selectAll()
    .where('id', '=', contributionId)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateContribution(
  database: Database,
  contributionId: string,
  values: Updateable<Contribution>,
): Promise<void> {
  await database.updateTable('contribution').set(values).where('id', '=', contributionId).execute();
}

/** Call before deleting a user. Only accepted contributions remain, without their note; the foreign key clears `userId`. */
export async function anonymizeContributions(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('contribution').where('userId', '=', userId).where('status', '!=', 'accepted').execute();
  await transaction
    .updateTable('contribution')
    .set({ note: '', sourceImageId: null })
    .where('userId', '=', userId)
    .execute();
}
