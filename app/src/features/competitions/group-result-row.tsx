import type { GroupResult } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { Text } from '../../ui/text';
import { OutcomeSummary } from './outcome-summary';
import { usePieceLines } from './piece-lines';
import { ResultRow } from './result-row';

interface GroupResultRowProps {
  result: GroupResult;
  arePiecesHidden?: boolean;
}

export function GroupResultRow({ result, arePiecesHidden = false }: GroupResultRowProps): ReactNode {
  const { t } = useTranslation('competitions');
  const navigation = useStackNavigation();
  const { formatCompetitionDate } = useFormatters();
  const { competition } = result;
  const pieceLines = usePieceLines(result, competition.year);

  return (
    <ResultRow
      pieceLines={arePiecesHidden ? [] : pieceLines}
      onPress={() => navigation.navigate('CompetitionDetail', { competitionId: competition.id })}
    >
      <OutcomeSummary title={t(`levels.${competition.level}`)} outcome={result} />
      <Text variant="caption" color="text">
        {competition.name}
      </Text>
      <Text variant="caption">
        {joinDetails([
          formatCompetitionDate(competition),
          competition.division,
          arePiecesHidden && result.instrumentation,
        ])}
      </Text>
    </ResultRow>
  );
}
