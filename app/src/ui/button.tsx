import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER_RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANTS: Record<ButtonVariant, { content: ColorName; background?: ColorName; border?: ColorName }> = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'surface', border: 'controlBorder' },
  plain: { content: 'accent' },
  destructive: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, background, border } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => void onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isPending ? <ActivityIndicator color={colors[content]} /> : icon && <Icon name={icon} color={content} />}
      <Text variant="strong" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  onPress: () => unknown;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color = 'text', isDisabled = false }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => void onPress()} style={styles.iconButton}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  iconButton: { alignItems: 'center' },
});
