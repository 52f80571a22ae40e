import { CommonActions } from '@react-navigation/native';
import type { MutationMeta } from '@tanstack/react-query';
import type { Challenge, Session } from '@wind-band/contract/auth';
import { useTranslation } from 'react-i18next';
import { sessionAtom } from '../../api/state';
import { useStackNavigation, type ScreenName } from '../../navigation/types';
import { useServices } from '../../services-context';

const AUTH_SCREEN_NAMES: ScreenName[] = ['SignIn', 'SignUp', 'CodeRequest', 'PasswordReset', 'CodeVerification'];

interface ChallengeOptions {
  meta: MutationMeta;
  onSuccess: (challenge: Challenge, input: { email: string }) => void;
}

/** The mutation options of every request that mails a code: success opens the screen that takes the code. */
export function useChallengeOptions(): ChallengeOptions {
  const navigation = useStackNavigation();
  return {
    meta: { hasInlineError: true, invalidates: 'none' },
    onSuccess: ({ challengeId }, { email }) => navigation.navigate('CodeVerification', { challengeId, email }),
  };
}

interface SignInOptions {
  meta: MutationMeta;
  onSuccess: (session: Session) => void;
}

/** The mutation options of every request that signs in: success stores the session and closes the sign-in screens. */
export function useSignInOptions(): SignInOptions {
  const { t } = useTranslation('auth');
  const { dialogs, store } = useServices();
  const navigation = useStackNavigation();
  return {
    meta: { hasInlineError: true, invalidates: 'none' },
    onSuccess(session) {
      store.set(sessionAtom, session);
      dialogs.showToast(t('signedIn'));
      // A link or push can have opened another screen above these while the request was pending.
      navigation.dispatch((stack) => {
        const routes = stack.routes.filter((route) => !AUTH_SCREEN_NAMES.includes(route.name));
        return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
      });
    },
  };
}
