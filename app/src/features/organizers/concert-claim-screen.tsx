import { useQuery } from '@tanstack/react-query';
import type { ClaimState } from '@wind-band/contract/organizers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { EmptyState } from '../../ui/states';
import { useHasPlan } from '../plans/hooks';
import { UpgradePrompt } from '../plans/upgrade-prompt';
import { ClaimRequestForm, RepresentativeClaimForm } from './claim-forms';

export function ConcertClaimScreen({ navigation, route }: ScreenProps<'ConcertClaim'>): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const { concertId } = route.params;
  const hasOrganizerPlan = useHasPlan('concertmaster');
  const claimQuery = useQuery(api.organizers.getClaimState.queryOptions({ input: { concertId } }));

  function renderClaimState(claimState: ClaimState): ReactNode {
    if (claimState.status === 'organizer') {
      const openTools = (): void => navigation.replace('OrganizerConcert', { concertId });
      return (
        <EmptyState
          icon="flag-outline"
          title={t('claim.approved')}
          action={{ label: t('section.manage'), onPress: openTools }}
        />
      );
    }
    if (claimState.status === 'pending') {
      return <EmptyState icon="time-outline" title={t('claim.pending')} message={t('claim.pendingHint')} />;
    }
    if (!hasOrganizerPlan) {
      return (
        <ScrollBody>
          <UpgradePrompt minPlan="concertmaster" message={t('claim.upgradeHint')} />
        </ScrollBody>
      );
    }
    if (claimState.status === 'representative') return <RepresentativeClaimForm concertId={concertId} />;
    return <ClaimRequestForm concertId={concertId} claimState={claimState} />;
  }

  return (
    <Screen title={t('claim.title')}>
      <QueryContent query={claimQuery}>{renderClaimState}</QueryContent>
    </Screen>
  );
}
