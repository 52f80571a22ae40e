import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ScreenModal } from '../../ui/screen-modal';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { ImageReference } from './media-image';
import { ZoomPane } from './zoom-pane';

interface ImageViewerProps extends ImageReference {
  label: string;
  onClose: () => void;
}

/** A full-screen, zoomable image that is open while it is mounted. */
export function ImageViewer({ onClose, ...pane }: ImageViewerProps): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const insets = useSafeAreaInsets();

  return (
    <ScreenModal onRequestClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Column
          flex={1}
          background="header"
          onAccessibilityEscape={onClose}
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <Row justify="space-between" padding="xs" style={{ paddingLeft: SPACING.lg }}>
            <Text variant="caption" color="onHeader">
              {t('zoomHint')}
            </Text>
            <IconButton label={t('common:close')} icon="close" color="onHeader" onPress={onClose} />
          </Row>
          <ZoomPane {...pane} />
        </Column>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}
