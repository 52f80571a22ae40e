import { MAX_GROUP_NAME_LENGTH } from '@wind-band/contract/groups';
import { MAX_LABEL_LENGTH, MAX_PIECE_TEXT_LENGTH } from '@wind-band/contract/performances';
import { buildEntry } from './entry';
import { addEntry, type SheetState } from './sheet-state';
import { compactText } from './text';
import type { Cell, ErrorCode, Line, RowCells } from './types';
import { isGroupName } from './values';
import { NON_NAME_PATTERN } from './vocabulary/names';
import { STRAY_OUTCOME_PATTERN } from './vocabulary/outcomes';

function isTooLong({ role, text }: Cell): boolean {
  if (['note', 'ignored', 'unknown'].includes(role)) return false;
  if (role === 'groupName') return text.length > MAX_GROUP_NAME_LENGTH;
  const isLabel = ['outcome', 'division', 'block', 'instrumentation'].includes(role);
  return text.length > (isLabel ? MAX_LABEL_LENGTH : MAX_PIECE_TEXT_LENGTH);
}

/** Adds the rows of one line, or none of them if one is not credible. */
export function addRows(state: SheetState, line: Line, rows: (RowCells | null)[]): ErrorCode | null {
  if (rows.length === 0 || !rows.every((row) => row !== null)) return 'UNREADABLE_LINE';
  if (rows.some((row) => row.cells.some(isTooLong))) return 'TEXT_TOO_LONG';

  const entries = rows.map((row) => buildEntry(row, state));
  const { outcomeHeading } = state;
  const areCredible = entries.every(({ groupName, order, outcomeWords, prefecture, instrumentation }) => {
    if (STRAY_OUTCOME_PATTERN.test(groupName) || NON_NAME_PATTERN.test(compactText(groupName))) return false;
    if (groupName === '') return order !== null && outcomeHeading !== null;
    const hasOutcome = outcomeWords.some((word) => word.kind !== 'unknownMark');
    return (
      (order ?? prefecture ?? instrumentation) !== null ||
      hasOutcome ||
      outcomeHeading !== null ||
      isGroupName(groupName)
    );
  });
  if (!areCredible) return 'UNREADABLE_LINE';

  // Among full names, a line of one other word can be the heading of an award outside the vocabulary.
  const followsFullName = isGroupName(state.entries.at(-1)?.groupName ?? '');
  const isSingleWord =
    entries.length === 1 && entries.every((entry) => entry.order === null && !isGroupName(entry.groupName));
  if (outcomeHeading?.entryCount && followsFullName && isSingleWord) outcomeHeading.isScopeUncertain = true;

  for (const entry of entries) {
    addEntry(state, {
      ...entry,
      lineNumber: line.lineNumber,
      warnings: line.isJoined ? [...entry.warnings, 'JOINED_LINES'] : entry.warnings,
    });
  }
  return null;
}
