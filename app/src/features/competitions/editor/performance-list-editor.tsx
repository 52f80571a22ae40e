import { MAX_PERFORMANCE_COUNT, sortPerformances, type EditablePerformance } from '@wind-band/contract/performances';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { EmptyState } from '../../../ui/states';
import { PerformanceRow } from '../performance-row';
import { createNextPerformance } from './form-values';
import { PerformanceSheet } from './performance-sheet';

interface PerformanceListEditorProps {
  performances: EditablePerformance[];
  /** The competition's area. If it is one prefecture, the group search starts there. */
  prefectures: Prefecture[];
  division?: string;
  onChange: (performances: EditablePerformance[]) => void;
}

export function PerformanceListEditor({
  performances,
  prefectures,
  division,
  onChange,
}: PerformanceListEditorProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  // performances.length stands for a new row.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceRow(rowIndex: number, replacementRows: EditablePerformance[]): void {
    onChange(
      sortPerformances([...performances.slice(0, rowIndex), ...replacementRows, ...performances.slice(rowIndex + 1)]),
    );
    setEditedIndex(null);
  }

  return (
    <>
      {performances.length < MAX_PERFORMANCE_COUNT && (
        <ListRow
          icon="add-circle-outline"
          color="accent"
          title={t('addRow')}
          onPress={() => setEditedIndex(performances.length)}
        />
      )}
      <List
        items={performances}
        getKey={(performance, index) => performance.id ?? String(index)}
        renderItem={(performance, { index, previousItem }) => (
          <>
            {performance.blockLabel !== null && performance.blockLabel !== previousItem?.blockLabel && (
              <SectionHeader title={performance.blockLabel} />
            )}
            <PerformanceRow performance={performance} onPress={() => setEditedIndex(index)} />
          </>
        )}
        emptyState={<EmptyState icon="list-outline" title={t('noRows')} message={t('noRowsHint')} />}
      />
      {editedIndex !== null && (
        <PerformanceSheet
          title={editedIndex < performances.length ? t('editRow') : t('addRow')}
          performance={performances[editedIndex] ?? createNextPerformance(performances.at(-1))}
          prefecture={prefectures.length === 1 ? prefectures[0] : undefined}
          division={division}
          onSave={(performance) => replaceRow(editedIndex, [performance])}
          onDelete={editedIndex < performances.length ? () => replaceRow(editedIndex, []) : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
