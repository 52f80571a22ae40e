import { useMutation } from '@tanstack/react-query';
import { MIN_PASSWORD_LENGTH, PasswordResetInput } from '@wind-band/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { EmailField, PasswordField } from './credential-fields';
import { useChallengeOptions } from './mutation-options';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const form = useSchemaForm(PasswordResetInput, { email: route.params.email, password: '', locale: useLocale() });
  const requestReset = useMutation(api.auth.requestPasswordReset.mutationOptions(useChallengeOptions()));

  return (
    <FormScreen
      title={t('resetPassword')}
      footer={
        <SubmitButton
          label={t('sendCode')}
          error={requestReset.error}
          isPending={requestReset.isPending}
          onPress={form.handleSubmit((input) => requestReset.mutate(input))}
        />
      }
    >
      <Text>{t('resetExplanation')}</Text>
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
