import { useInfiniteQuery } from '@tanstack/react-query';
import { Category, Level, type CompetitionRevision, type FieldChange } from '@wind-band/contract/competitions';
import { Prefecture } from '@wind-band/contract/prefectures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import { joinDetails, useFormatters } from '../../../i18n/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { PagedList } from '../../../ui/list';
import { RowContainer } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { PerformanceChangeRow } from './performance-change-row';

function RevisionEntry({ revision }: { revision: CompetitionRevision }): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'competitions']);
  const { formatDate, formatPlace, formatTimestamp } = useFormatters();

  function formatValue(field: FieldChange['field'], value: string): string {
    if (value === '') return t('none');
    if (field === 'category') return t(`competitions:categories.${Category.assert(value)}`);
    if (field === 'level') return t(`competitions:levels.${Level.assert(value)}`);
    if (field === 'prefectures')
      return joinDetails(value.split(',').map((name) => formatPlace(Prefecture.assert(name))));
    return field === 'date' ? formatDate(value) : value;
  }

  return (
    <>
      <SectionHeader
        title={joinDetails([t('revision', { revision: revision.revision }), t(`statuses.${revision.status}`)])}
      />
      <RowContainer>
        <Text>{joinDetails([revision.editorName ?? t('noEditor'), formatTimestamp(revision.createdAt)])}</Text>
        {revision.fieldChanges.map(({ field, before, after }) => (
          <Text key={field} variant="caption">
            {`${t(`fields.${field}`)}: ${formatValue(field, before)} → ${formatValue(field, after)}`}
          </Text>
        ))}
      </RowContainer>
      {revision.performanceChanges.map((change) => (
        <PerformanceChangeRow key={change.performanceId} change={change} />
      ))}
    </>
  );
}

export function RevisionListScreen({ route }: ScreenProps<'RevisionList'>): ReactNode {
  const { competitionId } = route.params;
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const revisionsQuery = useInfiniteQuery(
    api.competitions.listRevisions.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ competitionId, cursor }),
      staleTime: 0,
    }),
  );

  return (
    <Screen title={t('history')}>
      <PagedList
        query={revisionsQuery}
        getKey={(revision) => String(revision.revision)}
        renderItem={(revision) => <RevisionEntry revision={revision} />}
        emptyState={<EmptyState icon="time-outline" title={t('emptyList')} />}
      />
    </Screen>
  );
}
