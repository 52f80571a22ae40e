import { toPerformanceInput, type EditablePerformance } from '@wind-band/contract/performances';
import { hasSameValue, type RowEdit } from '@wind-band/contract/row-changes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Text } from '../../ui/text';
import { PerformanceChangeRow } from '../competitions/editor/performance-change-row';
import { PieceLines } from '../competitions/piece-lines';

function LinkedGroups({ row: { groups } }: { row: EditablePerformance }): ReactNode {
  const { t } = useTranslation('contributions');
  const { formatPlace } = useFormatters();
  if (groups.length === 0) {
    return (
      <Text variant="label" color="danger">
        {t('unlinkedRow')}
      </Text>
    );
  }

  return groups.map(({ id, name, prefecture }) => (
    <Text key={id} variant="caption">
      {t('linkedGroup', { name, prefecture: formatPlace(prefecture) })}
    </Text>
  ));
}

/** One edit with everything that must be checked against the source, including the groups that it links. */
export function RowEditRow({ edit: { before, after }, onPress }: { edit: RowEdit; onPress?: () => void }): ReactNode {
  const { t } = useTranslation('contributions');
  const change = { before: before && toPerformanceInput(before), after: after && toPerformanceInput(after) };
  const addedRow = before === null ? after : null;

  return (
    <PerformanceChangeRow change={change} onPress={onPress}>
      {after && (before === null || !hasSameValue(before, after, 'groups')) && <LinkedGroups row={after} />}
      {addedRow && addedRow.order !== null && (
        <Text variant="caption">{t('order', { blockLabel: addedRow.blockLabel ?? '', order: addedRow.order })}</Text>
      )}
      {addedRow && <PieceLines performance={addedRow} />}
    </PerformanceChangeRow>
  );
}
