import type { ContributionReview } from '@wind-band/contract/contributions';
import { mergePerformances } from '@wind-band/contract/merge-performances';
import { sortPerformances, type EditablePerformance } from '@wind-band/contract/performances';
import { listRowEdits, type RowEdit } from '@wind-band/contract/row-changes';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { SectionHeader } from '../../../ui/section-header';
import { PerformanceSheet } from '../../competitions/editor/performance-sheet';
import { PasteSheet } from '../paste-sheet';
import { RowEditRow } from '../row-edit-row';
import { ConflictList } from './conflict-list';
import type { ReviewFormValues } from './form-values';
import { SourcePanel } from './source-panel';

function listUnlinkedFirst(edits: RowEdit[]): RowEdit[] {
  const isUnlinked = ({ after }: RowEdit): boolean => after?.groups.length === 0;
  return [...edits.filter(isUnlinked), ...edits.filter((edit) => !isUnlinked(edit))];
}

/** What acceptance would change. A tap amends a change or, for a removed row, restores the row. */
export function ChangeList({ review, header }: { review: ContributionReview; header: ReactNode }): ReactNode {
  const { t } = useTranslation(['contributions', 'competitionEditor']);
  const [isTranscribing, setIsTranscribing] = useState(false);
  const [editIndex, setEditIndex] = useState<number | null>(null);
  const { control } = useFormContext<ReviewFormValues>();
  const rowsField = useController({ control, name: 'rows' }).field;
  const [baseRows, conflicts, prefectures] = useWatch({ control, name: ['baseRows', 'conflicts', 'prefectures'] });
  const edits = listUnlinkedFirst(listRowEdits(baseRows, rowsField.value));
  const openEdit = editIndex === null ? undefined : edits[editIndex];
  const openRow = openEdit?.after ?? openEdit?.before;

  function amendEdit({ after }: RowEdit, amendedRows: EditablePerformance[]): void {
    const otherRows = rowsField.value.filter((row) => row !== after);
    const isNewlyLinked = after?.id === null && after.groups.length === 0;
    const replacedRows =
      after === null
        ? [...otherRows, ...amendedRows]
        : rowsField.value.flatMap((row) => (row === after ? amendedRows : [row]));
    // Once its group is known, an added row can turn out to be one that the competition already has.
    rowsField.onChange(sortPerformances(isNewlyLinked ? mergePerformances(otherRows, amendedRows) : replacedRows));
    setEditIndex(null);
  }

  return (
    <>
      <List
        items={edits}
        getKey={(_edit, index) => String(index)}
        renderItem={(edit, { index }) => <RowEditRow edit={edit} onPress={() => setEditIndex(index)} />}
        header={
          <>
            {header}
            <ConflictList conflicts={conflicts} />
            <SectionHeader title={t('changeCount', { count: edits.length })} />
          </>
        }
        footer={
          <ListRow
            icon="create-outline"
            color="accent"
            title={t('review.transcribe')}
            onPress={() => setIsTranscribing(true)}
          />
        }
      />
      {openEdit && openRow && (
        <PerformanceSheet
          title={t('competitionEditor:editRow')}
          performance={openRow}
          prefecture={prefectures.length === 1 ? prefectures[0] : undefined}
          onSave={(row) => amendEdit(openEdit, [row])}
          onDelete={() => amendEdit(openEdit, [])}
          onClose={() => setEditIndex(null)}
        />
      )}
      {isTranscribing && (
        <PasteSheet
          title={t('review.transcribe')}
          source={<SourcePanel review={review} />}
          onClose={() => setIsTranscribing(false)}
        />
      )}
    </>
  );
}
