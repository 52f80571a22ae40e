import type { GroupResult } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { OutcomeBadges } from './outcome-badges';
import { PieceLines } from './piece-lines';

export function GroupResultRow({ result }: { result: GroupResult }): ReactNode {
  const { t } = useTranslation('competitions');
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const { competition } = result;

  return (
    <RowContainer onPress={() => navigation.navigate('CompetitionDetail', { competitionId: competition.id })}>
      <Row gap="sm" align="flex-start" justify="space-between">
        <Text variant="strong">{t(`levels.${competition.level}`)}</Text>
        <OutcomeBadges outcome={result} maxWidth="68%" />
      </Row>
      <Text variant="caption" color="text">
        {competition.name}
      </Text>
      <Text variant="caption">{joinDetails([formatDate(competition.date), competition.division])}</Text>
      <PieceLines performance={result} />
    </RowContainer>
  );
}
