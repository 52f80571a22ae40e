import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation } from '../../navigation/types';
import { EmptyState } from '../../ui/states';
import { ConcertSchedule } from './concert-schedule';
import { useConcerts } from './hooks';

/** A group's upcoming concerts, soonest first. */
export function GroupConcertList({ group, header }: { group: Group; header: ReactElement }): ReactNode {
  const { t } = useTranslation('concerts');
  const navigation = useStackNavigation();
  const concertsQuery = useConcerts({ groupId: group.id });
  useRefetchOnTabFocus(concertsQuery);

  return (
    <ConcertSchedule
      query={concertsQuery}
      header={header}
      emptyState={
        <EmptyState
          icon="musical-notes-outline"
          title={t('empty')}
          message={t('emptyHint')}
          action={{ label: t('sendFlyer'), icon: 'camera-outline', onPress: () => navigation.navigate('FlyerCapture') }}
        />
      }
    />
  );
}
