import type { GroupSummary } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasActiveFilter } from '../../ui/filter-chip';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { EmptyState } from '../../ui/states';
import { useDescribeGroup, useGroupSearch, type GroupFilters } from './hooks';

const KANJI_PATTERN = /[一-鿿]/;

interface GroupSearchResultsProps {
  text: string;
  filters: GroupFilters;
  onClearFilters: () => void;
  onSelect: (group: GroupSummary) => unknown;
}

export function GroupSearchResults({ text, filters, onClearFilters, onSelect }: GroupSearchResultsProps): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const describeGroup = useDescribeGroup();
  const groupsQuery = useGroupSearch({ ...filters, text });
  // The ministry's list has no readings, so kana and romaji find few schools.
  const textHint = KANJI_PATTERN.test(text) ? t('shorterTextHint') : t('kanjiHint');

  return (
    <PagedList
      key={JSON.stringify([filters, text])}
      query={groupsQuery}
      getKey={(group) => group.id}
      renderItem={(group) => (
        <ListRow title={group.name} subtitle={describeGroup(group)} onPress={() => onSelect(group)} />
      )}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('noMatch')}
          message={text === '' ? undefined : textHint}
          action={hasActiveFilter(filters) ? { label: t('common:clearFilters'), onPress: onClearFilters } : undefined}
        />
      }
    />
  );
}
