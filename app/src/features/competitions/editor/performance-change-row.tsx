import type { PerformanceChange } from '@wind-band/contract/competitions';
import { OUTCOME_LABELS } from '@wind-band/contract/outcome-labels';
import { formatRequiredPieceNumber, hasSameGroups, type PerformanceFields } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../i18n/use-formatters';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { OutcomeSummary } from '../outcome-summary';

const KIND_COLORS = { added: 'success', changed: 'accent', removed: 'danger' } as const;
// prettier-ignore
const FIELD_NAMES_IN_DISPLAY_ORDER: (keyof PerformanceFields)[] = [
  'award', 'awardLabel', 'representative', 'runnerUp', 'groupName', 'blockLabel', 'order', 'instrumentation',
  'requiredPieceNumber', 'requiredPiece', 'freePiece', 'composer', 'arranger',
];

interface PerformanceChangeRowProps {
  change: Pick<PerformanceChange, 'before' | 'after'>;
  onPress?: () => void;
  children?: ReactNode;
}

function getChangeKind({ before, after }: PerformanceChangeRowProps['change']): keyof typeof KIND_COLORS {
  if (before === null) return 'added';
  return after === null ? 'removed' : 'changed';
}

/** One added, changed or removed row. A changed row lists each field as "old → new". */
export function PerformanceChangeRow({ change, onPress, children }: PerformanceChangeRowProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const outcomeLabels = OUTCOME_LABELS[useLocale()];
  const { before, after } = change;
  const kind = getChangeKind(change);
  const performance = after ?? before;
  if (performance === null) return null;

  function formatValue(row: PerformanceFields, field: keyof PerformanceFields): string {
    if (field === 'award') return outcomeLabels[row.award];
    if (field === 'requiredPieceNumber' && row[field] !== null) return formatRequiredPieceNumber(row[field]);
    const value = row[field];
    if (typeof value === 'boolean') return value ? t('yes') : t('no');
    return String(value || t('none'));
  }

  return (
    <RowContainer onPress={onPress}>
      <Text variant="label" color={KIND_COLORS[kind]}>
        {t(`changeKinds.${kind}`)}
      </Text>
      <OutcomeSummary title={performance.groupName} outcome={performance} />
      {before && after && !hasSameGroups(before, after) && <Text variant="label">{t('groupsChanged')}</Text>}
      {before &&
        after &&
        FIELD_NAMES_IN_DISPLAY_ORDER.filter((field) => before[field] !== after[field]).map((field) => (
          <Text key={field} variant="label">
            {t('changedValue', {
              field: t(`rowFields.${field}`),
              before: formatValue(before, field),
              after: formatValue(after, field),
            })}
          </Text>
        ))}
      {children}
    </RowContainer>
  );
}
