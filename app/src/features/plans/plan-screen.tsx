import { useQuery } from '@tanstack/react-query';
import { PLANS } from '@wind-band/contract/account';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useServices } from '../../services-context';
import { Masthead } from '../../ui/masthead';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useActivePlan } from './hooks';
import { PlanOffer } from './plan-offer';
import { PurchaseTerms } from './purchase-terms';
import { SubscriptionActions } from './subscription-actions';

function RenewalDate(): ReactNode {
  const { t } = useTranslation('plans');
  const { api } = useServices();
  const { formatDate } = useFormatters();
  const subscription = useQuery(api.plans.getSubscription.queryOptions({ staleTime: 0 })).data;
  if (!subscription?.planExpiresAt) return null;

  const date = formatDate(getTokyoDate(new Date(subscription.planExpiresAt)));
  return (
    <Text variant="caption" align="center">
      {t(subscription.willRenew ? 'renewsOn' : 'endsOn', { date })}
    </Text>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const activePlan = useActivePlan();

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <Masthead overline={t('yourPlan')} title={t(`names.${activePlan}`)}>
          {activePlan !== 'free' && <RenewalDate />}
        </Masthead>
        <SectionHeader title={t('comparison')} />
        {PLANS.map((plan) => (
          <PlanOffer key={plan} plan={plan} />
        ))}
        <SubscriptionActions />
        <PurchaseTerms />
      </ScrollBody>
    </Screen>
  );
}
