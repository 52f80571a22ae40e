import { PLANS, type Plan } from '@wind-band/contract/account';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useAccount } from '../account/hooks';
import { useIsSignedIn } from '../auth/hooks';
import { useActivePlan, useSubscription } from './hooks';
import { PlanOffer } from './plan-offer';
import { PurchaseTerms } from './purchase-terms';
import { SubscriptionActions } from './subscription-actions';

function RenewalDate(): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const subscription = useSubscription().data;
  if (!subscription?.planExpiresAt) return null;

  const date = formatDate(getTokyoDate(new Date(subscription.planExpiresAt)));
  return (
    <Text variant="caption" align="center">
      {t(subscription.willRenew ? 'renewsOn' : 'endsOn', { date })}
    </Text>
  );
}

function PlanComparison({ minPlan }: { minPlan: Plan }): ReactNode {
  const { t } = useTranslation('plans');
  const activePlan = useActivePlan();
  const offeredPlans = PLANS.slice(PLANS.indexOf(minPlan));

  return (
    <ScrollBody>
      <Masthead overline={t('yourPlan')} title={t(`names.${activePlan}`)}>
        {activePlan !== 'free' && <RenewalDate />}
      </Masthead>
      <SectionHeader title={t(minPlan === 'free' ? 'comparison' : 'eligiblePlans')} />
      {offeredPlans.map((plan) => (
        <PlanOffer key={plan} plan={plan} />
      ))}
      <SubscriptionActions />
      <PurchaseTerms />
    </ScrollBody>
  );
}

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  const { t } = useTranslation('plans');
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccount();
  const comparison = <PlanComparison minPlan={route.params?.minPlan ?? 'free'} />;

  // Until the account is loaded, a subscriber's plan would be shown as Free.
  return (
    <Screen title={t('title')}>
      {isSignedIn ? <QueryContent query={accountQuery}>{() => comparison}</QueryContent> : comparison}
    </Screen>
  );
}
