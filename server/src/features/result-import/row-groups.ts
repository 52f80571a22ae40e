import type { Competition } from '@wind-band/contract/competitions';
import type { GroupSummary } from '@wind-band/contract/groups';
import type { SheetRow } from '@wind-band/contract/result-import';

function hasSharedGroup(left: GroupSummary[], right: GroupSummary[]): boolean {
  return left.some(({ id }) => right.some((group) => group.id === id));
}

function adoptStoredGroups(row: SheetRow, { performances }: Competition): SheetRow {
  if (row.matchStatus === 'matched') return row;
  const storedRows = performances.filter(
    ({ order, groupName, groups }) =>
      (row.order === null || order === row.order) &&
      (groupName === row.groupName || (row.order !== null && hasSharedGroup(groups, row.candidates))),
  );
  const [storedRow] = storedRows;
  if (storedRow === undefined || storedRows.length > 1) return row;
  return { ...row, matchStatus: 'matched', groups: storedRow.groups, candidates: [] };
}

/**
 * Gives the unresolved rows of one division the groups that an editor chose for them in its stored running order.
 * Another district can share date, area and division, so a competition must have a group in common with `rows`.
 */
export function applyStoredGroups(rows: SheetRow[], mergeTargets: Competition[]): SheetRow[] {
  const matchedGroups = rows.flatMap((row) => row.groups);
  const competition = mergeTargets.find(({ performances }) =>
    performances.some(({ groups }) => hasSharedGroup(groups, matchedGroups)),
  );
  return competition === undefined ? rows : rows.map((row) => adoptStoredGroups(row, competition));
}

/** A lower rank is more likely. `matchedGroups` are those of the division's other rows. */
function getCandidateRank(candidate: GroupSummary, row: SheetRow, matchedGroups: GroupSummary[]): number {
  const { id, prefecture, municipality } = candidate;
  // Only ensembles enter one division twice.
  if (row.instrumentation === null && matchedGroups.some((group) => group.id === id)) return 3;
  if (municipality === null) return 2;
  if (row.groupName.includes(municipality)) return 0;
  // A district draws on a few municipalities.
  return matchedGroups.some((group) => group.prefecture === prefecture && group.municipality === municipality) ? 1 : 2;
}

/** Sorts the candidates of one division's rows. Those of equal rank keep the matcher's order. */
export function rankCandidates(rows: SheetRow[]): SheetRow[] {
  const matchedGroups = rows.flatMap((row) => row.groups);
  return rows.map((row) => ({
    ...row,
    candidates: row.candidates
      .map((candidate) => ({ candidate, rank: getCandidateRank(candidate, row, matchedGroups) }))
      .sort((left, right) => left.rank - right.rank)
      .map(({ candidate }) => candidate),
  }));
}
