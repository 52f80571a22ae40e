import { OUTCOME_LABELS } from '@wind-band/contract/outcome-labels';
import type { Performance } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import { Chip, ChipBar } from '../../ui/chip';

const OUTCOME_FILTERS = ['all', 'representative', 'gold', 'silver', 'bronze'] as const;
export type OutcomeFilter = (typeof OUTCOME_FILTERS)[number];

export function filterPerformances(performances: Performance[], filter: OutcomeFilter): Performance[] {
  if (filter === 'all') return performances;
  if (filter === 'representative') return performances.filter((performance) => performance.representative);
  return performances.filter((performance) => performance.award === filter);
}

interface OutcomeFilterBarProps {
  performances: Performance[];
  value: OutcomeFilter;
  onChange: (filter: OutcomeFilter) => void;
}

/** A chip with its count for each outcome that occurs. The selected chip stays even if a correction empties it. */
export function OutcomeFilterBar({ performances, value, onChange }: OutcomeFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const labels = { all: t('all'), ...OUTCOME_LABELS[useLocale()] };
  const options = OUTCOME_FILTERS.map((filter) => ({
    filter,
    rowCount: filterPerformances(performances, filter).length,
  })).filter(({ filter, rowCount }) => rowCount > 0 || filter === value);
  if (options.length <= 1) return null;

  return (
    <ChipBar>
      {options.map(({ filter, rowCount }) => (
        <Chip
          key={filter}
          role="radio"
          label={`${labels[filter]} ${rowCount}`}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipBar>
  );
}
