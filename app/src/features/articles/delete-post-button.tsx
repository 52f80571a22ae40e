import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveButton } from '../../ui/destructive-button';

interface DeletePostButtonProps {
  question: string;
  deletePost: () => Promise<void>;
  onDeleted: () => void;
}

/** Deletes an article or a column after asking `question`. */
export function DeletePostButton({ question, deletePost, onDeleted }: DeletePostButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: deletePost, onSuccess: onDeleted });

  return (
    <DestructiveButton
      icon="trash-outline"
      label={t('delete')}
      isPending={isPending}
      confirmation={{ title: question }}
      onConfirm={() => mutate()}
    />
  );
}
