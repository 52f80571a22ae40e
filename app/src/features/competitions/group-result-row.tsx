import type { GroupResult } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { OutcomeBadges } from './outcome-badges';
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
      <Row gap="sm" align="flex-start" justify="space-between">
        <Text variant="strong">{t(`levels.${competition.level}`)}</Text>
        <OutcomeBadges outcome={result} />
      </Row>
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
