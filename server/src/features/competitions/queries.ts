import type { Competition } from '@wind-band/contract/competitions';
import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { toJsonb } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema';
import { GROUP_SUMMARY_COLUMNS } from '../groups/queries';
import type { PerformanceRow } from './changes';
import { PERFORMANCE_COLUMNS } from './performance-queries';

export const COMPETITION_SUMMARY_COLUMNS = [
  'competition.id',
  'competition.name',
  'competition.category',
  'competition.level',
  'competition.division',
  'competition.year',
  'competition.date',
  'competition.hasDate',
  'competition.venue',
  'competition.prefectures',
  'competition.status',
  'competition.revision',
  'competition.performanceCount',
  'competition.isAwaitingResults',
  'competition.publishedAt',
  'competition.correctedAt',
] as const;

export interface StoredCompetition extends Competition {
  withdrawnPerformances: PerformanceRow[] | null;
}

// One statement, so that the competition and its rows always belong to the same revision.
function selectCompetition(
  database: Database,
  competitionId: string,
): SelectQueryBuilder<DB, 'competition', StoredCompetition> {
  const groups = database
    .selectFrom('performanceGroup')
    .innerJoin('bandGroup', 'bandGroup.id', 'performanceGroup.groupId')
    .select(GROUP_SUMMARY_COLUMNS)
    .where('performanceId', '=', sql.ref<string>('performance.id'))
    .orderBy('bandGroup.name');
  const performances = database
    .selectFrom('performance')
    .select([...PERFORMANCE_COLUMNS, jsonArrayFrom(groups).as('groups')])
    .where('competitionId', '=', competitionId)
    .orderBy('rowIndex');

  return database
    .selectFrom('competition')
    .select([...COMPETITION_SUMMARY_COLUMNS, 'sourceNote', 'sourceUrl', jsonArrayFrom(performances).as('performances')])
    .select(sql.ref<PerformanceRow[] | null>('withdrawnPerformances').as('withdrawnPerformances'))
    .where('id', '=', competitionId);
}

/** Finds drafts too. */
export function findCompetition(database: Database, competitionId: string): Promise<StoredCompetition | undefined> {
  return selectCompetition(database, competitionId).executeTakeFirst();
}

export function getStoredCompetition(database: Database, competitionId: string): Promise<StoredCompetition> {
  return selectCompetition(database, competitionId).executeTakeFirstOrThrow();
}

/** Serializes writers until the transaction ends. An advisory lock also covers a competition that has no row yet. */
export async function lockCompetition(
  transaction: Database,
  competitionId: string,
): Promise<StoredCompetition | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${competitionId}, 0))`.execute(transaction);
  return findCompetition(transaction, competitionId);
}

export async function upsertCompetition(database: Database, competition: Insertable<DB['competition']>): Promise<void> {
  const { withdrawnPerformances } = competition;
  const values = {
    ...competition,
    withdrawnPerformances: withdrawnPerformances ? toJsonb(withdrawnPerformances) : null,
  };
  await database
    .insertInto('competition')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

export async function deleteCompetition(database: Database, competitionId: string): Promise<void> {
  await database.deleteFrom('competition').where('id', '=', competitionId).execute();
}
