import type { GroupResult } from '@wind-band/contract/competitions';
import type { Page } from '@wind-band/contract/fields';
import type { Award } from '@wind-band/contract/performances';
import type { Piece, PieceStatistics } from '@wind-band/contract/pieces';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { PERFORMANCE_COLUMNS } from '../competitions/performance-queries';
import { COMPETITION_SUMMARY_COLUMNS } from '../competitions/queries';
import { buildComposerKey, buildNumberKey, buildTitleKey } from './piece-keys';

type PieceQuery = SelectQueryBuilder<DB, 'piecePerformance', object>;

const NEWEST_FIRST = sql`date desc, level desc, performance_id desc`;

/** Selects a piece's rows as two disjoint sets, one for each index. A row without a composer fits any composer. */
function selectPieceRows(
  database: Database,
  { title = '', composer = '', year, requiredPieceNumber }: Piece,
): { byNumber: PieceQuery; byTitle: PieceQuery } {
  const titleKey = buildTitleKey(title);
  const composerKey = buildComposerKey(composer);
  const numberKey = year && requiredPieceNumber ? buildNumberKey(year, requiredPieceNumber) : '';

  const rows = database.selectFrom('piecePerformance');
  let byTitle = rows
    .where('titleKey', '=', titleKey)
    .where(sql.lit(titleKey !== ''))
    .where('numberKey', 'is distinct from', numberKey);
  if (composerKey !== '') byTitle = byTitle.where('composerKey', 'in', ['', composerKey]);
  return { byNumber: rows.where('numberKey', '=', numberKey), byTitle };
}

/** Lists a piece's published performances, newest first. */
export async function listPiecePerformances(
  database: Database,
  { cursor, ...piece }: Piece & { cursor?: string },
): Promise<Page<GroupResult>> {
  const { byNumber, byTitle } = selectPieceRows(database, piece);
  const selectPage = (rows: PieceQuery): RawBuilder<unknown> =>
    sql`${rows
      .select(['date', 'level', 'performanceId'])
      .where(isBelowCursor(['date', 'level', 'performanceId'], cursor))
      .orderBy(NEWEST_FIRST)
      .limit(PAGE_QUERY_LIMIT)}`;
  const page = sql<{ performanceId: string }>`(${selectPage(byNumber)} union ${selectPage(byTitle)})`;
  const competition = database
    .selectFrom('competition')
    .select(COMPETITION_SUMMARY_COLUMNS)
    .where('competition.id', '=', sql.ref<string>('competitionId'));

  const rows = await database
    .selectFrom(page.as('page'))
    .innerJoin('performance', 'performance.id', 'page.performanceId')
    .select([...PERFORMANCE_COLUMNS, jsonObjectFrom(competition).$notNull().as('competition')])
    .orderBy(NEWEST_FIRST)
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.competition.date, row.competition.level, row.id]);
}

export async function getPieceStatistics(database: Database, piece: Piece): Promise<PieceStatistics> {
  const { byNumber, byTitle } = selectPieceRows(database, piece);
  const countAward = (award: Award): RawBuilder<number> => sql`count(*) filter (where award = ${award})`;
  const { performanceCount, ...awardCounts } = await database
    .selectFrom(byNumber.select('award').unionAll(byTitle.select('award')).as('played'))
    .select(sql<number>`count(*)`.as('performanceCount'))
    .select([countAward('gold').as('gold'), countAward('silver').as('silver'), countAward('bronze').as('bronze')])
    .executeTakeFirstOrThrow();
  return { performanceCount, awardCounts };
}
