import { listOutcomeParts } from '@wind-band/contract/outcome-labels';
import type { Outcome } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { OutcomeBadge } from './outcome-badges';

interface OutcomeSummaryProps {
  title: string;
  caption?: string;
  outcome: Outcome;
}

/**
 * A title with its award, then a caption with the other badges. The awards of a list therefore form one column,
 * and a long title shares its line with only one badge.
 */
export function OutcomeSummary({ title, caption = '', outcome }: OutcomeSummaryProps): ReactNode {
  const [awardBadge, ...otherBadges] = listOutcomeParts(outcome, useLocale()).map((part) => (
    <OutcomeBadge key={part.kind} part={part} />
  ));

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start" justify="space-between">
        <Text variant="strong">{title}</Text>
        <Row style={styles.award}>{awardBadge}</Row>
      </Row>
      {(caption !== '' || otherBadges.length > 0) && (
        <Row gap="sm" align="flex-start">
          <Column flex={1}>{caption !== '' && <Text variant="caption">{caption}</Text>}</Column>
          <Row wrap gap="xs" justify="flex-end" style={styles.otherBadges}>
            {otherBadges}
          </Row>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  award: { maxWidth: '45%' },
  otherBadges: { maxWidth: '65%' },
});
