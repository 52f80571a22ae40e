import type { CompetitionFields } from '@wind-band/contract/competitions';
import type { MergeTargetQuery } from '@wind-band/contract/result-import';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export function findLastEditedCompetition(
  database: Database,
  editorId: string,
): Promise<CompetitionFields | undefined> {
  return database
    .selectFrom('competitionRevision')
    .innerJoin('competition', 'competition.id', 'competitionRevision.competitionId')
    .select(['name', 'category', 'level', 'division', 'date', 'venue', 'prefectures', 'sourceNote', 'sourceUrl'])
    .where('editorId', '=', editorId)
    .orderBy('competitionRevision.createdAt', 'desc')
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
      .where(sql<boolean>`date = any(${divisions.map((division) => division.date)}::date[])`)
      // Naming both statuses lets PostgreSQL combine the partial index on date with the index on status.
      .where(sql<boolean>`(status = 'published' or status = 'draft')`)
      .where('category', '=', category)
      .where(sql<boolean>`(prefectures && ${prefectures} or prefectures = ${prefectures})`)
      .orderBy('name')
      .execute()
  );
}
