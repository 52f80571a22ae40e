import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import type { Option } from './option-sheet';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface SegmentedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row role="tablist" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.accent : colors.border }]}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, padding: SPACING.xs, borderBottomWidth: 2 },
  label: { fontSize: 15 },
});
