import type { ScreenRegistry } from '../../navigation/types';
import { GroupPageScreen } from './group-page-screen';
import type { GroupTab } from './group-tabs';

declare global {
  interface ScreenParameters {
    GroupPage: { groupId: string; tab?: GroupTab };
  }
}

export const groupPageScreens = {
  GroupPage: { component: GroupPageScreen, linkPath: 'groups/:groupId' },
} satisfies Partial<ScreenRegistry>;
