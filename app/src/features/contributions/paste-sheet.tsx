import { useMutation } from '@tanstack/react-query';
import { mergePerformances } from '@wind-band/contract/merge-performances';
import { BLANK_PERFORMANCE_FIELDS, PerformanceFields, sortPerformances } from '@wind-band/contract/performances';
import { SheetPreviewInput, type SheetRow } from '@wind-band/contract/result-import';
import { listRowEdits, type RowEdit } from '@wind-band/contract/row-changes';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Footer } from '../../ui/screen';
import { Sheet, SheetBody } from '../../ui/sheet';
import { SheetInput } from '../result-import/sheet-input';
import { PastePreview } from './paste-preview';
import type { RowFormValues } from './row-form-values';

interface PasteSheetProps {
  title: string;
  /** Stays in view above the text, for transcription. */
  source?: ReactNode;
  onClose: () => void;
}

function changesOutcome({ before, after }: RowEdit): boolean {
  const { award, representative } = before ?? BLANK_PERFORMANCE_FIELDS;
  return after !== null && (after.award !== award || after.representative !== representative);
}

/** Reads a pasted or typed sheet and merges its rows into those of the enclosing form. */
export function PasteSheet({ title, source, onClose }: PasteSheetProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const { api } = useServices();
  const { getValues, setValue } = useFormContext<RowFormValues>();
  const { prefectures, division } = getValues();
  const textForm = useSchemaForm(SheetPreviewInput, { text: '', prefectures, division });
  const { isDirty } = textForm.formState;
  const previewSheet = useMutation(
    api.resultImport.preview.mutationOptions({ meta: { hasInlineError: true, invalidates: 'none' } }),
  );
  const submitText = textForm.handleSubmit((input) => previewSheet.mutate(input));

  function applyRows(sheetRows: SheetRow[]): void {
    const rows = sheetRows.map((row) => ({ ...PerformanceFields.assert(row), id: null, groups: row.groups }));
    const mergedRows = sortPerformances(mergePerformances(getValues('rows'), rows));
    const isResult =
      rows.some((row) => row.award !== 'pending') ||
      listRowEdits(getValues('baseRows'), mergedRows).some(changesOutcome);
    setValue('kind', isResult ? 'result' : 'program');
    setValue('rows', mergedRows, { shouldDirty: true });
    onClose();
  }

  return (
    <Sheet title={title} height="full" isDirty={isDirty} onClose={onClose}>
      {source}
      {previewSheet.isSuccess ? (
        <PastePreview
          preview={previewSheet.data}
          division={division}
          prefectures={prefectures}
          onApply={applyRows}
          onEditText={previewSheet.reset}
        />
      ) : (
        <>
          <SheetBody>
            <SheetInput control={textForm.control} name="text" onLoad={() => submitText()} />
          </SheetBody>
          <Footer>
            <SubmitButton
              label={t('read')}
              error={previewSheet.error}
              isDisabled={!isDirty}
              isPending={previewSheet.isPending}
              onPress={submitText}
            />
          </Footer>
        </>
      )}
    </Sheet>
  );
}
