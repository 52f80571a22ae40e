import { Id } from '@wind-band/contract/fields';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';

const GROUP_ID_KEY_PATTERN = /^groupIds?$|GroupIds?$/;

/** Covers performances[].groupIds[] inside a list of competitions, and bounds the work on unvalidated input. */
const MAX_DEPTH = 8;

function isPlainObject(value: unknown): value is Record<string, unknown> {
  return Object.prototype.toString.call(value) === '[object Object]';
}

function mapGroupIds(input: unknown, mapId: (id: string) => string): unknown {
  const mapValue = (value: unknown, key: string, depth: number): unknown => {
    if (depth > MAX_DEPTH) return value;
    if (Array.isArray(value)) return value.map((item: unknown) => mapValue(item, key, depth + 1));
    if (isPlainObject(value)) {
      return Object.fromEntries(Object.entries(value).map(([name, item]) => [name, mapValue(item, name, depth + 1)]));
    }
    return GROUP_ID_KEY_PATTERN.test(key) && Id.allows(value) ? mapId(value.toLowerCase()) : value;
  };
  return mapValue(input, '', 0);
}

/** Returns a route's input with every `groupId` and `groupIds` of a merged group replaced by the current id. */
export async function resolveMergedGroupIds(database: Database, input: unknown): Promise<unknown> {
  const groupIds: string[] = [];
  mapGroupIds(input, (id) => {
    groupIds.push(id);
    return id;
  });
  if (groupIds.length === 0) return input;

  const merges = await database
    .selectFrom('mergedGroup')
    .selectAll()
    .where('formerId', '=', matchAnyId(groupIds))
    .execute();
  if (merges.length === 0) return input;

  const currentIds = new Map(merges.map((merge) => [merge.formerId, merge.groupId]));
  return mapGroupIds(input, (id) => currentIds.get(id) ?? id);
}
