import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { MIN_PASSWORD_LENGTH, SignUpInput } from '@wind-band/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { SwitchField } from '../../ui/form/choice-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/layout';
import { useConfirmDiscard } from '../../ui/use-confirm';
import { EmailField, PasswordField } from './credential-fields';
import { useChallengeOptions } from './mutation-options';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation('auth');
  const { api, links, serverUrl } = useServices();
  const locale = useLocale();
  const form = useSchemaForm(SignUpInput, {
    email: route.params.email,
    displayName: '',
    password: '',
    acceptsTerms: false,
    locale,
  });
  const signUp = useMutation(api.auth.signUp.mutationOptions(useChallengeOptions()));
  const confirmDiscard = useConfirmDiscard();

  // useFormDraft would write the password to storage.
  usePreventRemove(form.formState.isDirty && !signUp.isSuccess, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (
    <FormScreen
      title={t('signUp')}
      footer={
        <SubmitButton
          label={t('sendCode')}
          error={signUp.error}
          isPending={signUp.isPending}
          onPress={form.handleSubmit((input) => signUp.mutate(input))}
        />
      }
    >
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoComplete="nickname"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('optionalPassword')}
        hint={t('optionalPasswordHint', { minLength: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
      <SwitchField control={form.control} name="acceptsTerms" label={t('acceptTerms')} />
      <Row wrap justify="center">
        <Button variant="plain" label={t('terms')} onPress={() => links.openUrl(`${serverUrl}/terms`)} />
        <Button variant="plain" label={t('privacyPolicy')} onPress={() => links.openUrl(`${serverUrl}/privacy`)} />
      </Row>
    </FormScreen>
  );
}
