import { useQuery } from '@tanstack/react-query';
import type { Concert } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useIsSignedIn, useRequireSignIn } from '../auth/hooks';
import { useHasPlan } from '../plans/hooks';

export function ConcertOrganizerSection({ concert: { id: concertId, hasOrganizer } }: { concert: Concert }): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const hasOrganizerPlan = useHasPlan('concertmaster');
  const claimQuery = useQuery(
    api.organizers.getClaimState.queryOptions({ input: { concertId }, enabled: useIsSignedIn() }),
  );
  const status = claimQuery.data?.status;
  const requestKind = hasOrganizer ? 'transfer' : 'claim';
  if (claimQuery.isLoading) return null;
  if (hasOrganizer && status !== 'organizer' && !hasOrganizerPlan) return null;

  return (
    <>
      <SectionHeader title={t('section.title')} />
      {status === 'organizer' ? (
        <ListRow
          icon="construct-outline"
          title={t('section.manage')}
          onPress={() => navigation.navigate('OrganizerConcert', { concertId })}
        />
      ) : (
        <ListRow
          icon="flag-outline"
          title={t(`section.${requestKind}`)}
          subtitle={t(status === 'pending' ? 'claim.pending' : `section.${requestKind}Hint`)}
          onPress={() => requireSignIn(() => navigation.navigate('ConcertClaim', { concertId }))}
        />
      )}
    </>
  );
}
