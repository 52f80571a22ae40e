import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetLine } from '@wind-band/contract/result-import';
import { findDate, findYear, type DateContext } from './dates';
import type { Heading } from './heading';
import { hasConflictingMedals, hasMainAward } from './outcome';
import { compactText } from './text';
import type { Column, Entry, Legend, Line, OutcomeWord } from './types';
import { CLASS_ONLY_PATTERN, LEADING_GROUP_TYPE_PATTERN } from './vocabulary/headings';

/** An outcome that applies to the names after it. */
interface OutcomeHeading {
  line: Line;
  words: OutcomeWord[];
  /** True if applying it to later rows is a guess: it was printed like one row's award, or an unread line follows it. */
  isScopeUncertain: boolean;
  /** True if division headings stand under it, as in a closing list of the advancing bands. */
  spansDivisions: boolean;
  entryCount: number;
}

/** What the lines read so far say about the next row. */
export interface SheetState extends DateContext {
  legend: Legend;
  /** The columns of the lines that no header applies to. */
  inferredColumns: Map<Line, Column[]>;
  /** True if lines start with different words such as 関西代表, which then say where the bands come from. */
  hasOriginLabels: boolean;
  /** The prefecture that a label earlier on the current line names. */
  prefecture: Prefecture | null;
  titles: string[];
  venue: string | null;
  organizer: string | null;
  date: string | null;
  parentDivision: string | null;
  division: string | null;
  blockLabel: string | null;
  columns: Column[] | null;
  outcomeHeading: OutcomeHeading | null;
  outcomeHeadings: OutcomeHeading[];
  notes: SheetLine[];
  entries: Entry[];
}

export function createSheetState(
  sheet: Pick<SheetState, 'legend' | 'inferredColumns' | 'hasOriginLabels' | 'today'>,
): SheetState {
  return {
    ...sheet,
    schoolYear: null,
    prefecture: null,
    titles: [],
    venue: null,
    organizer: null,
    date: null,
    parentDivision: null,
    division: null,
    blockLabel: null,
    columns: null,
    outcomeHeading: null,
    outcomeHeadings: [],
    notes: [],
    entries: [],
  };
}

/** A class (A組) directly under a group type (中学校の部) belongs to it, and so do the classes that follow. */
function qualifyDivision(state: SheetState, division: string): string {
  const isClassOnly = (text: string): boolean => CLASS_ONLY_PATTERN.test(compactText(text));
  const isUnused = state.division !== state.entries.at(-1)?.division;
  if (!isClassOnly(division)) state.parentDivision = null;
  else if (isUnused && state.division !== null && !isClassOnly(state.division)) state.parentDivision ??= state.division;
  return state.parentDivision === null ? division : `${state.parentDivision} ${division}`;
}

function applyDivision(state: SheetState, printedDivision: string): void {
  // 同B編成 repeats the group type of the division before it.
  const groupType = LEADING_GROUP_TYPE_PATTERN.exec(state.division ?? '')?.[0] ?? '';
  const division = qualifyDivision(state, printedDivision.replace(/^同/, groupType));
  const isBlockUsed = state.entries.at(-1)?.blockLabel === state.blockLabel;
  if (division !== state.division && isBlockUsed) state.blockLabel = null;
  state.division = division;
}

export function applyHeading(state: SheetState, heading: Heading, text: string): void {
  const { outcomeHeading, date: previousDate } = state;
  if (heading.title !== undefined && state.entries.length === 0) state.titles.push(heading.title);
  if (heading.dateText === undefined || text.includes('年度')) state.schoolYear = findYear(text) ?? state.schoolYear;
  if (heading.dateText !== undefined) state.date = findDate(heading.dateText, state) ?? state.date;
  // The names under another date can be that day's program.
  if (outcomeHeading?.entryCount && state.date !== previousDate) outcomeHeading.isScopeUncertain = true;
  if (heading.division !== undefined) {
    applyDivision(state, heading.division);
    if (outcomeHeading?.entryCount === 0 && !hasMainAward(outcomeHeading.words)) outcomeHeading.spansDivisions = true;
    if (!outcomeHeading?.spansDivisions) state.outcomeHeading = null;
  }
  state.blockLabel = heading.blockLabel ?? state.blockLabel;
  state.venue ??= heading.venue ?? null;
  state.organizer ??= heading.organizer ?? null;
}

export function applyOutcomeHeading(
  state: SheetState,
  heading: Pick<OutcomeHeading, 'line' | 'words'> & Partial<OutcomeHeading>,
): void {
  state.outcomeHeading = { isScopeUncertain: false, spansDivisions: false, entryCount: 0, ...heading };
  state.outcomeHeadings.push(state.outcomeHeading);
}

export function applyHeader(state: SheetState, columns: Column[]): void {
  state.columns = columns;
  const hasOwnOutcomes = columns.some(({ role }) => role === 'outcome');
  if (hasOwnOutcomes && state.outcomeHeading?.entryCount !== 0) state.outcomeHeading = null;
}

function inheritOutcome(state: SheetState, entry: Entry): Entry {
  const heading = state.outcomeHeading;
  if (heading === null) return entry;
  const isOnHeadingLine = heading.line.lineNumber === entry.lineNumber;
  // Another medal inside the list is probably the label of the next list.
  if (hasConflictingMedals([...heading.words, ...entry.outcomeWords])) heading.isScopeUncertain = true;
  const repeatsHeading = heading.words.every(({ kind }) => entry.outcomeWords.some((word) => word.kind === kind));
  if (!isOnHeadingLine && hasMainAward(entry.outcomeWords)) {
    if (repeatsHeading) heading.entryCount += 1;
    if (heading.isScopeUncertain || !hasMainAward(heading.words)) state.outcomeHeading = null;
    return entry;
  }

  heading.entryCount += 1;
  return {
    ...entry,
    outcomeWords: [...heading.words, ...entry.outcomeWords],
    warnings: heading.isScopeUncertain && !isOnHeadingLine ? [...entry.warnings, 'INHERITED_AWARD'] : entry.warnings,
    isReference: !hasMainAward([...heading.words, ...entry.outcomeWords]),
  };
}

/** Adds a row under the current headings. Its own division, block and date also apply to the rows below it. */
export function addEntry(state: SheetState, entry: Entry): void {
  if (entry.division !== null) applyDivision(state, entry.division);
  state.blockLabel = entry.blockLabel ?? state.blockLabel;
  state.date = entry.date ?? state.date;
  const { division, blockLabel, date } = state;
  const prefecture = entry.prefecture ?? state.prefecture;
  state.entries.push(inheritOutcome(state, { ...entry, division, blockLabel, date, prefecture }));
}
