import { findDivisionGroupType } from '@wind-band/contract/division';
import type { GroupType } from '@wind-band/contract/groups';
import { PERFORMANCE_FIELD_NAMES } from '@wind-band/contract/performances';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { sql } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PerformanceRow } from './changes';

export const PERFORMANCE_COLUMNS = ['performance.id', ...PERFORMANCE_FIELD_NAMES] as const;

/** Makes `rows` the competition's rows. Existing rows are updated in place, so that references to them stay valid. */
export async function replacePerformances(
  transaction: Database,
  competitionId: string,
  rows: PerformanceRow[],
): Promise<void> {
  const rowIds = rows.map((row) => row.id);
  await transaction
    .deleteFrom('performance')
    .where('competitionId', '=', competitionId)
    .where((builder) => builder.not(builder('id', '=', matchAnyId(rowIds))))
    .execute();
  if (rows.length === 0) return;

  const updatedColumns = Object.fromEntries(
    [...PERFORMANCE_FIELD_NAMES, 'rowIndex'].map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await transaction
    .insertInto('performance')
    .values(rows.map(({ groupIds, ...fields }, rowIndex) => ({ ...fields, competitionId, rowIndex })))
    .onConflict((conflict) => conflict.column('id').doUpdateSet(updatedColumns))
    .execute();

  const links = rows.flatMap((row) => row.groupIds.map((groupId) => ({ performanceId: row.id, groupId })));
  await transaction.deleteFrom('performanceGroup').where('performanceId', '=', matchAnyId(rowIds)).execute();
  await sql`
    insert into performance_group (performance_id, group_id)
    select * from unnest(${links.map((link) => link.performanceId)}::uuid[], ${links.map((link) => link.groupId)}::uuid[])
  `.execute(transaction);
}

export async function listPerformanceGroupIds(database: Database, performanceIds: string[]): Promise<string[]> {
  const links = await database
    .selectFrom('performanceGroup')
    .select('groupId')
    .where('performanceId', '=', matchAnyId(performanceIds))
    .execute();
  return links.map((link) => link.groupId);
}

/** Returns the type that `division` names, or else the most common type of the groups. */
export async function inferGroupType(database: Database, division: string, groupIds: string[]): Promise<GroupType> {
  const divisionGroupType = findDivisionGroupType(division);
  if (divisionGroupType !== null) return divisionGroupType;

  const { groupType } = await database
    .selectFrom('bandGroup')
    .select(sql<GroupType | null>`mode() within group (order by type)`.as('groupType'))
    .where('id', '=', matchAnyId(groupIds))
    .executeTakeFirstOrThrow();
  return groupType ?? 'other';
}

export async function listGroupPrefectures(database: Database, groupIds: string[]): Promise<Prefecture[]> {
  const groups = await database
    .selectFrom('bandGroup')
    .select('prefecture')
    .distinct()
    .where('id', '=', matchAnyId(groupIds))
    .orderBy('prefecture')
    .execute();
  return groups.map((group) => group.prefecture);
}

export async function getGroupNamesById(database: Database, groupIds: string[]): Promise<Map<string, string>> {
  const groups = await database
    .selectFrom('bandGroup')
    .select(['id', 'name'])
    .where('id', '=', matchAnyId(groupIds))
    .execute();
  return new Map(groups.map((group) => [group.id, group.name]));
}
