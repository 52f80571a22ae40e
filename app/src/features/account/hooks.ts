import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '@wind-band/contract/account';
import { LONG_STALE_TIME_MS, STALE_TIME_MS } from '../../api/query-client';
import { useServices } from '../../services-context';
import { useHasSession } from '../auth/hooks';

/** The account of the signed-in user or guest. Without a session the query is disabled and has no data. */
export function useAccount(staleTime: number = STALE_TIME_MS): UseQueryResult<Account> {
  const { api } = useServices();
  return useQuery(
    api.account.get.queryOptions({ staleTime, enabled: useHasSession(), meta: { isSavedOffline: true } }),
  );
}

export function useIsEditor(): boolean {
  return useAccount(LONG_STALE_TIME_MS).data?.isEditor === true;
}
