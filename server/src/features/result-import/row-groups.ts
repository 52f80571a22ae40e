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

/** Only ensembles enter one division twice, so a candidate that another of its `rows` matched is the least likely. */
export function demoteMatchedCandidates(rows: SheetRow[]): SheetRow[] {
  const matchedGroupIds = new Set(rows.flatMap((row) => row.groups.map((group) => group.id)));
  const getRank = (group: GroupSummary): number => (matchedGroupIds.has(group.id) ? 1 : 0);
  return rows.map((row) =>
    row.instrumentation === null
      ? { ...row, candidates: [...row.candidates].sort((left, right) => getRank(left) - getRank(right)) }
      : row,
  );
}
