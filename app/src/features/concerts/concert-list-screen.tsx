import type { ConcertFilters } from '@wind-band/contract/concerts';
import { atom, useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../navigation/types';
import { ChipBar } from '../../ui/chip';
import { FilterChip, hasActiveFilter, PrefectureFilterChip } from '../../ui/filter-chip';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { SendFlyerRow, UnsentFlyerRows } from './capture/flyer-rows';
import { ConcertSchedule } from './concert-schedule';
import { DateRangeChip } from './date-range-chip';
import { useConcerts, useConcertTypeOptions } from './hooks';

const filtersAtom = atom<Omit<ConcertFilters, 'text' | 'groupId'>>({});

export function ConcertListScreen({ navigation }: ScreenProps<'ConcertList'>): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const typeOptions = useConcertTypeOptions();
  const [filters, setFilters] = useAtom(filtersAtom);
  const [text, setText] = useState('');
  const concertsQuery = useConcerts({ ...filters, text });
  useRefetchOnTabFocus(concertsQuery);
  const isSearching = hasActiveFilter(filters) || text !== '';
  const clearAction = hasActiveFilter(filters)
    ? { label: t('common:clearFilters'), onPress: () => setFilters({}) }
    : undefined;

  return (
    <Screen
      title={t('title')}
      actions={[{ label: t('sendFlyer'), icon: 'camera-outline', onPress: () => navigation.navigate('FlyerCapture') }]}
    >
      <SearchField label={t('search')} onSearch={setText} />
      <ChipBar>
        <DateRangeChip value={filters} onChange={(range) => setFilters({ ...filters, ...range })} />
        <PrefectureFilterChip
          value={filters.prefecture}
          onChange={(prefecture) => setFilters({ ...filters, prefecture })}
        />
        <FilterChip
          title={t('fields.type')}
          options={typeOptions}
          value={filters.type}
          onChange={(type) => setFilters({ ...filters, type })}
        />
      </ChipBar>
      <ConcertSchedule
        key={JSON.stringify([filters, text])}
        query={concertsQuery}
        header={
          <>
            {!isSearching && <SendFlyerRow />}
            <UnsentFlyerRows />
          </>
        }
        emptyState={
          isSearching ? (
            <EmptyState icon="search-outline" title={t('noMatch')} message={t('noMatchHint')} action={clearAction} />
          ) : (
            <EmptyState icon="musical-notes-outline" title={t('empty')} message={t('emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
