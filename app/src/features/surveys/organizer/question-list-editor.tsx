import { MAX_QUESTION_COUNT, type SurveyInput, type SurveyQuestion } from '@wind-band/contract/surveys';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/use-formatters';
import { Button } from '../../../ui/button';
import { splitLines } from '../../../ui/form/split-lines';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { SectionHeader } from '../../../ui/section-header';
import { EntryRow } from '../../programs/builder/entry-row';
import { QuestionSheet } from './question-sheet';

function buildTemplateQuestions(t: TFunction<['surveys', 'common']>): SurveyQuestion[] {
  const sourceOptions = splitLines(t('builder.template.sourceOptions'));
  const visitOptions = splitLines(t('builder.template.visitsOptions'));
  return [
    { kind: 'rating', text: t('builder.template.rating'), options: [], isRequired: true },
    { kind: 'multipleChoice', text: t('builder.template.source'), options: sourceOptions, isRequired: false },
    { kind: 'singleChoice', text: t('builder.template.visits'), options: visitOptions, isRequired: false },
    { kind: 'text', text: t('builder.template.message'), options: [], isRequired: false },
  ];
}

export function QuestionListEditor({ control }: { control: Control<SurveyInput, unknown, unknown> }): ReactNode {
  const { t } = useTranslation(['surveys', 'common']);
  const { fields: questions, append, move, remove, replace, update } = useFieldArray({ control, name: 'questions' });
  // questions.length stands for a new question.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function storeQuestion(questionIndex: number, question: SurveyQuestion): void {
    if (questionIndex === questions.length) append(question);
    else update(questionIndex, question);
    setEditedIndex(null);
  }

  function deleteQuestion(questionIndex: number): void {
    setEditedIndex(null);
    remove(questionIndex);
  }

  return (
    <>
      <List
        items={questions}
        getKey={(question) => question.id}
        renderItem={(question, { index }) => (
          <EntryRow
            title={`${index + 1}. ${question.text}`}
            subtitle={joinDetails([
              t(`kinds.${question.kind}`),
              question.isRequired && t('required'),
              question.options.join(' / '),
            ])}
            index={index}
            entryCount={questions.length}
            onEdit={() => setEditedIndex(index)}
            onMove={move}
          />
        )}
        header={
          <SectionHeader title={t('builder.count', { questionCount: questions.length, limit: MAX_QUESTION_COUNT })} />
        }
        footer={
          <Column gap="sm" padding="lg">
            <Button
              variant="secondary"
              icon="add"
              label={t('builder.add')}
              isDisabled={questions.length >= MAX_QUESTION_COUNT}
              onPress={() => setEditedIndex(questions.length)}
            />
            {questions.length === 0 && (
              <Button
                variant="plain"
                icon="clipboard-outline"
                label={t('builder.useTemplate')}
                onPress={() => replace(buildTemplateQuestions(t))}
              />
            )}
          </Column>
        }
      />
      {editedIndex !== null && (
        <QuestionSheet
          question={questions[editedIndex]}
          onSubmit={(question) => storeQuestion(editedIndex, question)}
          onDelete={() => deleteQuestion(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
