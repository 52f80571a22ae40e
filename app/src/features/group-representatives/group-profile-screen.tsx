import { useMutation } from '@tanstack/react-query';
import { GroupProfileInput } from '@wind-band/contract/group-representatives';
import type { Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useFreshGroup } from '../groups/hooks';

function GroupProfileForm({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['groupRepresentatives', 'groups', 'common']);
  const { api } = useServices();
  const form = useSchemaForm(GroupProfileInput, {
    groupId: group.id,
    kana: group.kana ?? '',
    intro: group.intro ?? '',
  });
  const { closeForm } = useFormDraft(`group-profile:${group.id}`, form);
  const updateProfile = useMutation(
    api.groupRepresentatives.updateGroupProfile.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('common:saved')),
    }),
  );

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('common:save')}
          error={updateProfile.error}
          isPending={updateProfile.isPending}
          onPress={form.handleSubmit((input) => updateProfile.mutate(input))}
        />
      }
    >
      <Text variant="title">{group.name}</Text>
      <TextField control={form.control} name="kana" label={t('groups:kana')} />
      <TextField control={form.control} name="intro" label={t('intro')} hint={t('introHint')} multiline />
    </FormBody>
  );
}

export function GroupProfileScreen({ route }: ScreenProps<'GroupProfileEdit'>): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const groupQuery = useFreshGroup(route.params.groupId);

  return (
    <Screen title={t('editProfile')}>
      <FreshQueryContent query={groupQuery}>{(group) => <GroupProfileForm group={group} />}</FreshQueryContent>
    </Screen>
  );
}
