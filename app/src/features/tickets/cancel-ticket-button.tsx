import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';

/** Unlike DestructiveButton, it labels the dialog's dismissing button with a word other than "Cancel". */
export function CancelTicketButton({ isPending, onConfirm }: { isPending: boolean; onConfirm: () => void }): ReactNode {
  const { t } = useTranslation('tickets');
  const { dialogs } = useServices();

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button variant="destructive" label={t('cancel.action')} isPending={isPending} onPress={confirmCancellation} />
  );
}
