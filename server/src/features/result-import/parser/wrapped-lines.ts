import {
  continuesCellList,
  continuesParagraph,
  continuesRow,
  hasOutcomeHeadings,
  isLabelled,
  isStructural,
} from './continuations';
import { findColumnRole, parseHeader } from './header';
import { CELL_GAP, hasOpenBracket, splitWords } from './text';
import { findLeadingOrder } from './tokens';
import type { Line } from './types';
import { parseOrder } from './values';
import { ANY_NAME_SUFFIX_PATTERN, FULL_NAME_SUFFIX_PATTERN } from './vocabulary/names';
import { PREFECTURE_SUFFIX_PATTERN } from './vocabulary/places';

const MAX_LINES_PER_ROW = 12;
const MAX_LINES_PER_PARAGRAPH = 100;
/** A paragraph wraps only at a line that has this share of the longest line's length. */
const MIN_WRAPPED_LINE_RATIO = 0.6;

/** True if the line break between `text` and `nextText` falls inside brackets, a school's name or 重奏. */
function isBrokenWord(text: string, nextText: string): boolean {
  const hasCompleteName = splitWords(text).some((word) => FULL_NAME_SUFFIX_PATTERN.test(word));
  const completesName =
    !hasCompleteName && ANY_NAME_SUFFIX_PATTERN.test(text.slice(-1) + (splitWords(nextText)[0] ?? ''));
  return (
    hasOpenBracket(text) ||
    (completesName && /\p{L}$/u.test(text) && !PREFECTURE_SUFFIX_PATTERN.test(text)) ||
    /^[ァィゥェォャュョッーン・]|^(?:.?重)?奏/.test(nextText)
  );
}

function joinLines(firstLine: Line, lines: Line[], separator: string): Line {
  if (lines.length === 1) return firstLine;
  const text = lines
    .map((line) => line.text)
    .reduce(
      (joinedText, nextText) =>
        joinedText + (separator === ' ' && isBrokenWord(joinedText, nextText) ? '' : separator) + nextText,
    );
  const isCellList = separator === CELL_GAP;
  const sourceLines = lines.flatMap((line) => line.sourceLines);
  return { ...firstLine, sourceLines, text, cells: null, isJoined: !isCellList };
}

/** Returns the lines from `startIndex` on for as long as `isContinuation` holds. */
function takeLines(
  lines: Line[],
  startIndex: number,
  maxLineCount: number,
  isContinuation: (takenLines: Line[], line: Line, nextLine: Line | undefined) => boolean,
): Line[] {
  const takenLines = lines.slice(startIndex, startIndex + 1);
  for (const line of lines.slice(startIndex + 1, startIndex + maxLineCount)) {
    if (line.cells !== null || !isContinuation(takenLines, line, lines[startIndex + takenLines.length + 1])) break;
    takenLines.push(line);
  }
  return takenLines;
}

/** Joins a header that was copied with one title per line. */
function joinHeaderLines(lines: Line[]): Line[] {
  const isTitle = (line: Line): boolean => line.cells === null && findColumnRole(line.text) !== null;
  const joinedLines: Line[] = [];
  let endIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < endIndex) continue;
    const titleLines = isTitle(line) ? takeLines(lines, index, MAX_LINES_PER_ROW, (_, next) => isTitle(next)) : [line];
    const header = joinLines(line, titleLines, CELL_GAP);
    const isHeader = titleLines.length > 1 && parseHeader(header) !== null;
    joinedLines.push(isHeader ? header : line);
    endIndex = index + (isHeader ? titleLines.length : 1);
  }
  return joinedLines;
}

/** Joins the undelimited lines that together hold one header, one row or one paragraph. */
export function joinWrappedLines(sheetLines: Line[]): Line[] {
  const lines = joinHeaderLines(sheetLines);
  const canRowsWrap = !hasOutcomeHeadings(lines);
  const maxLineLength = lines.reduce((length, line) => Math.max(length, line.text.length), 0);

  function findWrappedLines(line: Line, index: number): [lines: Line[], separator: string] {
    const isAboveLabel = isLabelled(lines[index + 1]?.text ?? '');
    if ((line.cells !== null && !isAboveLabel) || line.text === '') return [[line], ''];
    if (parseOrder(line.text) !== null && findLeadingOrder(lines[index + 1]?.text ?? '') === null) {
      return [takeLines(lines, index, MAX_LINES_PER_ROW, continuesCellList), CELL_GAP];
    }
    const isFullLine = line.text.length >= maxLineLength * MIN_WRAPPED_LINE_RATIO;
    const paragraphLines = isFullLine ? takeLines(lines, index, MAX_LINES_PER_PARAGRAPH, continuesParagraph) : [line];
    if (paragraphLines.length > 1 || !canRowsWrap || isStructural(line)) return [paragraphLines, ''];
    return [takeLines(lines, index, MAX_LINES_PER_ROW, continuesRow), ' '];
  }

  const joinedLines: Line[] = [];
  let endIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (index < endIndex) continue;
    const [wrappedLines, separator] = findWrappedLines(line, index);
    joinedLines.push(joinLines(line, wrappedLines, separator));
    endIndex = index + wrappedLines.length;
  }
  return joinedLines;
}
