import { useMutation } from '@tanstack/react-query';
import type { ConcertSubmission } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services-context';
import { DestructiveButton } from '../../../ui/destructive-button';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Notice } from '../../../ui/notice';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { ConcertFormFields } from '../form/concert-form-fields';
import { ConcertFormValues, toConcertFormValues, toConcertSaveInput } from '../form/form-values';
import { RebaseButton } from '../form/rebase-button';

/** Edits `concert`, or creates a concert if it is undefined. */
export function ConcertForm({ concert }: { concert?: ConcertSubmission }): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const { api, generateId } = useServices();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ConcertFormValues, toConcertFormValues(concert?.id ?? generateId(), concert));
  const { closeForm } = useFormDraft(`concert:${concert?.id ?? 'new'}`, form);
  const isPublished = concert?.status === 'published';
  const isWithdrawn = concert?.status === 'withdrawn';

  const saveConcert = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(values: ConcertFormValues) {
      await api.concerts.save.call(toConcertSaveInput(values, await uploadImages(values.flyers)));
      if (isWithdrawn) await api.concerts.republish.call({ concertId: concert.id });
    },
    onSuccess: () => closeForm(t(isPublished ? 'common:saved' : 'editor.published')),
  });
  const withdrawConcert = useMutation(
    api.concerts.withdraw.mutationOptions({ onSuccess: () => closeForm(t('editor.withdrawn')) }),
  );

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton
        label={t(isPublished ? 'common:save' : 'editor.publish')}
        error={saveConcert.error}
        errorActions={
          <RebaseButton form={form} saveMutation={saveConcert} fetchConcert={api.concerts.getForEditor.call} />
        }
        fieldErrors={form.formState.errors}
        isPending={saveConcert.isPending}
        onPress={form.handleSubmit((values) => saveConcert.mutate(values))}
      />
    </>
  );

  return (
    <FormBody footer={footer}>
      {isWithdrawn && <Notice message={t('editor.withdrawnNotice')} />}
      <ConcertFormFields control={form.control} />
      {isPublished && (
        <DestructiveButton
          icon="eye-off-outline"
          label={t('editor.withdraw')}
          isPending={withdrawConcert.isPending}
          confirmation={{ title: t('editor.withdrawTitle'), message: t('editor.withdrawMessage') }}
          onConfirm={() => withdrawConcert.mutate({ concertId: concert.id })}
        />
      )}
    </FormBody>
  );
}
