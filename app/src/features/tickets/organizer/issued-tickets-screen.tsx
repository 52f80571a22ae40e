import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { Screen } from '../../../ui/screen';
import { IssuedTicketList } from './issued-ticket-list';

export function IssuedTicketsScreen({ route }: ScreenProps<'IssuedTickets'>): ReactNode {
  const { t } = useTranslation('tickets');
  return (
    <Screen title={t('organizer.issuedTickets')}>
      <IssuedTicketList concertId={route.params.concertId} />
    </Screen>
  );
}
