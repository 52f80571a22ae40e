import type { ColumnRole } from './types';

/** The columns whose content is free text, which only its position tells apart. */
export const TEXT_ROLES: ColumnRole[] = ['bothPieces', 'freePiece', 'composer', 'arranger', 'conductor'];

/** A `serial` column (No.) gives the order unless the table also has an `order` column (出演順). */
export function isOrderRole(role: ColumnRole): boolean {
  return role === 'order' || role === 'serial';
}

export function isPieceRole(role: ColumnRole): boolean {
  return role === 'freePiece' || role === 'bothPieces';
}
