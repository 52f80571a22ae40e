import { listRowEdits } from '@wind-band/contract/row-changes';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { FieldFrame } from '../../../ui/form/field';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useConfirmDiscard } from '../../../ui/use-confirm';
import { useRequireSignIn } from '../../auth/hooks';
import { PerformanceListEditor } from '../../competitions/editor/performance-list-editor';
import { PasteSheet } from '../paste-sheet';
import { RowEditRow } from '../row-edit-row';
import type { RowFormValues } from '../row-form-values';

const MAX_SHOWN_EDIT_COUNT = 3;

/** Edits the competition's rows one by one or from a pasted sheet, and summarizes the edits. */
export function RowsField(): ReactNode {
  const { t } = useTranslation(['contributions', 'common']);
  const requireSignIn = useRequireSignIn();
  const confirmDiscard = useConfirmDiscard();
  const [openSheet, setOpenSheet] = useState<'rows' | 'paste' | null>(null);
  const { control } = useFormContext<RowFormValues>();
  const { field } = useController({ control, name: 'rows' });
  const [baseRows, prefectures] = useWatch({ control, name: ['baseRows', 'prefectures'] });
  const edits = listRowEdits(baseRows, field.value);
  const hasUnlinkedRow = field.value.some((row) => row.groups.length === 0);
  const editLabel = baseRows.length > 0 ? t('form.correctRow') : t('form.enterRows');
  const closeSheet = (): void => setOpenSheet(null);

  async function clearEdits(): Promise<void> {
    if (await confirmDiscard()) field.onChange(baseRows);
  }

  return (
    <FieldFrame
      label={t('form.rows')}
      hint={hasUnlinkedRow ? t('form.unlinkedHint') : undefined}
      errorMessage={undefined}
    >
      {edits.length > 0 && (
        <Column>
          {edits.slice(0, MAX_SHOWN_EDIT_COUNT).map((edit, editIndex) => (
            <RowEditRow key={editIndex} edit={edit} />
          ))}
          <Row justify="space-between">
            <Text variant="caption">{t('changeCount', { count: edits.length })}</Text>
            <Button variant="plain" label={t('common:clear')} onPress={clearEdits} />
          </Row>
        </Column>
      )}
      <Column gap="sm">
        <Button variant="secondary" icon="create-outline" label={editLabel} onPress={() => setOpenSheet('rows')} />
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('paste.open')}
          onPress={() => requireSignIn(() => setOpenSheet('paste'))}
        />
      </Column>
      {openSheet === 'rows' && (
        <Sheet title={editLabel} height="full" closeLabel={t('common:done')} onClose={closeSheet}>
          <PerformanceListEditor performances={field.value} prefectures={prefectures} onChange={field.onChange} />
        </Sheet>
      )}
      {openSheet === 'paste' && <PasteSheet title={t('paste.open')} onClose={closeSheet} />}
    </FieldFrame>
  );
}
