import { useMutation } from '@tanstack/react-query';
import { CodeRequestInput } from '@wind-band/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { EmailField } from './credential-fields';
import { useChallengeOptions } from './mutation-options';

export function CodeRequestScreen({ route }: ScreenProps<'CodeRequest'>): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const form = useSchemaForm(CodeRequestInput, { email: route.params.email, locale: useLocale() });
  const requestCode = useMutation(api.auth.requestSignInCode.mutationOptions(useChallengeOptions()));

  return (
    <FormScreen
      title={t('signInWithCode')}
      footer={
        <SubmitButton
          label={t('sendCode')}
          error={requestCode.error}
          isPending={requestCode.isPending}
          onPress={form.handleSubmit((input) => requestCode.mutate(input))}
        />
      }
    >
      <Text>{t('codeRequestExplanation')}</Text>
      <EmailField control={form.control} name="email" autoFocus={route.params.email === ''} />
    </FormScreen>
  );
}
