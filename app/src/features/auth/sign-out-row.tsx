import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';
import { useSignOut } from './hooks';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('auth');
  const confirmAction = useConfirm();
  const signOut = useSignOut();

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
