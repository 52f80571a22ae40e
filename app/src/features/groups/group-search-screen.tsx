import type { GroupSearchInput } from '@wind-band/contract/groups';
import { atom, useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Chip, ChipBar } from '../../ui/chip';
import { FilterChip, hasActiveFilter, PrefectureFilterChip } from '../../ui/filter-chip';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { useDescribeGroup, useGroupSearch, useGroupTypeOptions } from './hooks';

const filtersAtom = atom<Omit<GroupSearchInput, 'text' | 'cursor'>>({});

export function GroupSearchScreen({ navigation }: ScreenProps<'GroupSearch'>): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const describeGroup = useDescribeGroup();
  const typeOptions = useGroupTypeOptions();
  const [filters, setFilters] = useAtom(filtersAtom);
  const [text, setText] = useState('');
  const groupsQuery = useGroupSearch({ ...filters, text });
  const clearAction = hasActiveFilter(filters)
    ? { label: t('common:clearFilters'), onPress: () => setFilters({}) }
    : undefined;

  return (
    <Screen title={t('title')}>
      <SearchField label={t('search')} onSearch={setText} />
      <ChipBar>
        <PrefectureFilterChip
          value={filters.prefecture}
          onChange={(prefecture) => setFilters({ ...filters, prefecture })}
        />
        <FilterChip
          title={t('division')}
          options={typeOptions}
          value={filters.type}
          onChange={(type) => setFilters({ ...filters, type })}
        />
        <Chip
          role="checkbox"
          label={t('recruiting')}
          isSelected={filters.recruitment === 'open'}
          onPress={() => setFilters({ ...filters, recruitment: filters.recruitment === 'open' ? undefined : 'open' })}
        />
      </ChipBar>
      <PagedList
        key={JSON.stringify([filters, text])}
        query={groupsQuery}
        getKey={(group) => group.id}
        renderItem={(group) => (
          <ListRow
            title={group.name}
            subtitle={describeGroup(group)}
            onPress={() => navigation.navigate('GroupPage', { groupId: group.id })}
          />
        )}
        emptyState={
          <EmptyState icon="search-outline" title={t('noMatch')} message={t('noMatchHint')} action={clearAction} />
        }
      />
    </Screen>
  );
}
