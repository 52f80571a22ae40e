import { sql, type Selectable } from 'kysely';
import { toJsonb } from '../../../database/column-types';
import type { Database } from '../../../database/connection';
import type { School } from '../../../database/schema';
import { insertGroupAlias } from '../../groups/queries';
import type { ListedSchool } from './school-list';

export type StoredSchool = Selectable<School>;
export type SchoolRow = ListedSchool & Pick<StoredSchool, 'formerNames' | 'matchKeys'>;

/** Returns every school, and makes other writers of the table wait until the transaction ends. */
export async function lockSchools(transaction: Database): Promise<StoredSchool[]> {
  await sql`lock table school in share row exclusive mode`.execute(transaction);
  return transaction.selectFrom('school').selectAll().execute();
}

export async function upsertSchools(transaction: Database, rows: SchoolRow[]): Promise<void> {
  await sql`
    insert into school
      (code, name, former_names, kind, is_public, prefecture, municipality, is_closed, successor_code, match_keys)
    select * from jsonb_to_recordset(${toJsonb(rows)}) as listed (
      code text, name text, "formerNames" text[], kind school_kind, "isPublic" boolean, prefecture prefecture,
      municipality text, "isClosed" boolean, "successorCode" text, "matchKeys" text[]
    )
    on conflict (code) do update set
      name = excluded.name, former_names = excluded.former_names, is_public = excluded.is_public,
      prefecture = excluded.prefecture, municipality = excluded.municipality, is_closed = excluded.is_closed,
      successor_code = excluded.successor_code, match_keys = excluded.match_keys
  `.execute(transaction);
}

/** A group that an editor renamed, or merged the school into, keeps its name and gets the new one as an alias. */
export async function renameSchoolGroup(transaction: Database, stored: StoredSchool, newName: string): Promise<void> {
  if (stored.groupId === null) return;

  const { numUpdatedRows } = await transaction
    .updateTable('bandGroup')
    .set({ name: newName, kana: null })
    .where('schoolCode', '=', stored.code)
    .where('name', '=', stored.name)
    .executeTakeFirstOrThrow();
  await insertGroupAlias(transaction, stored.groupId, numUpdatedRows === 0n ? newName : stored.name);
}

export async function relocateSchoolGroup(
  transaction: Database,
  { code, prefecture, municipality }: ListedSchool,
): Promise<void> {
  await transaction.updateTable('bandGroup').set({ prefecture, municipality }).where('schoolCode', '=', code).execute();
}

/** Makes `groupId` the group of a school that has none. Returns false if the school already has a group. */
export async function linkSchoolToGroup(transaction: Database, code: string, groupId: string): Promise<boolean> {
  const school = await transaction
    .updateTable('school')
    .set({ groupId })
    .where('code', '=', code)
    .where('groupId', 'is', null)
    .returning(['name', 'prefecture', 'municipality'])
    .executeTakeFirst();
  if (school === undefined) return false;

  const group = await transaction
    .updateTable('bandGroup')
    .set({ schoolCode: code, prefecture: school.prefecture, municipality: school.municipality })
    .where('id', '=', groupId)
    .returning('name')
    .executeTakeFirstOrThrow();
  if (group.name !== school.name) await insertGroupAlias(transaction, groupId, school.name);
  return true;
}

/** The list gives a successor code for only some of the schools that continue under a new code. */
const IS_SUCCESSOR = sql<boolean>`(
  predecessor.successor_code = school.code
  or (predecessor.is_closed and not school.is_closed and predecessor.is_public = school.is_public
    and predecessor.prefecture = school.prefecture and predecessor.municipality = school.municipality)
)`;

/** Lists the schools that continue a closed school of the same name under a new code, with that school's group. */
export function listRecodedSchools(database: Database): Promise<{ code: string; groupId: string }[]> {
  return database
    .selectFrom('school')
    .innerJoin('school as predecessor', 'predecessor.name', 'school.name')
    .innerJoin('bandGroup', 'bandGroup.schoolCode', 'predecessor.code')
    .select(['school.code', 'bandGroup.id as groupId'])
    .where(IS_SUCCESSOR)
    .execute();
}

export async function listSchoolIdsNeedingGroup(database: Database): Promise<string[]> {
  const schools = await database
    .selectFrom('school')
    .select('id')
    .where('groupId', 'is', null)
    .where('isClosed', '=', false)
    .where('kind', '!=', 'elementary')
    .execute();
  return schools.map((school) => school.id);
}
