import { PREFECTURES, type Prefecture } from '@wind-band/contract/prefectures';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { listLookupKeys } from './matching/match-keys';
import { listPrintedNames, type ParsedQuery } from './matching/resolve-name';
import type { DirectoryEntry } from './matching/types';
import { GROUP_TYPE_BY_KIND } from './school-kinds';

interface DirectoryFilter {
  keys: string[];
  prefectures: Prefecture[];
  /** The keys of the names that can be elementary schools, which outnumber all other schools. */
  elementaryKeys: string[];
}

/**
 * Selects `column` of the rows with one of `keys`. One index lookup per key is faster than `&&` on a long array.
 * The subselect hides the key count from the planner, whose cost estimate would otherwise start JIT compilation.
 */
function selectByKeys(table: string, column: string, keys: string[], condition = sql`true`): RawBuilder<string> {
  return sql`
    select unnest(array(select ${sql.ref(column)} from ${sql.table(table)} where match_keys @> array[key] and ${condition}))
    from unnest((select ${keys}::text[])) as key`;
}

function listGroupEntries(database: Database, { keys, prefectures }: DirectoryFilter): Promise<DirectoryEntry[]> {
  const groupIds = sql`${selectByKeys('bandGroup', 'id', keys)} union ${selectByKeys('groupAlias', 'groupId', keys)}`;
  return database
    .selectFrom('bandGroup')
    .leftJoin('school', 'school.code', 'bandGroup.schoolCode')
    .select(['bandGroup.id', 'schoolCode', 'bandGroup.name', 'bandGroup.prefecture', 'bandGroup.municipality'])
    .select(['type', 'hasActivity', 'kind', 'isPublic', 'isClosed', 'successorCode'])
    .select([
      sql<string[]>`array(select name from group_alias where group_id = band_group.id)`.as('aliases'),
      sql<
        string[]
      >`band_group.match_keys || array(select unnest(match_keys) from group_alias where group_id = band_group.id)`.as(
        'matchKeys',
      ),
    ])
    .where('bandGroup.id', '=', sql<string>`any(array(${groupIds}))`)
    .where(sql<boolean>`(band_group.prefecture = any(${prefectures}) or type = 'university')`)
    .orderBy('bandGroup.name')
    .execute();
}

async function listSchoolEntries(
  database: Database,
  { keys, prefectures, elementaryKeys }: DirectoryFilter,
): Promise<DirectoryEntry[]> {
  const condition = sql`group_id is null and (kind <> 'elementary' or key = any(${elementaryKeys}))`;
  const schools = await database
    .selectFrom('school')
    .select(['id', 'code as schoolCode', 'name', 'formerNames as aliases', 'prefecture', 'municipality'])
    .select(['kind', 'isPublic', 'isClosed', 'successorCode', 'matchKeys'])
    .where('code', '=', sql<string>`any(array(${selectByKeys('school', 'code', keys, condition)}))`)
    .where('prefecture', '=', sql<Prefecture>`any(${prefectures})`)
    .orderBy('code')
    .execute();
  return schools.map((school) => ({ ...school, type: GROUP_TYPE_BY_KIND[school.kind], hasActivity: false }));
}

/** Lists the groups, and the schools without a group, that share a match key with one of `queries`. */
export async function listDirectoryEntries(database: Database, queries: ParsedQuery[]): Promise<DirectoryEntry[]> {
  const names = queries.flatMap(listPrintedNames);
  const filter = {
    keys: [...new Set(names.flatMap(listLookupKeys))],
    prefectures: [
      ...new Set(queries.flatMap(({ prefectures }) => (prefectures.length > 0 ? prefectures : PREFECTURES))),
    ],
    elementaryKeys: names
      .filter((name) => name.interpretations.some(({ kinds }) => kinds.includes('elementary')))
      .flatMap(listLookupKeys),
  };
  return [...(await listGroupEntries(database, filter)), ...(await listSchoolEntries(database, filter))];
}
