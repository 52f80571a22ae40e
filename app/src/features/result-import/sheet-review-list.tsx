import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetLineError, SheetPreview, SheetRow } from '@wind-band/contract/result-import';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-formatters';
import { List } from '../../ui/list';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { LineErrorRow, OtherLinesSheet } from './line-rows';
import { assignGroup, createRowForLine, listAttentionItems, needsAttention } from './review-items';
import { AttentionRow, RowSummary } from './review-row';
import { RowTaskSheet, type RowTask } from './row-task-sheet';

interface SheetReviewListProps extends SheetPreview {
  prefectures: Prefecture[];
  header?: ReactElement;
  onChange: (rows: SheetRow[]) => void;
  /** Lets the user ignore an unread line. */
  onErrorsChange?: (errors: SheetLineError[]) => void;
}

/** The rows of a sheet, those that need attention first. Each can be matched, edited or deleted in place. */
export function SheetReviewList({
  rows,
  errors,
  otherLines,
  prefectures,
  header,
  onChange,
  onErrorsChange,
}: SheetReviewListProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const [task, setTask] = useState<RowTask | null>(null);
  const [areOtherLinesOpen, setAreOtherLinesOpen] = useState(false);
  const attentionItems = listAttentionItems(rows, errors);

  function getSectionTitle(item: SheetRow | SheetLineError): string {
    if ('code' in item || needsAttention(item)) return t('attention', { itemCount: attentionItems.length });
    return joinDetails([item.division, item.blockLabel]) || t('ready');
  }

  function renderContent(item: SheetRow | SheetLineError): ReactNode {
    if ('code' in item) {
      return (
        <LineErrorRow
          error={item}
          onAddRow={() => setTask({ kind: 'edit', row: createRowForLine(item, rows) })}
          onIgnore={onErrorsChange && (() => onErrorsChange(errors.filter((error) => error !== item)))}
        />
      );
    }
    const editRow = (): void => setTask({ kind: 'edit', row: item });
    if (!needsAttention(item)) {
      return (
        <RowContainer onPress={editRow}>
          <RowSummary row={item} />
        </RowContainer>
      );
    }
    return (
      <AttentionRow
        row={item}
        onEdit={editRow}
        onChooseGroup={(group) => onChange(assignGroup(rows, item, group))}
        onShowCandidates={() => setTask({ kind: 'candidates', row: item })}
        onSearch={() => setTask({ kind: 'search', row: item })}
        onConfirm={() => onChange(rows.map((row) => (row === item ? { ...row, warnings: [] } : row)))}
      />
    );
  }

  return (
    <>
      <List
        items={[...attentionItems, ...rows.filter((row) => !needsAttention(row))]}
        getKey={(item, index) => `${item.lineNumber}:${index}`}
        renderItem={(item, { previousItem }) => (
          <>
            {(previousItem && getSectionTitle(previousItem)) !== getSectionTitle(item) && (
              <SectionHeader title={getSectionTitle(item)} />
            )}
            {renderContent(item)}
          </>
        )}
        header={header}
        footer={
          otherLines.length === 0 ? undefined : (
            <ListRow
              title={t('otherLines', { lineCount: otherLines.length })}
              subtitle={t('otherLinesHint')}
              onPress={() => setAreOtherLinesOpen(true)}
            />
          )
        }
        emptyState={<EmptyState icon="document-text-outline" title={t('noRows')} message={t('noRowsHint')} />}
      />
      {task && (
        <RowTaskSheet
          task={task}
          initialRows={rows}
          prefectures={prefectures}
          onChange={onChange}
          onClose={() => setTask(null)}
        />
      )}
      {areOtherLinesOpen && <OtherLinesSheet lines={otherLines} onClose={() => setAreOtherLinesOpen(false)} />}
    </>
  );
}
