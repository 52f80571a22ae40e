import { CELL_GAP } from '../parser/text';
import { findLeadingOrder } from '../parser/tokens';
import { formatCell, getFontSize, groupIntoCells, groupIntoLines, type TextBox } from './text-boxes';

// Distances as a share of the font size.
const MAX_WRAPPED_LINE_GAP = 0.7;
const MIN_CELL_PADDING = 0.15;

const EXTRA_SPACE_BETWEEN_LETTERS_PATTERN = /(?<=(?:^| )[\p{Lo}\p{Lm}]) (?= [\p{Lo}\p{Lm}](?: |$))/gu;

/** The letters of a justified cell are as far apart as cells are, so single letters are joined by one space. */
export function formatUnborderedRow(boxes: TextBox[]): string {
  return groupIntoCells(boxes).map(formatCell).join(CELL_GAP).replace(EXTRA_SPACE_BETWEEN_LETTERS_PATTERN, '');
}

function isNumbered(row: TextBox[]): boolean {
  return findLeadingOrder(formatUnborderedRow(row)) !== null;
}

/** Returns the vertical distance between two rows in font sizes. */
function measureGap(upperRow: TextBox[] | undefined, [topBox]: TextBox[]): number {
  if (upperRow === undefined || topBox === undefined) return Infinity;
  return (topBox.top - Math.max(...upperRow.map((box) => box.bottom))) / getFontSize(topBox);
}

/** Joins the lines between two horizontal borders if exactly one of them is numbered. */
function joinLinesBetweenBorders(lines: TextBox[][], borderTops: number[]): TextBox[][] {
  const linesByBorderCount = new Map<number, TextBox[][]>();
  for (const line of lines) {
    const borderCount = borderTops.filter((top) => top < (line[0]?.bottom ?? 0)).length;
    linesByBorderCount.set(borderCount, [...(linesByBorderCount.get(borderCount) ?? []), line]);
  }
  return [...linesByBorderCount].flatMap(([borderCount, bandLines]) => {
    const isEnclosed = borderCount > 0 && borderCount < borderTops.length;
    return isEnclosed && bandLines.filter(isNumbered).length === 1 ? [bandLines.flat()] : bandLines;
  });
}

/** Finds rows that have no grid. A wrapped line is closer to its row than the numbered rows are to one another. */
export function groupUnborderedRows(boxes: TextBox[], borderTops: number[]): TextBox[][] {
  const lines = joinLinesBetweenBorders(groupIntoLines(boxes), borderTops);
  const rowGaps = lines.flatMap((line, index) => (isNumbered(line) ? measureGap(lines[index - 1], line) : []));
  const maxGap = Math.min(MAX_WRAPPED_LINE_GAP, Math.min(...rowGaps) - MIN_CELL_PADDING);

  const rows: TextBox[][] = [];
  for (const line of lines) {
    const upperRow = rows.at(-1);
    if (upperRow && measureGap(upperRow, line) < maxGap && isNumbered(upperRow)) upperRow.push(...line);
    else rows.push([...line]);
  }
  return rows;
}
