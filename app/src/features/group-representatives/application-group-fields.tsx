import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, SwitchField } from '../../ui/form/choice-fields';
import { SheetField } from '../../ui/form/field';
import { PrefectureField } from '../../ui/form/prefecture-fields';
import { TextField } from '../../ui/form/text-field';
import { GroupPickerSheet } from '../groups/group-picker-sheet';
import { useGroupTypeOptions } from '../groups/hooks';
import type { ApplicationFormValues } from './application-form-values';

/** Chooses a listed group, or describes a band that is not listed. */
export function ApplicationGroupFields({ control }: { control: Control<ApplicationFormValues> }): ReactNode {
  const { t } = useTranslation(['groupRepresentatives', 'groups', 'places']);
  const typeOptions = useGroupTypeOptions();
  const isUnlisted = useWatch({ control, name: 'isUnlisted' });
  const { field, fieldState } = useController({ control, name: 'group' });

  return (
    <>
      {!isUnlisted && (
        <SheetField
          label={t('group')}
          icon="search-outline"
          valueLabel={field.value?.name}
          errorMessage={fieldState.error?.message}
          renderSheet={(closeSheet) => <GroupPickerSheet onSelect={field.onChange} onClose={closeSheet} />}
        />
      )}
      <SwitchField control={control} name="isUnlisted" label={t('isUnlisted')} hint={t('isUnlistedHint')} />
      {isUnlisted && (
        <>
          <TextField control={control} name="newGroup.name" label={t('groups:name')} />
          <TextField control={control} name="newGroup.kana" label={t('groups:kana')} />
          <ChoiceField control={control} name="newGroup.type" label={t('groups:division')} options={typeOptions} />
          <PrefectureField control={control} name="newGroup.prefecture" label={t('places:prefecture')} />
          <TextField control={control} name="newGroup.municipality" label={t('groups:municipality')} />
        </>
      )}
    </>
  );
}
