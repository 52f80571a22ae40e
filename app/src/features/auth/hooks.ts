import { CommonActions } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Session } from '@wind-band/contract/auth';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { sessionAtom, signOutCountAtom } from '../../api/state';
import { useStackNavigation, type ScreenName } from '../../navigation/types';
import { useServices } from '../../services-context';
import { removeAllDrafts } from '../../ui/form/draft-storage';
import { removeSavedInvitationCode } from '../tickets/check-in/saved-invitation';

const AUTH_SCREEN_NAMES: ScreenName[] = ['SignIn', 'SignUp', 'CodeRequest', 'PasswordReset', 'CodeVerification'];

/** True for a guest too. A query of personal data needs this as its `enabled` option. */
export function useHasSession(): boolean {
  return useAtomValue(sessionAtom) !== null;
}

/** False for a guest. */
export function useIsSignedIn(): boolean {
  return useAtomValue(sessionAtom)?.isGuest === false;
}

/** Returns a function that runs `action` for a signed-in user, and otherwise opens sign-in above the current screen. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  return (action) => (isSignedIn ? action() : navigation.navigate('SignIn'));
}

/** Returns a function that creates a guest unless there is a session. Await it before a write that guests may make. */
export function useEnsureSession(): () => Promise<void> {
  const { api, store } = useServices();
  const { mutateAsync } = useMutation({
    // Mutations of one scope run in sequence, so two quick taps create one guest.
    scope: { id: 'session' },
    meta: { hasInlineError: true, invalidates: 'none' },
    async mutationFn() {
      if (store.get(sessionAtom) === null) store.set(sessionAtom, await api.auth.createGuest.call());
    },
  });
  return mutateAsync;
}

/** Returns a function that stores a new session and returns to the screen from which sign-in was opened. */
export function useCompleteSignIn(): (session: Session) => void {
  const { t } = useTranslation('auth');
  const { dialogs, store } = useServices();
  const navigation = useStackNavigation();

  return (session) => {
    store.set(sessionAtom, session);
    dialogs.showToast(t('signedIn'));
    // The user can have left or covered these screens while the request was pending.
    navigation.dispatch((stack) => {
      const routes = stack.routes.filter((route) => !AUTH_SCREEN_NAMES.includes(route.name));
      return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    });
  };
}

/** Returns a function that removes the user's session, drafts, saved data and open screens from the phone. */
export function useClearLocalAccount(): () => void {
  const { storage, store } = useServices();
  return () => {
    removeAllDrafts(storage);
    removeSavedInvitationCode(storage);
    store.set(sessionAtom, null);
    store.set(signOutCountAtom, (signOutCount) => signOutCount + 1);
  };
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.auth.signOut.call(),
    meta: { invalidates: 'none' },
    onSuccess: useClearLocalAccount(),
  });
}
