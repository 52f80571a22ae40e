import type { ScreenRegistry } from '../../navigation/types';
import { AccountDeletionScreen } from './account-deletion-screen';
import { ProfileScreen } from './profile-screen';

declare global {
  interface ScreenParameters {
    Profile: { displayName: string };
    AccountDeletion: undefined;
  }
}

export const accountScreens = {
  Profile: { component: ProfileScreen },
  AccountDeletion: { component: AccountDeletionScreen },
} satisfies Partial<ScreenRegistry>;
