import type { MutationMeta } from '@tanstack/react-query';
import type { Challenge } from '@wind-band/contract/auth';
import { useStackNavigation } from '../../navigation/types';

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
