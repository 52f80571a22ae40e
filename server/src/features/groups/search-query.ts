import type { Page } from '@wind-band/contract/fields';
import type { GroupSearchInput, GroupSummary } from '@wind-band/contract/groups';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { listRankedRows } from '../../database/ranked-search';
import type { DB } from '../../database/schema';
import { GROUP_SUMMARY_COLUMNS } from './queries';
import { buildRankConditions } from './search-ranks';
import { splitSearchWords } from './search-words';

type GroupQuery = SelectQueryBuilder<DB, 'bandGroup', GroupSummary & { isInactive: boolean }>;

const IS_INACTIVE = sql<boolean>`(not has_activity)`;
const IS_RECRUITING = sql<boolean>`id in (
  select group_id from article where kind = 'recruitment' and status = 'published' and not is_hidden
)`;

export async function searchGroups(database: Database, input: GroupSearchInput): Promise<Page<GroupSummary>> {
  let query = database
    .selectFrom('bandGroup')
    .select([...GROUP_SUMMARY_COLUMNS, IS_INACTIVE.as('isInactive')])
    .orderBy(IS_INACTIVE)
    .orderBy('name')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT);
  if (input.prefecture !== undefined) query = query.where('prefecture', '=', input.prefecture);
  if (input.type !== undefined) query = query.where('type', '=', input.type);
  if (input.recruitment === 'open') query = query.where(IS_RECRUITING);

  if (!input.text) return listByName(query, input.cursor);
  const words = splitSearchWords(input.text);
  return words.length === 0 ? { items: [], nextCursor: null } : listByMatchRank(query, words, input.cursor);
}

async function listByName(query: GroupQuery, cursor: string | undefined): Promise<Page<GroupSummary>> {
  const rows = await query.where(isAboveCursor([IS_INACTIVE, 'name', 'id'], cursor)).execute();
  return buildPage(rows, (row) => [row.isInactive, row.name, row.id]);
}

async function listByMatchRank(
  query: GroupQuery,
  words: string[],
  cursor: string | undefined,
): Promise<Page<GroupSummary>> {
  const rows = await listRankedRows(buildRankConditions(words), (condition, matchRank) =>
    query
      .select(matchRank.as('matchRank'))
      .where(condition)
      .where(isAboveCursor([matchRank, IS_INACTIVE, 'name', 'id'], cursor))
      .execute(),
  );
  return buildPage(rows, (row) => [row.matchRank, row.isInactive, row.name, row.id]);
}
