import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';

export function ConcertSurveySection({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const survey = useQuery(api.surveys.getOpen.queryOptions({ input: { concertId } })).data?.survey;
  if (!survey) return null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <ListRow
        icon="clipboard-outline"
        title={t('answer.open')}
        subtitle={t('answer.anonymous')}
        onPress={() => navigation.navigate('SurveyAnswer', { concertId })}
      />
    </>
  );
}
