import { useMutation } from '@tanstack/react-query';
import { isTicketUnused, type HeldTicket } from '@wind-band/contract/tickets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LONG_STALE_TIME_MS } from '../../api/query-client';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useEnsureSession } from '../auth/hooks';
import { ConcertHeading } from './concert-heading';
import { useMyTickets } from './hooks';
import { NoTicketsState } from './no-tickets-state';
import { TicketCard } from './ticket-card';
import { TicketChips } from './ticket-chips';
import { TicketCountBadge } from './ticket-count';

function AddTicketsButton({ codes }: { codes: string[] }): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const { api, dialogs } = useServices();
  const ensureSession = useEnsureSession();
  const myTicketsQuery = useMyTickets(LONG_STALE_TIME_MS);
  const addTickets = useMutation({
    async mutationFn() {
      await ensureSession();
      await api.tickets.addMine.call({ codes });
      // The list must hold the tickets even if it is first opened offline.
      await myTicketsQuery.refetch();
    },
    onSuccess: () => dialogs.showToast(t('common:saved')),
  });
  return (
    <Button icon="add" label={t('addMine')} isPending={addTickets.isPending} onPress={() => addTickets.mutate()} />
  );
}

interface HeldTicketListProps {
  /** Tickets of one concert. */
  tickets: HeldTicket[];
  onRefresh: () => Promise<unknown>;
}

/** Shows one ticket at a time, so that a scanner cannot read the QR code of another member of the party. */
export function HeldTicketList({ tickets, onRefresh }: HeldTicketListProps): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  // A refetch must not move the selection: the next code would appear in front of the scanner.
  const [selectedId, setSelectedId] = useState(tickets.find(isTicketUnused)?.id);
  const selectedTicket = tickets.find((ticket) => ticket.id === selectedId) ?? tickets[0];
  if (selectedTicket === undefined) return <NoTicketsState />;

  const { concert } = selectedTicket;
  const unownedCodes = tickets.filter((ticket) => !ticket.hasOwner && isTicketUnused(ticket)).map(({ code }) => code);
  return (
    <>
      <List
        items={[selectedTicket]}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => <TicketCard key={ticket.id} ticket={ticket} />}
        header={
          <>
            <Column gap="sm" padding="lg">
              <ConcertHeading concert={concert} badge={<TicketCountBadge concert={concert} tickets={tickets} />} />
              {concert.isWithdrawn && <Notice tone="danger" message={t('withdrawn')} />}
            </Column>
            {tickets.length > 1 && (
              <TicketChips tickets={tickets} selectedId={selectedTicket.id} onSelect={setSelectedId} />
            )}
          </>
        }
        footer={
          <Column gap="md" padding="lg">
            <Text variant="caption">{t('showAtDoor')}</Text>
            {concert.admissionNote !== '' && <Text variant="caption">{concert.admissionNote}</Text>}
            {concert.isPublished && (
              <Button
                variant="secondary"
                label={t('openConcert')}
                onPress={() => navigation.navigate('ConcertDetail', { concertId: concert.id })}
              />
            )}
          </Column>
        }
        onRefresh={onRefresh}
      />
      {unownedCodes.length > 0 && (
        <Footer>
          <AddTicketsButton codes={unownedCodes} />
        </Footer>
      )}
    </>
  );
}
