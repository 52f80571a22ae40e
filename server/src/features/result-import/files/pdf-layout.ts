import { stringify } from 'csv-stringify/sync';
import { parseOrder } from '../parser/values';
import { COMPLETE_NAME_PATTERN } from '../parser/vocabulary/names';
import { formatCell, getFontSize, listLineTexts, splitBox, type Bounds, type TextBox } from './text-boxes';
import { formatUnborderedRow, groupUnborderedRows } from './unbordered-rows';

/** Borders closer than this are one border: a double line, or the edges of two adjacent cells. */
const MIN_CELL_SIZE_PT = 4;
/** A boxed note on a framed page has this many vertical borders without being a table. */
const MAX_FRAME_EDGE_COUNT = 4;

interface Row {
  boxes: TextBox[];
  /** The x of each vertical border, in ascending order. Empty outside a bordered table. */
  columnEdges: number[];
}

/** Returns a point inside the first character, since long text can overflow its cell. */
function getAnchor(box: TextBox): { x: number; y: number } {
  return { x: box.left + getFontSize(box) / 4, y: box.bottom - getFontSize(box) / 3 };
}

function isVertical(border: Bounds): boolean {
  return border.bottom - border.top > border.right - border.left;
}

function listColumnEdges(box: TextBox, borders: Bounds[]): number[] {
  const { y } = getAnchor(box);
  return borders
    .filter((border) => border.top < y && y < border.bottom && isVertical(border))
    .map((border) => border.left)
    .sort((left, right) => left - right)
    .filter((x, index, edges) => x - (edges[index - 1] ?? -Infinity) > MIN_CELL_SIZE_PT);
}

/** Returns the y of the border above `box`. Text in the margin belongs to the row beside it. */
function findRowTop(box: TextBox, borders: Bounds[]): number {
  const edges = listColumnEdges(box, borders);
  if (edges.length < 2) return box.top;
  const anchor = getAnchor(box);
  const x = Math.min(Math.max(anchor.x, Math.min(...edges) + MIN_CELL_SIZE_PT), Math.max(...edges) - MIN_CELL_SIZE_PT);
  const bordersAbove = borders.filter(
    (border) => border.top < anchor.y && border.left <= x && x <= border.right && !isVertical(border),
  );
  return Math.max(0, ...bordersAbove.map((border) => border.top));
}

/** Groups the boxes under one horizontal border, and the runs of boxes outside any table, from top to bottom. */
function groupBands(boxes: TextBox[], borders: Bounds[]): Row[] {
  const sortedBoxes = boxes
    .map((box) => ({ box, top: findRowTop(box, borders) }))
    .sort((left, right) => left.top - right.top);
  const bands: (Row & { top: number })[] = [];
  for (const { box, top } of sortedBoxes) {
    const band = bands.at(-1);
    const isSameTop = band !== undefined && top - band.top <= MIN_CELL_SIZE_PT;
    const columnEdges = isSameTop ? band.columnEdges : listColumnEdges(box, borders);
    const continuesFreeText = columnEdges.length === 0 && band?.columnEdges.length === 0;
    if (band !== undefined && (isSameTop || continuesFreeText)) band.boxes.push(box);
    else bands.push({ boxes: [box], columnEdges, top });
  }
  return bands;
}

/** Returns the boxes to the right of each column edge. The last cell has the text of both margins. */
function splitCells({ boxes, columnEdges }: Row): TextBox[][] {
  const cells = columnEdges.map((): TextBox[] => []);
  const cellBoxes = columnEdges.reduce((parts, x) => parts.flatMap((box) => splitBox(box, x)), boxes);
  for (const box of cellBoxes) cells.at(columnEdges.filter((x) => x < getAnchor(box).x).length - 1)?.push(box);
  return cells;
}

function isTableRow(row: Row): boolean {
  return row.columnEdges.length > MAX_FRAME_EDGE_COUNT || splitCells(row).filter((cell) => cell.length > 0).length > 1;
}

/** True if a cell stacks the numbers or names of several rows, which no border separates. */
function hasStackedRows(band: Row): boolean {
  const startsRow = (text: string): boolean =>
    parseOrder(text) !== null || (COMPLETE_NAME_PATTERN.test(text) && text.includes('立'));
  return splitCells(band).some((cell) => listLineTexts(cell).filter(startsRow).length > 1);
}

function splitBand(band: Row, borders: Bounds[]): Row[] {
  if (isTableRow(band) && !hasStackedRows(band)) return [band];
  const borderTops = borders.filter((border) => !isVertical(border)).map((border) => border.top);
  return groupUnborderedRows(band.boxes, borderTops).map((boxes) => ({ ...band, boxes }));
}

/** Returns the edges of the row with the most columns that has all the edges of `row`. They differ where cells are merged. */
function findTableEdges(row: Row, rows: Row[]): number[] {
  const hasEdge = (edges: number[], x: number): boolean => edges.some((edge) => Math.abs(edge - x) <= MIN_CELL_SIZE_PT);
  return rows.reduce(
    (tableEdges, { columnEdges }) =>
      columnEdges.length > tableEdges.length && row.columnEdges.every((x) => hasEdge(columnEdges, x))
        ? columnEdges
        : tableEdges,
    row.columnEdges,
  );
}

function formatBorderedRow(row: Row, tableEdges: number[]): string {
  const cells = splitCells(row);
  const texts = tableEdges.map((x) =>
    formatCell(cells[row.columnEdges.findIndex((edge) => Math.abs(edge - x) <= MIN_CELL_SIZE_PT)] ?? []),
  );
  return stringify([texts], { delimiter: '\t', eof: false }).replace(/\t$/, '');
}

/** Rebuilds a page's rows from positions, whatever the drawing order. The cells of a bordered table are separated by tabs. */
export function layOutPage(boxes: TextBox[], borders: Bounds[]): string {
  const rows = groupBands(boxes, borders).flatMap((band) => splitBand(band, borders));
  return rows
    .map((row) =>
      isTableRow(row) ? formatBorderedRow(row, findTableEdges(row, rows)) : formatUnborderedRow(row.boxes),
    )
    .join('\n');
}
