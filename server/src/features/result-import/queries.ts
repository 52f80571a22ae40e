import type { CompetitionFields } from '@wind-band/contract/competitions';
import type { MergeTargetQuery } from '@wind-band/contract/result-import';
import { sql, type RawBuilder } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { COMPETITION_FIELD_NAMES } from '../competitions/changes';

/** An empty string, which is a date that the editor has yet to enter, matches nothing. */
function matchAnyDate(dates: string[]): RawBuilder<boolean> {
  return sql`date = any(${dates.filter((date) => date !== '')}::date[])`;
}

export function findLastEditedCompetition(
  database: Database,
  editorId: string,
): Promise<CompetitionFields | undefined> {
  return database
    .selectFrom('competitionRevision')
    .innerJoin('competition', 'competition.id', 'competitionRevision.competitionId')
    .select(COMPETITION_FIELD_NAMES)
    .where('editorId', '=', editorId)
    .orderBy('competitionRevision.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Finds the competition on one of `dates` in which more than half of `groupIds` await their awards. */
export function findRunningOrder(
  database: Database,
  groupIds: string[],
  dates: string[],
): Promise<CompetitionFields | undefined> {
  return database
    .selectFrom('performanceGroup')
    .innerJoin('performance', 'performance.id', 'performanceGroup.performanceId')
    .innerJoin('competition', 'competition.id', 'performance.competitionId')
    .select(COMPETITION_FIELD_NAMES)
    .where('groupId', '=', matchAnyId(groupIds))
    .where('award', '=', 'pending')
    .where(matchAnyDate(dates))
    .groupBy('competition.id')
    .having((builder) => builder.fn.count('groupId').distinct(), '>', Math.floor(new Set(groupIds).size / 2))
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Lists the competitions, drafts included, of the query's category and dates whose area overlaps the query's. */
export function listCompetitionsInArea(
  database: Database,
  { category, prefectures, divisions }: MergeTargetQuery,
): Promise<{ id: string; date: string; normalizedDivision: string }[]> {
  return (
    database
      .selectFrom('competition')
      .select(['id', 'date', 'normalizedDivision'])
      .where(matchAnyDate(divisions.map((division) => division.date)))
      // Naming both statuses lets PostgreSQL combine the partial index on date with the index on status.
      .where(sql<boolean>`(status = 'published' or status = 'draft')`)
      .where('category', '=', category)
      .where(sql<boolean>`(prefectures && ${prefectures} or prefectures = ${prefectures})`)
      .orderBy('name')
      .execute()
  );
}
