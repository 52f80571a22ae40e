import { useMutation } from '@tanstack/react-query';
import { GroupInput, type Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Footer } from '../../ui/screen';
import { SheetBody } from '../../ui/sheet';
import { GroupFields } from './group-fields';

interface GroupCreationFormProps {
  initialValues?: Partial<GroupInput>;
  onCreated: (group: Group) => void;
}

/** The content of a sheet in which an editor creates a group. */
export function GroupCreationForm({ initialValues, onCreated }: GroupCreationFormProps): ReactNode {
  const { t } = useTranslation('groups');
  const { api, dialogs } = useServices();
  const form = useSchemaForm(GroupInput, { name: '', kana: '', municipality: '', ...initialValues });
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
