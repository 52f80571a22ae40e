import type { Piece } from '@wind-band/contract/pieces';
import type { ScreenRegistry } from '../../navigation/types';
import { PieceScreen } from './piece-screen';
import { PieceSearchScreen } from './piece-search-screen';

declare global {
  interface ScreenParameters {
    PieceSearch: undefined;
    Piece: Piece;
  }
}

export const piecesScreens = {
  PieceSearch: { component: PieceSearchScreen },
  Piece: { component: PieceScreen },
} satisfies Partial<ScreenRegistry>;
