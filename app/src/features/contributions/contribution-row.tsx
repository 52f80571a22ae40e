import type { Contribution } from '@wind-band/contract/contributions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation } from '../../navigation/types';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';

const STATUS_TONES = { pending: 'accent', accepted: 'success', rejected: 'danger' } as const;

export function ContributionRow({ contribution }: { contribution: Contribution }): ReactNode {
  const { t } = useTranslation('contributions');
  const { formatTimestamp } = useFormatters();
  const navigation = useStackNavigation();
  const { kind, targetId, title, status, pointsAwarded, rejectionReason, createdAt } = contribution;

  function openTarget(id: string): void {
    if (kind === 'flyer') navigation.navigate('ConcertDetail', { concertId: id });
    else navigation.navigate('CompetitionDetail', { competitionId: id });
  }

  return (
    <RowContainer onPress={targetId === null ? undefined : () => openTarget(targetId)}>
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <Text>{title || t('untitledFlyer')}</Text>
          <Text variant="caption">{joinDetails([t(`kinds.${kind}`), formatTimestamp(createdAt)])}</Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
          {pointsAwarded > 0 && (
            <Text variant="label" color="accent">
              {t('pointsAwarded', { points: pointsAwarded })}
            </Text>
          )}
        </Column>
      </Row>
      {status === 'accepted' && pointsAwarded === 0 && (
        <Text variant="caption" color="text">
          {t('duplicate')}
        </Text>
      )}
      {rejectionReason !== null && (
        <Text variant="caption" color="text">
          {t('reason', { reason: rejectionReason })}
        </Text>
      )}
    </RowContainer>
  );
}
