import { getMedalForPoints } from '@wind-band/contract/points';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { PointEntry } from '../../database/schema';

/** Adds a ledger row and updates the user's total and medal. A medal never drops. */
export async function awardPoints(transaction: Database, entry: Insertable<PointEntry>): Promise<void> {
  await transaction.insertInto('pointEntry').values(entry).execute();
  const { points } = await transaction
    .updateTable('appUser')
    .set((builder) => ({ points: builder('points', '+', entry.points) }))
    .where('id', '=', entry.userId)
    .returning('points')
    .executeTakeFirstOrThrow();

  const medal = getMedalForPoints(points);
  await transaction
    .updateTable('appUser')
    .set({ medal })
    .where('id', '=', entry.userId)
    .where('medal', '<', medal)
    .execute();
}
