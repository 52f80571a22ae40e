import { useMutation, useQuery } from '@tanstack/react-query';
import { SKIPPED_ANSWER, type OpenSurvey, type SurveyAnswerInput } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { FormBody } from '../../ui/form/form-screen';
import { SubmitButton } from '../../ui/form/submit-button';
import { useFormDraft } from '../../ui/form/use-form-draft';
import { Column } from '../../ui/layout';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { QuestionField } from './question-field';

interface AnswerFormProps {
  concertId: string;
  survey: OpenSurvey;
  onReload: () => unknown;
}

function AnswerForm({ concertId, survey, onReload }: AnswerFormProps): ReactNode {
  const { t } = useTranslation('surveys');
  const { api, generateId } = useServices();
  const { questions, revision } = survey;
  const form = useForm<SurveyAnswerInput>({
    defaultValues: { concertId, revision, requestId: generateId(), answers: questions.map(() => SKIPPED_ANSWER) },
  });
  const { closeForm } = useFormDraft(`survey-answer:${concertId}:${revision}`, form);
  const sendAnswers = useMutation(
    api.surveys.answer.mutationOptions({
      meta: { hasInlineError: true, invalidates: 'none' },
      onSuccess: () => closeForm(t('answer.thanks')),
    }),
  );
  const hasChanged = getErrorCode(sendAnswers.error) === 'SURVEY_CHANGED';

  return (
    <FormBody
      footer={
        <SubmitButton
          label={t(hasChanged ? 'answer.reload' : 'answer.send')}
          error={sendAnswers.error}
          fieldErrors={form.formState.errors}
          isPending={sendAnswers.isPending}
          onPress={hasChanged ? onReload : form.handleSubmit((input) => sendAnswers.mutate(input))}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {survey.concertTitle}
        </Text>
        <Text variant="caption">{t('answer.anonymous')}</Text>
      </Column>
      <Column gap="xl">
        {questions.map((question, questionIndex) => (
          <QuestionField key={questionIndex} control={form.control} question={question} questionIndex={questionIndex} />
        ))}
      </Column>
    </FormBody>
  );
}

export function SurveyAnswerScreen({ route }: ScreenProps<'SurveyAnswer'>): ReactNode {
  const { t } = useTranslation('surveys');
  const { api } = useServices();
  const { concertId } = route.params;
  const surveyQuery = useQuery(api.surveys.getOpen.queryOptions({ input: { concertId } }));

  return (
    <Screen title={t('title')}>
      <QueryContent query={surveyQuery}>
        {({ survey }) =>
          survey === null ? (
            <EmptyState icon="clipboard-outline" title={t('errors.SURVEY_CLOSED')} />
          ) : (
            <AnswerForm
              key={survey.revision}
              concertId={concertId}
              survey={survey}
              onReload={() => surveyQuery.refetch()}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
