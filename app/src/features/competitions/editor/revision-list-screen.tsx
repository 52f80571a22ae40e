import { useInfiniteQuery } from '@tanstack/react-query';
import { Category, Level, type CompetitionRevision, type FieldChange } from '@wind-band/contract/competitions';
import { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../../api/paging';
import { joinDetails, useFormatters } from '../../../i18n/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { List, PagedList } from '../../../ui/list';
import { ListRow, RowContainer } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { SectionHeader } from '../../../ui/section-header';
import { Sheet } from '../../../ui/sheet';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { PerformanceChangeRow } from './performance-change-row';

/** A revision can change 2,000 rows, too many for one list item. */
const INLINE_CHANGE_COUNT = 5;
// prettier-ignore
const FIELD_NAMES_IN_DISPLAY_ORDER: FieldChange['field'][] = [
  'name', 'division', 'category', 'level', 'prefectures', 'date', 'venue', 'sourceNote', 'sourceUrl',
];

function RevisionEntry({ revision, onShowAll }: { revision: CompetitionRevision; onShowAll: () => void }): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'competitions']);
  const { formatDate, formatPlace, formatTimestamp } = useFormatters();
  const changeCount = revision.performanceChanges.length;
  const fieldChanges = FIELD_NAMES_IN_DISPLAY_ORDER.flatMap((name) =>
    revision.fieldChanges.filter(({ field }) => field === name),
  );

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
        {fieldChanges.map(({ field, before, after }) => (
          <Text key={field} variant="caption">
            {t(before === '' ? 'addedValue' : 'changedValue', {
              field: t(`fields.${field}`),
              before: formatValue(field, before),
              after: formatValue(field, after),
            })}
          </Text>
        ))}
      </RowContainer>
      {revision.performanceChanges.slice(0, INLINE_CHANGE_COUNT).map((change) => (
        <PerformanceChangeRow key={change.performanceId} change={change} />
      ))}
      {changeCount > INLINE_CHANGE_COUNT && <ListRow title={t('allChanges', { changeCount })} onPress={onShowAll} />}
    </>
  );
}

export function RevisionListScreen({ route }: ScreenProps<'RevisionList'>): ReactNode {
  const { competitionId } = route.params;
  const { t } = useTranslation('competitionEditor');
  const { api } = useServices();
  const [openRevision, setOpenRevision] = useState<CompetitionRevision | null>(null);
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
        renderItem={(revision) => <RevisionEntry revision={revision} onShowAll={() => setOpenRevision(revision)} />}
        emptyState={<EmptyState icon="time-outline" title={t('emptyList')} />}
      />
      {openRevision && (
        <Sheet
          title={t('revision', { revision: openRevision.revision })}
          height="full"
          onClose={() => setOpenRevision(null)}
        >
          <List
            items={openRevision.performanceChanges}
            getKey={(change) => change.performanceId}
            renderItem={(change) => <PerformanceChangeRow change={change} />}
          />
        </Sheet>
      )}
    </Screen>
  );
}
