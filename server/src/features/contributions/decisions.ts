import { POINTS_BY_KIND } from '@wind-band/contract/points';
import type { Database } from '../../database/connection';
import { enqueueUserMail } from '../notifications/user-mail';
import { buildAcceptanceMail, buildRejectionMail } from './mails';
import { awardPoints } from './points-ledger';
import { updateContribution, type StoredContribution } from './queries';

export interface Review {
  editorId: string;
  reviewedAt: Date;
}

type DecidedContribution = Pick<StoredContribution, 'id' | 'userId' | 'kind' | 'title'>;

/** Marks a locked, pending contribution accepted and mails its submitter. Returns the points awarded. */
export async function recordAcceptance(
  transaction: Database,
  contribution: DecidedContribution,
  { isDuplicate, ...review }: Review & { isDuplicate: boolean },
): Promise<number> {
  const { id: contributionId, userId, kind } = contribution;
  const points = isDuplicate ? 0 : POINTS_BY_KIND[kind];
  await updateContribution(transaction, contributionId, { ...review, status: 'accepted', pointsAwarded: points });

  if (userId !== null) {
    if (points > 0) await awardPoints(transaction, { contributionId, userId, points, createdAt: review.reviewedAt });
    await enqueueUserMail(transaction, userId, buildAcceptanceMail(contribution, points));
  }
  return points;
}

/** Marks a locked, pending contribution rejected and mails the reason to its submitter. */
export async function recordRejection(
  transaction: Database,
  contribution: DecidedContribution,
  { reason, ...review }: Review & { reason: string },
): Promise<void> {
  await updateContribution(transaction, contribution.id, { ...review, status: 'rejected', rejectionReason: reason });
  if (contribution.userId !== null) {
    await enqueueUserMail(transaction, contribution.userId, buildRejectionMail(contribution, reason));
  }
}
