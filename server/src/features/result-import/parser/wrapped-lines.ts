import { findColumnRole, parseHeader } from './header';
import { isFiller, parseHeading } from './heading';
import { splitLeadingLabel } from './lists';
import { parseOutcomeHeading, parseOutcomeWords } from './outcome';
import { CELL_GAP, compactText, splitWords } from './text';
import { detachOrder } from './tokens';
import type { Line } from './types';
import { isGroupName, parseOrder } from './values';
import { NOTE_PATTERN } from './vocabulary/headings';

const MAX_LINES_PER_ROW = 12;
const MAX_LINES_PER_PARAGRAPH = 100;

function findLeadingOrder(line: Line | undefined): number | null {
  return parseOrder(splitWords(detachOrder(line?.text ?? ''))[0] ?? '');
}

function isOutcome(text: string): boolean {
  return parseOutcomeWords(text) !== null;
}

/** True for a line that cannot be the continuation of a row. */
function isStructural(line: Line): boolean {
  return (
    isFiller(line.text) ||
    NOTE_PATTERN.test(compactText(line.text)) ||
    (parseHeader(line) ?? parseHeading(line.text) ?? parseOutcomeHeading(line.text)) !== null
  );
}

/** True if awards stand above their rows. An award alone on a line then never belongs to the row before it. */
function hasOutcomeHeadings(lines: Line[]): boolean {
  const firstRowIndex = lines.findIndex((line) => splitWords(line.text).some(isGroupName) && !isStructural(line));
  return lines
    .slice(0, Math.max(0, firstRowIndex))
    .some(
      (line, index) => parseOutcomeHeading(line.text) !== null && parseOrder(lines[index - 1]?.text ?? '') === null,
    );
}

/** `rowLines` start with a number alone on its line: the table was copied with one cell per line. */
function continuesCellList(rowLines: Line[], line: Line, nextLine: Line | undefined): boolean {
  const hasName = rowLines.some(({ text }) => isGroupName(text));
  const isBeforeName = nextLine !== undefined && isGroupName(nextLine.text);
  const order = parseOrder(line.text);
  // A number directly after the name, and before no other name, is the required piece.
  if (order !== null) return isGroupName(rowLines.at(-1)?.text ?? '') && !isBeforeName && order <= 5;
  if (isOutcome(line.text)) return !hasName || !isBeforeName;
  return hasName
    ? !isStructural(line) || /[都道府県]$/.test(line.text)
    : parseHeading(line.text)?.division === undefined;
}

function continuesRow(rowLines: Line[], line: Line, nextLine: Line | undefined): boolean {
  const words = rowLines.flatMap(({ text }) => splitWords(text));
  const order = findLeadingOrder(rowLines[0]);
  if (isOutcome(line.text) && !/^[【◆◇■●＜<]./.test(line.text)) {
    if (!words.some(isOutcome)) return order !== null || words.some(isGroupName);
    if (order === null) return rowLines.length > 1;
    return nextLine === undefined || (findLeadingOrder(nextLine) ?? 0) > order;
  }
  if (order === null || findLeadingOrder(line) !== null || isStructural(line)) return false;
  if (/^[[【（(]?(?:課題曲|自由曲|指揮|作曲|編曲)/.test(line.text)) return true;
  const isAnotherName = words.some((word) => /(?:学校|高校)$/.test(word)) && splitWords(line.text).some(isGroupName);
  return !words.some(isOutcome) && !isAnotherName && splitLeadingLabel(line.text) === null;
}

/** A newspaper column breaks its lines anywhere, even inside a name. */
function continuesParagraph(paragraphLines: Line[], line: Line): boolean {
  const text = paragraphLines.map((paragraphLine) => paragraphLine.text).join('');
  if (
    !text.includes('、') ||
    /[、。]$/.test(text) ||
    (findLeadingOrder(paragraphLines[0]) ?? findLeadingOrder(line)) !== null
  )
    return false;
  if (/[(（][^()（）]*$/.test(text) || /^[、(（＝]/.test(line.text)) return true;
  const endsWithItem = /(?:[)）賞]|学校|高校|楽団)$/.test(text);
  const startsWithLabel =
    (splitLeadingLabel(line.text) ?? parseOutcomeHeading(line.text) ?? parseHeading(line.text)) !== null;
  return !endsWithItem && !startsWithLabel && !/\s|^[※【〈《◆◇■]/.test(line.text) && !isFiller(line.text);
}

function joinLines(firstLine: Line, lines: Line[], separator: string): Line {
  if (lines.length === 1) return firstLine;
  const texts = lines.map((line) => line.text);
  const isCellList = separator === CELL_GAP;
  const sourceLines = lines.flatMap((line) => line.sourceLines);
  return { ...firstLine, sourceLines, text: texts.join(separator), isJoined: !isCellList };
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

  function findWrappedLines(line: Line, index: number): [lines: Line[], separator: string] {
    if (line.cells !== null || line.text === '') return [[line], ''];
    if (parseOrder(line.text) !== null && findLeadingOrder(lines[index + 1]) === null) {
      return [takeLines(lines, index, MAX_LINES_PER_ROW, continuesCellList), CELL_GAP];
    }
    const paragraphLines = takeLines(lines, index, MAX_LINES_PER_PARAGRAPH, continuesParagraph);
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
