import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewfinderHandle } from '../../../ports/camera';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Footer } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { createDraftImage, type FormImage } from '../../media/form-image';
import { useCameraPermission } from '../../media/use-camera-permission';

function CameraUnavailable({ isDenied }: { isDenied: boolean }): ReactNode {
  const { t } = useTranslation(['concerts', 'media', 'common']);
  const { links } = useServices();

  if (!isDenied) {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('capture.cameraUnavailable')}
        message={t('capture.cameraUnavailableHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="camera-outline"
      title={t('media:cameraDenied')}
      message={t('media:cameraDeniedHint')}
      action={{ label: t('common:openSettings'), onPress: () => links.openSettings() }}
    />
  );
}

interface FlyerCameraProps {
  onCapture: (photo: FormImage) => void;
  /** For a retake: returns to the previous photo. */
  onCancel?: () => void;
}

/** Takes or picks a photo, then crops and compresses it. */
export function FlyerCamera({ onCapture, onCancel }: FlyerCameraProps): ReactNode {
  const { t } = useTranslation(['concerts', 'media', 'common']);
  const { camera, images } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const isAvailable = permission !== 'denied' && cameraState !== 'failed';

  // The viewfinder unmounts when the screen loses focus, and has to start again on return.
  useFocusEffect(useCallback(() => () => setCameraState('starting'), []));

  // Android reports an expired one-time permission as denied, but still shows its prompt.
  const needsPermission = permission === 'undetermined' || permission === 'denied';
  useEffect(() => {
    if (needsPermission) void requestPermission();
  }, [needsPermission, requestPermission]);

  const capturePhoto = useMutation({
    meta: { hasInlineError: true, invalidates: 'none' },
    async mutationFn(source: 'camera' | 'gallery') {
      const photo =
        source === 'camera' ? await viewfinderRef.current?.takePhoto() : (await images.pickFromGallery(1))[0];
      if (photo === undefined) return;

      const labels = { title: t('capture.crop'), confirm: t('common:done'), cancel: t('common:cancel') };
      const croppedUri = await images.cropPhoto(photo, labels);
      if (croppedUri !== null) onCapture(await createDraftImage(images, croppedUri));
    },
  });

  return (
    <>
      {isAvailable ? (
        <Column flex={1} background="header">
          {permission === 'granted' && isFocused && (
            <camera.Viewfinder
              ref={viewfinderRef}
              onReady={() => setCameraState('ready')}
              onError={() => setCameraState('failed')}
            />
          )}
        </Column>
      ) : (
        <Column flex={1}>
          <CameraUnavailable isDenied={permission === 'denied'} />
        </Column>
      )}
      <Footer>
        {capturePhoto.isError && <Notice tone="danger" message={t('media:preparationFailed')} />}
        {isAvailable && (
          <>
            <Text variant="caption" align="center">
              {t('capture.hint')}
            </Text>
            <Button
              icon="camera"
              label={t('media:takePhoto')}
              isDisabled={cameraState !== 'ready' || capturePhoto.isPending}
              isPending={capturePhoto.isPending && capturePhoto.variables === 'camera'}
              onPress={() => capturePhoto.mutate('camera')}
            />
          </>
        )}
        <Button
          variant={isAvailable ? 'plain' : 'primary'}
          icon="images-outline"
          label={t('media:chooseFromGallery')}
          isDisabled={capturePhoto.isPending}
          isPending={capturePhoto.isPending && capturePhoto.variables === 'gallery'}
          onPress={() => capturePhoto.mutate('gallery')}
        />
        {onCancel && (
          <Button
            variant="plain"
            label={t('capture.keepPhoto')}
            isDisabled={capturePhoto.isPending}
            onPress={onCancel}
          />
        )}
      </Footer>
    </>
  );
}
