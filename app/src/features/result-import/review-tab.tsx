import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { SubmitButton } from '../../ui/form/submit-button';
import { Footer } from '../../ui/screen';
import { isDivisionComplete, type ImportFormValues } from './form-values';
import { getEventFields, planDivisions } from './import-plan';
import { ImportSummary } from './import-summary';
import { PublishButton } from './publish-button';
import { applyMatches } from './row-edits';
import { SheetReviewList } from './sheet-review-list';

interface ReviewTabProps {
  onEditDetails: () => void;
  onPublished: () => void;
}

export function ReviewTab({ onEditDetails, onPublished }: ReviewTabProps): ReactNode {
  const { t } = useTranslation('resultImport');
  const { api } = useServices();
  const form = useFormContext<ImportFormValues>();
  const values = form.watch();
  const { category, prefectures, divisions, reading } = values;

  const mergeTargetsQuery = useQuery(
    api.resultImport.listMergeTargets.queryOptions({
      input: { category, prefectures, divisions: divisions.map(({ division, date }) => ({ division, date })) },
      enabled: divisions.every(isDivisionComplete),
      staleTime: 0,
    }),
  );
  const rematchNames = useMutation(
    api.resultImport.preview.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'none' },
      onSuccess({ rows }, input) {
        form.setValue('rows', applyMatches(form.getValues('rows'), rows));
        form.setValue('reading.matchedPrefectures', input.prefectures);
      },
    }),
  );
  if (reading === null) return null;
  const onlyDivision = divisions.length === 1 ? divisions[0] : undefined;
  const plans = planDivisions(values, mergeTargetsQuery.data ?? []);

  return (
    <>
      <SheetReviewList
        rows={values.rows}
        errors={values.lineErrors}
        otherLines={reading.otherLines}
        prefectures={prefectures}
        onChange={(rows) => form.setValue('rows', rows)}
        onErrorsChange={(errors) => form.setValue('lineErrors', errors)}
        header={
          <ImportSummary
            event={getEventFields(values, plans.length === 1 ? plans[0]?.mergeTarget : undefined)}
            plans={plans}
            onEditDetails={onEditDetails}
            onChooseCompetition={(index, competitionId) =>
              form.setValue(`divisions.${index}.chosenCompetitionId`, competitionId)
            }
          />
        }
      />
      <Footer>
        {String(prefectures) === String(reading.matchedPrefectures) ? (
          <PublishButton
            fetchMergeTargets={async () => (await mergeTargetsQuery.refetch({ throwOnError: true })).data ?? []}
            onInvalidDetails={onEditDetails}
            onPublished={onPublished}
          />
        ) : (
          <SubmitButton
            label={t('rematch')}
            error={rematchNames.error}
            isPending={rematchNames.isPending}
            onPress={() => rematchNames.mutate({ text: reading.text, prefectures, division: onlyDivision?.division })}
          />
        )}
      </Footer>
    </>
  );
}
