import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TITLE_FONT_FAMILY, useColors, type ColorName } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: TITLE_FONT_FAMILY, fontSize: 24, lineHeight: 34, fontWeight: '600' },
  title: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, lineHeight: 26, fontWeight: '600' },
  subtitle: { fontFamily: TITLE_FONT_FAMILY, fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  /** The default is `textSecondary` for a caption and `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      {...props}
      // Unlike View, Text does not convert aria-live for the native component.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[variants[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
