import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { DestructiveButton } from '../destructive-button';
import { useConfirmDiscard } from '../use-confirm';

// A form offers these as its SubmitButton's `errorActions` after the server refused a save of a stale revision.

interface ConflictButtonProps {
  /** Fetches the latest revision and updates the form's values. */
  resolveConflict: () => Promise<void>;
  /** Clears the error of the refused save. */
  onResolved: () => void;
}

function useConflictResolution({
  resolveConflict,
  onResolved,
}: ConflictButtonProps): UseMutationResult<void, Error, void> {
  return useMutation({ meta: { invalidates: 'personal' }, mutationFn: resolveConflict, onSuccess: onResolved });
}

/** For a form that can apply the user's edits to the latest revision. */
export function MergeChangesButton(props: ConflictButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useConflictResolution(props);
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('conflict.merge')}
      isPending={isPending}
      onPress={() => mutate()}
    />
  );
}

/** Lets the next save replace the latest revision. */
export function KeepOwnVersionButton(props: ConflictButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useConflictResolution(props);
  return (
    <DestructiveButton
      label={t('conflict.keep')}
      isPending={isPending}
      confirmation={{ title: t('conflict.confirmKeep') }}
      onConfirm={() => mutate()}
    />
  );
}

/** Replaces the user's input with the latest revision. */
export function LoadLatestButton(props: ConflictButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { mutate, isPending } = useConflictResolution(props);

  async function confirmLoading(): Promise<void> {
    if (await confirmDiscard()) mutate();
  }

  return <Button variant="plain" label={t('conflict.load')} isPending={isPending} onPress={confirmLoading} />;
}
