import { accountScreens } from '../features/account/screens';
import { authScreens } from '../features/auth/screens';
import { competitionsScreens } from '../features/competitions/screens';
import { editorConsoleScreens } from '../features/editor-console/screens';
import { favoritesScreens } from '../features/favorites/screens';
import { groupPageScreens } from '../features/group-page/screens';
import { groupsScreens } from '../features/groups/screens';
import { myPageScreens } from '../features/my-page/screens';
import type { ScreenRegistry } from './types';

export const SCREENS: ScreenRegistry = {
  ...accountScreens,
  ...authScreens,
  ...competitionsScreens,
  ...editorConsoleScreens,
  ...favoritesScreens,
  ...groupPageScreens,
  ...groupsScreens,
  ...myPageScreens,
};
