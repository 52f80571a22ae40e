import { type } from '@wind-band/contract/schema';
import {
  isChoiceKind,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MIN_OPTION_COUNT,
  QUESTION_KINDS,
  QuestionFields,
  SurveyQuestion,
} from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { DestructiveButton } from '../../../ui/destructive-button';
import { ChoiceField, SwitchField } from '../../../ui/form/choice-fields';
import { FormSheet } from '../../../ui/form/form-sheet';
import { splitLines } from '../../../ui/form/split-lines';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';

const QuestionFormValues = QuestionFields.merge({ options: 'string' });

const NEW_QUESTION: SurveyQuestion = { kind: 'singleChoice', text: '', options: [], isRequired: false };

interface QuestionSheetProps {
  /** Undefined for a new question. */
  question: SurveyQuestion | undefined;
  onSubmit: (question: SurveyQuestion) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function QuestionSheet({ question, onSubmit, onDelete, onClose }: QuestionSheetProps): ReactNode {
  const { t } = useTranslation(['surveys', 'common']);
  const { options, ...otherFields } = question ?? NEW_QUESTION;
  const form = useSchemaForm(QuestionFormValues, { ...otherFields, options: options.join('\n') });
  const hasOptions = isChoiceKind(useWatch({ control: form.control, name: 'kind' }));
  const optionsHint = t('builder.optionsHint', {
    minCount: MIN_OPTION_COUNT,
    maxCount: MAX_OPTION_COUNT,
    maxLength: MAX_OPTION_LENGTH,
  });

  // The form's schema has validated every field but the options.
  function submitQuestion(values: typeof QuestionFormValues.infer): void {
    const result = SurveyQuestion({ ...values, options: hasOptions ? splitLines(values.options) : [] });
    if (result instanceof type.errors) form.setError('options', { message: t('builder.optionsError') });
    else onSubmit(result);
  }

  return (
    <FormSheet
      title={t('builder.question')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={form.handleSubmit(submitQuestion)} />}
    >
      <TextField control={form.control} name="text" label={t('builder.question')} />
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('builder.kind')}
        options={QUESTION_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
      />
      {hasOptions && (
        <TextField control={form.control} name="options" label={t('builder.options')} hint={optionsHint} multiline />
      )}
      <SwitchField control={form.control} name="isRequired" label={t('builder.isRequired')} />
      {question && (
        <DestructiveButton
          icon="trash-outline"
          label={t('common:delete')}
          confirmation={{ title: t('builder.deleteTitle') }}
          onConfirm={onDelete}
        />
      )}
    </FormSheet>
  );
}
