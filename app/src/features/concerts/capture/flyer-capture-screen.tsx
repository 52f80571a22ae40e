import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOfflineAtom } from '../../../api/state';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { DateField } from '../../../ui/form/date-field';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { ScrollBody } from '../../../ui/scroll-body';
import { EmptyState } from '../../../ui/states';
import { useIsSignedIn, useRequireSignIn } from '../../auth/hooks';
import type { FormImage } from '../../media/form-image';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { ZoomableImage } from '../../media/zoomable-image';
import { FlyerCamera } from './flyer-camera';
import { FLYER_DRAFT_NAME, FlyerDraft } from './flyer-draft';

/** Shows the camera, then the form, then a confirmation. */
function FlyerCapture({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const { api, generateId } = useServices();
  const isOffline = useAtomValue(isOfflineAtom);
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(FlyerDraft, { concertId: generateId(), photo: null, title: '', date: null, venue: '' });
  const { control } = form;
  const { field: photoField } = useController({ control, name: 'photo' });
  const { discardDraft, keepDraft } = useFormDraft(FLYER_DRAFT_NAME, form);

  const submitFlyer = useMutation({
    meta: { hasInlineError: true, invalidates: 'personal' },
    async mutationFn({ photo, ...fields }: FlyerDraft & { photo: FormImage }) {
      const [flyerMediaId = ''] = await uploadImages([photo]);
      await api.concerts.submitFlyer.call({ ...fields, flyerMediaId });
    },
    onSuccess: discardDraft,
  });

  if (submitFlyer.isSuccess) {
    return (
      <ScrollBody>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('capture.submitted')}
          message={t('capture.submittedHint')}
          action={{ label: t('common:done'), onPress: onDone }}
        />
      </ScrollBody>
    );
  }

  const photo = photoField.value;
  if (photo === null) return <FlyerCamera onCapture={photoField.onChange} />;

  function removePhoto(): void {
    submitFlyer.reset();
    photoField.onChange(null);
  }

  function closeWithDraft(): void {
    keepDraft();
    onDone();
  }

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton
        label={t(isSignedIn ? 'capture.submit' : 'capture.signInToSubmit')}
        error={submitFlyer.error}
        isPending={submitFlyer.isPending}
        onPress={form.handleSubmit((draft) => requireSignIn(() => submitFlyer.mutate({ ...draft, photo })))}
      />
      {(isOffline || submitFlyer.isError) && (
        <Button variant="plain" label={t('capture.sendLater')} onPress={closeWithDraft} />
      )}
    </>
  );

  return (
    <FormBody footer={footer}>
      <Column>
        <ZoomableImage image={photo} label={t('detail.flyer')} maxHeight={200} />
        <Button
          variant="plain"
          icon="camera-outline"
          label={t('capture.retake')}
          isDisabled={submitFlyer.isPending}
          onPress={removePhoto}
        />
        <Notice message={t('capture.formHint')} />
      </Column>
      <TextField control={control} name="title" label={t('capture.title')} />
      <DateField control={control} name="date" label={t('capture.date')} isOptional />
      <TextField control={control} name="venue" label={t('capture.venue')} />
    </FormBody>
  );
}

export function FlyerCaptureScreen({ navigation }: ScreenProps<'FlyerCapture'>): ReactNode {
  const { t } = useTranslation('concerts');
  return (
    <Screen title={t('sendFlyer')}>
      <FlyerCapture onDone={() => navigation.goBack()} />
    </Screen>
  );
}
