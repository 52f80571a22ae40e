import { useState, type ReactNode } from 'react';
import type { Control, FieldErrors, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { Notice } from '../notice';
import { Text } from '../text';
import { CORNER_RADIUS, SPACING, useColors } from '../theme';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';

/** The props that connect a field to its form. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage: string | undefined;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </Text>
  );
}

export function FieldErrorSummary({ errors }: { errors: FieldErrors }): ReactNode {
  const { t } = useTranslation();
  if (Object.keys(errors).length === 0) return null;
  return <Notice tone="danger" message={t('validation.summary')} />;
}

/** A label above a control, and its error and hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={errorMessage} />
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export function useInputBoxStyle(errorMessage: string | undefined): ViewStyle & TextStyle {
  const colors = useColors();
  return {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: errorMessage === undefined ? colors.controlBorder : colors.danger,
    backgroundColor: colors.surface,
  };
}

interface SheetFieldProps extends FieldFrameProps {
  valueLabel: string | undefined;
  icon?: IconName;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SheetField({ valueLabel, icon = 'chevron-down', renderSheet, ...frame }: SheetFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle(frame.errorMessage);
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={frame.label}
        aria-valuetext={valueLabel}
        onPress={openSheet}
        style={[boxStyle, styles.button]}
      >
        <Text color={valueLabel ? 'text' : 'textSecondary'}>{valueLabel || t('select')}</Text>
        <Icon name={icon} size={18} />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
