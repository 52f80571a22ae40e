import { listOutcomeParts, type OutcomePart } from '@wind-band/contract/outcome-labels';
import type { Outcome } from '@wind-band/contract/performances';
import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/use-formatters';
import { Badge, type BadgeTone } from '../../ui/badge';
import { Row } from '../../ui/layout';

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

export function OutcomeBadge({ part: { kind, text } }: { part: OutcomePart }): ReactNode {
  return <Badge tone={BADGE_TONES[kind]} label={text} icon={kind === 'representative' ? 'arrow-up' : undefined} />;
}

/** All badges of an outcome, at the end of a row that starts with a short title. */
export function OutcomeBadges({ outcome }: { outcome: Outcome }): ReactNode {
  return (
    <Row wrap gap="xs" justify="flex-end" style={{ maxWidth: '68%' }}>
      {listOutcomeParts(outcome, useLocale()).map((part) => (
        <OutcomeBadge key={part.kind} part={part} />
      ))}
    </Row>
  );
}
