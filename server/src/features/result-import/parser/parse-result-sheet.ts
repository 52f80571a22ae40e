import {
  MAX_SHEET_LINE_LENGTH,
  MAX_SHEET_ROW_COUNT,
  type SheetLine,
  type SheetLineError,
} from '@wind-band/contract/result-import';
import { joinBrokenCells } from './broken-cells';
import { inferColumns } from './column-inference';
import { joinLabelledRecords } from './labelled-records';
import { extractLegend } from './legend';
import { splitLines } from './lines';
import { listUnappliedNotes } from './notes';
import { hasOriginLabels } from './origins';
import { splitPrefecturePrefixes } from './prefecture-prefixes';
import { readLine } from './read-line';
import { resolveReferences } from './references';
import { fillDittoBrackets, fillDittoCells } from './repeated-cells';
import { finishRows } from './row-checks';
import { createSheetState } from './sheet-state';
import { stackSideBySideTables } from './side-by-side';
import { joinTwoLineHeaders } from './two-line-headers';
import type { Line, ParsedRow } from './types';
import { joinWrappedLines } from './wrapped-lines';

/** Together these bring each header, row and paragraph onto one line. */
const ROW_ASSEMBLY_STEPS = [
  joinBrokenCells,
  joinTwoLineHeaders,
  joinLabelledRecords,
  stackSideBySideTables,
  joinWrappedLines,
];

export interface ParsedSheet {
  title: string | null;
  /** The last date that the sheet prints. */
  date: string | null;
  /** The year that a heading names. */
  schoolYear: number | null;
  venue: string | null;
  organizer: string | null;
  rows: ParsedRow[];
  errors: SheetLineError[];
  otherLines: SheetLine[];
}

function listErrors(line: Line, code: SheetLineError['code']): SheetLineError[] {
  return line.sourceLines.map((sourceLine) => ({ ...sourceLine, code }));
}

function listOtherLines(lines: Line[], reportedLines: { lineNumber: number }[]): SheetLine[] {
  const reportedLineNumbers = new Set(reportedLines.map((line) => line.lineNumber));
  const sourceLines = new Set(lines.flatMap((line) => line.sourceLines));
  return [...sourceLines].filter((line) => !reportedLineNumbers.has(line.lineNumber));
}

/**
 * Reads the rows of a result sheet or program. `today` (YYYY-MM-DD) supplies the year of a date printed without one.
 * Returns null as soon as the sheet exceeds MAX_SHEET_ROW_COUNT rows, award headings, notes or errors.
 */
export function parseResultSheet(text: string, today: string): ParsedSheet | null {
  const allLines = splitLines(text);
  const isTooLong = (line: Line): boolean => line.text.length > MAX_SHEET_LINE_LENGTH;
  const errors = allLines.filter(isTooLong).flatMap((line) => listErrors(line, 'TEXT_TOO_LONG'));

  const { legend, lines: linesWithoutLegend } = extractLegend(
    fillDittoBrackets(fillDittoCells(allLines.filter((line) => !isTooLong(line)))),
  );
  const lines = ROW_ASSEMBLY_STEPS.reduce((stepLines, step) => step(stepLines), linesWithoutLegend);

  const state = createSheetState({
    legend,
    inferredColumns: inferColumns(lines),
    hasOriginLabels: hasOriginLabels(lines),
    today,
  });
  for (const line of lines) {
    const errorCode = readLine(state, line);
    if (errorCode !== null) {
      errors.push(...listErrors(line, errorCode));
      // The unread line can be the heading of the next award.
      if (state.outcomeHeading !== null) state.outcomeHeading.isScopeUncertain = true;
    }
    if (
      Math.max(state.entries.length, state.outcomeHeadings.length, state.notes.length, errors.length) >
      MAX_SHEET_ROW_COUNT
    )
      return null;
  }

  // An award that no name followed probably belongs to a row above it.
  for (const { line, entryCount } of state.outcomeHeadings) {
    const isReported = errors.some((error) => error.lineNumber === line.lineNumber);
    if (entryCount === 0 && !isReported) errors.push(...listErrors(line, 'UNREADABLE_LINE'));
  }

  const { entries, unresolvedEntries } = resolveReferences(splitPrefecturePrefixes(state.entries));
  for (const { lineNumber, sourceText } of unresolvedEntries) {
    errors.push({ lineNumber, text: sourceText, code: 'UNRESOLVED_REFERENCE' });
  }

  const rows = finishRows(entries);
  for (const note of listUnappliedNotes(state.notes, rows)) errors.push({ ...note, code: 'UNAPPLIED_NOTE' });

  return {
    title: [...new Set(state.titles)].join(' ') || null,
    date: state.date,
    schoolYear: state.schoolYear,
    venue: state.venue,
    organizer: state.organizer,
    rows,
    errors: errors.sort((left, right) => left.lineNumber - right.lineNumber),
    otherLines: listOtherLines(lines, [...rows, ...errors]),
  };
}
