import { useMutation } from '@tanstack/react-query';
import { hasSource, type Competition } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { PublicationSheet } from '../competitions/editor/publication-sheet';
import type { ImportFormValues } from './form-values';
import { buildImportInput } from './import-plan';
import { countAttentionItems } from './review-items';

interface PublishButtonProps {
  /** Called on each attempt, so that the rows are merged into the latest revisions. */
  fetchMergeTargets: () => Promise<Competition[][]>;
  onInvalidDetails: () => void;
  onPublished: () => void;
}

/** Validates the form, shows the changes and the follower count, and publishes on confirmation. */
export function PublishButton({ fetchMergeTargets, onInvalidDetails, onPublished }: PublishButtonProps): ReactNode {
  const { t } = useTranslation(['resultImport', 'competitionEditor']);
  const { api } = useServices();
  const confirmAction = useConfirm();
  const form = useFormContext<ImportFormValues>();
  const rows = useWatch({ control: form.control, name: 'rows' });
  const unresolvedCount = rows.filter((row) => row.groups.length === 0).length;

  const previewImport = useMutation({
    async mutationFn(values: ImportFormValues) {
      const input = buildImportInput(values, await fetchMergeTargets());
      return { input, preview: await api.resultImport.previewPublication.call(input) };
    },
    meta: { hasInlineError: true, invalidates: 'none' },
  });
  const publishImport = useMutation(
    api.resultImport.publish.mutationOptions({
      meta: { hasInlineError: true },
      onMutate: () => previewImport.reset(),
      onSuccess: onPublished,
    }),
  );

  const submitForPreview = form.handleSubmit(async (values) => {
    publishImport.reset();
    if (!hasSource(values)) {
      form.setError('sourceNote', { message: t('competitionEditor:errors.SOURCE_REQUIRED') });
      return onInvalidDetails();
    }
    const confirmation = {
      title: t('confirmUnchecked'),
      message: t('confirmUncheckedMessage'),
      confirmLabel: t('continue'),
      isDestructive: false,
    };
    const isChecked = countAttentionItems(values.rows, values.lineErrors) === 0;
    if (isChecked || (await confirmAction(confirmation))) previewImport.mutate(values);
  }, onInvalidDetails);

  return (
    <>
      {unresolvedCount > 0 && (
        <Text variant="caption" align="center" aria-live="polite">
          {t('unresolvedRows', { count: unresolvedCount })}
        </Text>
      )}
      <SubmitButton
        label={t('competitionEditor:review')}
        error={previewImport.error ?? publishImport.error}
        isDisabled={unresolvedCount > 0 || rows.length === 0}
        isPending={previewImport.isPending || publishImport.isPending}
        onPress={submitForPreview}
      />
      {previewImport.isSuccess && (
        <PublicationSheet
          competitions={previewImport.data.input.competitions}
          preview={previewImport.data.preview}
          onConfirm={() => publishImport.mutate(previewImport.data.input)}
          onClose={previewImport.reset}
        />
      )}
    </>
  );
}
