import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import type { FormImage } from './form-image';
import { ImageViewer } from './image-viewer';
import { ZoomPane } from './zoom-pane';

const WINDOW_HEIGHT_FRACTION = 0.28;

/** The height of the status bar, a header, one field and a footer, which must fit above the keyboard. */
const MIN_FORM_HEIGHT = 300;

/** A private photo that stays in view above a form, and can be zoomed in place or opened at full size. */
export function TranscriptionPane({ image, label }: { image: FormImage; label: string }): ReactNode {
  const { t } = useTranslation('media');
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = Math.max(0, windowHeight - keyboardHeight - MIN_FORM_HEIGHT);

  // The pane also appears in a sheet, which on Android is outside the app's gesture root.
  return (
    <GestureHandlerRootView
      style={{ height: windowHeight * WINDOW_HEIGHT_FRACTION, maxHeight, backgroundColor: colors.pressed }}
    >
      <ZoomPane image={image} isPrivate label={label} />
      <Column background="backdrop" style={styles.enlargeButton}>
        <IconButton label={t('enlarge')} icon="expand-outline" color="onHeader" onPress={() => setIsOpen(true)} />
      </Column>
      {isOpen && <ImageViewer image={image} isPrivate label={label} onClose={() => setIsOpen(false)} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  enlargeButton: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, borderRadius: CORNER_RADIUS },
});
