import { useMutation } from '@tanstack/react-query';
import type { CompetitionReference } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { DestructiveButton } from '../../../ui/destructive-button';

interface RemovalButtonProps {
  reference: CompetitionReference;
  onDone: (toastTitle: string) => void;
}

export function WithdrawButton({
  reference: { competitionId, expectedRevision },
  onDone,
}: RemovalButtonProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const withdrawCompetition = useMutation(
    api.competitions.withdraw.mutationOptions({ onSuccess: () => onDone(t('withdrawn')) }),
  );

  return (
    <DestructiveButton
      icon="eye-off-outline"
      label={t('withdraw')}
      isPending={withdrawCompetition.isPending}
      confirmation={{ title: t('confirmWithdraw'), message: t('confirmWithdrawMessage') }}
      onConfirm={() => withdrawCompetition.mutate({ competitionId, expectedRevision })}
    />
  );
}

export function DeleteDraftButton({
  reference: { competitionId, expectedRevision },
  onDone,
}: RemovalButtonProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'common']);
  const { api } = useServices();
  const deleteDraft = useMutation(
    api.competitions.deleteDraft.mutationOptions({ onSuccess: () => onDone(t('common:deleted')) }),
  );

  return (
    <DestructiveButton
      icon="trash-outline"
      label={t('deleteDraft')}
      isPending={deleteDraft.isPending}
      confirmation={{ title: t('confirmDeleteDraft') }}
      onConfirm={() => deleteDraft.mutate({ competitionId, expectedRevision })}
    />
  );
}
