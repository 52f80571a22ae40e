import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { sessionAtom, signOutCountAtom } from '../../api/state';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { removeAllDrafts } from '../../ui/form/draft-storage';
import { removeSavedInvitationCode } from '../tickets/check-in/saved-invitation';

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
