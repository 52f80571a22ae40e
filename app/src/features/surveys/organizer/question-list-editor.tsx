import { MAX_QUESTION_COUNT, type SurveyInput, type SurveyQuestion } from '@wind-band/contract/surveys';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/use-formatters';
import { Button, IconButton } from '../../../ui/button';
import { DeleteIconButton } from '../../../ui/destructive-button';
import { splitLines } from '../../../ui/form/split-lines';
import { Column, Divider, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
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
  const { fields: questions, append, remove, replace, swap, update } = useFieldArray({ control, name: 'questions' });
  // questions.length stands for a new question.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function storeQuestion(questionIndex: number, question: SurveyQuestion): void {
    if (questionIndex === questions.length) append(question);
    else update(questionIndex, question);
    setEditedIndex(null);
  }

  return (
    <>
      {questions.map((question, index) => (
        <Column key={question.id} gap="xs">
          <Text variant="strong">
            {index + 1}. {question.text}
          </Text>
          {question.options.length > 0 && <Text variant="caption">{question.options.join(' / ')}</Text>}
          <Row>
            <Column flex={1}>
              <Text variant="label" color="accent">
                {joinDetails([t(`kinds.${question.kind}`), question.isRequired && t('required')])}
              </Text>
            </Column>
            <IconButton
              icon="arrow-up"
              label={t('builder.moveUp')}
              isDisabled={index === 0}
              onPress={() => swap(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={t('builder.moveDown')}
              isDisabled={index === questions.length - 1}
              onPress={() => swap(index, index + 1)}
            />
            <IconButton icon="create-outline" label={t('common:edit')} onPress={() => setEditedIndex(index)} />
            <DeleteIconButton
              label={t('common:delete')}
              confirmation={{ title: t('builder.deleteTitle') }}
              onConfirm={() => remove(index)}
            />
          </Row>
          <Divider />
        </Column>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('builder.add')}
        isDisabled={questions.length >= MAX_QUESTION_COUNT}
        onPress={() => setEditedIndex(questions.length)}
      />
      {questions.length === 0 && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('builder.useTemplate')}
          onPress={() => replace(buildTemplateQuestions(t))}
        />
      )}
      <Text variant="caption" align="center">
        {t('builder.count', { questionCount: questions.length, limit: MAX_QUESTION_COUNT })}
      </Text>
      {editedIndex !== null && (
        <QuestionSheet
          question={questions[editedIndex]}
          onSubmit={(question) => storeQuestion(editedIndex, question)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
