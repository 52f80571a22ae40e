import { useMutation } from '@tanstack/react-query';
import { ProfileInput } from '@wind-band/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormScreen } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { api } = useServices();
  const form = useSchemaForm(ProfileInput, { displayName: route.params.displayName });
  const { closeForm } = useFormDraft('profile', form);
  const updateProfile = useMutation(
    api.account.updateProfile.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('common:saved')),
    }),
  );

  return (
    <FormScreen
      title={t('editProfile')}
      footer={
        <SubmitButton
          label={t('common:save')}
          error={updateProfile.error}
          isPending={updateProfile.isPending}
          onPress={form.handleSubmit((input) => updateProfile.mutate(input))}
        />
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth:displayName')}
        hint={t('auth:displayNameHint')}
        autoComplete="nickname"
      />
    </FormScreen>
  );
}
