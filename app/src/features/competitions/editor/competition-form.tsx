import { useMutation } from '@tanstack/react-query';
import { hasSource, type Competition, type CompetitionFields } from '@wind-band/contract/competitions';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import { joinDetails } from '../../../i18n/use-formatters';
import { useServices } from '../../../services-context';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { RowContainer } from '../../../ui/list-row';
import { Footer } from '../../../ui/screen';
import { SegmentedTabs } from '../../../ui/segmented-tabs';
import { Text } from '../../../ui/text';
import { CompetitionDetailFields } from './competition-detail-fields';
import { CompetitionFormValues, toSaveInput } from './form-values';
import { PerformanceListEditor } from './performance-list-editor';
import { PublicationSheet } from './publication-sheet';
import { DeleteDraftButton, WithdrawButton } from './removal-buttons';
import { StaleRevisionActions } from './stale-revision-actions';
import { useFormatEditedDate } from './use-format-edited-date';

interface CompetitionFormProps {
  draftName: string;
  initialValues: CompetitionFormValues;
  /** Absent for a competition that has not been saved. */
  stored?: Competition;
}

export function CompetitionForm({ draftName, initialValues, stored }: CompetitionFormProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'common']);
  const { api } = useServices();
  const formatEditedDate = useFormatEditedDate();
  const [tab, setTab] = useState<'details' | 'rows'>(stored === undefined ? 'details' : 'rows');
  const form = useSchemaForm(CompetitionFormValues, initialValues);
  const rowsField = useController({ control: form.control, name: 'performances' }).field;
  const { closeForm } = useFormDraft(draftName, form);

  const previewPublication = useMutation(
    api.competitions.previewPublication.mutationOptions({ meta: { hasInlineError: true, invalidates: 'none' } }),
  );
  const saveCompetition = useMutation(
    api.competitions.save.mutationOptions({
      meta: { hasInlineError: true },
      onMutate: () => previewPublication.reset(),
      onSuccess: ({ status }) => closeForm(status === 'published' ? t('published') : t('common:saved')),
    }),
  );
  const error = previewPublication.error ?? saveCompetition.error;

  function clearErrors(): void {
    previewPublication.reset();
    saveCompetition.reset();
  }

  function describeCompetition({ name, division, date }: CompetitionFields): string {
    return `${name}\n${joinDetails([division, formatEditedDate(date, stored)])}`.trim();
  }

  const showDetails = (): void => setTab('details');
  const submitDraft = form.handleSubmit((values) => saveCompetition.mutate(toSaveInput(values, 'draft')), showDetails);
  const submitForPreview = form.handleSubmit((values) => {
    clearErrors();
    if (hasSource(values)) return previewPublication.mutate(toSaveInput(values, 'published'));
    form.setError('sourceNote', { message: t('errors.SOURCE_REQUIRED') }, { shouldFocus: true });
    showDetails();
  }, showDetails);

  const footer = (
    <SubmitButton
      label={t('review')}
      error={error}
      errorActions={
        getErrorCode(error) === 'STALE_REVISION' && <StaleRevisionActions form={form} onRebased={clearErrors} />
      }
      fieldErrors={form.formState.errors}
      isPending={previewPublication.isPending || saveCompetition.isPending}
      onPress={submitForPreview}
      secondaryAction={
        stored?.status === 'published' ? undefined : { label: t('common:saveDraft'), onPress: submitDraft }
      }
    />
  );

  return (
    <>
      <SegmentedTabs
        value={tab}
        onChange={setTab}
        options={[
          { value: 'details', label: t('detailsTab') },
          { value: 'rows', label: t('rowsTab', { rowCount: rowsField.value.length }) },
        ]}
      />
      {tab === 'details' ? (
        <FormBody footer={footer}>
          <FormProvider {...form}>
            <CompetitionDetailFields stored={stored} />
          </FormProvider>
          {stored?.status === 'published' && <WithdrawButton reference={initialValues} onDone={closeForm} />}
          {stored?.status === 'draft' && <DeleteDraftButton reference={initialValues} onDone={closeForm} />}
        </FormBody>
      ) : (
        <>
          <RowContainer background="background">
            <Text variant="label" numberOfLines={3}>
              {describeCompetition(form.getValues())}
            </Text>
          </RowContainer>
          <PerformanceListEditor
            performances={rowsField.value}
            prefectures={form.getValues('prefectures')}
            division={form.getValues('division')}
            onChange={rowsField.onChange}
          />
          <Footer>{footer}</Footer>
        </>
      )}
      {previewPublication.isSuccess && (
        <PublicationSheet
          competitions={[previewPublication.variables]}
          preview={previewPublication.data}
          summary={describeCompetition(previewPublication.variables)}
          onConfirm={() => saveCompetition.mutate(previewPublication.variables)}
          onClose={previewPublication.reset}
        />
      )}
    </>
  );
}
