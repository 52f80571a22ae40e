import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Footer, Screen, type ScreenFrameProps } from '../screen';
import { SPACING } from '../theme';

interface FormBodyProps {
  /** Usually a SubmitButton. It stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields above a pinned footer. The keyboard covers neither the focused field nor the footer. */
export function FormBody({ footer, children }: FormBodyProps): ReactNode {
  const tabBarHeight = useBottomTabBarHeight();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: tabBarHeight }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}

export function FormScreen({ footer, children, ...screen }: ScreenFrameProps & FormBodyProps): ReactNode {
  return (
    <Screen {...screen}>
      <FormBody footer={footer}>{children}</FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
