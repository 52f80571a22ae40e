import type { ScreenRegistry } from '../../navigation/types';
import { GroupPageScreen } from './group-page-screen';

declare global {
  interface ScreenParameters {
    GroupPage: { groupId: string };
  }
}

export const groupPageScreens = {
  GroupPage: { component: GroupPageScreen, linkPath: 'groups/:groupId' },
} satisfies Partial<ScreenRegistry>;
