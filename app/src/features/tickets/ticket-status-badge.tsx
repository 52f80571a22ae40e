import type { Ticket } from '@wind-band/contract/tickets';
import { getTokyoTime } from '@wind-band/contract/tokyo-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';

/** Renders nothing for an unused ticket. */
export function TicketStatusBadge({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  if (ticket.cancelledAt !== null) return <Badge tone="danger" label={t('cancelled')} />;
  if (ticket.checkedInAt === null) return null;
  return <Badge tone="success" label={t('checkedInAt', { time: getTokyoTime(new Date(ticket.checkedInAt)) })} />;
}
