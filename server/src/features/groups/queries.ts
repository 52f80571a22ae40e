import type { Group, GroupInput } from '@wind-band/contract/groups';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { buildGroupSearchText, normalizeSearchText } from './search-text';

export const GROUP_SUMMARY_COLUMNS = [
  'bandGroup.id',
  'bandGroup.name',
  'bandGroup.prefecture',
  'bandGroup.municipality',
  'bandGroup.type',
] as const;
const GROUP_COLUMNS = [...GROUP_SUMMARY_COLUMNS, 'kana', 'intro', 'schoolCode'] as const;

export function findGroup(database: Database, groupId: string): Promise<Group | undefined> {
  return database.selectFrom('bandGroup').select(GROUP_COLUMNS).where('id', '=', groupId).executeTakeFirst();
}

/** Groups of one name, type and prefecture count as different only if both name a municipality and these differ. */
export async function hasIdenticalGroup(database: Database, group: GroupInput): Promise<boolean> {
  const namesakes = await database
    .selectFrom('bandGroup')
    .select('municipality')
    .where('prefecture', '=', group.prefecture)
    .where('type', '=', group.type)
    .where('name', '=', group.name)
    .execute();
  return namesakes.some(
    ({ municipality }) => municipality === null || group.municipality === null || municipality === group.municipality,
  );
}

export function insertGroup(database: Database, group: GroupInput): Promise<Group> {
  return database
    .insertInto('bandGroup')
    .values({ ...group, searchText: buildGroupSearchText(group) })
    .returning(GROUP_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function insertGroupAlias(database: Database, groupId: string, name: string): Promise<void> {
  await database
    .insertInto('groupAlias')
    .values({ groupId, name, searchText: normalizeSearchText(name) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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
