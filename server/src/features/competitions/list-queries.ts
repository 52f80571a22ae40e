import type {
  CompetitionFilterOptions,
  CompetitionFilters,
  CompetitionList,
  CompetitionListInput,
  CompetitionStatus,
  CompetitionSummary,
} from '@wind-band/contract/competitions';
import { MIN_YEAR, type Page } from '@wind-band/contract/fields';
import { getTokyoDayStart } from '@wind-band/contract/tokyo-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { COMPETITION_SUMMARY_COLUMNS } from './queries';

type CompetitionQuery<Row> = SelectQueryBuilder<DB, 'competition', Row>;

const LIST_ORDER = sql`date desc, level desc, name desc, id desc`;

function selectPublished(database: Database, filters: CompetitionFilters): CompetitionQuery<CompetitionSummary> {
  let query = database.selectFrom('competition').select(COMPETITION_SUMMARY_COLUMNS).where('status', '=', 'published');
  if (filters.category !== undefined) query = query.where('category', '=', filters.category);
  if (filters.level !== undefined) query = query.where('level', '=', filters.level);
  if (filters.year !== undefined) query = query.where('year', '=', filters.year);
  if (filters.groupType !== undefined) query = query.where('groupType', '=', filters.groupType);
  if (filters.division !== undefined) query = query.where('normalizedDivision', '=', filters.division);
  if (filters.prefecture !== undefined) {
    query = query.where(sql<boolean>`(level = 'national' or prefectures @> ${[filters.prefecture]})`);
  }
  return query;
}

/** Lists the competitions held or published on `today`, then the others; each part from the latest date. */
export async function listPublishedCompetitions(
  database: Database,
  input: CompetitionListInput,
  today: string,
): Promise<CompetitionList> {
  const matchesToday = sql`((has_date and date = ${today}) or (published_at is not null and published_at >= ${getTokyoDayStart(today)}))`;

  // Each part is limited separately, so that PostgreSQL reads it from an index instead of sorting the table.
  const selectPart = (isToday: boolean): CompetitionQuery<CompetitionList['items'][number]> =>
    selectPublished(database, input)
      .select(sql.lit(isToday).as('isToday'))
      .where(matchesToday, '=', sql.lit(isToday))
      .where(isBelowCursor([sql.lit(isToday), 'date', 'level', 'name', 'id'], input.cursor))
      .orderBy(LIST_ORDER)
      .limit(PAGE_QUERY_LIMIT);

  const { rows } = await sql<CompetitionList['items'][number]>`
    ${selectPart(true)} union all ${selectPart(false)}
    order by is_today desc, ${LIST_ORDER} limit ${PAGE_QUERY_LIMIT}`.execute(database);
  return { today, ...buildPage(rows, (row) => [row.isToday, row.date, row.level, row.name, row.id]) };
}

/** Probes an index once per year and per division, because SELECT DISTINCT would read every competition. */
export async function getFilterOptions(database: Database): Promise<CompetitionFilterOptions> {
  const years = await sql<{ year: number }>`
    select published.year
    from generate_series((select max(year) from competition where status = 'published'), ${MIN_YEAR - 1}, -1) as candidate,
      lateral (select year from competition where status = 'published' and year = candidate order by date limit 1) as published
    order by 1 desc`.execute(database);

  const divisions = await sql<CompetitionFilterOptions['divisions'][number]>`
    with recursive listed (group_type, division) as (
      (select group_type, normalized_division from competition where status = 'published' order by 1, 2 limit 1)
      union all
      select successor.* from listed, lateral (
        select group_type, normalized_division from competition
        where status = 'published' and (group_type, normalized_division) > (listed.group_type, listed.division)
        order by 1, 2 limit 1
      ) as successor
    )
    select * from listed`.execute(database);
  return { years: years.rows.map((row) => row.year), divisions: divisions.rows };
}

/** Lists the most recently saved competitions first. */
export async function listCompetitionsByStatus(
  database: Database,
  { status, cursor }: { status: CompetitionStatus; cursor?: string },
): Promise<Page<CompetitionSummary>> {
  const rows = await database
    .selectFrom('competition')
    .select([...COMPETITION_SUMMARY_COLUMNS, 'updatedAt'])
    .where('status', '=', status)
    .where(isBelowCursor(['updatedAt', 'id'], cursor))
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.updatedAt, row.id]);
}
