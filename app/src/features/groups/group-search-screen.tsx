import { atom, useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { Chip, ChipBar } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { GroupFilterChips } from './group-filter-chips';
import { GroupSearchResults } from './group-search-results';
import type { GroupFilters } from './hooks';

const filtersAtom = atom<GroupFilters>({});

export function GroupSearchScreen({ navigation }: ScreenProps<'GroupSearch'>): ReactNode {
  const { t } = useTranslation('groups');
  const [filters, setFilters] = useAtom(filtersAtom);
  const [text, setText] = useState('');

  return (
    <Screen title={t('title')}>
      <SearchField label={t('search')} onSearch={setText} />
      <ChipBar>
        <GroupFilterChips filters={filters} onChange={setFilters} />
        <Chip
          role="checkbox"
          label={t('recruiting')}
          isSelected={filters.recruitment === 'open'}
          onPress={() => setFilters({ ...filters, recruitment: filters.recruitment === 'open' ? undefined : 'open' })}
        />
      </ChipBar>
      <GroupSearchResults
        text={text}
        filters={filters}
        onClearFilters={() => setFilters({})}
        onSelect={(group) => navigation.navigate('GroupPage', { groupId: group.id })}
      />
    </Screen>
  );
}
