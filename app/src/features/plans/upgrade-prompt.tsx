import type { Plan } from '@wind-band/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { EmptyState } from '../../ui/states';

/** Shown in place of content that needs `minPlan`. */
export function UpgradePrompt({ minPlan, message }: { minPlan: Plan; message?: string }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('upgradeTitle', { planName: t(`names.${minPlan}`) })}
      message={message}
      action={{ label: t('seePlans'), variant: 'primary', onPress: () => navigation.navigate('Plan', { minPlan }) }}
    />
  );
}
