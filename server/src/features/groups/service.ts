import type { Group, GroupInput } from '@wind-band/contract/groups';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { findGroup, hasIdenticalGroup, insertGroup } from './queries';

export async function getGroup({ database }: ServerContext, groupId: string): Promise<Group> {
  const group = await findGroup(database, groupId);
  if (group === undefined) throw new ApiError('NOT_FOUND', `groupId=${groupId} does not exist`);
  return group;
}

export async function createGroup({ database }: ServerContext, input: GroupInput): Promise<Group> {
  if (await hasIdenticalGroup(database, input)) {
    throw new ApiError('DUPLICATE_GROUP', `a group with name=${input.name} exists in prefecture=${input.prefecture}`);
  }
  return insertGroup(database, input);
}
