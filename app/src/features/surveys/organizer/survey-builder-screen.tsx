import { useMutation, useQuery } from '@tanstack/react-query';
import { SurveyInput } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { FormBody } from '../../../ui/form/form-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormDraft } from '../../../ui/form/use-form-draft';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { FreshQueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { QuestionListEditor } from './question-list-editor';

function SurveyBuilderForm({ concertId, questions }: SurveyInput): ReactNode {
  const { t } = useTranslation();
  const { api, dialogs } = useServices();
  const navigation = useStackNavigation();
  const form = useSchemaForm(SurveyInput, { concertId, questions });
  const { discardDraft } = useFormDraft(`survey:${concertId}`, form);
  const questionCount = useWatch({ control: form.control, name: 'questions' }).length;
  const save = useMutation(
    api.surveys.save.mutationOptions({
      meta: { hasInlineError: true },
      onSuccess() {
        discardDraft();
        dialogs.showToast(t('saved'));
        navigation.goBack();
      },
    }),
  );

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t('save')}
          error={save.error}
          isDisabled={questionCount === 0}
          isPending={save.isPending}
          onPress={form.handleSubmit((input) => save.mutate(input))}
        />
      }
    >
      <QuestionListEditor control={form.control} />
    </FormBody>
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
        {({ results }) => (
          <SurveyBuilderForm concertId={concertId} questions={results.map((result) => result.question)} />
        )}
      </FreshQueryContent>
    </Screen>
  );
}
