import { getOptionLabels, type QuestionResult } from '@wind-band/contract/surveys';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../../i18n/use-formatters';
import { useStackNavigation } from '../../../navigation/types';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { RowContainer } from '../../../ui/list-row';
import { Text } from '../../../ui/text';

function computeAverageRating({ optionCounts, answerCount }: QuestionResult): number {
  return optionCounts.reduce((sum, optionCount, optionIndex) => sum + optionCount * (optionIndex + 1), 0) / answerCount;
}

interface OptionBarProps {
  label: string;
  optionCount: number;
  answerCount: number;
}

function OptionBar({ label, optionCount, answerCount }: OptionBarProps): ReactNode {
  const { t } = useTranslation('surveys');
  const percent = answerCount === 0 ? 0 : Math.round((100 * optionCount) / answerCount);

  return (
    <Column accessible gap="xs">
      <Row gap="md">
        <Column flex={1}>
          <Text variant="caption" color="text">
            {label}
          </Text>
        </Column>
        <Text variant="label">{t('management.optionShare', { optionCount, percent })}</Text>
      </Row>
      <Column background="pressed" style={styles.bar}>
        <Column background="accent" style={[styles.bar, { width: `${percent}%` }]} />
      </Column>
    </Column>
  );
}

interface QuestionChartProps {
  concertId: string;
  questionIndex: number;
  result: QuestionResult;
}

export function QuestionChart({ concertId, questionIndex, result }: QuestionChartProps): ReactNode {
  const { t } = useTranslation('surveys');
  const navigation = useStackNavigation();
  const { question, answerCount, optionCounts } = result;
  const isRating = question.kind === 'rating';
  const bars = getOptionLabels(question).map((label, optionIndex) => (
    <OptionBar
      key={optionIndex}
      label={isRating ? `★ ${label}` : label}
      optionCount={optionCounts[optionIndex] ?? 0}
      answerCount={answerCount}
    />
  ));

  return (
    <RowContainer>
      <Text role="heading" variant="strong">
        {questionIndex + 1}. {question.text}
      </Text>
      <Column gap="sm">
        <Text variant="caption">
          {joinDetails([t(`kinds.${question.kind}`), t('management.answerCount', { count: answerCount })])}
        </Text>
        {isRating && answerCount > 0 && (
          <Text variant="title">{t('management.average', { average: computeAverageRating(result).toFixed(1) })}</Text>
        )}
        {isRating ? bars.reverse() : bars}
        {question.kind === 'text' && answerCount > 0 && (
          <Button
            variant="secondary"
            label={t('management.readTexts')}
            onPress={() =>
              navigation.navigate('SurveyTextAnswers', { concertId, questionIndex, questionText: question.text })
            }
          />
        )}
      </Column>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: 2 },
});
