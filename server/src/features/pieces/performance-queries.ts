import type { GroupResult } from '@wind-band/contract/competitions';
import type { Page } from '@wind-band/contract/fields';
import type { Award } from '@wind-band/contract/performances';
import type { Piece, PieceStatistics } from '@wind-band/contract/pieces';
import { sql, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { PERFORMANCE_COLUMNS } from '../competitions/performance-queries';
import { COMPETITION_SUMMARY_COLUMNS } from '../competitions/queries';

/** Selects the id, award, date and level of a piece's published performances. A row without a composer fits any composer. */
function selectPiecePerformances({ title, composer, year, requiredPieceNumber }: Piece): RawBuilder<unknown> {
  const titleKey = sql`build_title_key(${title ?? null})`;
  const composerKey = sql`build_composer_key(${composer ?? null})`;
  return sql`
    select played.id, award, date, level
    from (
      select id, competition_id, award from performance
      where free_piece_key = ${titleKey} and (${composerKey} = '' or composer_key in ('', ${composerKey}))
      union
      select id, competition_id, award from performance where required_piece_key = ${titleKey} and ${composerKey} = ''
      union
      select id, competition_id, award from performance
      where required_piece_number = ${requiredPieceNumber ?? null}
        and competition_id = any(array(select id from competition where year = ${year ?? null} and status = 'published'))
    ) as played
    join competition on competition.id = competition_id and status = 'published'`;
}

/** Lists a piece's published performances, newest first. */
export async function listPiecePerformances(
  database: Database,
  { cursor, ...piece }: Piece & { cursor?: string },
): Promise<Page<GroupResult>> {
  const page = sql<{ id: string; date: string; level: string }>`(
    select id, date, level from (${selectPiecePerformances(piece)}) as played
    where ${isBelowCursor(['date', 'level', 'id'], cursor)}
    order by date desc, level desc, id desc
    limit ${PAGE_QUERY_LIMIT}
  )`;
  const rows = await database
    .selectFrom(page.as('page'))
    .innerJoin('performance', 'performance.id', 'page.id')
    .select(PERFORMANCE_COLUMNS)
    .select((builder) =>
      jsonObjectFrom(
        builder
          .selectFrom('competition')
          .select(COMPETITION_SUMMARY_COLUMNS)
          .whereRef('competition.id', '=', 'competitionId'),
      )
        .$notNull()
        .as('competition'),
    )
    .orderBy('page.date', 'desc')
    .orderBy('page.level', 'desc')
    .orderBy('page.id', 'desc')
    .execute();
  return buildPage(rows, (row) => [row.competition.date, row.competition.level, row.id]);
}

export async function getPieceStatistics(database: Database, piece: Piece): Promise<PieceStatistics> {
  const countAward = (award: Award): RawBuilder<number> => sql`count(*) filter (where award = ${award})`;
  const { performanceCount, ...awardCounts } = await database
    .selectFrom(sql`(${selectPiecePerformances(piece)})`.as('played'))
    .select(sql<number>`count(*)`.as('performanceCount'))
    .select([countAward('gold').as('gold'), countAward('silver').as('silver'), countAward('bronze').as('bronze')])
    .executeTakeFirstOrThrow();
  return { performanceCount, awardCounts };
}
