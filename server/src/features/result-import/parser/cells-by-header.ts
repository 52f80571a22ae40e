import { classifyWord } from './tokens';
import type { Cell, Column, RowCells } from './types';
import { isGroupName } from './values';

/** Gives each cell the role of its column. Returns null if merged cells shifted them, or if one cell lists several names. */
export function assignCellsByHeader(texts: string[], columns: Column[]): RowCells | null {
  const nameIndex = columns.findIndex((column) => column.role === 'groupName');
  const nameKind = classifyWord(texts[nameIndex] ?? '');
  const canBeName = ['text', 'prefecture', 'area'].includes(nameKind);
  const hasNameNearby = (): boolean => texts.slice(Math.max(0, nameIndex - 2), nameIndex).some(isGroupName);
  const isShiftedRight = texts.slice(columns.length).some((text) => text !== '');
  if (nameKind !== 'name' && (!canBeName || hasNameNearby() || isShiftedRight)) return null;

  const isNumbered = columns.some(({ role }) => role === 'order' || role === 'serial');
  if (!isNumbered && texts[nameIndex]?.includes('、')) return null;

  const cells = texts.map((text, index): Cell => {
    const { role, title } = columns[index] ?? { role: 'note' };
    // An award under another title means that cells are missing before it, or that the title is unknown.
    const isLastCell = index === texts.length - 1 && texts.length < columns.length;
    const canHoldAward = role === 'unknown' || role === 'score' || (isLastCell && role !== 'flag');
    return canHoldAward && classifyWord(text) === 'outcome' ? { role: 'outcome', text } : { role, title, text };
  });
  return { cells, warnings: [] };
}
