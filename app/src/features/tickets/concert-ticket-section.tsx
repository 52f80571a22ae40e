import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LONG_STALE_TIME_MS } from '../../api/query-client';
import { useStackNavigation } from '../../navigation/types';
import { Button } from '../../ui/button';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useBookingAvailability, useMyTickets } from './hooks';
import { countValidTickets } from './ticket-count';

export function ConcertTicketSection({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const availability = useBookingAvailability(concertId).data;
  const status = availability?.status ?? 'notOffered';
  const myTickets = useMyTickets(LONG_STALE_TIME_MS).data ?? [];
  const ticketCount = countValidTickets(myTickets, concertId);
  if (status === 'notOffered' && ticketCount === 0) return null;

  return (
    <>
      <SectionHeader title={t('title')} />
      {ticketCount > 0 && (
        <ListRow
          icon="qr-code-outline"
          title={t('booking.showMine')}
          subtitle={t('ticketCount', { ticketCount })}
          onPress={() => navigation.navigate('ConcertTickets', { concertId })}
        />
      )}
      {availability?.status === 'open' && (
        <RowContainer>
          <Button
            icon="ticket-outline"
            label={t('booking.title')}
            onPress={() => navigation.navigate('BookingForm', { concertId })}
          />
          <Text variant="caption" align="center">
            {t('booking.remaining', { seatCount: availability.remainingCount })}
          </Text>
        </RowContainer>
      )}
      {(status === 'soldOut' || status === 'closed') && (
        <ListRow icon="ticket-outline" title={t(`booking.${status}`)} />
      )}
    </>
  );
}
