import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import { insertAliases } from '../groups/alias-queries';
import { buildGroupSearchText } from '../groups/search-text';
import { GROUP_TYPE_BY_KIND } from './school-kinds';

/** Creates a group for each of `ids` that belongs to a listed school without one. Other ids are ignored. */
export async function ensureSchoolGroups(transaction: Database, ids: string[]): Promise<void> {
  const schools = await transaction
    .selectFrom('school')
    .select(['id', 'code as schoolCode', 'name', 'prefecture', 'municipality', 'matchKeys', 'kind', 'formerNames'])
    .where('id', '=', matchAnyId(ids))
    .where('groupId', 'is', null)
    .orderBy('code')
    .forUpdate()
    .execute();
  if (schools.length === 0) return;

  const groups = schools.map(({ kind, formerNames, ...fields }) => ({
    ...fields,
    type: GROUP_TYPE_BY_KIND[kind],
    searchText: buildGroupSearchText({ name: fields.name, kana: null }),
  }));
  await transaction.insertInto('bandGroup').values(groups).execute();
  await insertAliases(
    transaction,
    schools.flatMap((school) => school.formerNames.map((name) => ({ group: school, name }))),
  );
  await transaction
    .updateTable('school')
    .set((builder) => ({ groupId: builder.ref('id') }))
    .where('id', '=', matchAnyId(schools.map((school) => school.id)))
    .execute();
}
