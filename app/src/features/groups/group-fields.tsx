import type { GroupInput } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/form/choice-fields';
import { PrefectureField } from '../../ui/form/prefecture-fields';
import { TextField } from '../../ui/form/text-field';
import { useGroupTypeOptions } from './hooks';

export function GroupFields({
  control,
}: {
  control: Control<typeof GroupInput.inferIn, unknown, GroupInput>;
}): ReactNode {
  const { t } = useTranslation(['groups', 'places']);
  const typeOptions = useGroupTypeOptions();
  return (
    <>
      <TextField control={control} name="name" label={t('name')} />
      <TextField control={control} name="kana" label={t('kana')} />
      <ChoiceField control={control} name="type" label={t('division')} options={typeOptions} />
      <PrefectureField control={control} name="prefecture" label={t('places:prefecture')} />
      <TextField control={control} name="municipality" label={t('municipality')} />
    </>
  );
}
