import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { useConfirm } from '../../../ui/use-confirm';
import type { CompetitionFormValues } from './form-values';
import { rebasePerformances } from './rebase-performances';

interface StaleRevisionActionsProps {
  form: UseFormReturn<CompetitionFormValues>;
  onRebased: () => void;
}

/** After a refused save: shows what the other editor changed, or moves the form's input onto the latest revision. */
export function StaleRevisionActions({ form, onRebased }: StaleRevisionActionsProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const confirmAction = useConfirm();
  const competitionId = form.getValues('competitionId');

  const rebaseForm = useMutation(
    api.competitions.getForEditor.mutationOptions({
      meta: { invalidates: 'personal' },
      onSuccess(latest) {
        form.setValue('expectedRevision', latest.revision);
        form.setValue('performances', rebasePerformances(form.getValues('performances'), latest.performances));
        onRebased();
      },
    }),
  );

  async function confirmRebase(): Promise<void> {
    const confirmation = { title: t('confirmKeepMine'), confirmLabel: t('keepMine'), isDestructive: true };
    if (await confirmAction(confirmation)) rebaseForm.mutate({ competitionId });
  }

  return (
    <Row wrap justify="center">
      <Button
        variant="plain"
        label={t('history')}
        onPress={() => navigation.navigate('RevisionList', { competitionId })}
      />
      <Button variant="destructive" label={t('keepMine')} isPending={rebaseForm.isPending} onPress={confirmRebase} />
    </Row>
  );
}
