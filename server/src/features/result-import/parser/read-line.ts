import { MAX_GROUP_NAME_LENGTH } from '@wind-band/contract/groups';
import { MAX_LABEL_LENGTH, MAX_PIECE_TEXT_LENGTH } from '@wind-band/contract/performances';
import type { SheetLineError } from '@wind-band/contract/result-import';
import { assignCellsByContent } from './cells-by-content';
import { assignCellsByHeader } from './cells-by-header';
import { buildEntry } from './entry';
import { findColumnRole, parseHeader } from './header';
import { isDivision, isFiller, parseHeading } from './heading';
import { splitLeadingLabel, splitListItems, splitParagraph, splitRows } from './lists';
import { hasMainAward, normalizeMark, parseOutcomeHeading, parseOutcomeWords } from './outcome';
import { addEntry, applyHeader, applyHeading, applyOutcomeHeading, type SheetState } from './sheet-state';
import { compactText, REPLACEMENT_CHARACTER, splitWords } from './text';
import type { Token } from './tokens';
import type { Cell, Line, RowCells } from './types';
import { isGroupName, parseOrder } from './values';
import { NOTE_PATTERN, OUTCOME_SENTENCE_PATTERN } from './vocabulary/headings';
import { BLANK_CELL_PATTERN, STRAY_OUTCOME_PATTERN } from './vocabulary/outcomes';

type ErrorCode = SheetLineError['code'];

function isTooLong({ role, text }: Cell): boolean {
  if (['note', 'ignored', 'unknown'].includes(role)) return false;
  if (role === 'groupName') return text.length > MAX_GROUP_NAME_LENGTH;
  const isLabel = ['outcome', 'division', 'block', 'instrumentation'].includes(role);
  return text.length > (isLabel ? MAX_LABEL_LENGTH : MAX_PIECE_TEXT_LENGTH);
}

function hasAwardWord(text: string): boolean {
  return splitWords(text).some((word) => hasMainAward(parseOutcomeWords(word) ?? []));
}

