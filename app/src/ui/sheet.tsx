import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Column, Divider, Row } from './layout';
import { Footer } from './screen';
import { ScreenModal } from './screen-modal';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { useConfirmDiscard } from './use-confirm';
import { useFocusedInputScroll } from './use-focused-input-scroll';

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** While true, closing asks whether the input may be discarded. */
  isDirty?: boolean;
  /** `full` suits a list, which needs a fixed height. */
  height?: 'content' | 'full';
  /** Replaces the close icon with a word, where closing keeps the input. */
  closeLabel?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  isDirty = false,
  height = 'content',
  closeLabel,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const requestClose = (): void => void confirmAndClose();

  async function confirmAndClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <ScreenModal transparent onRequestClose={requestClose}>
      <Pressable
        aria-hidden
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // The open keyboard covers the bottom inset, for which the sheet already has padding.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Column
          testID="sheet"
          onAccessibilityEscape={requestClose}
          background="surface"
          flex={height === 'full' ? 1 : undefined}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {closeLabel === undefined ? (
              <IconButton label={t('close')} icon="close" onPress={requestClose} />
            ) : (
              <Button variant="plain" label={closeLabel} onPress={requestClose} />
            )}
          </Row>
          <Divider />
          {children}
          {footer !== undefined && <Footer>{footer}</Footer>}
        </Column>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

/** Padded, scrolling content of a sheet. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const { scrollViewProps, contentProps } = useFocusedInputScroll();
  return (
    <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
      <View {...contentProps} style={styles.body}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, overflow: 'hidden', borderTopLeftRadius: 14, borderTopRightRadius: 14 },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  body: { gap: SPACING.lg, padding: SPACING.lg },
});
