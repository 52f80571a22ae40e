import { findDate, type DateContext } from './dates';
import { splitMarkedCell, splitNameCell } from './name-cell';
import { isStageAward, readOutcomeCell } from './outcome-cells';
import { splitBothPiecesCell, splitComposerCell, splitPieceCell, splitPieceNumber } from './piece-cells';
import { hasStrayText } from './stray-text';
import { compactText } from './text';
import type { Cell, ColumnRole, Entry, Legend, RowCells } from './types';
import { parseOrder, parseOriginPrefecture } from './values';
import { DIVISION_PATTERN } from './vocabulary/headings';
import { BLANK_CELL_PATTERN } from './vocabulary/outcomes';
import { NUMBER_AND_SLASH_PATTERN, NUMBER_AND_TITLE_PATTERN } from './vocabulary/pieces';

type PieceFields = Pick<Entry, 'requiredPieceNumber' | 'requiredPiece' | 'freePiece' | 'composer' | 'arranger'>;

function findText(cells: Cell[], role: ColumnRole): string | undefined {
  const texts = cells.filter((cell) => cell.role === role).map((cell) => cell.text);
  return [...new Set(texts)].join(' ') || undefined;
}

function readPieceFields(cells: Cell[]): PieceFields {
  const { requiredText, freeText } = splitBothPiecesCell(findText(cells, 'bothPieces') ?? '');
  const required = splitPieceNumber(findText(cells, 'requiredPiece') ?? requiredText);
  const pieceText = findText(cells, 'freePiece') ?? freeText;
  const composerText = findText(cells, 'composer');
  const piece =
    composerText === undefined
      ? splitPieceCell(pieceText)
      : { freePiece: pieceText, ...splitComposerCell(composerText) };
  return {
    requiredPieceNumber: required.pieceNumber,
    requiredPiece: splitPieceCell(required.rest).freePiece || null,
    freePiece: piece.freePiece || null,
    composer: piece.composer ?? null,
    arranger: findText(cells, 'arranger') ?? piece.arranger ?? null,
  };
}

/** 編成 heads either an ensemble's instruments or a class such as 小編成, and one piece's cell can hold both: 2／風紋. */
function correctRole(cell: Cell): Cell {
  const text = compactText(cell.text);
  if (cell.role === 'instrumentation' && DIVISION_PATTERN.test(text)) return { ...cell, role: 'division' };
  if (cell.role === 'requiredPiece' && NUMBER_AND_SLASH_PATTERN.test(text)) return { ...cell, role: 'bothPieces' };
  if (cell.role === 'freePiece' && NUMBER_AND_TITLE_PATTERN.test(text)) return { ...cell, role: 'bothPieces' };
  return cell;
}

function splitCell(cell: Cell): Cell[] {
  if (cell.role === 'groupName') return splitNameCell(cell.text);
  return ['order', 'serial', 'instrumentation'].includes(cell.role) ? splitMarkedCell(cell) : [cell];
}

/** Reads the values of one row from its cells. */
export function buildEntry(row: RowCells, context: DateContext & { legend: Legend }): Omit<Entry, 'lineNumber'> {
  const cells = row.cells
    .flatMap(splitCell)
    .map(correctRole)
    .filter((cell) => !BLANK_CELL_PATTERN.test(compactText(cell.text)));
  const outcomes = cells
    .filter(({ role }) => role === 'outcome' || role === 'flag' || role === 'note')
    .map((cell) => readOutcomeCell(cell, context.legend));
  const orderText = findText(cells, 'order') ?? findText(cells, 'serial') ?? findText(cells, 'bracketedNumber');
  const order = parseOrder(orderText ?? '');
  const warnings = [...row.warnings, ...outcomes.flatMap((outcome) => outcome.warning ?? [])];
  if ((orderText !== undefined && order === null) || cells.some(hasStrayText)) warnings.push('UNREAD_TEXT');
  if (cells.some(isStageAward)) warnings.push('UNKNOWN_AWARD');
  // In 青葉中学校（4）, the number can also be the band's size or its team.
  if (cells.some(({ role }) => role === 'bracketedNumber')) warnings.push('GUESSED_COLUMNS');

  return {
    ...readPieceFields(cells),
    sourceText: row.cells
      .map((cell) => cell.text)
      .filter(Boolean)
      .join(' '),
    order,
    groupName: findText(cells, 'groupName') ?? '',
    division: findText(cells, 'division') ?? null,
    blockLabel: findText(cells, 'block') ?? null,
    date: findDate(findText(cells, 'date') ?? '', context),
    prefecture:
      cells
        .filter(({ role }) => role === 'prefecture' || role === 'origin')
        .map(({ text }) => parseOriginPrefecture(text))
        .find(Boolean) ?? null,
    municipality: findText(cells, 'municipality') ?? null,
    instrumentation: findText(cells, 'instrumentation') ?? null,
    outcomeWords: outcomes.flatMap((outcome) => outcome.words),
    isReference: false,
    hasOrigin: cells.some(({ role }) => role === 'origin'),
    warnings,
  };
}
