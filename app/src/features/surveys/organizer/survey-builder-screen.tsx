import { useMutation, useQuery } from '@tanstack/react-query';
import { SurveyInput, type SurveyOverview } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/errors';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { FreshQueryContent } from '../../../ui/query-content';
import { Footer, Screen } from '../../../ui/screen';
import { EditConflictActions } from '../../../ui/form/edit-conflict-actions';
import { QuestionListEditor } from './question-list-editor';

function toSurveyInput(concertId: string, { revision, results }: SurveyOverview): SurveyInput {
  return { concertId, expectedRevision: revision, questions: results.map((result) => result.question) };
}

function SurveyBuilderForm({ concertId, overview }: { concertId: string; overview: SurveyOverview }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useSchemaForm(SurveyInput, toSurveyInput(concertId, overview));
  const { closeForm } = useFormDraft(`survey:${concertId}`, form);
  const questionCount = useWatch({ control: form.control, name: 'questions' }).length;
  const saveSurvey = useMutation(
    api.surveys.save.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess: () => closeForm(t('saved')),
    }),
  );

  return (
    <>
      <QuestionListEditor control={form.control} />
      <Footer>
        <SubmitButton
          label={t('save')}
          error={saveSurvey.error}
          errorActions={
            getErrorCode(saveSurvey.error) === 'EDIT_CONFLICT' && (
              <EditConflictActions
                form={form}
                fetchSavedValues={async () =>
                  toSurveyInput(concertId, await api.surveys.getOverview.call({ concertId }))
                }
                onResolved={saveSurvey.reset}
              />
            )
          }
          isDisabled={questionCount === 0}
          isPending={saveSurvey.isPending}
          onPress={form.handleSubmit((input) => saveSurvey.mutate(input))}
        />
      </Footer>
    </>
  );
}

export function SurveyBuilderScreen({ route }: ScreenProps<'SurveyBuilder'>): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const { concertId } = route.params;
  const overviewQuery = useQuery(api.surveys.getOverview.queryOptions({ input: { concertId }, staleTime: 0 }));

  return (
    <Screen title={t('builder.title')}>
      <FreshQueryContent query={overviewQuery}>
        {(overview) => <SurveyBuilderForm concertId={concertId} overview={overview} />}
      </FreshQueryContent>
    </Screen>
  );
}
