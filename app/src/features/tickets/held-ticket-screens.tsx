import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/states';
import { HeldTicketList } from './held-ticket-list';
import { useMyTickets } from './hooks';

/** The user's own tickets for one concert. */
export function ConcertTicketsScreen({ route }: ScreenProps<'ConcertTickets'>): ReactNode {
  const { t } = useTranslation('tickets');
  const query = useMyTickets();
  const tickets = query.data?.filter((ticket) => ticket.concert.id === route.params.concertId) ?? [];
  // Right after a booking, the cached list does not hold its tickets yet.
  const isAwaitingTickets = tickets.length === 0 && query.isFetching;

  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {() =>
          isAwaitingTickets ? <Skeleton /> : <HeldTicketList tickets={tickets} onRefresh={() => query.refetch()} />
        }
      </QueryContent>
    </Screen>
  );
}

/** Opened by a ticket's link. */
export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const { code } = route.params;
  const query = useQuery(api.tickets.get.queryOptions({ input: { code }, meta: { isSavedOffline: true } }));

  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {(ticket) => <HeldTicketList tickets={[ticket]} onRefresh={() => query.refetch()} />}
      </QueryContent>
    </Screen>
  );
}

/** Opened by the link of a booking that was made on the web. */
export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const { bookingCode } = route.params;
  const query = useQuery(
    api.tickets.getBooking.queryOptions({ input: { bookingCode }, meta: { isSavedOffline: true } }),
  );

  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>
        {(tickets) => <HeldTicketList tickets={tickets} onRefresh={() => query.refetch()} />}
      </QueryContent>
    </Screen>
  );
}
