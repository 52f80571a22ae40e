import type { Database } from '../../database/connection';
import { lockConcert } from '../concerts/queries';
import { recordAcceptance, recordRejection, type Review } from './decisions';
import { lockContribution, updateContribution, type StoredContribution } from './queries';

// A flyer contribution has the id of the concert that it submitted.

async function lockPendingFlyer(transaction: Database, concertId: string): Promise<StoredContribution | undefined> {
  const contribution = await lockContribution(transaction, concertId);
  return contribution?.kind === 'flyer' && contribution.status === 'pending' ? contribution : undefined;
}

async function hasAcceptedFlyer(database: Database, concertId: string): Promise<boolean> {
  const contribution = await database
    .selectFrom('contribution')
    .select('id')
    .where('concertId', '=', concertId)
    .where('status', '=', 'accepted')
    .limit(1)
    .executeTakeFirst();
  return contribution !== undefined;
}

export async function isFlyerReviewed(database: Database, userId: string, concertId: string): Promise<boolean> {
  const contribution = await database
    .selectFrom('contribution')
    .select('id')
    .where('id', '=', concertId)
    .where('userId', '=', userId)
    .where('status', '!=', 'pending')
    .executeTakeFirst();
  return contribution !== undefined;
}

/** Call after inserting the submitted concert. A repeated call only updates the title. */
export async function recordFlyerContribution(
  transaction: Database,
  { userId, concertId, submittedAt }: { userId: string; concertId: string; submittedAt: Date },
): Promise<void> {
  const { title } = await lockConcert(transaction, concertId);
  await transaction
    .insertInto('contribution')
    .values({ id: concertId, userId, kind: 'flyer', concertId, title, createdAt: submittedAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ title }).where('contribution.concertId', '=', concertId),
    )
    .execute();
}

/**
 * Accepts the flyer of `submittedConcertId`. `publishedConcertId` differs from it if the flyer shows a concert that is
 * already listed. Does nothing if the concert has no pending flyer contribution.
 */
export async function acceptFlyerContribution(
  transaction: Database,
  { submittedConcertId, publishedConcertId }: { submittedConcertId: string; publishedConcertId: string },
  review: Review,
): Promise<void> {
  const contribution = await lockPendingFlyer(transaction, submittedConcertId);
  if (contribution === undefined) return;

  // The lock orders simultaneous acceptances for one concert, so that only the first earns points.
  const { title } = await lockConcert(transaction, publishedConcertId);
  const isDuplicate = await hasAcceptedFlyer(transaction, publishedConcertId);
  await updateContribution(transaction, contribution.id, { concertId: publishedConcertId, title });
  await recordAcceptance(transaction, { ...contribution, title }, { ...review, isDuplicate });
}

/** Does nothing if the concert has no pending flyer contribution. */
export async function rejectFlyerContribution(
  transaction: Database,
  { concertId, reason }: { concertId: string; reason: string },
  review: Review,
): Promise<void> {
  const contribution = await lockPendingFlyer(transaction, concertId);
  if (contribution === undefined) return;

  await recordRejection(transaction, contribution, { ...review, reason });
}
