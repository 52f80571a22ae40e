import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    PieceSearch: undefined;
  }
}

export const piecesScreens = {
  PieceSearch: { component: () => null },
} satisfies Partial<ScreenRegistry>;
