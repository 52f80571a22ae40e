import { isOutcome, isStructural } from './continuations';
import { findVocabularyRole, parseHeader } from './header';
import { joinCells } from './text';
import type { Line } from './types';
import { parseOrder } from './values';

function listCells(line: Line): string[] {
  return line.cells ?? [line.text];
}

function appendLine(line: Line, nextLine: Line): Line {
  const [cellEnd, ...nextCells] = listCells(nextLine);
  const cells = [...listCells(line).slice(0, -1), `${listCells(line).at(-1)} ${cellEnd}`, ...nextCells];
  const sourceLines = [...line.sourceLines, ...nextLine.sourceLines];
  return { ...line, sourceLines, cells, text: joinCells(cells) };
}

function continuesHeader(header: Line, line: Line): boolean {
  const [cellEnd = ''] = listCells(line);
  return cellEnd !== '' && findVocabularyRole(`${listCells(header).at(-1)}${cellEnd}`) !== null && !isStructural(line);
}

function findOrder(line: Line): number | null {
  return parseOrder(line.cells?.[0] ?? '');
}

function continuesLastCell(row: Line, line: Line, nextLine: Line | undefined, columnCount: number): boolean {
  const cells = listCells(row);
  const order = findOrder(row);
  const [cellEnd = '', ...nextCells] = listCells(line);
  if (order === null || findOrder(line) !== null) return false;
  if (cells.at(-1) === '' || cellEnd === '' || cells.length + nextCells.length > columnCount) return false;
  if (nextCells.length > 0) return !isStructural(line);
  // Unless the table goes on below it, 代表 alone on a line is the heading of a closing list.
  return isOutcome(cellEnd) && (nextLine === undefined || findOrder(nextLine) === order + 1) && cells.some(isOutcome);
}

/** A browser copies a line break inside a cell without quotes. Joins such lines, up to the header's number of cells. */
export function joinBrokenCells(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  let headerIndex = -1;
  for (const [index, line] of lines.entries()) {
    const header = joinedLines[headerIndex];
    const lastLine = joinedLines.at(-1);
    const isContinuation =
      header !== undefined &&
      lastLine !== undefined &&
      (lastLine === header
        ? continuesHeader(header, line)
        : continuesLastCell(lastLine, line, lines[index + 1], listCells(header).length));
    if (isContinuation) joinedLines[joinedLines.length - 1] = appendLine(lastLine, line);
    else joinedLines.push(line);
    if (!isContinuation && line.cells !== null && parseHeader(line) !== null) headerIndex = joinedLines.length - 1;
  }
  return joinedLines;
}
