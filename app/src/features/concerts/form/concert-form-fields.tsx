import type { GroupSummary } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { DateField } from '../../../ui/form/date-field';
import { SheetField } from '../../../ui/form/field';
import { PrefectureField } from '../../../ui/form/prefecture-fields';
import { TextField } from '../../../ui/form/text-field';
import { TimeField } from '../../../ui/form/time-field';
import { Column } from '../../../ui/layout';
import { GroupPickerSheet } from '../../groups/group-picker-sheet';
import { ImageField } from '../../media/image-field';
import { useConcertTypeOptions } from '../hooks';
import type { ConcertFormInput } from './form-values';

interface ConcertFormFieldsProps {
  control: Control<ConcertFormInput, unknown, unknown>;
}

function GroupField({ control }: ConcertFormFieldsProps): ReactNode {
  const { t } = useTranslation('concerts');
  const { field } = useController({ control, name: 'group' });
  const { field: prefectureField } = useController({ control, name: 'prefecture' });

  function selectGroup(group: GroupSummary): void {
    field.onChange(group);
    if (!prefectureField.value) prefectureField.onChange(group.prefecture);
  }

  return (
    <Column>
      <SheetField
        label={t('fields.group')}
        hint={t('fields.groupHint')}
        icon="search"
        errorMessage={undefined}
        valueLabel={field.value?.name}
        renderSheet={(closeSheet) => <GroupPickerSheet onSelect={selectGroup} onClose={closeSheet} />}
      />
      {field.value !== null && (
        <Button variant="plain" label={t('fields.removeGroup')} onPress={() => field.onChange(null)} />
      )}
    </Column>
  );
}

/** Every field of ConcertFormValues, for editors and organizers alike. */
export function ConcertFormFields({ control }: ConcertFormFieldsProps): ReactNode {
  const { t } = useTranslation('concerts');
  const typeOptions = useConcertTypeOptions();

  return (
    <>
      <TextField control={control} name="title" label={t('fields.title')} />
      <GroupField control={control} />
      <DateField control={control} name="date" label={t('fields.date')} />
      <TimeField control={control} name="startTime" label={t('fields.startTime')} />
      <TextField control={control} name="venue" label={t('fields.venue')} />
      <PrefectureField control={control} name="prefecture" label={t('fields.prefecture')} />
      <ChoiceField control={control} name="type" label={t('fields.type')} options={typeOptions} />
      <TextField
        control={control}
        name="admissionNote"
        label={t('fields.admissionNote')}
        hint={t('fields.admissionNoteHint')}
        multiline
      />
      <ImageField control={control} name="flyers" label={t('fields.flyer')} maxCount={1} />
    </>
  );
}
