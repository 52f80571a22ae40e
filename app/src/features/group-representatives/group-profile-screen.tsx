import { useMutation, useQuery } from '@tanstack/react-query';
import { GroupProfileInput, type GroupProfile } from '@wind-band/contract/group-representatives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { EditConflictActions } from '../../ui/form/edit-conflict-actions';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

function toFormValues({ id, revision, kana, intro }: GroupProfile): GroupProfileInput {
  return { groupId: id, expectedRevision: revision, kana: kana ?? '', intro: intro ?? '' };
}

function GroupProfileForm({ profile }: { profile: GroupProfile }): ReactNode {
  const { t } = useTranslation(['groupRepresentatives', 'groups', 'common']);
  const { getGroupProfile, updateGroupProfile } = useServices().api.groupRepresentatives;
  const form = useSchemaForm(GroupProfileInput, toFormValues(profile));
  const { closeForm } = useFormDraft(`group-profile:${profile.id}`, form);
  const saveProfile = useMutation(
    updateGroupProfile.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('common:saved')),
    }),
  );

  async function fetchSavedValues(): Promise<GroupProfileInput> {
    return toFormValues(await getGroupProfile.call({ groupId: profile.id }));
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('common:save')}
          error={saveProfile.error}
          errorActions={
            getErrorCode(saveProfile.error) === 'STALE_POST' && (
              <EditConflictActions form={form} fetchSavedValues={fetchSavedValues} onResolved={saveProfile.reset} />
            )
          }
          isPending={saveProfile.isPending}
          onPress={form.handleSubmit((input) => saveProfile.mutate(input))}
        />
      }
    >
      <Text variant="title">{profile.name}</Text>
      <TextField control={form.control} name="kana" label={t('groups:kana')} />
      <TextField control={form.control} name="intro" label={t('intro')} hint={t('introHint')} multiline />
    </FormBody>
  );
}

export function GroupProfileScreen({ route }: ScreenProps<'GroupProfileEdit'>): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const profileQuery = useQuery(
    api.groupRepresentatives.getGroupProfile.queryOptions({ input: route.params, staleTime: 0 }),
  );

  return (
    <Screen title={t('editProfile')}>
      <FreshQueryContent query={profileQuery}>{(profile) => <GroupProfileForm profile={profile} />}</FreshQueryContent>
    </Screen>
  );
}
