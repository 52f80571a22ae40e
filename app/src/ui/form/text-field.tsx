import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column } from '../layout';
import { MIN_TARGET_SIZE, useColors } from '../theme';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './field';

// maxLength is left out because truncating while the user types breaks kana conversion.
type InputProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength' | 'style'>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputProps {
  /** An IconButton inside the end of the box. */
  trailing?: ReactNode;
  /** Called with the new text while the form still holds the previous value. */
  onChangeText?: (text: string) => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  trailing,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const boxStyle = useInputBoxStyle(fieldState.error?.message);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Column justify="center">
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={(text) => {
            onChangeText?.(text);
            onChange(text);
          }}
          onBlur={onBlur}
          placeholderTextColor={colors.textSecondary}
          style={[
            boxStyle,
            styles.input,
            inputProps.multiline && styles.multiline,
            trailing !== undefined && styles.withTrailing,
            { color: colors.text },
          ]}
        />
        {trailing !== undefined && <Column style={styles.trailing}>{trailing}</Column>}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16 },
  multiline: { minHeight: 120, maxHeight: 260, textAlignVertical: 'top' },
  withTrailing: { paddingRight: MIN_TARGET_SIZE },
  trailing: { position: 'absolute', right: 0 },
});
