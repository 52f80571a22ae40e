import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';

export function EmailField<Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & { autoComplete: 'current-password' | 'new-password' },
): ReactNode {
  return <TextField {...props} secureTextEntry autoCapitalize="none" autoCorrect={false} />;
}
