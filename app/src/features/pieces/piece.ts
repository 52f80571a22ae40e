import { formatRequiredPieceNumber } from '@wind-band/contract/performances';
import type { Piece } from '@wind-band/contract/pieces';

type PieceFields = { [Field in keyof Piece]?: Piece[Field] | null };

/** Converts the nullable fields of a row to the optional parameters of the piece screen and its routes. */
export function toPiece({ title, composer, year, requiredPieceNumber }: PieceFields): Piece {
  return {
    title: title ?? undefined,
    composer: composer ?? undefined,
    year: year ?? undefined,
    requiredPieceNumber: requiredPieceNumber ?? undefined,
  };
}

/** Returns Ⅲ, the title, both, or an empty string. */
export function formatRequiredPiece(requiredPieceNumber?: number | null, title?: string | null): string {
  return [requiredPieceNumber && formatRequiredPieceNumber(requiredPieceNumber), title].filter(Boolean).join(' ');
}
