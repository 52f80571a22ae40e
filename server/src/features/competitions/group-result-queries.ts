import type { GroupResult } from '@wind-band/contract/competitions';
import type { Page } from '@wind-band/contract/fields';
import type { Expression, SelectQueryBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { PERFORMANCE_COLUMNS } from './performance-queries';

type GroupResultQuery = SelectQueryBuilder<DB, 'performanceGroup' | 'performance' | 'competition', GroupResult>;

/** Selects a group's published performances, newest first. */
function selectGroupResults(database: Database, groupId: string | Expression<string>): GroupResultQuery {
  return database
    .selectFrom('performanceGroup')
    .innerJoin('performance', 'performance.id', 'performanceGroup.performanceId')
    .innerJoin('competition', 'competition.id', 'performance.competitionId')
    .select(PERFORMANCE_COLUMNS)
    .select((builder) =>
      jsonBuildObject({
        id: builder.ref('competition.id'),
        name: builder.ref('name'),
        category: builder.ref('category'),
        level: builder.ref('level'),
        division: builder.ref('division'),
        year: builder.ref('year'),
        date: builder.ref('date'),
        hasDate: builder.ref('hasDate'),
      }).as('competition'),
    )
    .where('performanceGroup.groupId', '=', groupId)
    .where('competition.status', '=', 'published')
    .orderBy('date', 'desc')
    .orderBy('level', 'desc');
}

/** Selects a group's newest performance. Of several on one day, such as two ensembles, it selects the best. */
export function selectLatestGroupResult(database: Database, groupId: Expression<string>): GroupResultQuery {
  return selectGroupResults(database, groupId)
    .orderBy('representative', 'desc')
    .orderBy('award')
    .orderBy('runnerUp', 'desc')
    .orderBy('performance.id')
    .limit(1);
}

export async function listGroupResults(
  database: Database,
  { groupId, cursor }: { groupId: string; cursor?: string },
): Promise<Page<GroupResult>> {
  const rows = await selectGroupResults(database, groupId)
    .where(isBelowCursor(['date', 'level', 'performance.id'], cursor))
    .orderBy('performance.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(rows, (row) => [row.competition.date, row.competition.level, row.id]);
}
