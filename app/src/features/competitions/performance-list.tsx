import type { Competition } from '@wind-band/contract/competitions';
import type { Performance } from '@wind-band/contract/performances';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { useFollowedGroupIds } from '../favorites/hooks';
import { CompetitionHeader } from './competition-header';
import { CompetitionSource } from './competition-source';
import { filterPerformances, OutcomeFilterBar, type OutcomeFilter } from './outcome-filter-bar';
import { PublishedPerformanceRow } from './performance-row';

/** Puts a title, as a string, before the first row of each block. */
function insertBlockTitles(performances: Performance[], defaultTitle: string): (Performance | string)[] {
  return performances.flatMap((performance, index) =>
    performance.blockLabel === performances[index - 1]?.blockLabel
      ? [performance]
      : [performance.blockLabel ?? defaultTitle, performance],
  );
}

interface PerformanceListProps {
  competition: Competition;
  onRefresh: () => Promise<unknown>;
}

export function PerformanceList({ competition, onRefresh }: PerformanceListProps): ReactNode {
  const { t } = useTranslation(['competitions', 'groups']);
  const { formatPlace } = useFormatters();
  const navigation = useStackNavigation();
  const followedGroupIds = useFollowedGroupIds();
  const [jointPerformance, setJointPerformance] = useState<Performance | null>(null);
  const [outcomeFilter, setOutcomeFilter] = useState<OutcomeFilter>('all');

  const { performances } = competition;
  const items = insertBlockTitles(filterPerformances(performances, outcomeFilter), t('entries'));
  const isFollowed = ({ groups }: Performance): boolean => groups.some((group) => followedGroupIds.has(group.id));
  const openGroup = (groupId: string): void => navigation.navigate('GroupPage', { groupId });

  function openPerformance(performance: Performance): void {
    const [firstGroup, ...otherGroups] = performance.groups;
    if (firstGroup !== undefined && otherGroups.length === 0) openGroup(firstGroup.id);
    else setJointPerformance(performance);
  }

  function formatPrefectures({ groups }: Performance): string | undefined {
    if (competition.level === 'district' || competition.level === 'prefectural') return undefined;
    return joinDetails([...new Set(groups.map((group) => formatPlace(group.prefecture)))]);
  }

  return (
    <>
      <List
        items={items}
        getKey={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        stickyHeaderIndices={items.flatMap((item, index) => (typeof item === 'string' ? [index] : []))}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionHeader title={item} />
          ) : (
            <PublishedPerformanceRow
              year={competition.year}
              performance={item}
              caption={formatPrefectures(item)}
              isFollowed={isFollowed(item)}
              onPress={() => openPerformance(item)}
            />
          )
        }
        header={
          <>
            <CompetitionHeader
              competition={competition}
              followedPerformances={performances.filter(isFollowed)}
              onPerformancePress={openPerformance}
            />
            <OutcomeFilterBar performances={performances} value={outcomeFilter} onChange={setOutcomeFilter} />
          </>
        }
        emptyState={
          performances.length > 0 ? undefined : (
            <EmptyState icon="time-outline" title={t('awaitingResults')} message={t('awaitingResultsHint')} />
          )
        }
        footer={
          <>
            <CompetitionSource competition={competition} />
            <ListRow
              icon="create-outline"
              title={t('contribute')}
              onPress={() => navigation.navigate('ContributionForm', { competitionId: competition.id })}
            />
          </>
        }
        onRefresh={onRefresh}
      />
      {jointPerformance !== null && (
        <OptionSheet
          title={t('groups:choose')}
          options={jointPerformance.groups.map((group) => ({ value: group.id, label: group.name }))}
          value=""
          onChange={openGroup}
          onClose={() => setJointPerformance(null)}
        />
      )}
    </>
  );
}
