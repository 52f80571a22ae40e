import { CELL_GAP, cleanText, collapseSpaces } from '../parser/text';
import { parseOrder } from '../parser/values';

/** A run of text and its bounds, with y growing downwards. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

// Distances as a share of the font size.
const MIN_ROW_OVERLAP = 0.05;
const MAX_WRAPPED_LINE_GAP = 0.7;
const MIN_CELL_PADDING = 0.15;
const MIN_CELL_GAP = 0.6;
const MIN_WORD_GAP = 0.2;

function getFontSize(box: TextBox): number {
  return box.bottom - box.top;
}

/** Groups boxes whose extents along one axis overlap, or are at most `maxGap` font sizes apart. */
function groupBoxes(boxes: TextBox[], start: 'top' | 'left', end: 'bottom' | 'right', maxGap: number): TextBox[][] {
  const groups: TextBox[][] = [];
  let groupEnd = -Infinity;
  for (const box of [...boxes].sort((left, right) => left[start] - right[start])) {
    if (box[start] - groupEnd > maxGap * getFontSize(box)) groups.push([]);
    groups.at(-1)?.push(box);
    groupEnd = Math.max(groupEnd, box[end]);
  }
  return groups;
}

function groupRows(boxes: TextBox[]): TextBox[][] {
  return groupBoxes(boxes, 'top', 'bottom', -MIN_ROW_OVERLAP);
}

/** Joins the lines of a wrapped cell. Only Latin words need a space at the break. */
function formatCell(boxes: TextBox[]): string {
  const lineTexts = groupRows(boxes).map((lineBoxes) =>
    groupBoxes(lineBoxes, 'left', 'right', MIN_WORD_GAP)
      .map((wordBoxes) => wordBoxes.map((box) => cleanText(box.text)).join(''))
      .join(' '),
  );
  return collapseSpaces(lineTexts.join('\n').replace(/(?<![A-Za-z,.])\n|\n(?![A-Za-z])/g, ''));
}

/** The letters of a justified cell are as far apart as cells are, so single letters are joined by one space. */
function formatRow(boxes: TextBox[]): string {
  return groupBoxes(boxes, 'left', 'right', MIN_CELL_GAP)
    .map(formatCell)
    .join(CELL_GAP)
    .replace(/(?<=(?:^| )[\p{Lo}\p{Lm}]) (?= [\p{Lo}\p{Lm}](?: |$))/gu, '');
}

function isNumbered(row: TextBox[]): boolean {
  return parseOrder(formatRow(row).split(CELL_GAP)[0] ?? '') !== null;
}

/** Returns the vertical distance between two rows in font sizes. */
function measureGap(upperRow: TextBox[] | undefined, [topBox]: TextBox[]): number {
  if (upperRow === undefined || topBox === undefined) return Infinity;
  return (topBox.top - Math.max(...upperRow.map((box) => box.bottom))) / getFontSize(topBox);
}

/** In top-aligned cells, a wrapped line is closer to its row than the numbered rows are to one another. */
function joinWrappedRows(rows: TextBox[][]): TextBox[][] {
  const rowGaps = rows.flatMap((row, index) => (isNumbered(row) ? measureGap(rows[index - 1], row) : []));
  const maxGap = Math.min(MAX_WRAPPED_LINE_GAP, Math.min(...rowGaps) - MIN_CELL_PADDING);

  const joinedRows: TextBox[][] = [];
  for (const row of rows) {
    const upperRow = joinedRows.at(-1);
    if (upperRow && measureGap(upperRow, row) < maxGap && isNumbered(upperRow)) upperRow.push(...row);
    else joinedRows.push([...row]);
  }
  return joinedRows;
}

/** Rebuilds a page's rows from positions, whatever the drawing order. A wrapped cell stays in its row. */
export function layOutPage(boxes: TextBox[]): string {
  return joinWrappedRows(groupRows(boxes)).map(formatRow).join('\n');
}
