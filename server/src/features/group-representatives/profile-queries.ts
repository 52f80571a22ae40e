import type { GroupProfile, GroupProfileInput } from '@wind-band/contract/group-representatives';
import type { Group } from '@wind-band/contract/groups';
import type { Database } from '../../database/connection';
import { buildGroupSearchText } from '../groups/search-text';

export function findGroupProfile(database: Database, groupId: string): Promise<GroupProfile | undefined> {
  return database
    .selectFrom('bandGroup')
    .select(['id', 'name', 'kana', 'intro', 'profileRevision as revision'])
    .where('id', '=', groupId)
    .executeTakeFirst();
}

/** Returns false if `expectedRevision` is given and the profile is at another revision. */
export async function updateGroupProfile(
  database: Database,
  group: Group,
  { kana, intro, expectedRevision }: Omit<GroupProfileInput, 'groupId'>,
): Promise<boolean> {
  let query = database
    .updateTable('bandGroup')
    .set({ kana, intro, searchText: buildGroupSearchText({ ...group, kana }) })
    .where('id', '=', group.id);
  if (expectedRevision !== undefined) query = query.where('profileRevision', '=', expectedRevision);

  return (await query.executeTakeFirst()).numUpdatedRows > 0;
}
