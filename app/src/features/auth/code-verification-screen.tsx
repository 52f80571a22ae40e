import { useMutation } from '@tanstack/react-query';
import { CODE_LIFETIME_MINUTES, CodeVerificationInput } from '@wind-band/contract/auth';
import { type } from '@wind-band/contract/schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { useSignInOptions } from './mutation-options';

export function CodeVerificationScreen({ route }: ScreenProps<'CodeVerification'>): ReactNode {
  const { challengeId, email } = route.params;
  const { t } = useTranslation('auth');
  const { api, dialogs } = useServices();
  const form = useSchemaForm(CodeVerificationInput, { challengeId, code: '' });
  const verifyCode = useMutation(api.auth.verifyCode.mutationOptions(useSignInOptions()));
  const resendCode = useMutation(
    api.auth.resendCode.mutationOptions({
      meta: { invalidates: 'none' },
      onSuccess() {
        form.reset();
        verifyCode.reset();
        dialogs.showToast(t('codeResent'));
      },
    }),
  );

  function submitCompleteCode(code: string): void {
    const input = CodeVerificationInput({ challengeId, code });
    if (!(input instanceof type.errors) && !verifyCode.isPending) verifyCode.mutate(input);
  }

  return (
    <FormScreen
      title={t('enterCode')}
      footer={
        <SubmitButton
          label={t('verify')}
          error={verifyCode.error}
          isPending={verifyCode.isPending}
          onPress={form.handleSubmit((input) => verifyCode.mutate(input))}
        />
      }
    >
      <Text>{t('codeSent', { email, minutes: CODE_LIFETIME_MINUTES })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitCompleteCode}
      />
      <Button
        variant="plain"
        label={t('resendCode')}
        isPending={resendCode.isPending}
        onPress={() => resendCode.mutate({ challengeId })}
      />
    </FormScreen>
  );
}
