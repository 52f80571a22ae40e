import type { ApplicationStatus } from '@wind-band/contract/group-representatives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '../../ui/badge';

const TONES: Record<ApplicationStatus, BadgeTone> = {
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
  revoked: 'neutral',
};

export function ApplicationStatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  return <Badge label={t(`statuses.${status}`)} tone={TONES[status]} />;
}
