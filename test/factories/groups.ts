import { randomInt } from 'node:crypto';
import type { Group, GroupInput } from '@wind-band/contract/groups';
import { insertGroup } from '@wind-band/server/features/groups/queries';
import type { TestServer } from '../server/test-server';

export function buildGroupInput(values: Partial<GroupInput> = {}): GroupInput {
  return {
    name: `第${randomInt(1e12)}高等学校`,
    kana: null,
    prefecture: '大阪府',
    municipality: null,
    type: 'high',
    ...values,
  };
}

export function createGroup(server: TestServer, values: Partial<GroupInput> = {}): Promise<Group> {
  return insertGroup(server.database, buildGroupInput(values));
}
