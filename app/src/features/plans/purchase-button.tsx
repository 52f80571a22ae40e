import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { PaidPlan } from '@wind-band/contract/plans';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPersonalQuery } from '../../api/query-scope';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useRequireSignIn } from '../auth/hooks';
import { useActivePlan, useStorePrice } from './hooks';

const CONFIRMATION_POLL_INTERVAL_MS = 3000;

function ConfirmationNotice(): ReactNode {
  const { t } = useTranslation('plans');
  const { queryClient } = useServices();

  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(
        () => void queryClient.invalidateQueries({ predicate: isPersonalQuery }, { cancelRefetch: false }),
        CONFIRMATION_POLL_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }, [queryClient]),
  );

  return <Notice message={t('awaitingConfirmation')} />;
}

/** Buys `plan`, then waits for the server's confirmation. Render it only while the user does not have that plan. */
export function PurchaseButton({ plan }: { plan: PaidPlan }): ReactNode {
  const { t } = useTranslation('plans');
  const { api, dialogs, purchases } = useServices();
  const requireSignIn = useRequireSignIn();
  const activePlan = useActivePlan();
  const priceQuery = useStorePrice(plan);

  // A failure here is not shown: the user has paid, and the provider's callback confirms the plan instead.
  const refreshSubscription = useMutation(
    api.plans.refreshSubscription.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'personal' },
      onSuccess(subscription) {
        if (subscription.plan === plan) dialogs.showToast(t('subscribed'));
      },
    }),
  );
  const purchasePlan = useMutation({
    meta: { hasInlineError: true, invalidates: 'none' },
    mutationFn: async () => purchases.purchaseProduct(await api.plans.startPurchase.call({ plan })),
    onSuccess(outcome) {
      if (outcome === 'completed') refreshSubscription.mutate(undefined);
    },
  });

  if (purchasePlan.isSuccess && purchasePlan.data !== 'cancelled') return <ConfirmationNotice />;

  const isUnavailable = priceQuery.isError || purchasePlan.isError;
  const offerLabel = t(activePlan === 'free' ? 'subscribe' : 'changePlan', { planName: t(`names.${plan}`) });
  return (
    <>
      {isUnavailable && <Notice tone="danger" message={t('storeUnavailable')} />}
      <Button
        label={isUnavailable ? t('tryLater') : offerLabel}
        variant={isUnavailable || activePlan === 'concertmaster' ? 'secondary' : 'primary'}
        isPending={priceQuery.isPending || purchasePlan.isPending}
        onPress={() => (priceQuery.isError ? priceQuery.refetch() : requireSignIn(() => purchasePlan.mutate()))}
      />
    </>
  );
}
