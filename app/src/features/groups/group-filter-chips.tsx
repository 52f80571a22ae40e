import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip, PrefectureFilterChip } from '../../ui/filter-chip';
import { useGroupTypeOptions, type GroupFilters } from './hooks';

interface GroupFilterChipsProps {
  filters: GroupFilters;
  onChange: (filters: GroupFilters) => void;
}

export function GroupFilterChips({ filters, onChange }: GroupFilterChipsProps): ReactNode {
  const { t } = useTranslation('groups');
  const typeOptions = useGroupTypeOptions();
  return (
    <>
      <PrefectureFilterChip
        value={filters.prefecture}
        onChange={(prefecture) => onChange({ ...filters, prefecture })}
      />
      <FilterChip
        title={t('division')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
    </>
  );
}
