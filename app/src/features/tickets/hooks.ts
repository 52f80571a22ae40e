import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BookingAvailability, HeldTicket } from '@wind-band/contract/tickets';
import { STALE_TIME_MS } from '../../api/query-client';
import { useServices } from '../../services-context';
import { useHasSession } from '../auth/hooks';

export function useMyTickets(staleTime: number = STALE_TIME_MS): UseQueryResult<HeldTicket[]> {
  const { api } = useServices();
  return useQuery(
    api.tickets.listMine.queryOptions({ staleTime, enabled: useHasSession(), meta: { isSavedOffline: true } }),
  );
}

export function useBookingAvailability(concertId: string): UseQueryResult<BookingAvailability> {
  const { api } = useServices();
  return useQuery(api.tickets.getAvailability.queryOptions({ input: { concertId } }));
}
