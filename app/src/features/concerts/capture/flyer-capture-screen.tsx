import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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
import { EmptyState } from '../../../ui/states';
import { useIsSignedIn, useRequireSignIn } from '../../auth/hooks';
import type { FormImage } from '../../media/form-image';
import { UploadProgress } from '../../media/upload-progress';
import { useImageUpload } from '../../media/use-image-upload';
import { ZoomableImage } from '../../media/zoomable-image';
import { FlyerCamera } from './flyer-camera';
import { FLYER_DRAFT_KIND, FlyerDraft } from './flyer-draft';

/** Shows the camera, then the form, then a confirmation. */
function FlyerCapture({ draftName, onDone }: { draftName: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const { api, dialogs, generateId } = useServices();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const { uploadImages, progress } = useImageUpload();
  const form = useSchemaForm(FlyerDraft, { concertId: generateId(), photo: null, title: '', date: null, venue: '' });
  const { control } = form;
  const { field: photoField } = useController({ control, name: 'photo' });
  const { discardDraft, keepDraft } = useFormDraft(draftName, form);
  const [isRetaking, setIsRetaking] = useState(false);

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
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('capture.submitted')}
        message={t('capture.submittedHint')}
        action={{ label: t('common:done'), onPress: onDone }}
      />
    );
  }

  function setPhoto(newPhoto: FormImage): void {
    submitFlyer.reset();
    photoField.onChange(newPhoto);
    setIsRetaking(false);
  }

  const photo = photoField.value;
  if (photo === null) return <FlyerCamera onCapture={setPhoto} />;
  if (isRetaking) return <FlyerCamera onCapture={setPhoto} onCancel={() => setIsRetaking(false)} />;

  function closeWithDraft(): void {
    keepDraft();
    dialogs.showToast(t('capture.savedForLater'));
    onDone();
  }

  const footer = (
    <>
      <UploadProgress progress={progress} />
      <SubmitButton
        label={t(isSignedIn ? 'capture.submit' : 'capture.signInToSubmit')}
        error={submitFlyer.error}
        fieldErrors={form.formState.errors}
        isPending={submitFlyer.isPending}
        onPress={form.handleSubmit((draft) => requireSignIn(() => submitFlyer.mutate({ ...draft, photo })))}
      />
      <Button
        variant="plain"
        label={t('capture.sendLater')}
        isDisabled={submitFlyer.isPending}
        onPress={closeWithDraft}
      />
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
          onPress={() => setIsRetaking(true)}
        />
        <Notice message={t('capture.formHint')} />
      </Column>
      <TextField control={control} name="title" label={t('capture.title')} />
      <DateField control={control} name="date" label={t('capture.date')} isOptional />
      <TextField control={control} name="venue" label={t('capture.venue')} />
    </FormBody>
  );
}

export function FlyerCaptureScreen({ navigation, route }: ScreenProps<'FlyerCapture'>): ReactNode {
  const { t } = useTranslation('concerts');
  const [captureId] = useState(useServices().generateId);
  const draftName = route.params?.draftName ?? `${FLYER_DRAFT_KIND}:${captureId}`;
  return (
    <Screen title={t('sendFlyer')}>
      <FlyerCapture draftName={draftName} onDone={() => navigation.goBack()} />
    </Screen>
  );
}
