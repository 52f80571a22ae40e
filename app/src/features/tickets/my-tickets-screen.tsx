import type { HeldTicket, TicketConcert } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { List } from '../../ui/list';
import { RowContainer } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useHasSession } from '../auth/hooks';
import { ConcertHeading } from './concert-heading';
import { useMyTickets } from './hooks';
import { NoTicketsState } from './no-tickets-state';
import { TicketCountBadge } from './ticket-count';

function listConcerts(tickets: HeldTicket[]): TicketConcert[] {
  return [...new Map(tickets.map(({ concert }) => [concert.id, concert])).values()];
}

function ConcertTicketsRow({ concert, tickets }: { concert: TicketConcert; tickets: HeldTicket[] }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <RowContainer onPress={() => navigation.navigate('ConcertTickets', { concertId: concert.id })}>
      <ConcertHeading concert={concert} badge={<TicketCountBadge concert={concert} tickets={tickets} />} />
    </RowContainer>
  );
}

export function MyTicketsScreen(): ReactNode {
  const { t } = useTranslation('tickets');
  const hasSession = useHasSession();
  const ticketsQuery = useMyTickets();

  return (
    <Screen title={t('myTickets')}>
      {hasSession ? (
        <QueryContent query={ticketsQuery}>
          {(tickets) => (
            <List
              items={listConcerts(tickets)}
              getKey={(concert) => concert.id}
              renderItem={(concert) => <ConcertTicketsRow concert={concert} tickets={tickets} />}
              emptyState={<NoTicketsState />}
              onRefresh={() => ticketsQuery.refetch()}
            />
          )}
        </QueryContent>
      ) : (
        <NoTicketsState />
      )}
    </Screen>
  );
}
