import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { DateField } from '../../../ui/form/date-field';
import { PrefectureListField } from '../../../ui/form/prefecture-fields';
import { TextField } from '../../../ui/form/text-field';
import { useCategoryOptions, useLevelOptions } from '../hooks';
import type { CompetitionFormValues } from './form-values';

export function CompetitionDetailFields({ control }: { control: Control<CompetitionFormValues> }): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const categoryOptions = useCategoryOptions();
  const levelOptions = useLevelOptions();
  const level = useWatch({ control, name: 'level' });

  return (
    <>
      <TextField control={control} name="name" label={t('fields.name')} />
      <TextField control={control} name="division" label={t('fields.division')} hint={t('divisionHint')} />
      <ChoiceField control={control} name="category" label={t('fields.category')} options={categoryOptions} />
      <ChoiceField control={control} name="level" label={t('fields.level')} options={levelOptions} />
      {level !== 'national' && (
        <PrefectureListField control={control} name="prefectures" label={t('fields.prefectures')} />
      )}
      <DateField control={control} name="date" label={t('fields.date')} />
      <TextField control={control} name="venue" label={t('fields.venue')} />
      <TextField control={control} name="sourceNote" label={t('fields.sourceNote')} hint={t('sourceHint')} />
      <TextField
        control={control}
        name="sourceUrl"
        label={t('fields.sourceUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="https://"
      />
    </>
  );
}
