import { useMutation } from '@tanstack/react-query';
import type { CompetitionReference } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/use-confirm';

interface RemovalButtonProps {
  reference: CompetitionReference;
  onDone: () => void;
}

export function WithdrawButton({
  reference: { competitionId, expectedRevision },
  onDone,
}: RemovalButtonProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { api, dialogs } = useServices();
  const confirmAction = useConfirm();
  const withdrawCompetition = useMutation(
    api.competitions.withdraw.mutationOptions({
      onSuccess() {
        dialogs.showToast(t('withdrawn'));
        onDone();
      },
    }),
  );

  async function confirmWithdrawal(): Promise<void> {
    const confirmation = {
      title: t('confirmWithdraw'),
      message: t('confirmWithdrawMessage'),
      confirmLabel: t('withdraw'),
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) withdrawCompetition.mutate({ competitionId, expectedRevision });
  }

  return (
    <Button
      variant="destructive"
      icon="eye-off-outline"
      label={t('withdraw')}
      isPending={withdrawCompetition.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

export function DeleteDraftButton({
  reference: { competitionId, expectedRevision },
  onDone,
}: RemovalButtonProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'common']);
  const { api } = useServices();
  const confirmAction = useConfirm();
  const deleteDraft = useMutation(api.competitions.deleteDraft.mutationOptions({ onSuccess: onDone }));

  async function confirmDeletion(): Promise<void> {
    const confirmation = { title: t('confirmDeleteDraft'), confirmLabel: t('common:delete'), isDestructive: true };
    if (await confirmAction(confirmation)) deleteDraft.mutate({ competitionId, expectedRevision });
  }

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('deleteDraft')}
      isPending={deleteDraft.isPending}
      onPress={confirmDeletion}
    />
  );
}
