import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../../database/connection';
import { buildGroupIndexColumns } from '../../groups/queries';
import { buildMatchKeys } from '../matching/match-keys';

/** Rewrites the search text and match keys that a new name, a new location or a changed vocabulary made stale. */
export async function refreshGroupIndexColumns(transaction: Database): Promise<void> {
  const groups = await transaction
    .selectFrom('bandGroup')
    .select(['id', 'name', 'kana', 'prefecture', 'municipality', 'searchText', 'matchKeys'])
    .execute();
  for (const { id, searchText, matchKeys, ...group } of groups) {
    const columns = buildGroupIndexColumns(group);
    if (isDeepStrictEqual(columns, { searchText, matchKeys })) continue;
    // The name condition skips a group that an editor has renamed since the select.
    await transaction
      .updateTable('bandGroup')
      .set(columns)
      .where('id', '=', id)
      .where('name', '=', group.name)
      .execute();
  }
}

export async function refreshAliasMatchKeys(transaction: Database): Promise<void> {
  const aliases = await transaction
    .selectFrom('groupAlias')
    .innerJoin('bandGroup', 'bandGroup.id', 'groupAlias.groupId')
    .select(['groupId', 'groupAlias.name', 'groupAlias.matchKeys', 'prefecture', 'municipality'])
    .execute();
  for (const alias of aliases) {
    const matchKeys = buildMatchKeys(alias.name, alias);
    if (isDeepStrictEqual(matchKeys, alias.matchKeys)) continue;
    await transaction
      .updateTable('groupAlias')
      .set({ matchKeys })
      .where('groupId', '=', alias.groupId)
      .where('name', '=', alias.name)
      .execute();
  }
}
