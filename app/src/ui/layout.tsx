import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, useColors, type ColorName, type Spacing } from './theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  background?: ColorName;
}

export function Column({ gap, padding, align, justify, flex, background, style, ...props }: LayoutProps): ReactNode {
  const colors = useColors();
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
    backgroundColor: background && colors[background],
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ wrap = false, align = 'center', style, ...props }: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column {...props} align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} />
  );
}

export function Divider({ color = 'border' }: { color?: ColorName }): ReactNode {
  return (
    <View style={{ height: StyleSheet.hairlineWidth, alignSelf: 'stretch', backgroundColor: useColors()[color] }} />
  );
}
