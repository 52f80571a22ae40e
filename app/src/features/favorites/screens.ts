import type { ScreenRegistry } from '../../navigation/types';
import { FavoritesScreen } from './favorites-screen';

declare global {
  interface ScreenParameters {
    Favorites: undefined;
  }
}

export const favoritesScreens = {
  Favorites: { component: FavoritesScreen },
} satisfies Partial<ScreenRegistry>;
