import type { PerformanceFields } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { RowContainer } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { OutcomeSummary } from './outcome-summary';
import { PieceLines, usePieceLines } from './piece-lines';
import { ResultRow } from './result-row';

const ORDER_WIDTH = 22;
const PIECE_INDENT = ORDER_WIDTH + SPACING.sm;

interface PerformanceSummaryProps {
  performance: PerformanceFields;
  /** A line under the group's name, such as its prefecture. */
  caption?: string;
  isFollowed?: boolean;
}

function PerformanceSummary({ performance, caption, isFollowed = false }: PerformanceSummaryProps): ReactNode {
  const { t } = useTranslation('competitions');
  return (
    <Row testID="performance-row" gap="sm" align="flex-start">
      <Column align="center" style={{ minWidth: ORDER_WIDTH }}>
        <Text variant="subtitle" color="textSecondary">
          {performance.order ?? '–'}
        </Text>
        {isFollowed && (
          <Column role="img" aria-label={t('followed')}>
            <Icon name="star" color="accent" size={14} />
          </Column>
        )}
      </Column>
      <Column flex={1}>
        <OutcomeSummary title={performance.groupName} caption={caption} outcome={performance} />
      </Column>
    </Row>
  );
}

/** A row of a form or a review, whose pieces are plain text. */
export function PerformanceRow({ onPress, ...summary }: PerformanceSummaryProps & { onPress?: () => void }): ReactNode {
  return (
    <RowContainer onPress={onPress}>
      <PerformanceSummary {...summary} />
      <Column gap="xs" style={{ marginLeft: PIECE_INDENT }}>
        <PieceLines performance={summary.performance} />
      </Column>
    </RowContainer>
  );
}

interface PublishedPerformanceRowProps extends PerformanceSummaryProps {
  /** The competition's school year, which identifies the required piece. */
  year: number;
  onPress: () => void;
}

/** A row of a published competition, whose pieces are links. */
export function PublishedPerformanceRow({ year, onPress, ...summary }: PublishedPerformanceRowProps): ReactNode {
  const pieceLines = usePieceLines(summary.performance, year);
  return (
    <ResultRow
      pieceLines={pieceLines}
      pieceIndent={PIECE_INDENT}
      background={summary.isFollowed ? 'accentSurface' : 'surface'}
      onPress={onPress}
    >
      <PerformanceSummary {...summary} />
    </ResultRow>
  );
}
