import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { GroupResultRow } from './group-result-row';
import { useGroupResults } from './hooks';

/** A group's results, newest first, in one section per school year. */
export function GroupResultList({ group, header }: { group: Group; header: ReactElement }): ReactNode {
  const { t } = useTranslation('competitions');
  const resultsQuery = useGroupResults(group.id);

  return (
    <PagedList
      query={resultsQuery}
      header={header}
      getKey={(result) => result.id}
      renderItem={(result, { previousItem }) => (
        <>
          {result.competition.year !== previousItem?.competition.year && (
            <SectionHeader title={t('schoolYear', { year: result.competition.year })} />
          )}
          <GroupResultRow result={result} />
        </>
      )}
      emptyState={<EmptyState icon="trophy-outline" title={t('noGroupResults')} message={t('noGroupResultsHint')} />}
    />
  );
}
