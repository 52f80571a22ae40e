import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { buildMatchKeys } from '../matching/match-keys';
import { ensureSchoolGroups } from '../school-groups';
import { matchEditorCreatedGroups } from './group-linking';
import { refreshAliasMatchKeys, refreshGroupIndexColumns } from './index-refresh';
import type { ListedSchool } from './school-list';
import {
  linkSchoolToGroup,
  listRecodedSchools,
  listSchoolIdsNeedingGroup,
  lockSchools,
  relocateSchoolGroup,
  renameSchoolGroup,
  upsertSchools,
  type SchoolRow,
  type StoredSchool,
} from './school-queries';

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

export interface SchoolImportSummary {
  schoolCount: number;
  renamedCount: number;
  linkedGroupCount: number;
  createdGroupCount: number;
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batchCount = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}

function buildSchoolRow(school: ListedSchool, stored: StoredSchool | undefined): SchoolRow {
  const knownNames = stored === undefined ? [] : [...stored.formerNames, stored.name];
  const formerNames = knownNames.filter((name) => name !== school.name);
  const matchKeys = [school.name, ...formerNames].flatMap((name) => buildMatchKeys(name, school));
  return { ...school, formerNames, matchKeys };
}

function isChanged(row: SchoolRow, stored: StoredSchool | undefined): boolean {
  return JSON.stringify({ ...stored, ...row }) !== JSON.stringify(stored);
}

/** Stores the new and changed schools and updates their groups. Returns the number of renamed schools. */
async function storeSchools(transaction: Database, schools: ListedSchool[]): Promise<number> {
  const storedByCode = new Map((await lockSchools(transaction)).map((school) => [school.code, school]));
  const changedRows = schools
    .map((school) => buildSchoolRow(school, storedByCode.get(school.code)))
    .filter((row) => isChanged(row, storedByCode.get(row.code)));
  for (const rows of splitIntoBatches(changedRows)) await upsertSchools(transaction, rows);

  let renamedCount = 0;
  for (const row of changedRows) {
    const stored = storedByCode.get(row.code);
    if (stored === undefined) continue;
    if (row.prefecture !== stored.prefecture || row.municipality !== stored.municipality) {
      await relocateSchoolGroup(transaction, row);
    }
    if (row.name !== stored.name) {
      await renameSchoolGroup(transaction, stored, row.name);
      renamedCount += 1;
    }
  }
  return renamedCount;
}

/** Returns the number of schools that were given an existing group. */
async function linkExistingGroups(transaction: Database): Promise<number> {
  const links = [...(await listRecodedSchools(transaction)), ...(await matchEditorCreatedGroups(transaction))];
  let linkedCount = 0;
  for (const { code, groupId } of links) {
    if (await linkSchoolToGroup(transaction, code, groupId)) linkedCount += 1;
  }
  return linkedCount;
}

/** Applies the ministry's list in one transaction. Of two entries with one code the later counts; none is deleted. */
export function importSchools(database: Database, listedSchools: ListedSchool[]): Promise<SchoolImportSummary> {
  const schools = [...new Map(listedSchools.map((school) => [school.code, school])).values()];

  return database.transaction().execute(async (transaction) => {
    const renamedCount = await storeSchools(transaction, schools);
    const linkedGroupCount = await linkExistingGroups(transaction);
    await refreshGroupIndexColumns(transaction);
    await refreshAliasMatchKeys(transaction);

    const schoolIds = await listSchoolIdsNeedingGroup(transaction);
    for (const ids of splitIntoBatches(schoolIds)) await ensureSchoolGroups(transaction, ids);

    // Until autovacuum runs, the planner would otherwise treat these tables as empty.
    await sql`analyze school, band_group, group_alias`.execute(transaction);
    return { schoolCount: schools.length, renamedCount, linkedGroupCount, createdGroupCount: schoolIds.length };
  });
}
