import type { HeldTicket, TicketConcert } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { RowContainer } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { Text } from '../../ui/text';
import { useHasSession } from '../auth/hooks';
import { useFormatSchedule } from '../concerts/hooks';
import { useMyTickets } from './hooks';
import { NoTicketsState } from './no-tickets-state';
import { countValidTickets } from './ticket-count';

function listConcerts(tickets: HeldTicket[]): TicketConcert[] {
  return [...new Map(tickets.map(({ concert }) => [concert.id, concert])).values()];
}

function ConcertTicketsRow({ concert, tickets }: { concert: TicketConcert; tickets: HeldTicket[] }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const formatSchedule = useFormatSchedule();
  const ticketCount = countValidTickets(tickets, concert.id);

  return (
    <RowContainer onPress={() => navigation.navigate('ConcertTickets', { concertId: concert.id })}>
      <Row gap="md">
        <Column flex={1} gap="xs" align="flex-start">
          <Text variant="label" color="accent">
            {formatSchedule(concert)}
          </Text>
          <Text variant="subtitle">{concert.title}</Text>
          {concert.groupName !== null && (
            <Text variant="caption" color="text">
              {concert.groupName}
            </Text>
          )}
          <Text variant="caption">{concert.venue}</Text>
          <Row wrap gap="xs">
            {ticketCount > 0 ? (
              <Badge tone="primary" icon="qr-code-outline" label={t('ticketCount', { ticketCount })} />
            ) : (
              <Badge label={t('cancelled')} />
            )}
            {concert.isWithdrawn && <Badge tone="danger" label={t('withdrawnBadge')} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={16} />
      </Row>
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
        <ScrollBody>
          <NoTicketsState />
        </ScrollBody>
      )}
    </Screen>
  );
}
