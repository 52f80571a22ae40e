import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  GROUP_TYPES,
  type Group,
  type GroupSearchInput,
  type GroupSummary,
  type GroupType,
} from '@wind-band/contract/groups';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import type { Option } from '../../ui/option-sheet';

export type GroupFilters = Omit<GroupSearchInput, 'text' | 'cursor'>;

export function useGroupSearch(search: Omit<GroupSearchInput, 'cursor'>): PagedQuery<GroupSummary> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.groups.search.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ ...search, cursor }),
      placeholderData: keepPreviousData,
    }),
  );
}

export function useGroup(groupId: string): UseQueryResult<Group> {
  const { api } = useServices();
  return useQuery(api.groups.get.queryOptions({ input: { groupId }, meta: { isSavedOffline: true } }));
}

/** Always refetched, for FreshQueryContent. */
export function useFreshGroup(groupId: string): UseQueryResult<Group> {
  const { api } = useServices();
  return useQuery(api.groups.get.queryOptions({ input: { groupId }, staleTime: 0, meta: { isSavedOffline: true } }));
}

export function useGroupTypeOptions(): Option<GroupType>[] {
  const { t } = useTranslation('groups');
  return GROUP_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
}

/** Returns a function that gives a group's location and type as one caption. */
export function useDescribeGroup(): (group: Omit<GroupSummary, 'id'>) => string {
  const { t } = useTranslation('groups');
  const { formatPlace } = useFormatters();
  return (group) => joinDetails([formatPlace(group.prefecture), group.municipality, t(`types.${group.type}`)]);
}
