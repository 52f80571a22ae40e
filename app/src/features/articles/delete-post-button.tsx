import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/use-confirm';

interface DeletePostButtonProps {
  question: string;
  deletePost: () => Promise<void>;
  onDeleted: () => void;
}

/** Deletes an article or a column after asking `question`. */
export function DeletePostButton({ question, deletePost, onDeleted }: DeletePostButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { mutate, isPending } = useMutation({ mutationFn: deletePost, onSuccess: onDeleted });

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction({ title: question, confirmLabel: t('delete'), isDestructive: true })) mutate();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('delete')}
      isPending={isPending}
      onPress={confirmDeletion}
    />
  );
}
