import type { PerformanceFields } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { OutcomeBadges } from './outcome-badges';
import { PieceLines } from './piece-lines';

interface PerformanceRowProps {
  performance: PerformanceFields;
  /** A line under the group's name, such as its prefecture. */
  caption?: string;
  isFollowed?: boolean;
  onPress?: () => void;
}

export function PerformanceRow({ performance, caption, isFollowed = false, onPress }: PerformanceRowProps): ReactNode {
  const { t } = useTranslation('competitions');
  return (
    <RowContainer background={isFollowed ? 'accentSurface' : 'surface'} onPress={onPress}>
      <Row testID="performance-row" gap="sm" align="flex-start">
        <Column align="center" style={{ minWidth: 22 }}>
          <Text variant="subtitle" color="textSecondary">
            {performance.order ?? '–'}
          </Text>
          {isFollowed && (
            <Column role="img" aria-label={t('followed')}>
              <Icon name="star" color="accent" size={14} />
            </Column>
          )}
        </Column>
        <Column flex={1} gap="xs">
          <Row gap="sm" align="flex-start">
            <Column flex={1}>
              <Text variant="strong">{performance.groupName}</Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
            </Column>
            <OutcomeBadges outcome={performance} />
          </Row>
          <PieceLines performance={performance} />
        </Column>
      </Row>
    </RowContainer>
  );
}
