import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, useColors, type ColorName } from './theme';

interface RowContainerProps {
  onPress?: () => unknown;
  background?: ColorName;
  children: ReactNode;
}

/** A full-width list row with any content. */
export function RowContainer({ onPress, background = 'surface', children }: RowContainerProps): ReactNode {
  const colors = useColors();
  const style = [styles.row, { backgroundColor: colors[background], borderColor: colors.border }];
  if (onPress === undefined) return <View style={style}>{children}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.pressed }]}
    >
      {children}
    </Pressable>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** Shown before the chevron. */
  badge?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, subtitle, icon, color, badge, trailing, onPress }: ListRowProps): ReactNode {
  return (
    <RowContainer onPress={onPress}>
      <Row gap="md">
        {icon && <Icon name={icon} color={color ?? 'accent'} size={22} />}
        <Column flex={1} style={badge !== undefined && styles.textBesideBadge}>
          <Text color={color}>{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        {badge}
        {trailing ?? (onPress && <Icon name="chevron-forward" size={16} />)}
      </Row>
    </RowContainer>
  );
}

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled = false }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      // Unlike View, Switch does not convert aria-* props for the native component.
      accessibilityLabel={label}
      accessibilityState={{ disabled: isDisabled }}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.accent, false: colors.controlBorder }}
      thumbColor={colors.onHeader}
      // Android keeps custom colors on a disabled switch.
      style={isDisabled && { opacity: 0.5 }}
    />
  );
}

const styles = StyleSheet.create({
  // With large text, a badge would otherwise take the whole row.
  textBesideBadge: { minWidth: '40%' },
  row: {
    minHeight: 52,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
