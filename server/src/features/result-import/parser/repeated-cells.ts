import { CELL_GAP } from './text';
import type { Line } from './types';
import { DITTO_PATTERN } from './vocabulary/outcomes';

/** Replaces each 〃 with the cell above it. */
export function fillDittoCells(lines: Line[]): Line[] {
  let cellsAbove: string[] = [];
  return lines.map((line) => {
    if (line.cells === null) return line;
    const cells = line.cells.map((cell, index) => (DITTO_PATTERN.test(cell) && cellsAbove[index]) || cell);
    cellsAbove = cells;
    return { ...line, cells, text: cells.filter((cell) => cell !== '').join(CELL_GAP) };
  });
}
