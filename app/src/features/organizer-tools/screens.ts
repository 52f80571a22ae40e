import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    OrganizerTools: undefined;
  }
}

export const organizerToolsScreens = {
  OrganizerTools: { component: () => null },
} satisfies Partial<ScreenRegistry>;
