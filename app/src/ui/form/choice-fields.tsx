import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipGroup } from '../chip';
import { Column, Row } from '../layout';
import { Toggle } from '../list-row';
import { OptionSheet, type Option } from '../option-sheet';
import { Text } from '../text';
import { MIN_TARGET_SIZE } from '../theme';
import { FieldError, FieldFrame, SheetField, type FieldProps } from './field';

interface OptionFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<unknown>[];
}

/** For a few short options, all visible as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} errorMessage={fieldState.error?.message}>
      <ChipGroup>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

/** For many or long options, listed in a sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SheetField
      {...frame}
      errorMessage={fieldState.error?.message}
      valueLabel={options.find((option) => option.value === field.value)?.label}
      renderSheet={(closeSheet) => (
        <OptionSheet
          title={frame.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function SwitchField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Row gap="md" style={{ minHeight: MIN_TARGET_SIZE }}>
      <Column flex={1}>
        <Text>{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
        <FieldError message={fieldState.error?.message} />
      </Column>
      <Toggle label={label} value={field.value === true} onChange={field.onChange} />
    </Row>
  );
}
