import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Ticket } from '@wind-band/contract/tickets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import { useServices } from '../../../services-context';
import { Column, Divider } from '../../../ui/layout';
import { PagedList } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { SearchField } from '../../../ui/search-field';
import { EmptyState } from '../../../ui/states';
import { TicketStatusBadge } from '../ticket-status-badge';
import { IssuedTicketSheet } from './issued-ticket-sheet';

export function IssuedTicketList({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const [searchText, setSearchText] = useState('');
  const [selectedTicket, setSelectedTicket] = useState<Ticket | null>(null);
  const ticketsQuery = useInfiniteQuery(
    api.tickets.listIssued.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ concertId, searchText, cursor }),
      placeholderData: keepPreviousData,
      staleTime: 0,
    }),
  );

  function openTicket(ticket: Ticket): void {
    Keyboard.dismiss();
    setSelectedTicket(ticket);
  }

  return (
    <>
      <Column gap="sm">
        <SearchField label={t('organizer.search')} onSearch={setSearchText} />
        <Divider />
      </Column>
      <PagedList
        key={searchText}
        query={ticketsQuery}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => (
          <ListRow
            title={ticket.holderName}
            subtitle={t('serialNumber', { serialNumber: ticket.serialNumber })}
            badge={<TicketStatusBadge ticket={ticket} />}
            onPress={() => openTicket(ticket)}
          />
        )}
        emptyState={
          searchText === '' ? (
            <EmptyState icon="ticket-outline" title={t('organizer.noTickets')} message={t('organizer.noTicketsHint')} />
          ) : (
            <EmptyState icon="search" title={t('organizer.noMatches')} message={t('organizer.noMatchesHint')} />
          )
        }
      />
      {selectedTicket && (
        <IssuedTicketSheet
          concertId={concertId}
          listedTicket={selectedTicket}
          onCheckIn={() => void ticketsQuery.refetch()}
          onClose={() => setSelectedTicket(null)}
        />
      )}
    </>
  );
}
