import type { ScreenRegistry } from '../../navigation/types';
import { GroupEditScreen } from './group-edit-screen';
import { GroupSearchScreen } from './group-search-screen';

declare global {
  interface ScreenParameters {
    GroupSearch: undefined;
    GroupEdit: { groupId: string };
  }
}

export const groupsScreens = {
  GroupSearch: { component: GroupSearchScreen },
  GroupEdit: { component: GroupEditScreen },
} satisfies Partial<ScreenRegistry>;
