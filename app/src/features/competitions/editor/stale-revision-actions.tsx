import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { KeepOwnVersionButton } from '../../../ui/form/conflict-buttons';
import { Row } from '../../../ui/layout';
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
  const competitionId = form.getValues('competitionId');

  async function rebaseForm(): Promise<void> {
    const latest = await api.competitions.getForEditor.call({ competitionId });
    form.setValue('expectedRevision', latest.revision);
    form.setValue('performances', rebasePerformances(form.getValues('performances'), latest.performances));
  }

  return (
    <Row wrap justify="center">
      <Button
        variant="plain"
        label={t('history')}
        onPress={() => navigation.navigate('RevisionList', { competitionId })}
      />
      <KeepOwnVersionButton resolveConflict={rebaseForm} onResolved={onRebased} />
    </Row>
  );
}
