import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { PermissionStatus } from '../../ports/push';
import { useServices } from '../../services-context';

const PERMISSION_QUERY_KEY = ['pushPermission'];

/** Rereads the permission whenever the app returns to the foreground, as it does from Settings. */
export function usePushPermission(): PermissionStatus | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => push.getPermission(), staleTime: 0 }).data;
}

/** Returns a function that shows the system's permission prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => Promise<void> {
  const { t } = useTranslation('notifications');
  const { push, queryClient } = useServices();

  return async () => {
    if ((await push.getPermission()) !== 'undetermined') return;
    // Android shows no prompt before a channel exists.
    await push.createChannels({ groups: t('groups'), other: t('other') });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
  };
}
