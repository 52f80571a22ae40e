import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';
import { useClearLocalAccount } from './hooks';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const confirmAction = useConfirm();
  const signOut = useMutation({
    mutationFn: () => api.auth.signOut.call(),
    meta: { invalidates: 'none' },
    onSuccess: useClearLocalAccount(),
  });

  async function confirmSignOut(): Promise<void> {
    const confirmation = {
      title: t('confirmSignOut'),
      message: t('confirmSignOutMessage'),
      confirmLabel: t('signOut'),
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) signOut.mutate();
  }

  return <ListRow icon="log-out-outline" title={t('signOut')} onPress={confirmSignOut} />;
}
