import { addRows } from './add-rows';
import { assignCellsByContent } from './cells-by-content';
import { assignCellsByHeader } from './cells-by-header';
import { isFiller } from './fillers';
import { parseHeader } from './header';
import { parseHeading } from './heading';
import { parseOutcomeHeading } from './outcome';
import { splitParagraph } from './paragraphs';
import { canBeListedName, readSegment } from './read-segment';
import { isOrderRole, TEXT_ROLES } from './roles';
import { applyHeader, applyOutcomeHeading, type SheetState } from './sheet-state';
import { REPLACEMENT_CHARACTER } from './text';
import { splitTokens } from './tokens';
import type { Column, ColumnRole, ErrorCode, Line, RowCells } from './types';
import { parseOrder } from './values';
import { LEADING_MEDAL_PATTERN } from './vocabulary/outcomes';

/** The roles that a column's content suggests but does not prove. */
const GUESSED_ROLES: ColumnRole[] = [...TEXT_ROLES, 'requiredPiece', 'unknown'];

/** In a table sorted by award, the award comes before the name and its cell is merged across the rows that share it. */
function addTableRow(state: SheetState, line: Line, row: RowCells): ErrorCode | null {
  const firstCell = row.cells.find(({ role }) => ['outcome', 'groupName', 'order', 'serial'].includes(role));
  const words = firstCell?.role === 'outcome' ? parseOutcomeHeading(firstCell.text) : null;
  if (words !== null) applyOutcomeHeading(state, { line, words, isScopeUncertain: true });
  return addRows(state, line, [row]);
}

/** Under a header that starts with the award and has a piece, 金賞 青葉中学校 春、夏 is one row and not a list. */
function isAwardFirstRow(line: Line, columns: Column[]): boolean {
  const hasTextColumn = columns.some(({ role }) => TEXT_ROLES.includes(role));
  return columns[0]?.role === 'outcome' && hasTextColumn && LEADING_MEDAL_PATTERN.test(line.text);
}

function assignTableCells(state: SheetState, line: Line): RowCells | null {
  const columns = state.columns ?? state.inferredColumns.get(line);
  if (columns === undefined) return null;
  if (line.cells === null)
    return isAwardFirstRow(line, columns) ? assignCellsByContent(splitTokens(line.text), columns) : null;
  const row = assignCellsByHeader(line.cells, columns);
  const isGuessed = state.columns === null && columns.some(({ role }) => GUESSED_ROLES.includes(role));
  return row !== null && isGuessed ? { ...row, warnings: ['MISSING_HEADER'] } : row;
}

/** Applies one line to `state`. Returns an error code if the line, or a part of it, cannot be read. */
export function readLine(state: SheetState, line: Line): ErrorCode | null {
  if (line.text.includes(REPLACEMENT_CHARACTER)) return 'UNREADABLE_LINE';
  if (isFiller(line.text)) return canBeListedName(state, line.text) ? 'UNREADABLE_LINE' : null;
  const columns = parseHeader(line);
  if (columns !== null) {
    applyHeader(state, columns);
    return null;
  }

  state.prefecture = null;
  const row = assignTableCells(state, line);
  const isNumbered = row?.cells.some(({ role, text }) => isOrderRole(role) && parseOrder(text) !== null);
  if (row !== null && (isNumbered || parseHeading(line.text) === null)) return addTableRow(state, line, row);

  const errorCodes = splitParagraph(line.text).map((segment) => readSegment(state, line, segment));
  return errorCodes.find((code) => code !== null) ?? null;
}
