import { useMutation } from '@tanstack/react-query';
import { buildTicketUrl, isTicketUnused, type ScanResult, type Ticket } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { SubmitButton } from '../../../ui/form/submit-button';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useHasPlan } from '../../plans/hooks';
import { CancelTicketButton } from '../cancel-ticket-button';
import { useCheckIn, useFormatScanResult } from '../check-in/use-check-in';
import { TicketStatusBadge } from '../ticket-status-badge';

interface IssuedTicketSheetProps {
  concertId: string;
  listedTicket: Ticket;
  onCheckIn: () => void;
  onClose: () => void;
}

export function IssuedTicketSheet({ concertId, listedTicket, onCheckIn, onClose }: IssuedTicketSheetProps): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, dialogs, links, serverUrl } = useServices();
  const canEdit = useHasPlan('concertmaster');
  const formatScanResult = useFormatScanResult();
  const checkIn = useCheckIn((scan) => api.tickets.checkIn.call({ concertId, ...scan }));
  const undoCheckIn = useMutation(api.tickets.undoCheckIn.mutationOptions({ onSuccess: onClose }));
  const cancelTicket = useMutation(api.tickets.cancelIssued.mutationOptions({ onSuccess: onClose }));
  // Another door can have checked the ticket in since the list was fetched.
  const ticket = checkIn.data?.ticket ?? listedTicket;
  const ticketKey = { concertId, ticketId: ticket.id };

  function reportCheckIn(result: ScanResult): void {
    onCheckIn();
    if (result.status !== 'checkedIn') return;
    dialogs.showToast(formatScanResult(result));
    onClose();
  }

  return (
    <Sheet title={ticket.holderName} onClose={onClose}>
      <SheetBody>
        <Row gap="md">
          <Text variant="strong">{t('serialNumber', { serialNumber: ticket.serialNumber })}</Text>
          <TicketStatusBadge ticket={ticket} />
        </Row>
        {checkIn.data && checkIn.data.status !== 'checkedIn' && (
          <Notice tone="danger" message={formatScanResult(checkIn.data)} />
        )}
        {canEdit && isTicketUnused(ticket) && (
          <SubmitButton
            icon="checkmark"
            label={t('checkIn.manual')}
            error={checkIn.error}
            isPending={checkIn.isPending}
            onPress={() => checkIn.mutate(ticket.code, { onSuccess: reportCheckIn })}
          />
        )}
        {canEdit && ticket.checkedInAt !== null && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('checkIn.undo')}
            isPending={undoCheckIn.isPending}
            onPress={() => undoCheckIn.mutate(ticketKey)}
          />
        )}
        {ticket.cancelledAt === null && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('shareLink')}
            onPress={() => links.shareText(buildTicketUrl(serverUrl, ticket.code))}
          />
        )}
        {canEdit && isTicketUnused(ticket) && (
          <CancelTicketButton isPending={cancelTicket.isPending} onConfirm={() => cancelTicket.mutate(ticketKey)} />
        )}
      </SheetBody>
    </Sheet>
  );
}
