import { isFiller } from './fillers';
import { parseHeader } from './header';
import { parseHeading } from './heading';
import { isNote } from './notes';
import { parseOutcomeHeading, parseOutcomeWords } from './outcome';
import { removeDivisionLabel, splitLeadingLabel } from './paragraphs';
import { isPersonName } from './person-names';
import { splitPieceCell } from './piece-cells';
import { hasOpenBracket, splitWords } from './text';
import { findLeadingOrder } from './tokens';
import type { Line } from './types';
import { isGroupName, parseOrder } from './values';
import {
  BRACKETED_AWARD_START_PATTERN,
  CONTINUATION_START_PATTERN,
  DECORATED_HEADING_PATTERN,
  ITEM_END_PATTERN,
  SPACE_OR_BULLET_PATTERN,
} from './vocabulary/lists';
import { INLINE_LABELS, SCHOOL_SUFFIX_PATTERN } from './vocabulary/names';
import { LEADING_MEDAL_PATTERN } from './vocabulary/outcomes';
import { LEADING_ROMAN_NUMERAL_PATTERN } from './vocabulary/pieces';
import { ORIGIN_PATTERN, PREFECTURE_SUFFIX_PATTERN } from './vocabulary/places';

export function isOutcome(text: string): boolean {
  return parseOutcomeWords(text) !== null;
}

/** True if `text` starts with a label such as 自由曲：. */
export function isLabelled(text: string): boolean {
  return INLINE_LABELS.some(([, pattern]) => pattern.test(text));
}

/** True for a line that cannot be the continuation of a row. */
export function isStructural(line: Line): boolean {
  return (
    isFiller(line.text) ||
    isNote(line.text) ||
    (parseHeader(line) ?? parseHeading(line.text) ?? parseOutcomeHeading(line.text)) !== null
  );
}

/** True if awards stand above their rows. An award alone on a line then never belongs to the row before it. */
export function hasOutcomeHeadings(lines: Line[]): boolean {
  const firstRowIndex = lines.findIndex((line) => splitWords(line.text).some(isGroupName) && !isStructural(line));
  return lines
    .slice(0, Math.max(0, firstRowIndex))
    .some(
      (line, index) =>
        parseOutcomeHeading(removeDivisionLabel(line.text)) !== null &&
        parseOrder(lines[index - 1]?.text ?? '') === null,
    );
}

/** `rowLines` start with a number alone on its line: the table was copied with one cell per line. */
export function continuesCellList(rowLines: Line[], line: Line, nextLine: Line | undefined): boolean {
  const hasName = rowLines.some(({ text }) => isGroupName(text));
  const isBeforeName = nextLine !== undefined && isGroupName(nextLine.text);
  const order = parseOrder(line.text);
  // A number directly after the name, and before no other name, is the required piece.
  if (order !== null) return isGroupName(rowLines.at(-1)?.text ?? '') && !isBeforeName && order <= 5;
  if (isOutcome(line.text)) return !hasName || !isBeforeName;
  return hasName
    ? !isStructural(line) || PREFECTURE_SUFFIX_PATTERN.test(line.text)
    : parseHeading(line.text)?.division === undefined && parseHeader(line) === null;
}

export function continuesRow(rowLines: Line[], line: Line, nextLine: Line | undefined): boolean {
  const words = rowLines.flatMap(({ text }) => splitWords(text)).filter((word) => !ORIGIN_PATTERN.test(word));
  const order = findLeadingOrder(rowLines[0]?.text ?? '');
  const nextOrder = findLeadingOrder(nextLine?.text ?? '');
  if (isOutcome(line.text) && !DECORATED_HEADING_PATTERN.test(line.text)) {
    if (!words.some(isOutcome)) return order !== null || words.some(isGroupName);
    if (order === null) return rowLines.length > 1;
    return nextLine === undefined || (nextOrder ?? 0) > order;
  }
  const isNextRow = (findLeadingOrder(line.text) ?? 0) > (order ?? 0) && parseOrder(line.text) === null;
  const hasName = splitWords(line.text).some(isGroupName);
  if (isNextRow || (hasName && findLeadingOrder(line.text) !== null) || isStructural(line)) return false;
  if (order === null) return isLabelled(line.text) && words.some(isGroupName);
  if (isLabelled(line.text) || (LEADING_ROMAN_NUMERAL_PATTERN.test(line.text) && !hasName)) return true;
  const isAnotherName = words.some((word) => SCHOOL_SUFFIX_PATTERN.test(word)) && hasName;
  if (isAnotherName) return false;
  if (isPersonName(splitPieceCell(line.text).composer ?? '')) return true;
  if (!words.some(isOutcome)) return splitLeadingLabel(line.text) === null || LEADING_MEDAL_PATTERN.test(line.text);
  // A row that ends with its award is complete.
  return (
    !isOutcome(words.at(-1) ?? '') && !splitWords(line.text).some(isOutcome) && splitLeadingLabel(line.text) === null
  );
}

/** A newspaper column breaks its lines anywhere, even inside a name. */
export function continuesParagraph(paragraphLines: Line[], line: Line): boolean {
  const text = paragraphLines.map((paragraphLine) => paragraphLine.text).join('');
  if (!text.includes('、') || /[、。]$/.test(text) || (findLeadingOrder(text) ?? findLeadingOrder(line.text)) !== null)
    return false;
  if (hasOpenBracket(text)) return true;
  if (CONTINUATION_START_PATTERN.test(line.text))
    return !isNote(line.text) && !BRACKETED_AWARD_START_PATTERN.test(line.text);
  const endsWithItem = ITEM_END_PATTERN.test(text);
  const startsWithLabel =
    (splitLeadingLabel(line.text) ?? parseOutcomeHeading(line.text) ?? parseHeading(line.text)) !== null;
  return !endsWithItem && !startsWithLabel && !SPACE_OR_BULLET_PATTERN.test(line.text) && !isFiller(line.text);
}
