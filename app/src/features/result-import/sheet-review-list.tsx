import type { Prefecture } from '@wind-band/contract/prefectures';
import type { SheetLineError, SheetPreview, SheetRow } from '@wind-band/contract/result-import';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/use-formatters';
import { List } from '../../ui/list';
import { ListRow, RowContainer } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { ErrorBatchRow, WarningBatchRow } from './batch-rows';
import { LineErrorRow, OtherLinesSheet } from './line-rows';
import { countAttentionItems, listReviewItems, type ReviewItem } from './review-items';
import { AttentionRow, HighlightedRow, RowSummary } from './review-row';
import { assignGroup, clearWarnings, createRowForLine } from './row-edits';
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
  const attentionTitle = t('attention', { itemCount: countAttentionItems(rows, errors) });

  function getSectionTitle(item: ReviewItem): string {
    if (item.kind !== 'readyRow') return attentionTitle;
    return joinDetails([item.row.division, item.row.blockLabel]) || t('ready');
  }

  const editRow = (row: SheetRow): void => setTask({ kind: 'edit', row });
  const ignoreErrors = (ignoredErrors: SheetLineError[]): void =>
    onErrorsChange?.(errors.filter((error) => !ignoredErrors.includes(error)));

  function renderContent(item: ReviewItem): ReactNode {
    switch (item.kind) {
      case 'errorBatch':
        return (
          <ErrorBatchRow
            lineCount={item.errors.length}
            onIgnore={onErrorsChange && (() => ignoreErrors(item.errors))}
          />
        );
      case 'error':
        return (
          <LineErrorRow
            error={item.error}
            onAddRow={() => editRow(createRowForLine(item.error, rows))}
            onIgnore={onErrorsChange && (() => ignoreErrors([item.error]))}
          />
        );
      case 'warningBatch':
        return (
          <WarningBatchRow
            warnings={item.warnings}
            rowCount={item.rows.length}
            onConfirm={() => onChange(clearWarnings(rows, item.rows))}
          />
        );
      case 'batchedRow':
        return <HighlightedRow row={item.row} onEdit={() => editRow(item.row)} />;
      case 'flaggedRow':
        return (
          <AttentionRow
            row={item.row}
            onEdit={() => editRow(item.row)}
            onChooseGroup={(group) => onChange(assignGroup(rows, item.row, group))}
            onShowCandidates={() => setTask({ kind: 'candidates', row: item.row })}
            onSearch={() => setTask({ kind: 'search', row: item.row })}
            onConfirm={() => onChange(clearWarnings(rows, [item.row]))}
          />
        );
      case 'readyRow':
        return (
          <RowContainer onPress={() => editRow(item.row)}>
            <RowSummary row={item.row} />
          </RowContainer>
        );
    }
  }

  return (
    <>
      <List
        items={listReviewItems(rows, errors)}
        getKey={(item, index) => `${item.kind}:${index}`}
        getItemType={(item) => item.kind}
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
