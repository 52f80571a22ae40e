import type { GroupSummary } from '@wind-band/contract/groups';
import type { Database } from '../../../database/connection';
import { GROUP_SUMMARY_COLUMNS } from '../../groups/queries';
import { normalizeSearchText } from '../../groups/search-text';
import { listDirectoryEntries } from '../directory-queries';
import { parseQueries, type ParsedQuery } from '../matching/resolve-name';
import { indexDirectory, resolveSchool, type DirectoryIndex } from '../matching/resolve-school';

function findSchoolCode(group: GroupSummary, query: ParsedQuery, index: DirectoryIndex): string | null {
  const { match, fittingEntries } = resolveSchool(query.wholeName, query, index);
  if (group.municipality === null) return match?.schoolCode ?? null;

  // An editor may have entered more than the municipality: 横浜市港南区.
  const location = normalizeSearchText(group.municipality);
  const [school, ...otherSchools] = fittingEntries.filter((entry) =>
    location.includes(normalizeSearchText(entry.municipality ?? '')),
  );
  return otherSchools.length === 0 ? (school?.schoolCode ?? null) : null;
}

/** Lists the groups that editors created and whose name and location identify one listed school, oldest first. */
export async function matchEditorCreatedGroups(database: Database): Promise<{ code: string; groupId: string }[]> {
  const groups = await database
    .selectFrom('bandGroup')
    .select(GROUP_SUMMARY_COLUMNS)
    .where('schoolCode', 'is', null)
    .where('type', 'not in', ['workplace', 'community'])
    .orderBy('createdAt')
    .execute();
  const queries = parseQueries(
    groups.map((group) => ({ group, name: group.name, prefectures: [group.prefecture], groupType: group.type })),
  );
  const entries = await listDirectoryEntries(database, queries);
  const index = indexDirectory(entries.filter((entry) => entry.schoolCode !== null));

  return queries.flatMap((query) => {
    const code = findSchoolCode(query.group, query, index);
    return code === null ? [] : [{ code, groupId: query.group.id }];
  });
}
