import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { useCompetition } from '../../competitions/hooks';
import { ContributionForm } from './contribution-form';

function ListedCompetitionForm({ competitionId }: { competitionId: string }): ReactNode {
  const competitionQuery = useCompetition(competitionId);
  return (
    <QueryContent query={competitionQuery}>
      {(competition) => <ContributionForm competition={competition} />}
    </QueryContent>
  );
}

export function ContributionFormScreen({ route }: ScreenProps<'ContributionForm'>): ReactNode {
  const { competitionId } = route.params;
  const { t } = useTranslation('contributions');

  return competitionId === undefined ? (
    <Screen title={t('form.reportTitle')}>
      <ContributionForm competition={null} />
    </Screen>
  ) : (
    <Screen title={t('form.title')}>
      <ListedCompetitionForm competitionId={competitionId} />
    </Screen>
  );
}
