import { useMutation } from '@tanstack/react-query';
import { GroupInput, type Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ChoiceField } from '../../ui/form/choice-fields';
import { PrefectureField } from '../../ui/form/prefecture-fields';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Footer } from '../../ui/screen';
import { SheetBody } from '../../ui/sheet';
import { useGroupTypeOptions } from './hooks';

interface GroupCreationFormProps {
  initialValues?: Partial<GroupInput>;
  onCreated: (group: Group) => void;
}

/** The content of a sheet in which an editor creates a group. */
export function GroupCreationForm({ initialValues, onCreated }: GroupCreationFormProps): ReactNode {
  const { t } = useTranslation(['groups', 'places']);
  const { api, dialogs } = useServices();
  const typeOptions = useGroupTypeOptions();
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
        <TextField control={form.control} name="name" label={t('name')} />
        <TextField control={form.control} name="kana" label={t('kana')} />
        <ChoiceField control={form.control} name="type" label={t('division')} options={typeOptions} />
        <PrefectureField control={form.control} name="prefecture" label={t('places:prefecture')} />
        <TextField control={form.control} name="municipality" label={t('municipality')} />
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
