import { useMutation } from '@tanstack/react-query';
import { GroupInput, type Group } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Divider } from '../../ui/layout';
import { FreshQueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AliasSheet } from './alias-sheet';
import { GroupFields } from './group-fields';
import { useFreshGroup } from './hooks';
import { MergeButton } from './merge-button';

function GroupEditForm({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const { api } = useServices();
  const [isAliasSheetOpen, setIsAliasSheetOpen] = useState(false);
  const { id: groupId, name, kana, prefecture, municipality, type } = group;
  const form = useSchemaForm(GroupInput, { name, kana, prefecture, municipality, type });
  const { closeForm } = useFormDraft(`group-edit:${groupId}`, form);
  const updateGroup = useMutation(
    api.groups.update.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('common:saved')),
    }),
  );

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('common:save')}
          error={updateGroup.error}
          isPending={updateGroup.isPending}
          onPress={form.handleSubmit((input) => updateGroup.mutate({ ...input, groupId }))}
        />
      }
    >
      {group.schoolCode !== null && <Text variant="caption">{t('schoolCode', { code: group.schoolCode })}</Text>}
      <GroupFields control={form.control} />
      <Divider />
      <Button
        variant="secondary"
        icon="pricetags-outline"
        label={t('aliases.title')}
        onPress={() => setIsAliasSheetOpen(true)}
      />
      <MergeButton group={group} />
      {isAliasSheetOpen && <AliasSheet groupId={groupId} onClose={() => setIsAliasSheetOpen(false)} />}
    </FormBody>
  );
}

export function GroupEditScreen({ route }: ScreenProps<'GroupEdit'>): ReactNode {
  const { t } = useTranslation('groups');
  const groupQuery = useFreshGroup(route.params.groupId);

  return (
    <Screen title={t('edit')}>
      <FreshQueryContent query={groupQuery}>{(group) => <GroupEditForm group={group} />}</FreshQueryContent>
    </Screen>
  );
}
