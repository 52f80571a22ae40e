import type { CompetitionFilters } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../ui/chip';
import { FilterChip, PrefectureFilterChip, SheetChip } from '../../ui/filter-chip';
import { DivisionSheet, YearSheet } from './filter-sheets';
import { useCategoryOptions, useLevelOptions } from './hooks';

interface CompetitionFilterBarProps {
  filters: CompetitionFilters;
  onChange: (filters: CompetitionFilters) => void;
}

export function CompetitionFilterBar({ filters, onChange }: CompetitionFilterBarProps): ReactNode {
  const { t } = useTranslation(['competitions', 'groups']);
  const categoryOptions = useCategoryOptions();
  const levelOptions = useLevelOptions();

  return (
    <ChipBar>
      <PrefectureFilterChip
        value={filters.prefecture}
        onChange={(prefecture) => onChange({ ...filters, prefecture })}
      />
      <SheetChip
        title={t('division')}
        valueLabel={filters.division ?? (filters.groupType && t(`groups:types.${filters.groupType}`))}
        renderSheet={(closeSheet) => <DivisionSheet filters={filters} onChange={onChange} onClose={closeSheet} />}
      />
      <FilterChip
        title={t('category')}
        options={categoryOptions}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <FilterChip
        title={t('level')}
        options={levelOptions}
        value={filters.level}
        onChange={(level) => onChange({ ...filters, level })}
      />
      <SheetChip
        title={t('year')}
        valueLabel={filters.year === undefined ? undefined : t('schoolYear', { year: filters.year })}
        renderSheet={(closeSheet) => <YearSheet filters={filters} onChange={onChange} onClose={closeSheet} />}
      />
    </ChipBar>
  );
}
