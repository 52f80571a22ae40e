import { useQuery } from '@tanstack/react-query';
import { CompetitionFields } from '@wind-band/contract/competitions';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { CompetitionForm } from './competition-form';
import type { CompetitionFormValues } from './form-values';

export function CompetitionCreationScreen(): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { generateId } = useServices();
  const [initialValues] = useState((): CompetitionFormValues => ({
    competitionId: generateId(),
    expectedRevision: 0,
    name: '',
    category: 'concours',
    level: 'district',
    division: '',
    date: getTokyoDate(new Date()),
    venue: '',
    prefectures: [],
    sourceNote: '',
    sourceUrl: null,
    performances: [],
  }));

  return (
    <Screen title={t('create')}>
      <CompetitionForm draftName="competition:new" initialValues={initialValues} />
    </Screen>
  );
}

export function CompetitionEditScreen({ navigation, route }: ScreenProps<'CompetitionEdit'>): ReactNode {
  const { competitionId } = route.params;
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const competitionQuery = useQuery(
    api.competitions.getForEditor.queryOptions({ input: { competitionId }, staleTime: 0 }),
  );

  return (
    <Screen
      title={t('edit')}
      actions={[
        {
          label: t('pasteSheet'),
          icon: 'clipboard-outline',
          onPress: () => navigation.replace('ResultImport', { competitionId }),
        },
        {
          label: t('history'),
          icon: 'time-outline',
          onPress: () => navigation.navigate('RevisionList', { competitionId }),
        },
      ]}
    >
      <FreshQueryContent query={competitionQuery}>
        {(competition) => (
          <CompetitionForm
            draftName={`competition:${competitionId}`}
            initialValues={{
              ...CompetitionFields.assert(competition),
              competitionId,
              expectedRevision: competition.revision,
              performances: competition.performances,
            }}
            stored={competition}
          />
        )}
      </FreshQueryContent>
    </Screen>
  );
}
