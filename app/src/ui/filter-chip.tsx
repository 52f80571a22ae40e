import type { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/use-formatters';
import { Chip } from './chip';
import { OptionSheet, type Option } from './option-sheet';
import { PrefectureSheet } from './prefecture-sheet';

interface SheetChipProps {
  title: string;
  /** Shown instead of `title` while the filter is set. */
  valueLabel: string | undefined;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A filter chip that opens any sheet. */
export function SheetChip({ title, valueLabel, renderSheet }: SheetChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={valueLabel ?? title}
        isSelected={valueLabel !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

interface FilterProps<Value> {
  /** Undefined means "All". */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  title,
  options,
  value,
  onChange,
}: FilterProps<Value> & { title: string; options: Option<Value>[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetChip
      title={title}
      valueLabel={options.find((option) => option.value === value)?.label}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: t('all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function PrefectureFilterChip({ value, onChange }: FilterProps<Prefecture>): ReactNode {
  const { t } = useTranslation('places');
  const { formatPlace } = useFormatters();
  return (
    <SheetChip
      title={t('prefecture')}
      valueLabel={value && formatPlace(value)}
      renderSheet={(closeSheet) => (
        <PrefectureSheet value={value} onChange={onChange} onClear={() => onChange(undefined)} onClose={closeSheet} />
      )}
    />
  );
}

export function hasActiveFilter(filters: object): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
