import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from './layout';
import type { Option } from './option-sheet';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

const MIN_TAB_WIDTH = 64;

interface SegmentedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs of equal width. With large text they wrap onto a second row. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const colors = useColors();
  const flexBasis = MIN_TAB_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap role="tablist" align="stretch">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { flexBasis, borderColor: isSelected ? colors.accent : colors.border }]}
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
  tab: { flexGrow: 1, padding: SPACING.xs, borderBottomWidth: 2 },
  label: { fontSize: 15 },
});
