import type { CompetitionSummary } from '@wind-band/contract/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function CompetitionRow({
  competition,
  onPress,
}: {
  competition: CompetitionSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('competitions');
  const { formatCompetitionDate } = useFormatters();
  const { performanceCount } = competition;

  return (
    <RowContainer onPress={onPress}>
      <Text variant="subtitle">{competition.name}</Text>
      <Row wrap gap="sm">
        <Badge tone="accent" label={competition.division} />
        {competition.isAwaitingResults && <Badge icon="time-outline" label={t('awaitingResults')} />}
        {competition.correctedAt !== null && <Badge tone="danger" label={t('corrected')} />}
      </Row>
      <Text variant="caption">
        {joinDetails([
          formatCompetitionDate(competition),
          t(`levels.${competition.level}`),
          performanceCount > 0 && t('entryCount', { count: performanceCount }),
        ])}
      </Text>
    </RowContainer>
  );
}
