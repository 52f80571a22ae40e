import { MAX_CANDIDATE_COUNT, type MatchTarget, type NameMatch } from '@wind-band/contract/groups';
import type { Database } from '../../database/connection';
import { insertGroupAlias } from '../groups/queries';
import { listDirectoryEntries } from './directory-queries';
import { parseQueries, resolveName, type NameResolution, type ParsedQuery } from './matching/resolve-name';
import { indexDirectory } from './matching/resolve-school';
import type { DirectoryEntry, NameQuery } from './matching/types';
import { ensureSchoolGroups } from './school-groups';
import { listSimilarSchools } from './similar-schools';

type ResolvedQuery = ParsedQuery & NameResolution;

async function resolveNames(database: Database, nameQueries: NameQuery[]): Promise<ResolvedQuery[]> {
  const queries = parseQueries(nameQueries);
  const index = indexDirectory(await listDirectoryEntries(database, queries));
  return queries.map((query) => ({ ...query, ...resolveName(query, index) }));
}

function toTarget({ id, schoolCode, name, prefecture, municipality, type }: DirectoryEntry): MatchTarget {
  return { id, schoolCode, name, prefecture, municipality, type };
}

function toNameMatch({ matches, candidates }: NameResolution): NameMatch {
  if (matches.length > 0) return { status: 'matched', targets: matches.map(toTarget), candidates: [] };
  return {
    status: candidates.length > 0 ? 'ambiguous' : 'unmatched',
    targets: [],
    candidates: [...new Set(candidates)].slice(0, MAX_CANDIDATE_COUNT).map(toTarget),
  };
}

/** Matches printed names against groups, aliases and listed schools. Returns one result per query and writes nothing. */
export async function matchGroupNames(database: Database, queries: NameQuery[]): Promise<NameMatch[]> {
  const resolutions = await resolveNames(database, queries);
  return resolutions.map(toNameMatch);
}

/** A candidate of the division's group type comes first: for 両洋 among high schools, 京都両洋高校 before 両洋中学校. */
function addCandidates(match: NameMatch, similarSchools: MatchTarget[], { groupType }: NameQuery): NameMatch {
  if (similarSchools.length === 0) return match;
  const newSchools = similarSchools.filter((school) => !match.candidates.some(({ id }) => id === school.id));
  const candidates = [...match.candidates, ...newSchools]
    .sort((left, right) => Number(right.type === groupType) - Number(left.type === groupType))
    .slice(0, MAX_CANDIDATE_COUNT);
  return { status: 'ambiguous', targets: [], candidates };
}

/** Like matchGroupNames, but offers schools with a similar name where nothing fits, for a person to choose from. */
export async function matchOrSuggestGroups(database: Database, queries: NameQuery[]): Promise<NameMatch[]> {
  const resolutions = await resolveNames(database, queries);
  const unknownNames = resolutions.filter(({ fittingEntries }) => fittingEntries.length === 0);
  const suggestions = await listSimilarSchools(database, unknownNames);
  return resolutions.map((resolution) =>
    addCandidates(toNameMatch(resolution), suggestions[unknownNames.indexOf(resolution)] ?? [], resolution),
  );
}

function isNewAlias({ matches, fittingEntries, memberLists }: ResolvedQuery, groupId: string): boolean {
  const isJointName = memberLists.length > 0 && fittingEntries.length > 0;
  return matches.length === 0 && !isJointName && fittingEntries.every((entry) => entry.id === groupId);
}

/** Stores `query.name` as an alias of the group that an editor chose, unless the name also stands for another school. */
export async function storeChosenAlias(transaction: Database, query: NameQuery, groupId: string): Promise<void> {
  const resolutions = await resolveNames(transaction, [query]);
  if (!resolutions.every((resolution) => isNewAlias(resolution, groupId))) return;

  await ensureSchoolGroups(transaction, [groupId]);
  await insertGroupAlias(transaction, groupId, query.name);
}
