import { CELL_GAP } from './text';
import type { Line } from './types';
import { DITTO_PATTERN } from './vocabulary/outcomes';

/** In a newspaper, （同） repeats the last word of the brackets before it. */
function fillDittoBrackets(text: string): string {
  let previousWord = '同';
  return text.replace(/(?<=[(（、])[^()（）、]{1,20}(?=[)）])/g, (word) => {
    if (word !== '同') previousWord = word;
    return previousWord;
  });
}

/** Replaces each 〃 with the cell above it, and each （同） with what it repeats. */
export function fillDittoCells(lines: Line[]): Line[] {
  let cellsAbove: string[] = [];
  return lines.map((line) => {
    if (line.cells === null) return { ...line, text: fillDittoBrackets(line.text) };
    const cells = line.cells.map((cell, index) => (DITTO_PATTERN.test(cell) && cellsAbove[index]) || cell);
    cellsAbove = cells;
    return { ...line, cells, text: cells.filter((cell) => cell !== '').join(CELL_GAP) };
  });
}
