import type { HeldTicket, TicketConcert } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

export function countValidTickets(tickets: HeldTicket[], concertId: string): number {
  return tickets.filter((ticket) => ticket.concert.id === concertId && ticket.cancelledAt === null).length;
}

/** Shows how many of `tickets` admit to `concert`, or why none does. */
export function TicketCountBadge({ concert, tickets }: { concert: TicketConcert; tickets: HeldTicket[] }): ReactNode {
  const { t } = useTranslation('tickets');
  const ticketCount = countValidTickets(tickets, concert.id);
  if (ticketCount === 0) return <Badge label={t('cancelled')} />;
  if (concert.isWithdrawn) return <Badge tone="danger" label={t('withdrawnBadge')} />;
  return <Badge tone="primary" icon="qr-code-outline" label={t('ticketCount', { count: ticketCount })} />;
}
