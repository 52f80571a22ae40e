import { MAX_CANDIDATE_COUNT, type MatchTarget, type NameMatch } from '@wind-band/contract/groups';
import type { Database } from '../../database/connection';
import { insertGroupAlias } from '../groups/queries';
import { listDirectoryEntries } from './directory-queries';
import { parseQueries, resolveName, type NameResolution, type ParsedQuery } from './matching/resolve-name';
import { indexDirectory } from './matching/resolve-school';
import type { DirectoryEntry, NameQuery } from './matching/types';
import { ensureSchoolGroups } from './school-groups';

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

function isNewAlias({ matches, fittingEntries, memberLists }: ResolvedQuery, groupId: string): boolean {
  const isJointName = memberLists.length > 0 && fittingEntries.length > 0;
  return matches.length === 0 && !isJointName && fittingEntries.every((entry) => entry.id === groupId);
}

/** Stores `query.name` as an alias of the group that an editor chose, unless the name also stands for another school. */
export async function rememberAlias(transaction: Database, query: NameQuery, groupId: string): Promise<void> {
  const resolutions = await resolveNames(transaction, [query]);
  if (!resolutions.every((resolution) => isNewAlias(resolution, groupId))) return;

  await ensureSchoolGroups(transaction, [groupId]);
  await insertGroupAlias(transaction, groupId, query.name);
}
