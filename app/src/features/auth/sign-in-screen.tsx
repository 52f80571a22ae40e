import { useMutation } from '@tanstack/react-query';
import { PasswordSignInInput } from '@wind-band/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Divider } from '../../ui/layout';
import { EmailField, PasswordField } from './credential-fields';
import { useSignInOptions } from './mutation-options';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const form = useSchemaForm(PasswordSignInInput, { email: '', password: '' });
  const signIn = useMutation(api.auth.signInWithPassword.mutationOptions(useSignInOptions()));
  const submitForm = form.handleSubmit((input) => signIn.mutate(input));

  function openWithEmail(screenName: 'SignUp' | 'CodeRequest' | 'PasswordReset'): void {
    navigation.navigate(screenName, { email: form.getValues('email') });
  }

  return (
    <FormScreen
      title={t('signIn')}
      footer={
        <SubmitButton label={t('signIn')} error={signIn.error} isPending={signIn.isPending} onPress={submitForm} />
      }
    >
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        onSubmitEditing={() => void submitForm()}
      />
      <Button variant="plain" label={t('forgotPassword')} onPress={() => openWithEmail('PasswordReset')} />
      <Divider />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('signInWithCode')}
        onPress={() => openWithEmail('CodeRequest')}
      />
      <Button
        variant="secondary"
        icon="person-add-outline"
        label={t('signUp')}
        onPress={() => openWithEmail('SignUp')}
      />
    </FormScreen>
  );
}
