import { isFiller } from './fillers';
import { parseHeader } from './header';
import { parseHeading } from './heading';
import { isComposerName } from './person-names';
import { splitPieceNumber } from './piece-cells';
import { isPieceRole } from './roles';
import { classifyWord, ROLE_BY_KIND, type TokenKind } from './tokens';
import type { Column, ColumnRole, Line } from './types';
import { parsePieceNumber } from './values';
import { JAPANESE_NAME_PATTERN } from './vocabulary/names';

const MIN_ROW_COUNT = 3;

function holdsForMost(texts: string[], test: (text: string) => boolean): boolean {
  return texts.filter(test).length * 2 > texts.length;
}

function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const countOccurrences = (value: Value): number => values.filter((other) => other === value).length;
  return [...new Set(values)].sort((left, right) => countOccurrences(right) - countOccurrences(left))[0];
}

function inferNumberRole(texts: string[], rolesBefore: ColumnRole[]): ColumnRole {
  const isFirst = !rolesBefore.some((role) => ['order', 'serial', 'groupName'].includes(role));
  if (isFirst) return 'serial';
  return texts.every((text) => parsePieceNumber(text) !== null) ? 'requiredPiece' : 'score';
}

/** The composer follows the piece, and only some pieces have an arranger. */
function inferPersonRole(texts: string[], rowCount: number, rolesBefore: ColumnRole[]): ColumnRole {
  if (!rolesBefore.includes('composer')) return texts.some(isComposerName) ? 'composer' : 'conductor';
  const canBeArranger = rolesBefore.at(-1) === 'composer' && (texts.length < rowCount || texts.some(isComposerName));
  return canBeArranger ? 'arranger' : 'conductor';
}

function inferTextRole(texts: string[], rowCount: number, rolesBefore: ColumnRole[]): ColumnRole {
  if (!rolesBefore.includes('groupName')) return 'unknown';
  const followsPiece = rolesBefore.some(isPieceRole);
  if (followsPiece) return inferPersonRole(texts, rowCount, rolesBefore);
  if (texts.length * 2 < rowCount) return 'note';
  if (texts.every((text) => JAPANESE_NAME_PATTERN.test(text))) return 'conductor';
  return holdsForMost(texts, (text) => splitPieceNumber(text).pieceNumber !== null) ? 'bothPieces' : 'freePiece';
}

function inferRole(cellTexts: string[], rolesBefore: ColumnRole[]): ColumnRole {
  const texts = cellTexts.filter((text) => classifyWord(text) !== 'blank');
  const kind: TokenKind = findMostFrequent(texts.map(classifyWord)) ?? 'ignored';
  if (kind === 'number') return inferNumberRole(texts, rolesBefore);
  if (kind === 'letter') return rolesBefore.includes('groupName') ? 'requiredPiece' : 'division';
  if (kind === 'text' || kind === 'name') return inferTextRole(texts, cellTexts.length, rolesBefore);
  return ROLE_BY_KIND[kind] ?? 'ignored';
}

function findNameIndex(line: Line): number {
  return line.cells?.findIndex((text) => classifyWord(text) === 'name') ?? -1;
}

/** Returns the inferred columns of each line whose name stands in the same cell as in most of `lines`. */
function inferTableColumns(lines: Line[]): [Line, Column[]][] {
  const nameIndexes = lines.map(findNameIndex);
  const nameIndex = findMostFrequent(nameIndexes.filter((index) => index >= 0));
  const rowLines = lines.filter((_, lineIndex) => [nameIndex, -1].includes(nameIndexes[lineIndex]));
  if (nameIndex === undefined || rowLines.length < MIN_ROW_COUNT) return [];

  const roles: ColumnRole[] = [];
  const columnCount = Math.max(...rowLines.map((line) => line.cells?.length ?? 0));
  for (let index = 0; index < columnCount; index += 1) {
    const cellTexts = rowLines.map((line) => line.cells?.[index] ?? '');
    roles.push(index === nameIndex ? 'groupName' : inferRole(cellTexts, roles));
  }
  const columns = roles.map((role) => ({ role, title: '' }));
  return rowLines.map((line) => [line, columns]);
}

/** Returns the runs of delimited lines above the first header. */
function listTablesWithoutHeader(lines: Line[]): Line[][] {
  const tables: Line[][] = [[]];
  for (const line of lines) {
    if (parseHeader(line) !== null) break;
    if (isFiller(line.text)) continue;
    if (line.cells === null || parseHeading(line.text) !== null) tables.push([]);
    else tables.at(-1)?.push(line);
  }
  return tables;
}

/** Finds the columns of each table without a header, from what most of a column's cells hold. */
export function inferColumns(lines: Line[]): Map<Line, Column[]> {
  return new Map(listTablesWithoutHeader(lines).flatMap(inferTableColumns));
}
