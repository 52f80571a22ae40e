import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import { useFormatters } from '../../../i18n/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Column } from '../../../ui/layout';
import { PagedList } from '../../../ui/list';
import { RowContainer } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';

export function SurveyTextAnswersScreen({ route }: ScreenProps<'SurveyTextAnswers'>): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const { formatTimestamp } = useFormatters();
  const { concertId, questionIndex, questionText } = route.params;
  const answersQuery = useInfiniteQuery(
    api.surveys.listTextAnswers.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ concertId, questionIndex, cursor }),
    }),
  );

  return (
    <Screen title={t('management.textAnswers')}>
      <PagedList
        query={answersQuery}
        getKey={(answer) => answer.id}
        renderItem={(answer) => (
          <RowContainer>
            <Text selectable>{answer.text}</Text>
            <Text variant="caption">{formatTimestamp(answer.createdAt)}</Text>
          </RowContainer>
        )}
        header={
          <Column padding="lg">
            <Text role="heading" variant="subtitle">
              {questionText}
            </Text>
          </Column>
        }
        emptyState={<EmptyState icon="chatbox-outline" title={t('management.noTexts')} />}
      />
    </Screen>
  );
}
