import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Column } from '../../../ui/layout';
import { QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useDoorAssignment } from './saved-invitation';
import { ScanCamera } from './scan-camera';
import { ScanStatus } from './scan-status';
import { useCheckIn } from './use-check-in';

export function DoorCheckInScreen({ route }: ScreenProps<'DoorCheckIn'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const { invitationCode } = route.params;
  const assignmentQuery = useDoorAssignment(invitationCode);
  const checkIn = useCheckIn((scan) => api.tickets.checkInAtDoor.call({ invitationCode, ...scan }));

  return (
    <Screen title={t('checkIn.title')}>
      <QueryContent query={assignmentQuery}>
        {({ concert, label }) => (
          <>
            <Column padding="md">
              <Text variant="label" color="accent" align="center" numberOfLines={1}>
                {label}
              </Text>
              <Text variant="subtitle" align="center" numberOfLines={1}>
                {concert.title}
              </Text>
            </Column>
            <ScanCamera checkIn={checkIn}>
              <ScanStatus checkIn={checkIn} />
            </ScanCamera>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
