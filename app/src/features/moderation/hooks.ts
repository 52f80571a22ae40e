import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Author, ContentStatusInput } from '@wind-band/contract/moderation';
import { useTranslation } from 'react-i18next';
import { LONG_STALE_TIME_MS, refreshQueries, STALE_TIME_MS } from '../../api/query-client';
import { isPersonalQuery } from '../../api/query-scope';
import { useServices } from '../../services-context';
import { useHasSession } from '../auth/hooks';

export function useBlockedUsers(staleTime: number = STALE_TIME_MS): UseQueryResult<Author[]> {
  const { api } = useServices();
  return useQuery(
    api.moderation.listBlockedUsers.queryOptions({
      staleTime,
      enabled: useHasSession(),
      meta: { isSavedOffline: true },
    }),
  );
}

/** Public lists are the same for everyone, so each screen drops the rows of these authors itself. */
export function useBlockedUserIds(): Set<string> {
  return new Set(useBlockedUsers(LONG_STALE_TIME_MS).data?.map((user) => user.id));
}

export function useSetContentStatus(): UseMutationResult<void, Error, ContentStatusInput> {
  const { t } = useTranslation('moderation');
  const { api, dialogs, queryClient } = useServices();
  return useMutation(
    api.moderation.setContentStatus.mutationOptions({
      onSuccess: (_data, { status }) => dialogs.showToast(t(`statusSaved.${status}`)),
      // After CONFLICT, the editor needs the article's current revision.
      onError: () => void refreshQueries(queryClient, { predicate: isPersonalQuery }),
    }),
  );
}
