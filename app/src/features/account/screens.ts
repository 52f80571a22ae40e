import type { ScreenRegistry } from '../../navigation/types';
import { ProfileScreen } from './profile-screen';

declare global {
  interface ScreenParameters {
    Profile: { displayName: string };
  }
}

export const accountScreens = {
  Profile: { component: ProfileScreen },
} satisfies Partial<ScreenRegistry>;
