import { randomUUID } from 'node:crypto';
import { getInstrumentationKey } from '@wind-band/contract/merge-performances';
import { hasSameGroups, sortPerformances } from '@wind-band/contract/performances';
import type { PerformanceRow } from '../../competitions/changes';
import type { MatchedRow } from './row-matching';

interface MergedRows {
  rows: PerformanceRow[];
  unmatchedRows: MatchedRow[];
}

/** A different instrumentation is another ensemble of the school, unless an equal order marks it as a correction. */
function isOtherEnsemble(stored: PerformanceRow, { order, instrumentation }: MatchedRow['performance']): boolean {
  if (stored.instrumentation === null || instrumentation === null) return false;
  if (order !== null && order === stored.order) return false;
  return getInstrumentationKey(stored.instrumentation) !== getInstrumentationKey(instrumentation);
}

/** One school can enter twice, so the instrumentation and order choose among its stored rows. */
function findStoredRow(
  { performance, groupIds }: MatchedRow,
  storedRows: PerformanceRow[],
): PerformanceRow | undefined {
  const isSameEntry = (stored: PerformanceRow): boolean =>
    stored.order === performance.order && stored.instrumentation === performance.instrumentation;
  const rowsOfGroup = storedRows.filter((stored) => hasSameGroups(stored, { groupIds }));
  return (
    rowsOfGroup.find(isSameEntry) ??
    rowsOfGroup.find((stored) => !isOtherEnsemble(stored, performance)) ??
    storedRows.find((stored) => stored.groupName === performance.groupName && isSameEntry(stored))
  );
}

/** Applies a file's rows to those of an earlier import. Stored rows keep their ids, and none is removed. */
export function mergeArchiveRows(storedRows: PerformanceRow[], archiveRows: MatchedRow[]): MergedRows {
  const rowsById = new Map(storedRows.map((row) => [row.id, row]));
  const unmatchedRows: MatchedRow[] = [];
  let unusedRows = storedRows;

  // Matched rows go first, so that an unmatched namesake cannot take their stored row.
  const isMatched = (row: MatchedRow): boolean => row.groupIds.length > 0;
  for (const archiveRow of [...archiveRows.filter(isMatched), ...archiveRows.filter((row) => !isMatched(row))]) {
    const stored = findStoredRow(archiveRow, unusedRows);
    unusedRows = unusedRows.filter((row) => row !== stored);

    const id = stored?.id ?? randomUUID();
    const groupIds = isMatched(archiveRow) ? archiveRow.groupIds : stored?.groupIds;
    if (groupIds === undefined) unmatchedRows.push(archiveRow);
    else rowsById.set(id, { ...archiveRow.performance, id, groupIds });
  }
  return { rows: sortPerformances([...rowsById.values()]), unmatchedRows };
}
