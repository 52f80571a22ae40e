import type { GroupSummary } from '@wind-band/contract/groups';
import type { EditablePerformance } from '@wind-band/contract/performances';
import type { SheetLineError, SheetRow } from '@wind-band/contract/result-import';
import { createNextPerformance } from '../competitions/editor/form-values';

/** Returns an empty row for an unread line, in the division and block of the row above it. */
export function createRowForLine({ lineNumber, text }: SheetLineError, rows: SheetRow[]): SheetRow {
  const neighbor = rows.filter((row) => row.lineNumber <= lineNumber).at(-1) ?? rows[0];
  const { id, ...fields } = createNextPerformance(neighbor && { ...neighbor, id: null });
  return {
    ...fields,
    lineNumber,
    sourceText: text,
    division: neighbor?.division ?? null,
    date: neighbor?.date ?? null,
    prefecture: null,
    warnings: [],
    matchStatus: 'unmatched',
    candidates: [],
  };
}

/** Links `group` to `chosenRow`, and to the other rows with that unknown name. An ambiguous name can differ by row. */
export function assignGroup(rows: SheetRow[], chosenRow: SheetRow, group: GroupSummary): SheetRow[] {
  const hasSameName = (row: SheetRow): boolean =>
    row.matchStatus === 'unmatched' && row.groups.length === 0 && row.groupName === chosenRow.groupName;
  return rows.map((row) => (row === chosenRow || hasSameName(row) ? { ...row, groups: [group] } : row));
}

/** Replaces `editedRow` by its edited version, or inserts it at its line if it is new. */
export function saveRow(rows: SheetRow[], editedRow: SheetRow, { id, ...fields }: EditablePerformance): SheetRow[] {
  const listGroupIds = (groups: GroupSummary[]): string => groups.map((group) => group.id).join();
  const isMatchOverruled =
    editedRow.matchStatus === 'matched' && listGroupIds(fields.groups) !== listGroupIds(editedRow.groups);
  const savedRow: SheetRow = {
    ...editedRow,
    ...fields,
    warnings: [],
    matchStatus: isMatchOverruled ? 'unmatched' : editedRow.matchStatus,
  };
  if (rows.includes(editedRow)) return rows.map((row) => (row === editedRow ? savedRow : row));
  const index = rows.filter((row) => row.lineNumber <= savedRow.lineNumber).length;
  return [...rows.slice(0, index), savedRow, ...rows.slice(index)];
}

/** True if a person, not the matcher, linked the row's groups. */
export function hasChosenGroups(row: SheetRow): boolean {
  return row.matchStatus !== 'matched' && row.groups.length > 0;
}

/** Takes the matches of `rematchedRows`, keeping every edit and every group that a person chose. */
export function applyMatches(rows: SheetRow[], rematchedRows: SheetRow[]): SheetRow[] {
  const getKey = (row: SheetRow): string => `${row.lineNumber}:${row.sourceText}`;
  const unusedRows = [...rematchedRows];
  return rows.map((row) => {
    const index = unusedRows.findIndex((rematchedRow) => getKey(rematchedRow) === getKey(row));
    const [match] = index < 0 ? [] : unusedRows.splice(index, 1);
    if (match === undefined || hasChosenGroups(row)) return row;
    return { ...row, matchStatus: match.matchStatus, groups: match.groups, candidates: match.candidates };
  });
}

export function clearWarnings(rows: SheetRow[], confirmedRows: SheetRow[]): SheetRow[] {
  return rows.map((row) => (confirmedRows.includes(row) ? { ...row, warnings: [] } : row));
}

/** After the text is read again, gives each unchanged line the groups that a person had chosen for it. */
export function restoreChosenGroups(rows: SheetRow[], previousRows: SheetRow[]): SheetRow[] {
  const keyFields = ['sourceText', 'groupName', 'division', 'date'] as const;
  return rows.map((row) => {
    if (row.groups.length > 0) return row;
    const isSameLine = (other: SheetRow): boolean => keyFields.every((field) => other[field] === row[field]);
    const isUnique = [rows, previousRows].every((list) => list.filter(isSameLine).length === 1);
    const previousRow = previousRows.find(isSameLine);
    return isUnique && previousRow && hasChosenGroups(previousRow) ? { ...row, groups: previousRow.groups } : row;
  });
}
