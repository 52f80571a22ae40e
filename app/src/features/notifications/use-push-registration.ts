import { useQuery } from '@tanstack/react-query';
import { MAX_PUBLIC_RESPONSE_AGE_MS } from '@wind-band/contract/route';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerQuery } from '../../api/query-scope';
import { sessionAtom } from '../../api/state';
import { useLocale } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import { usePushPermission } from './use-push-permission';

// The push service can replace a token at any time, so a long-running app registers again.
const REGISTRATION_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Keeps this phone's push token registered for the current session, and refetches when a push arrives. */
export function usePushRegistration(): void {
  const { t } = useTranslation('notifications');
  const { api, push, queryClient } = useServices();
  const session = useAtomValue(sessionAtom);
  const permission = usePushPermission();
  const locale = useLocale();

  // A query rather than a mutation, because it must run by itself and be retried until it succeeds.
  useQuery({
    queryKey: ['pushRegistration', session?.token, locale],
    enabled: session !== null && permission === 'granted',
    staleTime: REGISTRATION_LIFETIME_MS,
    retry: true,
    async queryFn() {
      await push.createChannels({ groups: t('groups'), other: t('other') });
      const deviceToken = await push.getDeviceToken();
      await api.notifications.registerDevice.call({ ...deviceToken, locale });
      return deviceToken;
    },
  });

  // Every follower's phone gets the push at once, so the refetch waits for cached responses to expire instead of bypassing them.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = push.subscribeToArrivals(() => {
      clearTimeout(timeout);
      timeout = setTimeout(
        () => void queryClient.invalidateQueries({ predicate: isServerQuery }),
        MAX_PUBLIC_RESPONSE_AGE_MS,
      );
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [push, queryClient]);
}
