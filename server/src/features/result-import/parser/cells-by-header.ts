import { isOrderRole } from './roles';
import { buildWholePattern } from './text';
import { classifyWord, type TokenKind } from './tokens';
import type { Cell, Column, RowCells } from './types';
import { isGroupName } from './values';
import { MARKS } from './vocabulary/outcomes';
import { ORIGIN_PATTERN } from './vocabulary/places';

const FLAG_PATTERN = buildWholePattern(`[${MARKS}]`, '代表|推薦|出場');

/** If no title says which column holds the name, it is the first unknown one whose cell can be a name. */
function findNameIndex(texts: string[], columns: Column[]): number {
  const findUnknownColumn = (kind: TokenKind): number =>
    columns.findIndex(({ role }, index) => role === 'unknown' && classifyWord(texts[index] ?? '') === kind);
  const titledIndex = columns.findIndex(({ role }) => role === 'groupName');
  if (titledIndex >= 0) return titledIndex;
  return findUnknownColumn('name') >= 0 ? findUnknownColumn('name') : findUnknownColumn('text');
}

/** Gives each cell the role of its column. Returns null if merged cells shifted them, or if one cell lists several names. */
export function assignCellsByHeader(texts: string[], columns: Column[]): RowCells | null {
  const nameIndex = findNameIndex(texts, columns);
  const nameKind = classifyWord(texts[nameIndex] ?? '');
  const canBeName = ['text', 'prefecture', 'area'].includes(nameKind);
  const hasNameNearby = (): boolean => texts.slice(Math.max(0, nameIndex - 2), nameIndex).some(isGroupName);
  const isShiftedRight = texts.slice(columns.length).some((text) => text !== '');
  if (nameKind !== 'name' && (!canBeName || hasNameNearby() || isShiftedRight)) return null;

  const isNumbered = columns.some(({ role }) => isOrderRole(role));
  if (!isNumbered && texts[nameIndex]?.includes('、')) return null;

  const cells = texts.map((text, index): Cell => {
    if (index === nameIndex) return { role: 'groupName', text };
    const { role, title } = columns[index] ?? { role: 'note' };
    const kind = classifyWord(text);
    if (role === 'groupName') return { role: 'unknown', text };
    if (role === 'unknown' && (kind === 'division' || kind === 'block' || kind === 'instrumentation'))
      return { role: kind, text };
    if (role === 'unknown' && !isNumbered && index < nameIndex && kind === 'number') return { role: 'serial', text };
    if (index < nameIndex && ORIGIN_PATTERN.test(text)) return { role: 'origin', text };
    // The titles 代表 and 支部 head either where a band comes from or whether it advances.
    if (role === 'flag' && index < nameIndex && ['prefecture', 'area'].includes(kind))
      return { role: 'prefecture', text };
    if (['prefecture', 'ignored'].includes(role) && FLAG_PATTERN.test(text)) return { role: 'flag', title, text };
    // An award under another title means that cells are missing before it, or that the title is unknown.
    const isLastCell = index === texts.length - 1 && texts.length < columns.length;
    const canHoldAward = role === 'unknown' || role === 'score' || (isLastCell && role !== 'flag');
    return { role: canHoldAward && kind === 'outcome' ? 'outcome' : role, title, text };
  });
  return { cells, warnings: [] };
}
