import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useAccount } from '../account/hooks';
import { useHasPlan } from './hooks';

/** Explains why an organizer tool is read-only. Renders nothing while the Concertmaster plan is active. */
export function ReadOnlyNotice({ detail }: { detail?: string }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useStackNavigation();
  const account = useAccount().data;
  const isPlanActive = useHasPlan('concertmaster');
  if (account === undefined || isPlanActive) return null;

  return (
    <Column gap="sm" padding="lg">
      <Notice message={detail === undefined ? t('readOnly') : `${t('readOnly')}\n${detail}`} />
      <Button
        variant="secondary"
        label={t('seePlans')}
        onPress={() => navigation.navigate('Plan', { minPlan: 'concertmaster' })}
      />
    </Column>
  );
}
