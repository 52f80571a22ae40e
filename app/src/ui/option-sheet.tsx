import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Closes itself after a choice. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>): ReactNode {
  const colors = useColors();

  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={[styles.option, { borderColor: colors.border }]}
          >
            <Text variant={option.value === value ? 'strong' : 'body'}>{option.label}</Text>
            {option.value === value && <Icon name="checkmark" color="accent" />}
          </Touchable>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
