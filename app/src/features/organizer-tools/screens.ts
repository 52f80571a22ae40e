import type { ScreenRegistry } from '../../navigation/types';
import { OrganizerConcertScreen } from './organizer-concert-screen';
import { OrganizerToolsScreen } from './organizer-tools-screen';

declare global {
  interface ScreenParameters {
    OrganizerTools: undefined;
    OrganizerConcert: { concertId: string };
  }
}

export const organizerToolsScreens = {
  OrganizerTools: { component: OrganizerToolsScreen },
  OrganizerConcert: { component: OrganizerConcertScreen },
} satisfies Partial<ScreenRegistry>;
