import { useMutation } from '@tanstack/react-query';
import type { ConcertSubmission } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Notice } from '../../../ui/notice';
import { useConfirm } from '../../../ui/use-confirm';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { ConcertFormFields } from '../form/concert-form-fields';
import { ConcertFormValues, toConcertFormValues, toConcertSaveInput } from '../form/form-values';
import { RebaseButton } from '../form/rebase-button';

interface ConcertFormProps {
  concertId: string;
  /** Undefined for a new concert. */
  concert?: ConcertSubmission;
}

export function ConcertForm({ concertId, concert }: ConcertFormProps): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const { api, dialogs } = useServices();
  const navigation = useStackNavigation();
  const confirmAction = useConfirm();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ConcertFormValues, toConcertFormValues(concertId, concert));
  const { discardDraft } = useFormDraft(`concert:${concert?.id ?? 'new'}`, form);
  const isPublished = concert?.status === 'published';
  const isWithdrawn = concert?.status === 'withdrawn';

  function closeForm(message: string): void {
    discardDraft();
    dialogs.showToast(message);
    navigation.goBack();
  }

  const saveConcert = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(values: ConcertFormValues) {
      await api.concerts.save.call(toConcertSaveInput(values, await uploadImages(values.flyers)));
      if (isWithdrawn) await api.concerts.republish.call({ concertId });
    },
    onSuccess: () => closeForm(t(isPublished ? 'common:saved' : 'editor.published')),
  });
  const withdrawConcert = useMutation(
    api.concerts.withdraw.mutationOptions({ onSuccess: () => closeForm(t('editor.withdrawn')) }),
  );

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('editor.withdrawTitle'),
      message: t('editor.withdrawMessage'),
      confirmLabel: t('editor.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawConcert.mutate({ concertId });
  }

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <RebaseButton form={form} saveMutation={saveConcert} fetchConcert={api.concerts.getForEditor.call} />
      <SubmitButton
        label={t(isPublished ? 'common:save' : 'editor.publish')}
        error={saveConcert.error}
        hasFieldErrors={Object.keys(form.formState.errors).length > 0}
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
        <Button
          variant="destructive"
          icon="eye-off-outline"
          label={t('editor.withdraw')}
          isPending={withdrawConcert.isPending}
          onPress={confirmWithdrawal}
        />
      )}
    </FormBody>
  );
}
