import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { useDoorAssignment, useSavedInvitationCode } from './check-in/saved-invitation';
import { useMyTickets } from './hooks';

function DoorAssignmentRow({ invitationCode }: { invitationCode: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const assignment = useDoorAssignment(invitationCode).data;
  if (assignment === undefined) return null;

  return (
    <ListRow
      icon="scan-outline"
      title={t('checkIn.resume')}
      subtitle={joinDetails([assignment.label, assignment.concert.title])}
      onPress={() => navigation.navigate('DoorCheckIn', { invitationCode })}
    />
  );
}

/** My Page's rows for the user's tickets and for the door invitation that this phone opened last. */
export function TicketRows(): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  const invitationCode = useSavedInvitationCode();
  // Signing in clears the offline copy of the tickets, and this fetch stores it again.
  useMyTickets();

  return (
    <>
      <ListRow icon="ticket-outline" title={t('myTickets')} onPress={() => navigation.navigate('MyTickets')} />
      {invitationCode !== null && <DoorAssignmentRow invitationCode={invitationCode} />}
    </>
  );
}
