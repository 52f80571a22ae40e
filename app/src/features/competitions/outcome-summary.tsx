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
