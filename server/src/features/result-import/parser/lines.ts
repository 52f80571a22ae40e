import type { SheetLine } from '@wind-band/contract/result-import';
import { CsvError, parse } from 'csv-parse/sync';
import { findColumnRole, parseHeader } from './header';
import { parseOutcomeWords } from './outcome';
import { CELL_GAP, cleanText, collapseSpaces } from './text';
import type { Line } from './types';
import { parseOrder } from './values';
import { SPACED_AWARD_SUFFIX_PATTERN } from './vocabulary/outcomes';

/** In order of preference. */
const DELIMITERS = ['\t', ',', ';', '|', '，', '｜', '│', '／'];
const SAMPLE_LINE_COUNT = 100;

function isTableRow(cells: string[]): boolean {
  const texts = cells.map((cell) => cell.replaceAll('"', '').trim()).filter((text) => text !== '');
  const isTypical = (text: string): boolean =>
    (parseOrder(text) ?? parseOutcomeWords(text) ?? findColumnRole(text)) !== null;
  return texts.length > 1 && texts.some(isTypical);
}

/** Returns the delimiter that gives the most table rows, or null if it gives no header and spaces give twice as many. */
function detectDelimiter(lineTexts: string[]): string | null {
  const sample = lineTexts.filter((text) => /\p{L}/u.test(text)).slice(0, SAMPLE_LINE_COUNT);
  const countRows = (delimiter: string | RegExp): number =>
    sample.filter((text) => isTableRow(text.split(delimiter))).length;
  const rowCounts = DELIMITERS.map(countRows);
  const maxRowCount = Math.max(...rowCounts);
  const delimiter = DELIMITERS[rowCounts.indexOf(maxRowCount)];
  if (delimiter === undefined || maxRowCount === 0) return null;
  const hasHeader = sample.some((text) => parseHeader({ text, cells: text.split(delimiter) }) !== null);
  return hasHeader || maxRowCount * 2 > countRows(/[ \u3000]+/) ? delimiter : null;
}

/** Text copied from a web page is not quoted, so an unpaired quote in it is a plain character. */
function splitRecords(text: string, delimiter: string): string[][] {
  const options = { delimiter, record_delimiter: '\n', relax_column_count: true, relax_quotes: true };
  const containsRows = (cell: string): boolean => cell.includes('\n') && isTableRow(cell.split(delimiter));
  try {
    const records = parse(text, { ...options, ltrim: delimiter !== '\t' });
    if (!records.flat().some(containsRows)) return records;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  return text.split('\n').map((lineText) => lineText.split(delimiter));
}

function buildLine(printedCells: string[], lineNumber: number, sourceLines: SheetLine[]): Line {
  const record = printedCells.map((cell) => cell.replace(SPACED_AWARD_SUFFIX_PATTERN, '賞'));
  const cells = record.map(collapseSpaces);
  const filledCells = cells.filter((cell) => cell !== '');
  const isDelimited = filledCells.length > 1;
  return {
    lineNumber,
    sourceLines: sourceLines.filter((line) => line.text !== ''),
    text: isDelimited
      ? filledCells.join(CELL_GAP)
      : record
          .join('')
          .replace(/[\t\n]/g, CELL_GAP)
          .trim(),
    cells: isDelimited ? cells : null,
    firstCellIndex: Math.max(
      0,
      cells.findIndex((cell) => cell !== ''),
    ),
    isJoined: false,
  };
}

/** Splits a sheet into its non-blank lines, and those into cells if the sheet has a delimiter. */
export function splitLines(sheetText: string): Line[] {
  const text = cleanText(sheetText);
  const lineTexts = text.split('\n');
  const sourceLines = lineTexts.map((lineText, index) => ({ lineNumber: index + 1, text: lineText.trim() }));
  const delimiter = detectDelimiter(lineTexts);
  const records =
    delimiter === null ? lineTexts.map((lineText) => lineText.split('\t')) : splitRecords(text, delimiter);

  const lines: Line[] = [];
  let lineIndex = 0;
  for (const record of records) {
    const lineCount = record.join('').split('\n').length;
    lines.push(buildLine(record, lineIndex + 1, sourceLines.slice(lineIndex, lineIndex + lineCount)));
    lineIndex += lineCount;
  }
  return lines.filter((line) => line.sourceLines.length > 0);
}
