import { useMutation } from '@tanstack/react-query';
import { buildTicketUrl, isTicketUnused, type Ticket } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { QrCode } from '../../ui/qr-code';
import { Text } from '../../ui/text';
import { CancelTicketButton } from './cancel-ticket-button';
import { TicketStatusBadge } from './ticket-status-badge';

export function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, links, serverUrl } = useServices();
  const cancelTicket = useMutation(api.tickets.cancel.mutationOptions());
  const url = buildTicketUrl(serverUrl, ticket.code);

  return (
    <RowContainer>
      <Column gap="xs" align="center">
        <Text variant="label" color="accent">
          {t('serialNumber', { serialNumber: ticket.serialNumber })}
        </Text>
        <Text variant="title" align="center">
          {ticket.holderName}
        </Text>
        <TicketStatusBadge ticket={ticket} />
        {ticket.cancelledAt === null && <QrCode text={url} label={t('qrCode')} />}
      </Column>
      {isTicketUnused(ticket) && (
        <Row wrap justify="center">
          <Button variant="plain" icon="share-outline" label={t('shareLink')} onPress={() => links.shareText(url)} />
          <CancelTicketButton
            isPending={cancelTicket.isPending}
            onConfirm={() => cancelTicket.mutate({ code: ticket.code })}
          />
        </Row>
      )}
    </RowContainer>
  );
}
