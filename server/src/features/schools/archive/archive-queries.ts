import { normalizeDivision } from '@wind-band/contract/division';
import { sql, type Insertable, type Selectable } from 'kysely';
import { matchAnyId } from '../../../database/column-types';
import type { Database } from '../../../database/connection';
import type { ArchiveImport } from '../../../database/schema';
import type { ArchiveCompetition } from './archive-competitions';

/** Returns the record of an earlier import, and makes a concurrent import of the same competition wait. */
export async function lockArchiveImport(
  transaction: Database,
  key: string,
): Promise<Selectable<ArchiveImport> | undefined> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
  return transaction.selectFrom('archiveImport').selectAll().where('competitionKey', '=', key).executeTakeFirst();
}

export async function upsertArchiveImport(transaction: Database, record: Insertable<ArchiveImport>): Promise<void> {
  await transaction
    .insertInto('archiveImport')
    .values(record)
    .onConflict((conflict) => conflict.column('competitionKey').doUpdateSet(record))
    .execute();
}

interface OverlapFilter {
  competition: ArchiveCompetition;
  groupIds: string[];
  /** The keys of the file's own competitions, which may share groups: a qualifying round and its final. */
  excludedKeys: string[];
}

/** Tells whether one of the groups already has a result in the same year, category, level and division. */
export async function hasOverlappingCompetition(
  database: Database,
  { competition: { year, hasDate, fields }, groupIds, excludedKeys }: OverlapFilter,
): Promise<boolean> {
  const division = normalizeDivision(fields.division);
  const overlaps = await database
    .selectFrom('performanceGroup')
    .innerJoin('performance', 'performance.id', 'performanceGroup.performanceId')
    .innerJoin('competition', 'competition.id', 'performance.competitionId')
    .leftJoin('archiveImport', 'archiveImport.competitionId', 'competition.id')
    .select(['competitionKey', 'normalizedDivision', 'date', 'hasDate'])
    .distinct()
    .where('groupId', '=', matchAnyId(groupIds))
    .where('year', '=', year)
    .where('category', '=', fields.category)
    .where('level', '=', fields.level)
    .execute();

  return overlaps
    .filter((other) => other.competitionKey === null || !excludedKeys.includes(other.competitionKey))
    .filter((other) => !hasDate || !other.hasDate || other.date === fields.date)
    .some((other) => other.normalizedDivision.startsWith(division) || division.startsWith(other.normalizedDivision));
}
