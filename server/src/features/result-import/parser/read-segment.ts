import { addRows } from './add-rows';
import { assignCellsByContent } from './cells-by-content';
import { isFiller } from './fillers';
import { findVocabularyRole } from './header';
import { isNameLikeHeading, parseHeading } from './heading';
import { splitListItems, splitRows } from './lists';
import { isNote } from './notes';
import { hasMainAward, normalizeMark, parseOutcomeHeading, parseOutcomeWords } from './outcome';
import { splitLeadingLabel, type LabelledText } from './paragraphs';
import { applyHeading, applyOutcomeHeading, type SheetState } from './sheet-state';
import { compactText, splitWords } from './text';
import type { Token } from './tokens';
import type { ErrorCode, Line, RowCells } from './types';
import { isDivision, isGroupName, parseOrder, parsePrefecture } from './values';
import { HEADING_WITH_OUTCOME_PATTERN } from './vocabulary/headings';
import { LIST_PUNCTUATION_PATTERN, NAME_LIST_PATTERN, SINGLE_WORD_PATTERN } from './vocabulary/lists';
import {
  CREDIT_PATTERN,
  LIST_END_PATTERN,
  OUTCOME_SENTENCE_PATTERN,
  PARTICLE_OR_PERIOD_PATTERN,
  PARTICLE_PATTERN,
  SPACED_SENTENCE_PATTERN,
} from './vocabulary/notes';
import { BLANK_CELL_PATTERN } from './vocabulary/outcomes';
import { ORIGIN_PATTERN } from './vocabulary/places';

function hasAwardWord(text: string): boolean {
  return splitWords(text).some((word) => hasMainAward(parseOutcomeWords(word) ?? []));
}

/** Where spaces separate the items, a name of several words can also be two names: 青葉大学附属 若松. */
function assignItemCells(tokens: Token[], state: SheetState): RowCells | null {
  const row = assignCellsByContent(tokens, state.columns);
  const isJoinedName = row?.cells.length === 1 && tokens.slice(1).some((token) => token.startsCell);
  return isJoinedName ? { ...row, warnings: ['GUESSED_COLUMNS'] } : row;
}

/** A list can name its bands by their numbers alone: 代表 3番、7番. */
function assignListCells(tokens: Token[], state: SheetState): (RowCells | null)[] {
  if (!tokens.every((token) => token.kind === 'number')) return [assignItemCells(tokens, state)];
  return tokens.map(({ text }) => ({ cells: [{ role: 'order', text }], warnings: [] }));
}

function readRows(state: SheetState, line: Line, text: string): ErrorCode | null {
  const isList = state.outcomeHeading !== null || NAME_LIST_PATTERN.test(text);
  const rows =
    !isList || hasAwardWord(text)
      ? splitRows(text).map((tokens) => assignCellsByContent(tokens, state.columns))
      : splitListItems(text).flatMap((tokens) => assignListCells(tokens, state));
  return addRows(state, line, rows);
}

function readLabelledText(state: SheetState, line: Line, { bullet, label, rest }: LabelledText): ErrorCode | null {
  const words = parseOutcomeHeading(label);
  if (words === null) {
    state.prefecture = parsePrefecture(label);
    if (state.prefecture === null) applyHeading(state, parseHeading(label) ?? { division: label }, label);
    // A division and its class can precede a list, but a run of three or more is a menu of links.
    const startsWithDivisions = splitWords(rest).slice(0, 2).filter(isDivision).length === 2;
    return startsWithDivisions ? 'UNREADABLE_LINE' : readSegment(state, line, rest);
  }
  if (BLANK_CELL_PATTERN.test(compactText(rest))) return null;
  const isScopeUncertain = !LIST_PUNCTUATION_PATTERN.test(line.text) && splitListItems(rest).length === 1;
  // In ◎金賞 青葉、若松, a mark that the legend defines can be a bullet or apply to every name.
  if (hasMainAward(words) && state.legend.has(normalizeMark(bullet))) words.push({ kind: 'unknownMark', text: bullet });
  applyOutcomeHeading(state, { line, words, isScopeUncertain });
  return readRows(state, line, rest);
}

/** Under an award, one word can be a band's name even if it reads like a break or a sentence: 昼休みの会, おとのわ。 */
export function canBeListedName({ outcomeHeading }: SheetState, text: string): boolean {
  return outcomeHeading?.isScopeUncertain === false && SINGLE_WORD_PATTERN.test(text) && !PARTICLE_PATTERN.test(text);
}

function addNote(state: SheetState, line: Line, text: string): void {
  const match = OUTCOME_SENTENCE_PATTERN.exec(compactText(text));
  const words = match && parseOutcomeHeading(match[1] ?? '代表');
  if (words !== null) applyOutcomeHeading(state, { line, words, spansDivisions: true });
  // The names under 審査員 are not in the list above it.
  if (CREDIT_PATTERN.test(compactText(text))) state.outcomeHeading = null;
  state.notes.push({ lineNumber: line.lineNumber, text });
}

/** Applies a heading that ends with the outcome of all the names below: 青葉県大会 金賞受賞団体. Returns false for other text. */
function applyTitleWithOutcome(state: SheetState, line: Line, text: string): boolean {
  const [, headingText = '', outcomeText = ''] = HEADING_WITH_OUTCOME_PATTERN.exec(text) ?? [];
  const words = parseOutcomeHeading(outcomeText);
  const heading = words && parseHeading(headingText);
  if (words === null || heading === null) return false;
  applyHeading(state, heading, headingText);
  applyOutcomeHeading(state, { line, words, spansDivisions: heading.division === undefined });
  return true;
}

/** Reads a line, or one part of a paragraph, that is not a table row: a heading, a list, a note or a row. */
export function readSegment(state: SheetState, line: Line, text: string): ErrorCode | null {
  if (isFiller(text) || findVocabularyRole(text) === 'groupName') return null;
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

  if (applyTitleWithOutcome(state, line, text)) return null;

  const hasAward = hasAwardWord(text);
  const heading = hasAward ? null : parseHeading(text);
  if (heading !== null) {
    if (state.outcomeHeading !== null && isNameLikeHeading(text, heading)) return 'UNREADABLE_LINE';
    applyHeading(state, heading, text);
    return null;
  }

  const labelledText = splitLeadingLabel(text);
  // In ○金賞 青葉中学校, a mark that the legend defines belongs to the row and is not a bullet.
  const isMarkedRow = hasAward && state.legend.has(normalizeMark(text.charAt(0))) && !text.includes('、');
  const startsWithOrigin = state.hasOriginLabels && ORIGIN_PATTERN.test(firstWord);
  const isSentence = SPACED_SENTENCE_PATTERN.test(text);
  if (labelledText !== null && !isMarkedRow && !startsWithOrigin && !isSentence)
    return readLabelledText(state, line, labelledText);

  const isRow =
    hasAward ||
    parseOrder(firstWord) !== null ||
    (isGroupName(firstWord) && !PARTICLE_OR_PERIOD_PATTERN.test(firstWord));
  const isListEnd = state.outcomeHeading !== null && LIST_END_PATTERN.test(text) && !PARTICLE_PATTERN.test(text);
  const isMarkedItem = state.outcomeHeading !== null && state.legend.has(normalizeMark(text.charAt(0)));
  if (!isRow && !isListEnd && isNote(isMarkedItem ? text.slice(1) : text)) {
    if (canBeListedName(state, text)) return 'UNREADABLE_LINE';
    addNote(state, line, text);
    return null;
  }
  return readRows(state, line, text);
}
