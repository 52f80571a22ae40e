import type { CompetitionSummary } from '@wind-band/contract/competitions';
import type { ContributionReview, ReportedCompetition } from '@wind-band/contract/contributions';
import { normalizeDivision } from '@wind-band/contract/division';
import type { GroupSummary } from '@wind-band/contract/groups';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { COMPETITION_SUMMARY_COLUMNS } from '../competitions/queries';
import { GROUP_SUMMARY_COLUMNS } from '../groups/queries';
import { selectImage } from '../media/queries';
import { GROUP_TYPE_BY_KIND } from '../schools/school-kinds';
import type { StoredContribution } from './queries';

const MAX_SIMILAR_COMPETITION_COUNT = 5;

export function findContributionWithSource(
  database: Database,
  contributionId: string,
): Promise<(StoredContribution & Pick<ContributionReview, 'submitterName' | 'sourceImage'>) | undefined> {
  return database
    .selectFrom('contribution')
    .leftJoin('appUser', 'appUser.id', 'contribution.userId')
    .selectAll('contribution')
    .select(['appUser.displayName as submitterName', selectImage('contribution.sourceImageId').as('sourceImage')])
    .where('contribution.id', '=', contributionId)
    .executeTakeFirst();
}

/** Lists the competitions of the same date and category in an overlapping area, those of the same division first. */
export function listSimilarCompetitions(
  database: Database,
  reported: ReportedCompetition,
): Promise<CompetitionSummary[]> {
  return database
    .selectFrom('competition')
    .select(COMPETITION_SUMMARY_COLUMNS)
    .where('date', '=', reported.date)
    .where('category', '=', reported.category)
    .$if(reported.prefectures.length > 0, (query) =>
      query.where(sql<boolean>`(prefectures = '{}' or prefectures && ${reported.prefectures})`),
    )
    .orderBy((builder) => builder('normalizedDivision', '=', normalizeDivision(reported.division)), 'desc')
    .orderBy((builder) => builder('name', '=', reported.name), 'desc')
    .orderBy('name')
    .limit(MAX_SIMILAR_COMPETITION_COUNT)
    .execute();
}

/** An id can also be that of a listed school that has no group yet. */
export async function listGroupsAndSchools(database: Database, ids: string[]): Promise<GroupSummary[]> {
  const groups = await database
    .selectFrom('bandGroup')
    .select(GROUP_SUMMARY_COLUMNS)
    .where('id', '=', matchAnyId(ids))
    .execute();
  const schools = await database
    .selectFrom('school')
    .select(['id', 'name', 'prefecture', 'municipality', 'kind'])
    .where('id', '=', matchAnyId(ids))
    .where('groupId', 'is', null)
    .execute();
  return [...groups, ...schools.map(({ kind, ...school }) => ({ ...school, type: GROUP_TYPE_BY_KIND[kind] }))];
}

/** True if one accepted contribution of `kind` covers all of `performanceIds`. */
export async function hasCoveringContribution(
  database: Database,
  { competitionId, kind, performanceIds }: Pick<StoredContribution, 'competitionId' | 'kind' | 'performanceIds'>,
): Promise<boolean> {
  const contribution = await database
    .selectFrom('contribution')
    .select('id')
    .where('competitionId', '=', competitionId)
    .where('kind', '=', kind)
    .where('status', '=', 'accepted')
    .where(sql<boolean>`performance_ids @> ${performanceIds}::uuid[]`)
    .limit(1)
    .executeTakeFirst();
  return contribution !== undefined;
}
