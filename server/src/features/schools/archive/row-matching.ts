import { findSingleGroupType } from '@wind-band/contract/division';
import type { NameMatch } from '@wind-band/contract/groups';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection';
import { hasIdenticalGroup, insertGroup } from '../../groups/queries';
import { matchGroupNames } from '../name-matcher';
import type { ArchiveRow } from './archive-file';

export interface MatchedRow extends ArchiveRow {
  /** Empty if the row is not matched. */
  groupIds: string[];
  candidates: NameMatch['candidates'];
}

function matchNames(database: Database, rows: ArchiveRow[]): Promise<NameMatch[]> {
  return matchGroupNames(
    database,
    rows.map(({ competition, group, performance }) => ({
      name: performance.groupName,
      prefectures: group.prefecture === null ? competition.prefectures : [group.prefecture],
      groupType: group.newGroupType ?? findSingleGroupType(competition.division),
    })),
  );
}

async function getGroupIdsByCode(database: Database, schoolCodes: string[]): Promise<Map<string, string>> {
  if (schoolCodes.length === 0) return new Map();

  const schools = await database
    .selectFrom('school')
    .select(['code', 'id', 'groupId'])
    .where('code', '=', sql<string>`any(${schoolCodes})`)
    .execute();
  return new Map(schools.map((school) => [school.code, school.groupId ?? school.id]));
}

/** Creates a group for each row that has a new_group_type and whose name fits nothing. */
export async function createMissingGroups(transaction: Database, rows: ArchiveRow[]): Promise<void> {
  const typedRows = rows.filter(({ group }) => group.newGroupType !== null && group.schoolCodes.length === 0);
  if (typedRows.length === 0) return;

  const matches = await matchNames(transaction, typedRows);
  for (const [index, { group, performance }] of typedRows.entries()) {
    const { prefecture, newGroupType: type } = group;
    if (matches[index]?.status !== 'unmatched' || prefecture === null || type === null) continue;
    const input = { name: performance.groupName, kana: null, prefecture, municipality: null, type };
    if (!(await hasIdenticalGroup(transaction, input))) await insertGroup(transaction, input);
  }
}

/** A row's school_codes take precedence over its name; with an unknown code the row is not matched. */
export async function matchRows(database: Database, rows: ArchiveRow[]): Promise<MatchedRow[]> {
  const matches = await matchNames(database, rows);
  const groupIdsByCode = await getGroupIdsByCode(
    database,
    rows.flatMap((row) => row.group.schoolCodes),
  );

  return rows.map((row, index) => {
    const { targets = [], candidates = [] } = matches[index] ?? {};
    const { schoolCodes } = row.group;
    if (schoolCodes.length === 0) return { ...row, groupIds: targets.map((target) => target.id), candidates };

    const groupIds = schoolCodes.flatMap((code) => groupIdsByCode.get(code) ?? []);
    return {
      ...row,
      groupIds: groupIds.length === schoolCodes.length ? [...new Set(groupIds)] : [],
      candidates: [...targets, ...candidates],
    };
  });
}
