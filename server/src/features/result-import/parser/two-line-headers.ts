import { isFiller } from './fillers';
import { findColumnRole, parseHeader } from './header';
import { joinCells, splitWords } from './text';
import type { Column, ColumnRole, Line } from './types';

/** A title in the upper line, and the roles of the titles that it can span. */
const SPANNED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  freePiece: ['requiredPiece', 'freePiece', 'composer', 'arranger'],
  outcome: ['outcome', 'flag', 'note'],
};

/** Keeps a line's only value in its column. */
function listCells({ cells, firstCellIndex, text }: Line): string[] {
  return cells ?? [...Array<string>(firstCellIndex).fill(''), text];
}

function replaceCells(line: Line, lowerLine: Line, cells: string[]): Line {
  const sourceLines = [...line.sourceLines, ...lowerLine.sourceLines];
  return { ...line, sourceLines, cells, text: joinCells(cells) };
}

function appendCells(line: Line, lowerLine: Line, columnCount: number): Line {
  const upperCells = Array.from({ length: columnCount }, (_, index) => line.cells?.[index] ?? '');
  return replaceCells(line, lowerLine, [...upperCells, ...listCells(lowerLine)]);
}

function isLowerHeader(line: Line): boolean {
  const roles = (line.cells?.filter((cell) => cell !== '') ?? splitWords(line.text)).map(findColumnRole);
  return (
    (roles.length > 1 || line.firstCellIndex > 0) &&
    !roles.includes(null) &&
    !roles.includes('groupName') &&
    (roles.length > 2 || roles.some((role) => role !== 'flag'))
  );
}

/** A browser drops the empty cells of the lower line, so its titles are then placed by their meaning. */
function combineTitles(columns: Column[], lowerLine: Line): string[] {
  const lowerTitles =
    lowerLine.firstCellIndex > 0 ? listCells(lowerLine) : (lowerLine.cells ?? splitWords(lowerLine.text));
  if (lowerTitles[0] === '') {
    return Array.from(
      { length: Math.max(columns.length, lowerTitles.length) },
      (_, index) => lowerTitles[index] || (columns[index]?.title ?? ''),
    );
  }
  const titles = columns.flatMap(({ role, title }) => {
    const spannedTitles = lowerTitles.filter((lowerTitle) =>
      SPANNED_ROLES[role]?.includes(findColumnRole(lowerTitle) ?? 'unknown'),
    );
    return spannedTitles.some((lowerTitle) => findColumnRole(lowerTitle) === role)
      ? spannedTitles
      : [title, ...spannedTitles];
  });
  return [...titles, ...lowerTitles.filter((title) => !titles.includes(title))];
}

function isLowerRow(line: Line | undefined, upperLine: Line | undefined): boolean {
  return line !== undefined && line.firstCellIndex > 0 && !isFiller(line.text) && Boolean(upperLine?.cells?.[0]);
}

/** Joins a header of two lines. If each row has two lines too (the composer under the piece), those are joined as well. */
export function joinTwoLineHeaders(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  let upperColumnCount: number | null = null;
  let consumedLine: Line | undefined;

  for (const [index, line] of lines.entries()) {
    if (line === consumedLine) continue;
    const lowerLine = lines[index + 1];
    const columns = parseHeader(line);
    let joinedLine = line;

    if (columns !== null && lowerLine !== undefined && isLowerHeader(lowerLine)) {
      const hasTwoLineRows =
        isLowerRow(lowerLine, line) &&
        isLowerRow(lines[index + 3], lines[index + 2]) &&
        columns.every(({ title }) => title !== '');
      upperColumnCount = hasTwoLineRows ? columns.length : null;
      joinedLine = hasTwoLineRows
        ? appendCells(line, lowerLine, columns.length)
        : replaceCells(line, lowerLine, combineTitles(columns, lowerLine));
    } else if (columns !== null) {
      upperColumnCount = null;
    } else if (upperColumnCount !== null && lowerLine !== undefined && isLowerRow(lowerLine, line)) {
      joinedLine = appendCells(line, lowerLine, upperColumnCount);
    }
    if (joinedLine !== line) consumedLine = lowerLine;
    joinedLines.push(joinedLine);
  }
  return joinedLines;
}