/** Adds the rows of one line, or none of them if one is not credible. */
function addRows(state: SheetState, line: Line, rows: (RowCells | null)[]): ErrorCode | null {
  if (rows.length === 0 || !rows.every((row) => row !== null)) return 'UNREADABLE_LINE';
  if (rows.some((row) => row.cells.some(isTooLong))) return 'TEXT_TOO_LONG';

  const entries = rows.map((row) => buildEntry(row, state));
  const { outcomeHeading } = state;
  const areCredible = entries.every(({ groupName, order, outcomeWords }) => {
    if (STRAY_OUTCOME_PATTERN.test(groupName) || /^[〈《]|【/.test(groupName)) return false;
    if (groupName === '') return order !== null && outcomeHeading !== null;
    return order !== null || outcomeWords.length > 0 || outcomeHeading !== null || isGroupName(groupName);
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

/** In a table sorted by award, the award comes before the name and its cell is merged across the rows that share it. */
function addTableRow(state: SheetState, line: Line, row: RowCells): ErrorCode | null {
  const firstCell = row.cells.find(({ role }) => ['outcome', 'groupName', 'order', 'serial'].includes(role));
  const words = firstCell?.role === 'outcome' ? parseOutcomeHeading(firstCell.text) : null;
  if (words !== null) applyOutcomeHeading(state, { line, words, isScopeUncertain: true });
  return addRows(state, line, [row]);
}

/** A list can name its bands by their numbers alone: 代表 3番、7番. */
function assignListCells(tokens: Token[], state: SheetState): (RowCells | null)[] {
  if (!tokens.every((token) => token.kind === 'number')) return [assignCellsByContent(tokens, state.columns)];
  return tokens.map(({ text }) => ({ cells: [{ role: 'order', text }], warnings: [] }));
}

function readRows(state: SheetState, line: Line, text: string): ErrorCode | null {
  const rows =
    state.outcomeHeading === null || hasAwardWord(text)
      ? splitRows(text).map((tokens) => assignCellsByContent(tokens, state.columns))
      : splitListItems(text).flatMap((tokens) => assignListCells(tokens, state));
  return addRows(state, line, rows);
}

function readLabelledText(state: SheetState, line: Line, label: string, rest: string): ErrorCode | null {
  const words = parseOutcomeHeading(label);
  if (words === null) {
    applyHeading(state, { division: label }, label);
    // A division and its class can precede a list, but a run of three or more is a menu of links.
    const startsWithDivisions = splitWords(rest).slice(0, 2).filter(isDivision).length === 2;
    return startsWithDivisions ? 'UNREADABLE_LINE' : readSegment(state, line, rest);
  }
  if (BLANK_CELL_PATTERN.test(compactText(rest))) return null;
  const isScopeUncertain = !/[【〈《▽◆:：=＝、]/.test(line.text) && splitListItems(rest).length === 1;
  applyOutcomeHeading(state, { line, words, isScopeUncertain });
  return readRows(state, line, rest);
}

function addNote(state: SheetState, line: Line, text: string): void {
  const match = OUTCOME_SENTENCE_PATTERN.exec(compactText(text));
  const words = match && parseOutcomeHeading(match[1] ?? '代表');
  if (words !== null) applyOutcomeHeading(state, { line, words, spansDivisions: true });
  state.notes.push({ lineNumber: line.lineNumber, text });
}

function readSegment(state: SheetState, line: Line, text: string): ErrorCode | null {
  if (isFiller(text) || findColumnRole(text) === 'groupName') return null;
  const [firstWord = ''] = splitWords(text);

  const outcomeWords = parseOutcomeHeading(text);
  if (outcomeWords !== null) {
    applyOutcomeHeading(state, { line, words: outcomeWords });
    return null;
  }
  if (state.outcomeHeading !== null && BLANK_CELL_PATTERN.test(compactText(text))) {
    state.outcomeHeading.entryCount += 1;
    return null;
  }

  const hasAward = hasAwardWord(text);
  const heading = hasAward ? null : parseHeading(text);
  if (heading !== null) {
    applyHeading(state, heading, text);
    return null;
  }

  const labelledText = splitLeadingLabel(text);
  // In ○金賞 青葉中学校, a mark that the legend defines belongs to the row and is not a bullet.
  const isMarkedRow = hasAward && state.legend.has(normalizeMark(text.charAt(0))) && !text.includes('、');
  if (labelledText !== null && !isMarkedRow)
    return readLabelledText(state, line, labelledText.label, labelledText.rest);

  const isRow = hasAward || parseOrder(firstWord) !== null || (isGroupName(firstWord) && !/[はがを。]/.test(firstWord));
  const isListEnd = state.outcomeHeading !== null && /^[^※*]*[^\p{sc=Hira}]。$/u.test(text) && !/[はがを]/.test(text);
  if (!isRow && !isListEnd && NOTE_PATTERN.test(compactText(text))) {
    addNote(state, line, text);
    return null;
  }
  return readRows(state, line, text);
}

/** Applies one line to `state`. Returns an error code if the line, or a part of it, cannot be read. */
export function readLine(state: SheetState, line: Line): ErrorCode | null {
  if (line.text.includes(REPLACEMENT_CHARACTER)) return 'UNREADABLE_LINE';
  if (isFiller(line.text)) return null;
  const columns = parseHeader(line);
  if (columns !== null) {
    applyHeader(state, columns);
    return null;
  }

  const row = line.cells && state.columns && assignCellsByHeader(line.cells, state.columns);
  const isNumbered = row?.cells.some(
    ({ role, text }) => ['order', 'serial'].includes(role) && parseOrder(text) !== null,
  );
  if (row !== null && (isNumbered || parseHeading(line.text) === null)) return addTableRow(state, line, row);

  const errorCodes = splitParagraph(line.text).map((segment) => readSegment(state, line, segment));
  return errorCodes.find((code) => code !== null) ?? null;
}
