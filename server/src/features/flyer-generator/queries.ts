import type { Image } from '@wind-band/contract/media';
import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { FlyerBackground } from '../../database/schema';
import { buildImageJson } from '../media/queries';

const MAX_LISTED_BACKGROUND_COUNT = 20;

export async function listBackgrounds(database: Database, concertId: string): Promise<Image[]> {
  const rows = await database
    .selectFrom('flyerBackground')
    .innerJoin('media', 'media.id', 'flyerBackground.mediaId')
    .select(buildImageJson().as('image'))
    .where('concertId', '=', concertId)
    .orderBy('flyerBackground.createdAt', 'desc')
    .limit(MAX_LISTED_BACKGROUND_COUNT)
    .execute();
  return rows.map((row) => row.image);
}

export async function hasBackground(database: Database, concertId: string, mediaId: string): Promise<boolean> {
  const background = await database
    .selectFrom('flyerBackground')
    .select('id')
    .where('concertId', '=', concertId)
    .where('mediaId', '=', mediaId)
    .executeTakeFirst();
  return background !== undefined;
}

export async function countBackgroundRequests(database: Database, userId: string, startTime: Date): Promise<number> {
  const { requestCount } = await database
    .selectFrom('flyerBackground')
    .select((builder) => builder.fn.countAll<number>().as('requestCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>=', startTime.toISOString())
    .executeTakeFirstOrThrow();
  return requestCount;
}

/** Returns the id of the new row. */
export async function insertBackgroundRequest(
  database: Database,
  request: Insertable<FlyerBackground>,
): Promise<string> {
  const { id } = await database.insertInto('flyerBackground').values(request).returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function completeBackgroundRequest(database: Database, requestId: string, mediaId: string): Promise<void> {
  await database.updateTable('flyerBackground').set({ mediaId }).where('id', '=', requestId).execute();
}

export async function deleteBackgroundRequest(database: Database, requestId: string): Promise<void> {
  await database.deleteFrom('flyerBackground').where('id', '=', requestId).execute();
}
