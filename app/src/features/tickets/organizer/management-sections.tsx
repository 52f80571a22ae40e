import { getOrganizerFilePath } from '@wind-band/contract/organizers';
import type { SerialNumberRange, TicketOverview, TicketSettings } from '@wind-band/contract/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FileShareRow } from '../../../ui/file-share-row';
import { Column, Row } from '../../../ui/layout';
import { ListRow, RowContainer } from '../../../ui/list-row';
import { SavingToggle } from '../../../ui/saving-toggle';
import { SectionHeader } from '../../../ui/section-header';
import { Text } from '../../../ui/text';
import { useHasPlan } from '../../plans/hooks';

function CountFigure({ label, count, total }: { label: string; count: number; total: number }): ReactNode {
  return (
    <Column accessible flex={1} align="center">
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="display">
        {count} <Text color="textSecondary">/ {total}</Text>
      </Text>
    </Column>
  );
}

export function TicketCounts({ overview, capacity }: { overview: TicketOverview; capacity: number }): ReactNode {
  const { t } = useTranslation('tickets');
  return (
    <RowContainer>
      <Row>
        <CountFigure label={t('organizer.issuedCount')} count={overview.issuedCount} total={capacity} />
        <CountFigure
          label={t('organizer.checkedInCount')}
          count={overview.checkedInCount}
          total={overview.issuedCount}
        />
      </Row>
    </RowContainer>
  );
}

interface BookingSectionProps {
  concertId: string;
  settings: TicketSettings;
  isConcertBookable: boolean;
  onEditSettings: () => void;
}

export function BookingSection({
  concertId,
  settings,
  isConcertBookable,
  onEditSettings,
}: BookingSectionProps): ReactNode {
  const { t } = useTranslation(['tickets', 'plans']);
  const { api, links, serverUrl } = useServices();
  const canEdit = useHasPlan('concertmaster');
  const { capacity, maxPartySize, isBookingOpen } = settings;
  const planNote = canEdit ? undefined : t('plans:reopeningNeedsPlan');

  return (
    <>
      <SectionHeader title={t('organizer.booking')} />
      <ListRow
        icon="calendar-outline"
        title={t('organizer.bookingOpen')}
        subtitle={isConcertBookable ? planNote : t('organizer.notBookable')}
        trailing={
          <SavingToggle
            label={t('organizer.bookingOpen')}
            value={isBookingOpen}
            queryKey={api.tickets.getOverview.key()}
            isDisabled={!canEdit && !isBookingOpen}
            saveValue={(isOpen) => (isOpen ? api.tickets.openBooking : api.tickets.closeBooking).call({ concertId })}
          />
        }
      />
      <ListRow
        icon="options-outline"
        title={t('organizer.settings')}
        subtitle={t('organizer.settingsSummary', { capacity, maxPartySize })}
        onPress={canEdit ? onEditSettings : undefined}
      />
      {isConcertBookable && (
        <ListRow
          icon="share-outline"
          title={t('organizer.shareBookingPage')}
          onPress={() => links.shareText(`${serverUrl}/concerts/${concertId}/book`)}
        />
      )}
    </>
  );
}

interface IssuedTicketSectionProps {
  concertId: string;
  pdfRanges: SerialNumberRange[];
}

export function IssuedTicketSection({ concertId, pdfRanges }: IssuedTicketSectionProps): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const canEdit = useHasPlan('concertmaster');

  return (
    <>
      <SectionHeader title={t('organizer.ticketsAndDoors')} />
      <ListRow
        icon="list-outline"
        title={t('organizer.issuedTickets')}
        onPress={() => navigation.navigate('IssuedTickets', { concertId })}
      />
      {canEdit && (
        <ListRow
          icon="create-outline"
          title={t('organizer.issue.title')}
          onPress={() => navigation.navigate('TicketIssue', { concertId })}
        />
      )}
      {pdfRanges.map(({ first, last }) => (
        <FileShareRow
          key={first}
          icon="print-outline"
          title={t('organizer.printList')}
          subtitle={t('organizer.printRange', { first, last })}
          file={{
            path: `${getOrganizerFilePath(concertId, 'tickets.pdf')}?first=${first}`,
            name: `tickets-${first}-${last}.pdf`,
            mimeType: 'application/pdf',
          }}
        />
      ))}
      <ListRow
        icon="people-outline"
        title={t('organizer.door.title')}
        onPress={() => navigation.navigate('DoorInvitations', { concertId })}
      />
    </>
  );
}
