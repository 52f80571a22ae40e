import { joinCells } from './text';
import type { Line } from './types';
import { DITTO_PATTERN } from './vocabulary/outcomes';

const BRACKET_CONTENT_PATTERN = /(?<=[(（])[^()（）]{1,40}(?=[)）])/g;

/** In a newspaper, （同） and （同、岐阜） repeat words of the brackets before them, counted from the end. */
export function fillDittoBrackets(lines: Line[]): Line[] {
  let previousWords: string[] = [];

  function fillContent(content: string): string {
    const words = content.split('、');
    previousWords = words.map((word, index) =>
      word === '同' ? (previousWords.at(index - words.length)?.replace(/^以上/, '') ?? word) : word,
    );
    return previousWords.join('、');
  }

  return lines.map((line) => ({
    ...line,
    text: line.text.replace(BRACKET_CONTENT_PATTERN, fillContent),
  }));
}

/** Replaces each 〃 with the cell above it. */
export function fillDittoCells(lines: Line[]): Line[] {
  let cellsAbove: string[] = [];
  return lines.map((line) => {
    if (line.cells === null) return line;
    const cells = line.cells.map((cell, index) => (DITTO_PATTERN.test(cell) && cellsAbove[index]) || cell);
    cellsAbove = cells;
    return { ...line, cells, text: joinCells(cells) };
  });
}
