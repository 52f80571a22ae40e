import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';
import type { FieldProps } from '../../ui/form/field';
import { TextField } from '../../ui/form/text-field';

interface EmailFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  autoFocus?: boolean;
}

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>): ReactNode {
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

interface PasswordFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  autoComplete: 'current-password' | 'new-password';
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>(props: PasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isVisible ? t('hidePassword') : t('showPassword')}
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
