import type { Competition } from '@wind-band/contract/competitions';
import type { Performance } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { OutcomeSummary } from './outcome-summary';

function FollowedPerformanceRow({
  performance,
  onPress,
}: {
  performance: Performance;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('competitions');
  const { groupName, blockLabel, order, instrumentation } = performance;
  const caption = joinDetails([blockLabel, order !== null && t('order', { order }), instrumentation]);

  return (
    <RowContainer background="accentSurface" onPress={onPress}>
      <Column testID="followed-performance">
        <OutcomeSummary title={groupName} caption={caption} outcome={performance} />
      </Column>
    </RowContainer>
  );
}

interface CompetitionHeaderProps {
  competition: Competition;
  followedPerformances: Performance[];
  onPerformancePress: (performance: Performance) => void;
}

/** The competition's masthead, then the outcomes of the groups that the user follows. */
export function CompetitionHeader({
  competition,
  followedPerformances,
  onPerformancePress,
}: CompetitionHeaderProps): ReactNode {
  const { t } = useTranslation('competitions');
  const { formatCompetitionDate, formatTimestamp } = useFormatters();

  return (
    <>
      <Masthead
        overline={joinDetails([t(`categories.${competition.category}`), t(`levels.${competition.level}`)])}
        title={competition.name}
      >
        <Text variant="strong" align="center">
          {competition.division}
        </Text>
        <Text variant="caption" align="center">
          {joinDetails([formatCompetitionDate(competition), competition.venue])}
        </Text>
        {competition.correctedAt !== null && (
          <Notice message={t('correctedAt', { time: formatTimestamp(competition.correctedAt) })} />
        )}
      </Masthead>
      {followedPerformances.length > 0 && <SectionHeader title={t('followedGroups')} />}
      {followedPerformances.map((performance) => (
        <FollowedPerformanceRow
          key={performance.id}
          performance={performance}
          onPress={() => onPerformancePress(performance)}
        />
      ))}
    </>
  );
}
