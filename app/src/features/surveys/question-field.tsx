import {
  findAnswerError,
  isChoiceKind,
  MAX_ANSWER_TEXT_LENGTH,
  type SurveyAnswerInput,
  type SurveyQuestion,
} from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Badge } from '../../ui/badge';
import { FieldError, useInputBoxStyle } from '../../ui/form/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { OptionList, RatingInput } from './option-inputs';

interface QuestionFieldProps {
  control: Control<SurveyAnswerInput>;
  question: SurveyQuestion;
  questionIndex: number;
}

export function QuestionField({ control, question, questionIndex }: QuestionFieldProps): ReactNode {
  const { t } = useTranslation('surveys');
  const colors = useColors();
  const limit = MAX_ANSWER_TEXT_LENGTH;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control,
    name: `answers.${questionIndex}`,
    rules: {
      validate(answer) {
        const error = findAnswerError(question, answer);
        return error === null || t(`answer.errors.${error}`, { limit });
      },
    },
  });
  const boxStyle = useInputBoxStyle(fieldState.error?.message);
  const selection = {
    question,
    optionIndexes: value.optionIndexes,
    onChange: (optionIndexes: number[]) => onChange({ ...value, optionIndexes }),
  };

  return (
    <Column gap="sm">
      <Text role="heading" variant="strong">
        {questionIndex + 1}. {question.text}
      </Text>
      <Row gap="sm">
        {question.isRequired && <Badge tone="accent" label={t('required')} />}
        <Text variant="caption">{t(`answer.hints.${question.kind}`, { limit })}</Text>
      </Row>
      <FieldError message={fieldState.error?.message} />
      {isChoiceKind(question.kind) && <OptionList {...selection} />}
      {question.kind === 'rating' && <RatingInput {...selection} />}
      {question.kind === 'text' && (
        <TextInput
          multiline
          aria-label={question.text}
          value={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          style={[boxStyle, styles.input, { color: colors.text }]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, maxHeight: 260, fontSize: 16, textAlignVertical: 'top' },
});
