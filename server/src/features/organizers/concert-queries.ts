import type { Concert } from '@wind-band/contract/concerts';
import type { Page } from '@wind-band/contract/fields';
import type { OrganizedConcert } from '@wind-band/contract/organizers';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { selectConcerts } from '../concerts/queries';

/** Lists concerts of every status, latest date first. */
export async function listOrganizedConcerts(
  database: Database,
  organizerId: string,
  cursor: string | undefined,
): Promise<Page<Concert>> {
  const concerts = await selectConcerts(database)
    .where('concert.organizerId', '=', organizerId)
    .where(isBelowCursor(['concert.date', 'concert.id'], cursor))
    .orderBy('concert.date', 'desc')
    .orderBy('concert.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(concerts, ({ date, id }) => [date, id]);
}

export function getOrganizedConcert(database: Database, concertId: string): Promise<OrganizedConcert> {
  return selectConcerts(database)
    .select('concert.rejectionReason')
    .where('concert.id', '=', concertId)
    .executeTakeFirstOrThrow();
}
