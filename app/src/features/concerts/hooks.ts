import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  CONCERT_TYPES,
  type Concert,
  type ConcertFilters,
  type ConcertSubmission,
  type ConcertType,
} from '@wind-band/contract/concerts';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import type { Option } from '../../ui/option-sheet';

export function useConcerts(filters: ConcertFilters): PagedQuery<Concert> {
  const { api } = useServices();
  return useInfiniteQuery(
    api.concerts.list.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ ...filters, cursor }),
      placeholderData: keepPreviousData,
      meta: { isSavedOffline: !filters.text },
    }),
  );
}

export function useConcert(concertId: string): UseQueryResult<Concert> {
  const { api } = useServices();
  return useQuery(api.concerts.get.queryOptions({ input: { concertId }, meta: { isSavedOffline: true } }));
}

/** A concert of any status, always refetched, for FreshQueryContent. */
export function useConcertForEditor(concertId: string): UseQueryResult<ConcertSubmission> {
  const { api } = useServices();
  return useQuery(api.concerts.getForEditor.queryOptions({ input: { concertId }, staleTime: 0 }));
}

export function useConcertTypeOptions(): Option<ConcertType>[] {
  const { t } = useTranslation('concerts');
  return CONCERT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }));
}

/** Returns a function that gives a concert's date and start time as one line. */
export function useFormatSchedule(): (concert: Pick<Concert, 'date' | 'startTime'>) => string {
  const { t } = useTranslation('concerts');
  const { formatDate } = useFormatters();
  return ({ date, startTime }) =>
    startTime === null ? formatDate(date) : t('schedule', { date: formatDate(date), time: startTime });
}
