import type { CompetitionFilterOptions, CompetitionFilters } from '@wind-band/contract/competitions';
import type { GroupType } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../ui/chip';
import type { Option } from '../../ui/option-sheet';
import { QueryContent } from '../../ui/query-content';
import { Sheet, SheetBody } from '../../ui/sheet';
import { useGroupTypeOptions } from '../groups/hooks';
import { useFilterOptions } from './hooks';

// These sheets load their options when they open, so that Results home itself needs one request.

interface FilterSheetProps {
  filters: CompetitionFilters;
  onChange: (filters: CompetitionFilters) => void;
  onClose: () => void;
}

export function YearSheet({ filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['competitions', 'common']);
  const optionsQuery = useFilterOptions();

  function renderChip(label: string, year?: number): ReactNode {
    function selectYear(): void {
      onClose();
      onChange({ ...filters, year });
    }
    return <Chip key={label} role="radio" label={label} isSelected={filters.year === year} onPress={selectYear} />;
  }

  return (
    <Sheet title={t('year')} onClose={onClose}>
      <QueryContent query={optionsQuery}>
        {({ years }) => (
          <SheetBody>
            <ChipGroup>
              {renderChip(t('common:all'))}
              {years.map((year) => renderChip(t('schoolYear', { year }), year))}
            </ChipGroup>
          </SheetBody>
        )}
      </QueryContent>
    </Sheet>
  );
}

/** Offers each group type first, then the divisions published under it. */
export function DivisionSheet({ filters, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation(['competitions', 'common']);
  const groupTypeOptions = useGroupTypeOptions();
  const optionsQuery = useFilterOptions();

  function renderChip(label: string, groupType?: GroupType, division?: string): ReactNode {
    function selectDivision(): void {
      onClose();
      onChange({ ...filters, groupType, division });
    }
    const isSelected = filters.groupType === groupType && filters.division === division;
    return <Chip key={label} role="radio" label={label} isSelected={isSelected} onPress={selectDivision} />;
  }

  function renderGroupType(
    { value, label }: Option<GroupType>,
    allDivisions: CompetitionFilterOptions['divisions'],
  ): ReactNode {
    const divisions = allDivisions.filter(({ groupType }) => groupType === value);
    if (divisions.length === 0) return null;
    return (
      <ChipGroup key={value} title={label}>
        {renderChip(t('allOfGroupType', { groupType: label }), value)}
        {divisions.length > 1 && divisions.map(({ division }) => renderChip(division, value, division))}
      </ChipGroup>
    );
  }

  return (
    <Sheet title={t('division')} onClose={onClose}>
      <QueryContent query={optionsQuery}>
        {({ divisions }) => (
          <SheetBody>
            <ChipGroup>{renderChip(t('common:all'))}</ChipGroup>
            {groupTypeOptions.map((option) => renderGroupType(option, divisions))}
          </SheetBody>
        )}
      </QueryContent>
    </Sheet>
  );
}
