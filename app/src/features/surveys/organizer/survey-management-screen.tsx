import { useQuery } from '@tanstack/react-query';
import { MAX_QUESTION_COUNT } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { List } from '../../../ui/list';
import { QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { EmptyState } from '../../../ui/states';
import { useHasPlan } from '../../plans/hooks';
import { ReadOnlyNotice } from '../../plans/read-only-notice';
import { QuestionChart } from './question-chart';
import { DeleteAnswersButton, SurveyActions } from './survey-actions';

export function SurveyManagementScreen({ navigation, route }: ScreenProps<'SurveyManagement'>): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const { concertId } = route.params;
  const canEdit = useHasPlan('concertmaster');
  const overviewQuery = useQuery(api.surveys.getOverview.queryOptions({ input: { concertId } }));
  useRefetchOnFocus();

  const emptyState = (
    <EmptyState
      icon="clipboard-outline"
      title={t('management.empty')}
      message={t('management.emptyHint', { limit: MAX_QUESTION_COUNT })}
      action={{
        label: t('management.create'),
        variant: 'primary',
        isDisabled: !canEdit,
        onPress: () => navigation.navigate('SurveyBuilder', { concertId }),
      }}
    />
  );

  return (
    <Screen title={t('title')}>
      <QueryContent query={overviewQuery}>
        {(overview) => (
          <List
            items={overview.results}
            getKey={(_result, index) => String(index)}
            renderItem={(result, { index }) => (
              <QuestionChart concertId={concertId} questionIndex={index} result={result} />
            )}
            header={
              <>
                <ReadOnlyNotice />
                {overview.results.length > 0 && (
                  <>
                    <SurveyActions concertId={concertId} overview={overview} />
                    <SectionHeader title={t('management.results', { count: overview.answerCount })} />
                  </>
                )}
              </>
            }
            footer={canEdit && overview.answerCount > 0 ? <DeleteAnswersButton concertId={concertId} /> : undefined}
            emptyState={emptyState}
            onRefresh={() => overviewQuery.refetch()}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
