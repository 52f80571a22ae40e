import type { TicketConcert } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFormatSchedule } from '../concerts/hooks';

interface ConcertHeadingProps {
  concert: Pick<TicketConcert, 'date' | 'startTime' | 'title' | 'groupName' | 'venue'>;
  /** Shown beside the date. */
  badge?: ReactNode;
}

/** Takes less height than a masthead, so that a QR code below it fits on a small screen. */
export function ConcertHeading({ concert, badge }: ConcertHeadingProps): ReactNode {
  const formatSchedule = useFormatSchedule();
  return (
    <Column gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="label" color="accent">
          {formatSchedule(concert)}
        </Text>
        {badge}
      </Row>
      <Text variant="subtitle">{concert.title}</Text>
      {concert.groupName !== null && (
        <Text variant="caption" color="text">
          {concert.groupName}
        </Text>
      )}
      <Text variant="caption">{concert.venue}</Text>
    </Column>
  );
}
