import type { GroupSummary } from '@wind-band/contract/groups';
import type { Database } from '../../database/connection';
import { buildMatchKeys } from '../schools/matching/match-keys';
import { normalizeSearchText } from './search-text';

interface NewAlias {
  group: Pick<GroupSummary, 'id' | 'prefecture' | 'municipality'>;
  name: string;
}

/** Skips an alias that its group already has, and one without a letter or digit. */
export async function insertAliases(database: Database, aliases: NewAlias[]): Promise<void> {
  const rows = aliases
    .map(({ group, name }) => ({
      groupId: group.id,
      name,
      searchText: normalizeSearchText(name),
      matchKeys: buildMatchKeys(name, group),
    }))
    .filter((row) => row.searchText !== '');
  if (rows.length === 0) return;

  await database
    .insertInto('groupAlias')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listAliases(database: Database, groupId: string): Promise<string[]> {
  const aliases = await database
    .selectFrom('groupAlias')
    .select('name')
    .where('groupId', '=', groupId)
    .orderBy('searchText')
    .execute();
  return aliases.map((alias) => alias.name);
}

export async function deleteAlias(database: Database, groupId: string, name: string): Promise<void> {
  await database
    .deleteFrom('groupAlias')
    .where('groupId', '=', groupId)
    .where('searchText', '=', normalizeSearchText(name))
    .execute();
}
