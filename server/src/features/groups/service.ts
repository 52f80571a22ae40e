import type { Group, GroupInput } from '@wind-band/contract/groups';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { findGroup, hasIdenticalGroup, insertGroup } from './queries';

export async function getGroup({ database }: ServerContext, groupId: string): Promise<Group> {
  const group = await findGroup(database, groupId);
  if (group === undefined) throw new ApiError('NOT_FOUND', `groupId=${groupId} does not exist`);
  return group;
}

export async function requireUniqueGroup(database: Database, group: GroupInput, excludedId?: string): Promise<void> {
  if (await hasIdenticalGroup(database, group, excludedId)) {
    throw new ApiError('DUPLICATE_GROUP', `a group with name=${group.name} exists in prefecture=${group.prefecture}`);
  }
}

export async function createGroup({ database }: ServerContext, input: GroupInput): Promise<Group> {
  await requireUniqueGroup(database, input);
  return insertGroup(database, input);
}
