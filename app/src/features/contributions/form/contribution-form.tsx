import { useMutation } from '@tanstack/react-query';
import type { Competition } from '@wind-band/contract/competitions';
import { ReportedCompetition } from '@wind-band/contract/contributions';
import { buildRowChangesInput } from '@wind-band/contract/row-changes';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import { joinDetails, useFormatters } from '../../../i18n/use-formatters';
import { useServices } from '../../../services-context';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useIsSignedIn, useRequireSignIn } from '../../auth/hooks';
import { CompetitionBasicFields } from '../../competitions/editor/competition-detail-fields';
import { ImageField } from '../../media/image-field';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { useKindOptions } from '../hooks';
import { ContributionFormValues, createInitialValues } from './form-values';
import { RowsField } from './rows-field';
import { useContentError } from './use-content-error';

/** `competition` is null for the report of one that is not listed. */
export function ContributionForm({ competition }: { competition: Competition | null }): ReactNode {
  const { t } = useTranslation('contributions');
  const { formatCompetitionDate } = useFormatters();
  const { api, generateId } = useServices();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const kindOptions = useKindOptions();
  const upload = useImageUpload();
  const [initialValues] = useState(() => createInitialValues(generateId(), competition));
  const form = useSchemaForm(ContributionFormValues, initialValues);
  const { closeForm } = useFormDraft(`contribution:${competition?.id ?? 'report'}`, form);
  const { control, formState } = form;
  const contentError = useContentError(control, competition);

  const submitContribution = useMutation({
    meta: { hasInlineError: true, invalidates: 'personal' },
    async mutationFn({ baseRows, rows, photos, ...fields }: ContributionFormValues) {
      const [sourceImageId = null] = await upload.uploadImages(photos);
      await api.contributions.submit.call({
        ...fields,
        competitionId: competition?.id ?? null,
        reportedCompetition: competition === null ? ReportedCompetition.assert(fields) : null,
        changes: buildRowChangesInput(baseRows, rows),
        sourceImageId,
      });
    },
    onSuccess: () => closeForm(t('form.sent')),
    onError(error) {
      if (getErrorCode(error) === 'CONTRIBUTION_CHANGED_AFTER_REVIEW') form.setValue('contributionId', generateId());
    },
  });

  function submitValues(values: ContributionFormValues): void {
    if (contentError === null) requireSignIn(() => submitContribution.mutate(values));
  }

  const footer = (
    <>
      <UploadProgress progress={upload.progress} />
      {formState.isSubmitted && contentError !== null && <Notice tone="danger" message={contentError} />}
      <SubmitButton
        label={isSignedIn ? t('form.submit') : t('form.signInToSubmit')}
        error={submitContribution.error}
        fieldErrors={formState.errors}
        isPending={submitContribution.isPending}
        onPress={form.handleSubmit(submitValues)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FormBody footer={footer}>
        {competition === null ? (
          <>
            <Notice message={t('form.reportHint')} />
            <CompetitionBasicFields />
          </>
        ) : (
          <Column>
            <Text variant="subtitle">{competition.name}</Text>
            <Text variant="caption">{joinDetails([competition.division, formatCompetitionDate(competition)])}</Text>
          </Column>
        )}
        <ChoiceField control={control} name="kind" label={t('kind')} options={kindOptions} />
        <RowsField />
        <ImageField control={control} name="photos" label={t('form.photo')} hint={t('form.photoHint')} maxCount={1} />
        <TextField
          control={control}
          name="sourceUrl"
          label={t('form.link')}
          hint={t('form.linkHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          placeholder="https://"
        />
        <TextField control={control} name="note" label={t('form.note')} multiline />
      </FormBody>
    </FormProvider>
  );
}
