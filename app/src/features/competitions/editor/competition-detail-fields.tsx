import type { CompetitionFields, CompetitionSummary } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/form/choice-fields';
import { DateField } from '../../../ui/form/date-field';
import { PrefectureListField } from '../../../ui/form/prefecture-fields';
import { TextField } from '../../../ui/form/text-field';
import { useCategoryOptions, useLevelOptions } from '../hooks';
import { useFormatEditedDate } from './use-format-edited-date';

interface CompetitionFieldsProps {
  /** For a form that asks for these once per division. */
  omittedFields?: ('division' | 'date')[];
  /** The competition that the form edits. */
  stored?: CompetitionSummary;
  onChangeName?: (name: string) => void;
}

/** The fields that identify a competition. They need a FormProvider. */
export function CompetitionBasicFields({
  omittedFields = [],
  stored,
  onChangeName,
}: CompetitionFieldsProps): ReactNode {
  const { control } = useFormContext<CompetitionFields>();
  const { t } = useTranslation('competitionEditor');
  const categoryOptions = useCategoryOptions();
  const levelOptions = useLevelOptions();
  const formatEditedDate = useFormatEditedDate();
  const [level, prefectures, date] = useWatch({ control, name: ['level', 'prefectures', 'date'] });

  return (
    <>
      <TextField control={control} name="name" label={t('fields.name')} onChangeText={onChangeName} />
      {!omittedFields.includes('division') && (
        <TextField control={control} name="division" label={t('fields.division')} hint={t('divisionHint')} />
      )}
      <ChoiceField control={control} name="category" label={t('fields.category')} options={categoryOptions} />
      <ChoiceField control={control} name="level" label={t('fields.level')} options={levelOptions} />
      {(level !== 'national' || prefectures.length > 0) && (
        <PrefectureListField control={control} name="prefectures" label={t('fields.prefectures')} />
      )}
      {!omittedFields.includes('date') && (
        <DateField
          control={control}
          name="date"
          label={t('fields.date')}
          valueLabel={stored && formatEditedDate(date, stored)}
        />
      )}
      <TextField control={control} name="venue" label={t('fields.venue')} />
    </>
  );
}

/** CompetitionBasicFields and the source. */
export function CompetitionDetailFields(props: CompetitionFieldsProps): ReactNode {
  const { t } = useTranslation('competitionEditor');
  const { control } = useFormContext<CompetitionFields>();

  return (
    <>
      <CompetitionBasicFields {...props} />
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
