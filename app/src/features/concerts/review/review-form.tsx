import { useMutation } from '@tanstack/react-query';
import type { ConcertSubmission } from '@wind-band/contract/concerts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../../i18n/use-formatters';
import { useServices } from '../../../services-context';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Notice } from '../../../ui/notice';
import { ReasonSheet } from '../../../ui/reason-sheet';
import { Text } from '../../../ui/text';
import { useConfirm } from '../../../ui/use-confirm';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { ConcertFormFields } from '../form/concert-form-fields';
import { ConcertFormValues, toConcertFormValues, toConcertSaveInput } from '../form/form-values';
import { RebaseButton } from '../form/rebase-button';
import { DuplicateList } from './duplicate-list';
import { useLikelyDuplicates } from './use-likely-duplicates';

export function ReviewForm({ concert }: { concert: ConcertSubmission }): ReactNode {
  const { t } = useTranslation('concerts');
  const { api } = useServices();
  const { formatTimestamp } = useFormatters();
  const confirmAction = useConfirm();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(ConcertFormValues, toConcertFormValues(concert.id, concert));
  const duplicates = useLikelyDuplicates(form.control);
  const { closeForm } = useFormDraft(`concert-review:${concert.id}`, form);
  const [isRejecting, setIsRejecting] = useState(false);

  // Asks the server again, because the list on the screen does not follow the text that is being typed.
  async function confirmSeparateConcert({ concertId, date, title, venue, group }: ConcertFormValues): Promise<boolean> {
    const [duplicate] = await api.concerts.listDuplicates.call({ concertId, date, title, venue, groupId: group?.id });
    if (duplicate === undefined) return true;

    Keyboard.dismiss();
    return confirmAction({
      title: t('review.duplicateTitle'),
      message: t('review.duplicateMessage', { title: duplicate.title }),
      confirmLabel: t('editor.publish'),
      isDestructive: false,
    });
  }

  const acceptConcert = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(values: ConcertFormValues) {
      if (!(await confirmSeparateConcert(values))) return;
      await api.concerts.accept.call(toConcertSaveInput(values, await uploadImages(values.flyers)));
      closeForm(t('editor.published'));
    },
  });

  const attachFlyer = useMutation({
    async mutationFn(existingConcertId: string) {
      const [flyerMediaId = null] = await uploadImages(form.getValues('flyers'));
      await api.concerts.attach.call({ concertId: concert.id, existingConcertId, flyerMediaId });
    },
    onSuccess: () => closeForm(t('review.accepted')),
  });

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton
        label={t('editor.publish')}
        error={acceptConcert.error}
        errorActions={
          <RebaseButton form={form} saveMutation={acceptConcert} fetchConcert={api.concerts.getForEditor.call} />
        }
        fieldErrors={form.formState.errors}
        isPending={acceptConcert.isPending}
        onPress={form.handleSubmit((values) => acceptConcert.mutate(values))}
        secondaryAction={{ label: t('review.reject'), onPress: () => setIsRejecting(true) }}
      />
    </>
  );

  return (
    <>
      <FormBody footer={footer}>
        <Text variant="caption">
          {t('review.submittedBy', { name: concert.submitterName, time: formatTimestamp(concert.createdAt) })}
        </Text>
        {concert.hasOrganizer && <Notice message={t('review.organizerNotice')} />}
        <DuplicateList
          duplicates={duplicates}
          isAttaching={attachFlyer.isPending}
          onAttach={concert.hasOrganizer ? undefined : attachFlyer.mutate}
        />
        <ConcertFormFields control={form.control} />
      </FormBody>
      {isRejecting && (
        <ReasonSheet
          title={t('review.reject')}
          hint={t('review.reasonHint')}
          submitLabel={t('review.reject')}
          submitReason={(reason) => api.concerts.reject.call({ concertId: concert.id, reason })}
          onSubmitted={() => closeForm(t('review.rejected'))}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
