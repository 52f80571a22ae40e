import { useQuery } from '@tanstack/react-query';
import type { ConcertStatus } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Badge, type BadgeTone } from '../../ui/badge';

const CONCERT_STATUS_TONES: Record<ConcertStatus, BadgeTone> = {
  submitted: 'accent',
  published: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function ConcertStatusBadge({ status }: { status: ConcertStatus }): ReactNode {
  const { t } = useTranslation('organizerTools');
  return <Badge tone={CONCERT_STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

export function ProgramStatusBadge({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('programs');
  const { api } = useServices();
  const program = useQuery(api.programs.get.queryOptions({ input: { concertId } })).data;

  if (program === undefined) return null;
  if (program.takedownReason !== null) return <Badge tone="danger" label={t('statuses.takenDown')} />;
  if (program.published) return <Badge tone="success" label={t('statuses.published')} />;
  const isEmpty = program.greeting === '' && program.items.length === 0 && program.members.length === 0;
  return <Badge label={t(isEmpty ? 'statuses.empty' : 'statuses.draft')} />;
}
