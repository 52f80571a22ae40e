import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { Text } from '../../../ui/text';
import { IssuedTicketList } from '../organizer/issued-ticket-list';
import { ScanCamera } from './scan-camera';
import { ScanStatus } from './scan-status';
import { useCheckIn } from './use-check-in';

/** Other doors change the count too. */
const COUNT_REFRESH_INTERVAL_MS = 15_000;

function CheckInCount({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation(['tickets', 'common']);
  const { api } = useServices();
  const refetchInterval = useIsFocused() && COUNT_REFRESH_INTERVAL_MS;
  const overview = useQuery(api.tickets.getOverview.queryOptions({ input: { concertId }, refetchInterval })).data;

  return (
    <Column padding="sm">
      <Text variant="strong" align="center">
        {overview
          ? t('checkIn.progress', { checkedInCount: overview.checkedInCount, issuedCount: overview.issuedCount })
          : t('common:loading')}
      </Text>
    </Column>
  );
}

function OrganizerScanner({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('tickets');
  const { api, dialogs } = useServices();
  const checkIn = useCheckIn((scan) => api.tickets.checkIn.call({ concertId, ...scan }));
  const undoCheckIn = useMutation(
    api.tickets.undoCheckIn.mutationOptions({
      onMutate: () => checkIn.reset(),
      onSuccess: () => dialogs.showToast(t('checkIn.undone')),
    }),
  );
  const ticketId = checkIn.data?.ticket?.id;
  const undoAction = ticketId
    ? { label: t('checkIn.undo'), onPress: () => undoCheckIn.mutate({ concertId, ticketId }) }
    : undefined;

  return (
    <>
      <CheckInCount concertId={concertId} />
      <ScanCamera checkIn={checkIn}>
        <ScanStatus checkIn={checkIn} undoAction={undoAction} />
      </ScanCamera>
    </>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { concertId } = route.params;
  const [mode, setMode] = useState<'scan' | 'search'>('scan');

  return (
    <Screen title={t('checkIn.title')}>
      <SegmentedTabs
        options={[
          { value: 'scan', label: t('checkIn.scanTab') },
          { value: 'search', label: t('checkIn.searchTab') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'scan' ? <OrganizerScanner concertId={concertId} /> : <IssuedTicketList concertId={concertId} />}
    </Screen>
  );
}
