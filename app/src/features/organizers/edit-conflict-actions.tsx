import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useConfirm, useConfirmDiscard } from '../../ui/use-confirm';

interface EditConflictActionsProps<Values extends { expectedRevision: number }> {
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset'>;
  fetchSavedValues: () => Promise<Values>;
  onResolved: () => void;
}

/** After EDIT_CONFLICT: loads the saved version into the form, or lets the next save replace it. */
export function EditConflictActions<Values extends { expectedRevision: number }>({
  form,
  fetchSavedValues,
  onResolved,
}: EditConflictActionsProps<Values>): ReactNode {
  const { t } = useTranslation('organizers');
  const confirmAction = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const loadSavedVersion = useMutation({
    meta: { invalidates: 'personal' },
    mutationFn: async () => form.reset(await fetchSavedValues()),
    onSuccess: onResolved,
  });
  const keepOwnVersion = useMutation({
    meta: { invalidates: 'personal' },
    async mutationFn() {
      const { expectedRevision } = await fetchSavedValues();
      form.reset({ ...form.getValues(), expectedRevision }, { keepDefaultValues: true });
    },
    onSuccess: onResolved,
  });

  async function confirmLoading(): Promise<void> {
    if (await confirmDiscard()) loadSavedVersion.mutate();
  }

  async function confirmKeeping(): Promise<void> {
    const confirmation = { title: t('conflict.keepTitle'), confirmLabel: t('conflict.keep'), isDestructive: true };
    if (await confirmAction(confirmation)) keepOwnVersion.mutate();
  }

  return (
    <Row wrap justify="center">
      <Button
        variant="plain"
        label={t('conflict.load')}
        isPending={loadSavedVersion.isPending}
        onPress={confirmLoading}
      />
      <Button
        variant="destructive"
        label={t('conflict.keep')}
        isPending={keepOwnVersion.isPending}
        onPress={confirmKeeping}
      />
    </Row>
  );
}
