import type { Group, GroupInput } from '@wind-band/contract/groups';
import { sql, type Updateable } from 'kysely';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { BandGroup } from '../../database/schema';
import { buildMatchKeys } from '../schools/matching/match-keys';
import { insertAliases } from './alias-queries';
import { buildGroupSearchText } from './search-text';

export const GROUP_SUMMARY_COLUMNS = [
  'bandGroup.id',
  'bandGroup.name',
  'bandGroup.prefecture',
  'bandGroup.municipality',
  'bandGroup.type',
] as const;
const GROUP_COLUMNS = [...GROUP_SUMMARY_COLUMNS, 'kana', 'intro', 'schoolCode'] as const;

/** The id of a merged group finds the group that it was merged into, so use the `id` of the result. */
export function findGroup(database: Database, groupId: string): Promise<Group | undefined> {
  const mergeTargetId = database.selectFrom('mergedGroup').select('groupId').where('formerId', '=', groupId);
  return database
    .selectFrom('bandGroup')
    .select(GROUP_COLUMNS)
    .where('id', '=', sql<string>`coalesce(${mergeTargetId}, ${groupId})`)
    .executeTakeFirst();
}

/** Groups of one name, type and prefecture count as different only if both name a municipality and these differ. */
export async function hasIdenticalGroup(database: Database, group: GroupInput, excludedId?: string): Promise<boolean> {
  const namesakes = await database
    .selectFrom('bandGroup')
    .select(['id', 'municipality'])
    .where('prefecture', '=', group.prefecture)
    .where('type', '=', group.type)
    .where('name', '=', group.name)
    .execute();
  return namesakes
    .filter(({ id }) => id !== excludedId)
    .some(
      ({ municipality }) => municipality === null || group.municipality === null || municipality === group.municipality,
    );
}

/** Returns the columns by which search and name matching find a group. Write them whenever the name changes. */
export function buildGroupIndexColumns(group: Omit<GroupInput, 'type'>): { searchText: string; matchKeys: string[] } {
  return { searchText: buildGroupSearchText(group), matchKeys: buildMatchKeys(group.name, group) };
}

export function insertGroup(database: Database, group: GroupInput): Promise<Group> {
  return database
    .insertInto('bandGroup')
    .values({ ...group, ...buildGroupIndexColumns(group) })
    .returning(GROUP_COLUMNS)
    .executeTakeFirstOrThrow();
}

export type LockedGroup = Group & { hasActivity: boolean };

/** Locks in id order, so that two transactions cannot deadlock. The lock also blocks new references to the groups. */
export function lockGroups(transaction: Database, groupIds: string[]): Promise<LockedGroup[]> {
  return transaction
    .selectFrom('bandGroup')
    .select([...GROUP_COLUMNS, 'hasActivity'])
    .where('id', '=', matchAnyId(groupIds))
    .orderBy('id')
    .forUpdate()
    .execute();
}

export function updateGroupColumns(
  database: Database,
  groupId: string,
  columns: Updateable<BandGroup>,
): Promise<Group> {
  return database
    .updateTable('bandGroup')
    .set(columns)
    .where('id', '=', groupId)
    .returning(GROUP_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function insertGroupAlias(database: Database, groupId: string, name: string): Promise<void> {
  const group = await findGroup(database, groupId);
  if (group !== undefined) await insertAliases(database, [{ group, name }]);
}

/** Call when a result or concert of these groups is published: search lists such groups first. */
export async function markGroupsActive(database: Database, groupIds: string[]): Promise<void> {
  await database
    .updateTable('bandGroup')
    .set({ hasActivity: true })
    .where('id', '=', matchAnyId(groupIds))
    .where('hasActivity', '=', false)
    .execute();
}
