import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ImageViewer } from './image-viewer';
import { MediaImage, type ImageReference } from './media-image';

interface ZoomableImageProps extends ImageReference {
  /** Read by screen readers. */
  label: string;
  maxHeight?: number;
}

/** A whole image, as wide as its parent and `maxHeight` allow. A tap opens it in the viewer. */
export function ZoomableImage({ label, maxHeight = 420, ...reference }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation('media');
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { image } = reference;
  const aspectRatio = 'width' in image ? image.width / image.height : 1;

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={t('enlargeHint')}
        onPress={() => setIsOpen(true)}
        style={[
          styles.frame,
          { aspectRatio, maxWidth: maxHeight * aspectRatio, maxHeight, backgroundColor: colors.pressed },
        ]}
      >
        <MediaImage {...reference} variant="full" contentFit="contain" style={StyleSheet.absoluteFill} />
        <Column background="backdrop" padding="xs" style={styles.badge}>
          <Icon name="expand-outline" color="onHeader" size={16} />
        </Column>
      </Touchable>
      {isOpen && <ImageViewer {...reference} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center' },
  badge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, borderRadius: CORNER_RADIUS },
});
