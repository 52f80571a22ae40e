import { suggestGroupType } from '@wind-band/contract/division';
import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetRow } from '@wind-band/contract/result-import';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { PerformanceSheet } from '../competitions/editor/performance-sheet';
import { GroupPickerSheet } from '../groups/group-picker-sheet';
import { useDescribeGroup } from '../groups/hooks';
import { assignGroup, saveRow } from './row-edits';

export interface RowTask {
  kind: 'edit' | 'search' | 'candidates';
  row: SheetRow;
}

interface RowTaskSheetProps {
  task: RowTask;
  initialRows: SheetRow[];
  prefectures: Prefecture[];
  onChange: (rows: SheetRow[]) => void;
  onClose: () => void;
}

export function RowTaskSheet({
  task: { kind, row },
  initialRows,
  prefectures,
  onChange,
  onClose,
}: RowTaskSheetProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const describeGroup = useDescribeGroup();
  // `row` is found by identity, and a form can clone its values while the sheet is open.
  const [rows] = useState(initialRows);
  const prefecture = row.prefecture ?? (prefectures.length === 1 ? prefectures[0] : undefined);

  function finishEditing(changedRows: SheetRow[]): void {
    onClose();
    onChange(changedRows);
  }

  if (kind === 'search') {
    return (
      <GroupPickerSheet
        initialText={row.groupName}
        initialPrefecture={prefecture}
        newGroupType={suggestGroupType(row.groupName, row.division ?? '')}
        onSelect={(group) => onChange(assignGroup(rows, row, group))}
        onClose={onClose}
      />
    );
  }
  if (kind === 'candidates') {
    return (
      <Sheet title={row.groupName} height="full" onClose={onClose}>
        <List
          items={row.candidates}
          getKey={(group) => group.id}
          renderItem={(group) => (
            <ListRow
              title={group.name}
              subtitle={describeGroup(group)}
              onPress={() => finishEditing(assignGroup(rows, row, group))}
            />
          )}
        />
      </Sheet>
    );
  }
  return (
    <PerformanceSheet
      title={t('line', { lineNumber: row.lineNumber })}
      performance={{ ...row, id: null }}
      prefecture={prefecture}
      division={row.division ?? ''}
      onSave={(performance) => finishEditing(saveRow(rows, row, performance))}
      onDelete={rows.includes(row) ? () => finishEditing(rows.filter((otherRow) => otherRow !== row)) : undefined}
      onClose={onClose}
    />
  );
}
