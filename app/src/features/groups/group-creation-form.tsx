import { useMutation } from '@tanstack/react-query';
import { GroupInput, type Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Footer } from '../../ui/screen';
import { Sheet, SheetBody } from '../../ui/sheet';
import { GroupFields } from './group-fields';

export const BLANK_GROUP_VALUES = { name: '', kana: '', municipality: '', prefecture: undefined, type: undefined };

interface GroupCreationFormProps {
  form: UseFormReturn<typeof GroupInput.inferIn, unknown, GroupInput>;
  onCreated: (group: Group) => void;
}

/** The content of a sheet in which an editor creates a group. */
export function GroupCreationForm({ form, onCreated }: GroupCreationFormProps): ReactNode {
  const { t } = useTranslation('groups');
  const { api, dialogs } = useServices();
  const createGroup = useMutation(
    api.groups.create.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess(group) {
        dialogs.showToast(t('created'));
        onCreated(group);
      },
    }),
  );

  return (
    <>
      <SheetBody>
        <GroupFields control={form.control} />
      </SheetBody>
      <Footer>
        <SubmitButton
          label={t('submitCreation')}
          error={createGroup.error}
          isPending={createGroup.isPending}
          onPress={form.handleSubmit((input) => createGroup.mutate(input))}
        />
      </Footer>
    </>
  );
}

export function GroupCreationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('groups');
  const form = useSchemaForm(GroupInput, BLANK_GROUP_VALUES);
  return (
    <Sheet title={t('create')} height="full" isDirty={form.formState.isDirty} onClose={onClose}>
      <GroupCreationForm form={form} onCreated={onClose} />
    </Sheet>
  );
}
