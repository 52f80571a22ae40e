import { useRef, type ComponentPropsWithRef } from 'react';
import type { HostInstance, LayoutChangeEvent, ScrollView, View } from 'react-native';
import { SPACING } from './theme';

interface FocusedInputScroll {
  scrollViewProps: ComponentPropsWithRef<typeof ScrollView>;
  /** For the one View inside the ScrollView. */
  contentProps: ComponentPropsWithRef<typeof View>;
}

/**
 * Keeps the focused input visible while the keyboard shrinks a ScrollView, which iOS does not do by itself.
 * KeyboardAwareScrollView does not suit a sheet: it assumes that the ScrollView keeps its position and size.
 */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + SPACING.lg - layout.height);
      if (scrollOffsetRef.current < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: scrollToFocusedInput,
      onScroll: (event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y),
    },
    contentProps: {
      ref: contentRef,
      onFocus: ({ target }) => (focusedInputRef.current = 'measureLayout' in target ? target : null),
      onBlur: () => (focusedInputRef.current = null),
    },
  };
}
