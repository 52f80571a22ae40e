import type { ScreenRegistry } from '../../navigation/types';
import { GroupSearchScreen } from './group-search-screen';

declare global {
  interface ScreenParameters {
    GroupSearch: undefined;
  }
}

export const groupsScreens = {
  GroupSearch: { component: GroupSearchScreen },
} satisfies Partial<ScreenRegistry>;
