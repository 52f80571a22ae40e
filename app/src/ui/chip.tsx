import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type Role } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: Extract<Role, 'button' | 'radio' | 'checkbox'>;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, onPress, role = 'button', trailingIcon }: ChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
    >
      <Row
        gap="xs"
        justify="center"
        background={isSelected ? 'primary' : 'surface'}
        style={[styles.chip, { borderColor: isSelected ? colors.primary : colors.controlBorder }]}
      >
        <Text color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={contentColor} size={14} />}
      </Row>
    </Touchable>
  );
}

/** Chips that wrap onto several lines, under an optional title. */
export function ChipGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <Column>
      {title !== undefined && (
        <Text role="heading" variant="label" color="accent">
          {title}
        </Text>
      )}
      <Row wrap style={styles.group}>
        {children}
      </Row>
    </Column>
  );
}

/** One horizontally scrolling row of filter chips. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: 34, paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: 999 },
  label: { fontSize: 14, lineHeight: 20 },
  group: { columnGap: SPACING.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
