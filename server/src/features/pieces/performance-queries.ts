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
import { buildComposerKey, buildNumberKey, buildTitleKey } from './piece-keys';

type Condition = RawBuilder<boolean>;

const NEWEST_FIRST = sql`date desc, level desc, performance_id desc`;

/** Describes a piece's rows as two disjoint sets, one for each index. A row without a composer fits any composer. */
function buildPieceConditions({ title = '', composer = '', year, requiredPieceNumber }: Piece): {
  hasNumber: Condition;
  hasTitle: Condition;
} {
  const titleKey = buildTitleKey(title);
  const composerKey = buildComposerKey(composer);
  const numberKey = year && requiredPieceNumber ? buildNumberKey(year, requiredPieceNumber) : '';
  const hasComposer = composerKey === '' ? sql`true` : sql`composer_key in ('', ${composerKey})`;

  return {
    hasNumber: sql`number_key = ${numberKey}`,
    hasTitle:
      titleKey === ''
        ? sql`false`
        : sql`(title_key = ${titleKey} and ${hasComposer} and number_key is distinct from ${numberKey})`,
  };
}

/** Lists a piece's published performances, newest first. */
export async function listPiecePerformances(
  database: Database,
  { cursor, ...piece }: Piece & { cursor?: string },
): Promise<Page<GroupResult>> {
  const { hasNumber, hasTitle } = buildPieceConditions(piece);
  const selectPage = (condition: Condition): RawBuilder<unknown> =>
    sql`${database
      .selectFrom('piecePerformance')
      .where(condition)
      .select(['date', 'level', 'performanceId'])
      .where(isBelowCursor(['date', 'level', 'performanceId'], cursor))
      .orderBy(NEWEST_FIRST)
      .limit(PAGE_QUERY_LIMIT)}`;
  const page = sql<{ performanceId: string }>`(${selectPage(hasNumber)} union ${selectPage(hasTitle)})`;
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
  const { hasNumber, hasTitle } = buildPieceConditions(piece);
  const countAward = (award: Award): RawBuilder<number> =>
    sql`coalesce(sum(performance_count) filter (where award = ${award}), 0)`;
  const { performanceCount, ...awardCounts } = await database
    .selectFrom('pieceAwardCount')
    .where((builder) => builder.or([hasNumber, hasTitle]))
    .select(sql<number>`coalesce(sum(performance_count), 0)`.as('performanceCount'))
    .select([countAward('gold').as('gold'), countAward('silver').as('silver'), countAward('bronze').as('bronze')])
    .executeTakeFirstOrThrow();
  return { performanceCount, awardCounts };
}
