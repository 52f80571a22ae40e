import type { ScreenRegistry } from '../../navigation/types';
import { GroupSearchScreen } from './group-search-screen';

declare global {
  interface ScreenParameters {
    GroupSearch: undefined;
    GroupEdit: { groupId: string };
  }
}

export const groupsScreens = {
  GroupSearch: { component: GroupSearchScreen },
  GroupEdit: { component: () => null },
} satisfies Partial<ScreenRegistry>;
