import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, type ButtonProps } from './button';
import { useConfirm } from './use-confirm';

interface DestructiveButtonProps extends Omit<ButtonProps, 'variant' | 'onPress'> {
  confirmation: { title: string; message?: string };
  onConfirm: () => void;
}

/** A button that opens the system's confirmation dialog before it acts. The dialog's button repeats `label`. */
export function DestructiveButton({ confirmation, onConfirm, ...button }: DestructiveButtonProps): ReactNode {
  const confirmAction = useConfirm();

  async function requestConfirmation(): Promise<void> {
    if (await confirmAction({ ...confirmation, confirmLabel: button.label, isDestructive: true })) onConfirm();
  }

  return <Button {...button} variant="destructive" onPress={requestConfirmation} />;
}

/** The trash icon of a row. It asks before it acts. */
export function DeleteIconButton({
  label,
  confirmation,
  onConfirm,
}: Pick<DestructiveButtonProps, 'label' | 'confirmation' | 'onConfirm'>): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction({ ...confirmation, confirmLabel: t('delete'), isDestructive: true })) onConfirm();
  }

  return <IconButton label={label} icon="trash-outline" color="textSecondary" onPress={confirmDeletion} />;
}
