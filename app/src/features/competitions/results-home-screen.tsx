import type { CompetitionFilters, CompetitionList } from '@wind-band/contract/competitions';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import { atom, useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import { useFormatters } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { hasActiveFilter } from '../../ui/filter-chip';
import { PagedList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { CompetitionFilterBar } from './competition-filter-bar';
import { CompetitionRow } from './competition-row';
import { FollowPrompt } from './follow-prompt';
import { useCompetitionList } from './hooks';

const filtersAtom = atom<CompetitionFilters>({});

export function ResultsHomeScreen({ navigation }: ScreenProps<'ResultsHome'>): ReactNode {
  const { t } = useTranslation(['competitions', 'common']);
  const { formatDate } = useFormatters();
  const [filters, setFilters] = useAtom(filtersAtom);
  const listQuery = useCompetitionList(filters);
  const firstPage = listQuery.data?.pages[0];
  const hasCompetitions = firstPage !== undefined && firstPage.items.length > 0;
  useRefetchOnTabFocus(listQuery);

  function getSectionTitle(competition: CompetitionList['items'][number]): string {
    const listDate = firstPage?.today;
    if (!competition.isToday || listDate === undefined) return t('schoolYear', { year: competition.year });
    // A list saved on an earlier day must not call that day today.
    return listDate < getTokyoDate(new Date()) ? formatDate(listDate) : t('today');
  }

  return (
    <Screen
      title={t('title')}
      actions={[
        { label: t('searchPieces'), icon: 'musical-note-outline', onPress: () => navigation.navigate('PieceSearch') },
        { label: t('reportCompetition'), icon: 'add', onPress: () => navigation.navigate('ContributionForm', {}) },
      ]}
    >
      <CompetitionFilterBar filters={filters} onChange={setFilters} />
      <PagedList
        key={JSON.stringify(filters)}
        query={listQuery}
        header={hasCompetitions ? <FollowPrompt /> : undefined}
        getKey={(competition) => competition.id}
        renderItem={(competition, { previousItem }) => (
          <>
            {(!previousItem || getSectionTitle(previousItem) !== getSectionTitle(competition)) && (
              <SectionHeader title={getSectionTitle(competition)} />
            )}
            <CompetitionRow
              competition={competition}
              onPress={() => navigation.navigate('CompetitionDetail', { competitionId: competition.id })}
            />
          </>
        )}
        emptyState={
          hasActiveFilter(filters) ? (
            <EmptyState
              icon="funnel-outline"
              title={t('noMatch')}
              action={{ label: t('common:clearFilters'), onPress: () => setFilters({}) }}
            />
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('empty')}
              message={t('emptyHint')}
              action={{ label: t('findGroups'), icon: 'search', onPress: () => navigation.navigate('GroupSearch') }}
            />
          )
        }
      />
    </Screen>
  );
}
