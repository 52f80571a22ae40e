import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  CATEGORIES,
  LEVELS,
  type Category,
  type Competition,
  type CompetitionFilterOptions,
  type CompetitionFilters,
  type CompetitionList,
  type GroupResult,
  type Level,
} from '@wind-band/contract/competitions';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { isOfflineAtom } from '../../api/state';
import { useServices } from '../../services-context';
import type { Option } from '../../ui/option-sheet';

export function useCompetitionList(
  filters: CompetitionFilters,
): UseInfiniteQueryResult<InfiniteData<CompetitionList, unknown>> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.competitions.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ ...filters, cursor }),
      meta: { isSavedOffline: true },
    }),
  );
}

export function useFilterOptions(): UseQueryResult<CompetitionFilterOptions> {
  const { api } = useServices();
  return useQuery(api.competitions.getFilterOptions.queryOptions({ meta: { isSavedOffline: true } }));
}

/**
 * A saved copy older than `minRevision` could contradict the tapped push. It is refetched from a URL that names the
 * revision, and meanwhile shown only under the offline banner.
 */
export function useCompetition(
  competitionId: string,
  minRevision?: number,
): Pick<UseQueryResult<Competition>, 'data' | 'error' | 'refetch'> {
  const { api } = useServices();
  const isOffline = useAtomValue(isOfflineAtom);
  const query = useQuery({
    // The key omits the revision, so that there is one saved copy however the screen was opened.
    queryKey: api.competitions.get.queryKey({ input: { competitionId } }),
    queryFn: () => api.competitions.get.call({ competitionId, revision: minRevision }),
    meta: { isSavedOffline: true },
  });

  const { data, refetch } = query;
  const isOutdated = data !== undefined && data.revision < (minRevision ?? 0);
  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);

  return { data: isOutdated && query.isFetching && !isOffline ? undefined : data, error: query.error, refetch };
}

export function useGroupResults(groupId: string): PagedQuery<GroupResult> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.competitions.listGroupResults.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ groupId, cursor }),
      meta: { isSavedOffline: true },
    }),
  );
}

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation('competitions');
  return CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
}

export function useLevelOptions(): Option<Level>[] {
  const { t } = useTranslation('competitions');
  return LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }));
}
