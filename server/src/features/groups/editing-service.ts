import { MAX_ALIAS_COUNT, type Group, type GroupAliasInput, type GroupUpdateInput } from '@wind-band/contract/groups';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { deleteAlias, insertAliases, listAliases } from './alias-queries';
import { replaceGroup, type GroupMerge } from './merge-queries';
import { buildGroupIndexColumns, lockGroups, updateGroupColumns, type LockedGroup } from './queries';
import { requireUniqueGroup } from './service';

function requireGroup(groups: LockedGroup[], groupId: string): LockedGroup {
  const group = groups.find(({ id }) => id === groupId);
  if (group === undefined) throw new ApiError('NOT_FOUND', `groupId=${groupId} does not exist`);
  return group;
}

/** Keeps `formerName` as an alias, unless it is only another spelling of the group's name. */
async function keepFormerName(transaction: Database, group: Group, formerName: string): Promise<void> {
  await insertAliases(transaction, [{ group, name: formerName }]);
  await deleteAlias(transaction, group.id, group.name);
}

export function updateGroup({ database }: ServerContext, { groupId, ...fields }: GroupUpdateInput): Promise<Group> {
  return database.transaction().execute(async (transaction) => {
    const stored = requireGroup(await lockGroups(transaction, [groupId]), groupId);
    // The ministry's list has namesakes, whose reading must stay editable.
    const isSameIdentity = (['name', 'type', 'prefecture', 'municipality'] as const).every(
      (field) => fields[field] === stored[field],
    );
    if (!isSameIdentity) await requireUniqueGroup(transaction, fields, groupId);

    const group = await updateGroupColumns(transaction, groupId, { ...fields, ...buildGroupIndexColumns(fields) });
    await keepFormerName(transaction, group, stored.name);
    return group;
  });
}

export async function addAlias({ database }: ServerContext, { groupId, name }: GroupAliasInput): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const group = requireGroup(await lockGroups(transaction, [groupId]), groupId);
    await insertAliases(transaction, [{ group, name }]);
    if ((await listAliases(transaction, groupId)).length > MAX_ALIAS_COUNT) {
      throw new ApiError('ALIAS_LIMIT_EXCEEDED', `a group can have at most ${MAX_ALIAS_COUNT} aliases`);
    }
  });
}

export function mergeGroups({ database }: ServerContext, merge: GroupMerge): Promise<Group> {
  const { groupId, duplicateGroupId } = merge;
  if (groupId === duplicateGroupId) {
    throw new ApiError('SAME_GROUP', `duplicateGroupId resolves to groupId=${groupId}`);
  }

  return database.transaction().execute(async (transaction) => {
    const groups = await lockGroups(transaction, [groupId, duplicateGroupId]);
    const group = requireGroup(groups, groupId);
    const duplicate = requireGroup(groups, duplicateGroupId);

    await replaceGroup(transaction, merge);
    await keepFormerName(transaction, group, duplicate.name);
    return updateGroupColumns(transaction, groupId, {
      schoolCode: group.schoolCode ?? duplicate.schoolCode,
      intro: group.intro ?? duplicate.intro,
      hasActivity: group.hasActivity || duplicate.hasActivity,
    });
  });
}
