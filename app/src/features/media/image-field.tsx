import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../ports/images';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { FieldFrame, type FieldProps } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { CORNER_RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { createDraftImage, type FormImage } from './form-image';
import { ImageViewer } from './image-viewer';
import { Thumbnail } from './thumbnail';
import { useCameraPermission } from './use-camera-permission';

const TILE_SIZE = 104;

interface ImageTileProps {
  image: FormImage;
  number: number;
  onRemove: () => void;
}

function ImageTile({ image, number, onRemove }: ImageTileProps): ReactNode {
  const { t } = useTranslation('media');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('numberedPhoto', { number });

  return (
    <Column>
      <Touchable aria-label={label} accessibilityHint={t('enlargeHint')} onPress={() => setIsOpen(true)}>
        <Thumbnail image={image} isPrivate width={TILE_SIZE} />
      </Touchable>
      <Touchable aria-label={t('removePhoto', { number })} onPress={onRemove} style={styles.removeButton}>
        <Column background="header" padding="xs" style={{ borderRadius: CORNER_RADIUS }}>
          <Icon name="close" color="onHeader" size={16} />
        </Column>
      </Touchable>
      {isOpen && <ImageViewer image={image} isPrivate label={label} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

/** Holds an array of up to `maxCount` FormImage values, from the camera or the gallery. */
export function ImageField<Values extends FieldValues>({
  control,
  name,
  maxCount,
  ...frame
}: FieldProps<Values> & { maxCount: number }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const { camera, images, links } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const { field, fieldState } = useController({ control, name });
  const formImages: FormImage[] = field.value;

  async function pickPhotos(source: 'camera' | 'gallery'): Promise<Photo[]> {
    if (source === 'gallery') return images.pickFromGallery(maxCount - formImages.length);
    return (await requestPermission()) === 'granted' ? camera.openSystemCamera() : [];
  }

  const addPhotos = useMutation({
    meta: { hasInlineError: true, invalidates: 'none' },
    async mutationFn(source: 'camera' | 'gallery') {
      const photos = await pickPhotos(source);
      return Promise.all(photos.map((photo) => createDraftImage(images, photo.uri)));
    },
    // The picker of older Android versions ignores the limit.
    onSuccess: (newImages) => field.onChange([...formImages, ...newImages].slice(0, maxCount)),
  });

  return (
    <FieldFrame {...frame} errorMessage={addPhotos.isError ? t('preparationFailed') : fieldState.error?.message}>
      {formImages.length > 0 && (
        <Row wrap gap="sm">
          {formImages.map((image, imageIndex) => (
            <ImageTile
              key={imageIndex}
              image={image}
              number={imageIndex + 1}
              onRemove={() => field.onChange(formImages.filter((other) => other !== image))}
            />
          ))}
        </Row>
      )}
      {formImages.length < maxCount && (
        <Row wrap gap="sm">
          {(['camera', 'gallery'] as const).map((source) => (
            <Column key={source} style={{ flexGrow: 1 }}>
              <Button
                variant="secondary"
                icon={source === 'camera' ? 'camera-outline' : 'images-outline'}
                label={t(source === 'camera' ? 'takePhoto' : 'chooseFromGallery')}
                isDisabled={addPhotos.isPending}
                isPending={addPhotos.isPending && addPhotos.variables === source}
                onPress={() => addPhotos.mutate(source)}
              />
            </Column>
          ))}
        </Row>
      )}
      {addPhotos.variables === 'camera' && permission === 'denied' && (
        <>
          <Notice message={t('cameraDeniedHint')} />
          <Button variant="plain" label={t('common:openSettings')} onPress={() => links.openSettings()} />
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: SPACING.xs,
  },
});
