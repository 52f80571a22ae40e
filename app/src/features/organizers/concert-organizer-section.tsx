import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { useIsSignedIn, useRequireSignIn } from '../auth/hooks';
import { useConcert } from '../concerts/hooks';

export function ConcertOrganizerSection({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation('organizers');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const requireSignIn = useRequireSignIn();
  const concert = useConcert(concertId).data;
  const claimQuery = useQuery(
    api.organizers.getClaimState.queryOptions({ input: { concertId }, enabled: useIsSignedIn() }),
  );
  const status = claimQuery.data?.status;
  if (concert?.hasOrganizer && status !== 'organizer') return null;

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
          title={t('section.claim')}
          subtitle={t(status === 'pending' ? 'claim.pending' : 'section.claimHint')}
          onPress={() => requireSignIn(() => navigation.navigate('ConcertClaim', { concertId }))}
        />
      )}
    </>
  );
}
