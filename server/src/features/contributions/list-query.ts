import type { Contribution } from '@wind-band/contract/contributions';
import type { Page } from '@wind-band/contract/fields';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

/** Lists the newest first. */
export async function listUserContributions(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Contribution>> {
  const rows = await database
    .selectFrom('contribution')
    .leftJoin('competition', (join) =>
      join.onRef('competition.id', '=', 'competitionId').on('competition.status', '=', 'published'),
    )
    .leftJoin('concert', (join) => join.onRef('concert.id', '=', 'concertId').on('concert.status', '=', 'published'))
    .select([
      'contribution.id',
      'contribution.kind',
      'contribution.title',
      'contribution.status',
      'contribution.pointsAwarded',
      'contribution.rejectionReason',
      'contribution.createdAt',
      'contribution.reviewedAt',
    ])
    .select((builder) => builder.fn.coalesce('competition.id', 'concert.id').as('targetId'))
    .where('userId', '=', userId)
    .where(isBelowCursor(['contribution.createdAt', 'contribution.id'], cursor))
    .orderBy('contribution.createdAt', 'desc')
    .orderBy('contribution.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.createdAt, row.id]);
}
