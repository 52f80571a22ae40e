import type { Account, Medal } from '@wind-band/contract/account';
import { findNextMedal, MIN_POINTS_BY_MEDAL } from '@wind-band/contract/points';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

const MEDAL_TONES: Record<Medal, BadgeTone> = {
  none: 'neutral',
  participation: 'accent',
  bronze: 'bronze',
  silver: 'silver',
  gold: 'gold',
};

function NextMedalProgress({ points, nextMedal }: { points: number; nextMedal: Medal }): ReactNode {
  const { t } = useTranslation('contributions');
  const requiredPoints = MIN_POINTS_BY_MEDAL[nextMedal];
  return (
    <ProgressBar
      fraction={points / requiredPoints}
      label={t('pointsToNextMedal', { count: requiredPoints - points, medal: t(`medals.${nextMedal}`) })}
    />
  );
}

export function MedalProgress({ account: { points, medal } }: { account: Account }): ReactNode {
  const { t } = useTranslation('contributions');
  const nextMedal = findNextMedal(medal);
  return (
    <RowContainer>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="display">{t('points', { count: points })}</Text>
        <Badge icon="medal-outline" tone={MEDAL_TONES[medal]} label={t(`medals.${medal}`)} />
      </Row>
      {nextMedal === null ? (
        <Text variant="caption">{t('highestMedal')}</Text>
      ) : (
        <NextMedalProgress points={points} nextMedal={nextMedal} />
      )}
    </RowContainer>
  );
}
