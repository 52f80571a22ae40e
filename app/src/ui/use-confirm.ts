import { useTranslation } from 'react-i18next';
import type { Confirmation } from '../ports/dialogs';
import { useServices } from '../services-context';

/** Returns a function that opens the system's confirmation dialog and resolves with true if the user confirms. */
export function useConfirm(): (confirmation: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (confirmation) => dialogs.confirm({ ...confirmation, cancelLabel: t('cancel') });
}

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return () => confirmAction({ title: t('discard.title'), confirmLabel: t('discard.confirm'), isDestructive: true });
}
