import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { markGroupsActive } from '../groups/queries';
import { concertPushJobs } from './jobs';
import { lockConcert, updateConcertState } from './queries';

/**
 * Publishes a concert; the caller checks access. Call it after editing a published concert too: followers are
 * notified once, the first time that the concert is published with a group and a date that has not passed.
 */
export async function publishConcert(transaction: Database, concertId: string, currentTime: Date): Promise<void> {
  const { groupId, date, notifiedAt } = await lockConcert(transaction, concertId);
  await updateConcertState(transaction, concertId, { status: 'published', rejectionReason: null });
  if (groupId === null) return;

  await markGroupsActive(transaction, [groupId]);
  const isUpcoming = date !== null && date >= getTokyoDate(currentTime);
  if (notifiedAt === null && isUpcoming) {
    await updateConcertState(transaction, concertId, { notifiedAt: currentTime });
    await enqueueJob(transaction, concertPushJobs.fanOut, { concertId });
  }
}

/** Withdraws a published concert; the caller checks access. Repeating the call changes nothing. */
export async function withdrawConcert(transaction: Database, concertId: string): Promise<void> {
  const { status } = await lockConcert(transaction, concertId);
  if (status === 'withdrawn') return;
  if (status !== 'published') {
    throw new ApiError('CONFLICT', `concertId=${concertId} has status=${status}, expected published`);
  }
  await updateConcertState(transaction, concertId, { status: 'withdrawn' });
}
