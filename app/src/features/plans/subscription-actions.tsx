import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useConfirm } from '../../ui/use-confirm';
import { useRequireSignIn } from '../auth/hooks';
import { useActivePlan, useSubscription } from './hooks';

function ManagementButtons(): ReactNode {
  const { t } = useTranslation('plans');
  const { api, dialogs, purchases } = useServices();
  const confirmAction = useConfirm();
  const willRenew = useSubscription().data?.willRenew ?? true;
  const openStore = useMutation({
    meta: { invalidates: 'none' },
    async mutationFn() {
      const { managementUrl } = await api.plans.startCancellation.call();
      if (managementUrl === null) dialogs.showAlert(t('nothingToManage'));
      else await purchases.openManagementPage(managementUrl);
    },
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('openStore'),
      isDestructive: false,
    });
    if (isConfirmed) openStore.mutate();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('manage')}
        isPending={openStore.isPending}
        onPress={() => openStore.mutate()}
      />
      {willRenew && (
        <Button
          variant="destructive"
          label={t('cancel')}
          isDisabled={openStore.isPending}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}

function RestoreButton(): ReactNode {
  const { t } = useTranslation('plans');
  const { api, dialogs, purchases } = useServices();
  const requireSignIn = useRequireSignIn();
  const restorePurchases = useMutation({
    meta: { hasInlineError: true, invalidates: 'personal' },
    async mutationFn() {
      const { billingId } = await api.plans.startRestore.call();
      await purchases.restorePurchases(billingId);
      return api.plans.refreshSubscription.call();
    },
    onSuccess({ plan }) {
      if (plan === 'free') dialogs.showAlert(t('nothingToRestore'));
      else dialogs.showToast(t('restored'));
    },
    onError: () => dialogs.showAlert(t('storeUnavailable')),
  });

  return (
    <Button
      variant="plain"
      icon="refresh"
      label={t('restore')}
      isPending={restorePurchases.isPending}
      onPress={() => requireSignIn(() => restorePurchases.mutate())}
    />
  );
}

export function SubscriptionActions(): ReactNode {
  const activePlan = useActivePlan();
  return (
    <Column gap="xs" padding="lg">
      {activePlan !== 'free' && <ManagementButtons />}
      <RestoreButton />
    </Column>
  );
}
