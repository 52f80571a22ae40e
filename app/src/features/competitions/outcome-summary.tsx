import { listOutcomeParts, type OutcomePart } from '@wind-band/contract/outcome-labels';
import type { Outcome } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-formatters';
import { Badge, type BadgeTone } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const BADGE_TONES: Record<OutcomePart['kind'], BadgeTone> = {
  gold: 'gold',
  silver: 'silver',
  bronze: 'bronze',
  none: 'neutral',
  pending: 'neutral',
  awardLabel: 'neutral',
  representative: 'primary',
  runnerUp: 'neutral',
};

function OutcomeBadge({ part: { kind, text } }: { part: OutcomePart }): ReactNode {
  return <Badge tone={BADGE_TONES[kind]} label={text} icon={kind === 'representative' ? 'arrow-up' : undefined} />;
}

interface OutcomeSummaryProps {
  title: string;
  caption?: string;
  outcome: Outcome;
}

/** The awards of a list form one column. The other badges move under a title that leaves them no room. */
export function OutcomeSummary({ title, caption = '', outcome }: OutcomeSummaryProps): ReactNode {
  const [awardBadge, ...otherBadges] = listOutcomeParts(outcome, useLocale()).map((part) => (
    <OutcomeBadge key={part.kind} part={part} />
  ));

  return (
    <Row gap="xs" align="flex-start">
      <Column flex={1} gap="xs">
        <Row wrap gap="xs" justify="space-between">
          <Text variant="strong">{title}</Text>
          {otherBadges.length > 0 && (
            <Row wrap gap="xs" style={styles.otherBadges}>
              {otherBadges}
            </Row>
          )}
        </Row>
        {caption !== '' && <Text variant="caption">{caption}</Text>}
      </Column>
      <Row style={styles.award}>{awardBadge}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  award: { maxWidth: '45%' },
  otherBadges: { flexShrink: 1 },
});
