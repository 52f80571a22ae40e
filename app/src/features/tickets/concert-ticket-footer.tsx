import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LONG_STALE_TIME_MS } from '../../api/query-client';
import { useStackNavigation } from '../../navigation/types';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useBookingAvailability, useMyTickets } from './hooks';
import { countValidTickets } from './ticket-count';

export function ConcertTicketFooter({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const availability = useBookingAvailability(concertId).data;
  const status = availability?.status ?? 'notOffered';
  const myTickets = useMyTickets(LONG_STALE_TIME_MS).data ?? [];
  const hasTickets = countValidTickets(myTickets, concertId) > 0;
  if (status === 'notOffered' && !hasTickets) return null;

  if (status !== 'open' && !hasTickets) {
    return (
      <Footer>
        <Text align="center">{t(`booking.${status}`)}</Text>
      </Footer>
    );
  }

  return (
    <Footer>
      {availability?.status === 'open' && (
        <Text variant="caption" align="center">
          {t('booking.remaining', { count: availability.remainingCount })}
        </Text>
      )}
      <Row gap="sm" align="stretch">
        {status === 'open' && (
          <Column flex={1}>
            <Button
              variant={hasTickets ? 'secondary' : 'primary'}
              label={t('booking.title')}
              onPress={() => navigation.navigate('BookingForm', { concertId })}
            />
          </Column>
        )}
        {hasTickets && (
          <Column flex={1}>
            <Button
              label={t('booking.showMine')}
              onPress={() => navigation.navigate('ConcertTickets', { concertId })}
            />
          </Column>
        )}
      </Row>
    </Footer>
  );
}
