import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { EmptyState } from '../../ui/states';

export function NoTicketsState(): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="ticket-outline"
      title={t('empty')}
      message={t('emptyHint')}
      action={{ label: t('findConcerts'), icon: 'search', onPress: () => navigation.navigate('ConcertList') }}
    />
  );
}
