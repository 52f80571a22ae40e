import type { GroupSummary } from '@wind-band/contract/groups';
import type { Database } from '../../database/connection';
import { buildMatchKeys } from '../schools/matching/match-keys';
import { normalizeSearchText } from './search-text';

export interface NewAlias {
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
