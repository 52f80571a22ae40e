import { cleanText, collapseSpaces } from '../parser/text';

/** In points, with y growing downwards. */
export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A run of text on a PDF page. */
export interface TextBox extends Bounds {
  text: string;
}

// Distances as a share of the font size.
const MIN_LINE_OVERLAP = 0.05;
const MIN_CELL_GAP = 0.6;
const MIN_WORD_GAP = 0.2;
const MIN_WRAPPED_CELL_GAP = 0.1;
const MAX_BASELINE_OFFSET = 0.3;

const NON_LATIN_LINE_BREAK_PATTERN = /(?<![A-Za-z,.])\n|\n(?![A-Za-z])/g;

export function getFontSize(box: TextBox): number {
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

export function groupIntoLines(boxes: TextBox[]): TextBox[][] {
  return groupBoxes(boxes, 'top', 'bottom', -MIN_LINE_OVERLAP);
}

/** False if both are wrapped or they start on different lines, since the gap between them is then no space in one text. */
function continuesCell(leftBoxes: TextBox[], rightBoxes: TextBox[]): boolean {
  const [leftLines, rightLines] = [groupIntoLines(leftBoxes), groupIntoLines(rightBoxes)];
  const [leftBox, rightBox] = [leftLines[0]?.[0], rightLines[0]?.[0]];
  if (leftBox === undefined || rightBox === undefined || (leftLines.length > 1 && rightLines.length > 1)) return false;
  return Math.abs(leftBox.bottom - rightBox.bottom) <= MAX_BASELINE_OFFSET * getFontSize(rightBox);
}

function splitWrappedCells(boxes: TextBox[]): TextBox[][] {
  const cells: TextBox[][] = [];
  for (const partBoxes of groupBoxes(boxes, 'left', 'right', MIN_WRAPPED_CELL_GAP)) {
    const cell = cells.at(-1);
    if (cell !== undefined && continuesCell(cell, partBoxes)) cell.push(...partBoxes);
    else cells.push(partBoxes);
  }
  return cells;
}

export function groupIntoCells(boxes: TextBox[]): TextBox[][] {
  return groupBoxes(boxes, 'left', 'right', MIN_CELL_GAP).flatMap(splitWrappedCells);
}

export function listLineTexts(boxes: TextBox[]): string[] {
  return groupIntoLines(boxes).map((lineBoxes) =>
    groupBoxes(lineBoxes, 'left', 'right', MIN_WORD_GAP)
      .map((wordBoxes) => wordBoxes.map((box) => cleanText(box.text)).join(''))
      .join(' '),
  );
}

/** Joins the lines of a wrapped cell. Only Latin words need a space at the break. */
export function formatCell(boxes: TextBox[]): string {
  const text = listLineTexts(boxes).join('\n');
  return collapseSpaces(text.replace(NON_LATIN_LINE_BREAK_PATTERN, ''));
}

/** Latin letters and spaces are about half as wide as kanji. */
function estimateWidth(text: string): number {
  return text.length - (text.match(/[ -~]/g)?.length ?? 0) / 2;
}

/** PDF.js joins the texts of adjacent cells with a space. Splits such a box at the space nearest to the border at `x`. */
export function splitBox(box: TextBox, x: number): TextBox[] {
  const fontSize = getFontSize(box);
  if (x < box.left + fontSize / 3 || x > box.right - fontSize / 3) return [box];
  const scale = (box.right - box.left) / estimateWidth(box.text);
  const getDistance = (index: number): number =>
    Math.abs(box.left + estimateWidth(box.text.slice(0, index)) * scale - x);
  const [spaceIndex] = [...box.text.matchAll(/\s/g)]
    .map((match) => match.index)
    .sort((left, right) => getDistance(left) - getDistance(right));
  if (spaceIndex === undefined) return [box];
  return [
    { ...box, text: box.text.slice(0, spaceIndex), right: x },
    { ...box, text: box.text.slice(spaceIndex + 1), left: x },
  ];
}
