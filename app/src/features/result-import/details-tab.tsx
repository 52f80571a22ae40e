import { skipToken, useQuery } from '@tanstack/react-query';
import { buildDefaultSourceNote } from '@wind-band/contract/result-import';
import { Fragment, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { DestructiveButton } from '../../ui/destructive-button';
import { DateField } from '../../ui/form/date-field';
import { FieldErrorSummary } from '../../ui/form/field';
import { FormBody } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { Divider } from '../../ui/layout';
import { CompetitionDetailFields } from '../competitions/editor/competition-detail-fields';
import { useFormatEditedDate } from '../competitions/editor/use-format-edited-date';
import { getRowKey, type ImportFormValues } from './form-values';

interface DetailsTabProps {
  competitionId: string | undefined;
  onDone: () => void;
}

/** The division and date of each competition on the sheet, then the fields that they share. */
export function DetailsTab({ competitionId, onDone }: DetailsTabProps): ReactNode {
  const { t } = useTranslation(['competitionEditor', 'resultImport', 'common']);
  const form = useFormContext<ImportFormValues>();
  const { control } = form;
  const { errors } = useFormState({ control });
  const { fields: divisions, remove } = useFieldArray({ control, name: 'divisions' });
  const editedDivisions = useWatch({ control, name: 'divisions' });
  const { api } = useServices();
  const formatEditedDate = useFormatEditedDate();
  const competitionQuery = useQuery(
    api.competitions.getForEditor.queryOptions({ input: competitionId === undefined ? skipToken : { competitionId } }),
  );

  function omitDivision(index: number, rowKey: string): void {
    remove(index);
    form.setValue(
      'rows',
      form.getValues('rows').filter((row) => getRowKey(row) !== rowKey),
    );
  }

  function updateDefaultSourceNote(newName: string): void {
    const { name, sourceNote } = form.getValues();
    if (sourceNote !== buildDefaultSourceNote(name)) return;
    form.setValue('sourceNote', buildDefaultSourceNote(newName));
  }

  return (
    <FormBody
      footer={
        <>
          <FieldErrorSummary errors={errors} />
          <Button label={t('common:done')} onPress={form.handleSubmit(onDone)} />
        </>
      }
    >
      {divisions.map(({ id, rowKey, date }, index) => (
        <Fragment key={id}>
          <TextField control={control} name={`divisions.${index}.division`} label={t('fields.division')} />
          <DateField
            control={control}
            name={`divisions.${index}.date`}
            label={t('fields.date')}
            valueLabel={formatEditedDate(editedDivisions[index]?.date ?? date, competitionQuery.data)}
          />
          {divisions.length > 1 && (
            <DestructiveButton
              label={t('resultImport:omitDivision')}
              confirmation={{ title: t('resultImport:confirmOmitDivision') }}
              onConfirm={() => omitDivision(index, rowKey)}
            />
          )}
          <Divider />
        </Fragment>
      ))}
      <CompetitionDetailFields omittedFields={['division', 'date']} onChangeName={updateDefaultSourceNote} />
    </FormBody>
  );
}
