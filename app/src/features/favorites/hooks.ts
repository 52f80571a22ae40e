import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Favorite } from '@wind-band/contract/favorites';
import { LONG_STALE_TIME_MS, STALE_TIME_MS } from '../../api/query-client';
import { useServices } from '../../services-context';
import { useHasSession } from '../auth/hooks';

export function useFavorites(staleTime: number = STALE_TIME_MS): UseQueryResult<Favorite[]> {
  const { api } = useServices();
  return useQuery(
    api.favorites.list.queryOptions({ staleTime, enabled: useHasSession(), meta: { isSavedOffline: true } }),
  );
}

export function useFollowedGroupIds(): Set<string> {
  return new Set(useFavorites(LONG_STALE_TIME_MS).data?.map((favorite) => favorite.group.id));
}
