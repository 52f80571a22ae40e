import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors } from '../theme';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './field';

// maxLength is left out because truncating while the user types breaks kana conversion.
type InputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength' | 'style'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldProps<Values> & InputProps): ReactNode {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const boxStyle = useInputBoxStyle(fieldState.error?.message);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextInput
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.controlBorder}
        style={[boxStyle, styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  multiline: { minHeight: 120, maxHeight: 260, textAlignVertical: 'top' },
});
