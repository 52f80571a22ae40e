import { useInfiniteQuery } from '@tanstack/react-query';
import type { Concert } from '@wind-band/contract/concerts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor, type PagedQuery } from '../../api/paging';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/list';
import { RowContainer } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Footer, Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useAccount } from '../account/hooks';
import { useIsSignedIn } from '../auth/hooks';
import { useHasPlan } from '../plans/hooks';
import { PlanOffer } from '../plans/plan-offer';
import { PurchaseTerms } from '../plans/purchase-terms';
import { ReadOnlyNotice } from '../plans/read-only-notice';
import { SubscriptionActions } from '../plans/subscription-actions';
import { ConcertHeading } from '../tickets/concert-heading';
import { ConcertStatusBadge } from './status-badges';

function UpgradeOffer(): ReactNode {
  const { t } = useTranslation(['organizerTools', 'plans']);
  return (
    <ScrollBody>
      <Masthead overline={t('upgrade.overline')} title={t('upgrade.title')}>
        <Text variant="caption" align="center">
          {t('upgrade.message')}
        </Text>
      </Masthead>
      <SectionHeader title={t('plans:title')} />
      <PlanOffer plan="concertmaster" />
      <SubscriptionActions />
      <PurchaseTerms />
    </ScrollBody>
  );
}

function OrganizedConcertRow({ concert }: { concert: Concert }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <RowContainer onPress={() => navigation.navigate('OrganizerConcert', { concertId: concert.id })}>
      <ConcertHeading
        concert={{ ...concert, groupName: concert.group?.name ?? null }}
        badge={<ConcertStatusBadge status={concert.status} />}
      />
    </RowContainer>
  );
}

function OrganizedConcertList({ query }: { query: PagedQuery<Concert> }): ReactNode {
  const { t } = useTranslation(['organizerTools', 'organizers']);
  const navigation = useStackNavigation();
  const canEdit = useHasPlan('concertmaster');

  return (
    <>
      <PagedList
        query={query}
        getKey={(concert) => concert.id}
        renderItem={(concert) => <OrganizedConcertRow concert={concert} />}
        header={<ReadOnlyNotice />}
        emptyState={<EmptyState icon="musical-notes-outline" title={t('empty')} message={t('emptyHint')} />}
      />
      {canEdit && (
        <Footer>
          <Button
            icon="add"
            label={t('organizers:form.createTitle')}
            onPress={() => navigation.navigate('OrganizerConcertCreation')}
          />
          <Button
            variant="plain"
            icon="search"
            label={t('findListed')}
            onPress={() => navigation.navigate('ConcertList')}
          />
        </Footer>
      )}
    </>
  );
}

/** A user whose plan has ended still reaches their concerts; one who has neither plan nor concert gets the offer. */
function SignedInContent(): ReactNode {
  const { api } = useServices();
  const hasOrganizerPlan = useHasPlan('concertmaster');
  const concertsQuery = useInfiniteQuery(
    api.organizers.listConcerts.infiniteOptions({ ...CURSOR_PAGING, input: (cursor: PageCursor) => ({ cursor }) }),
  );

  return (
    <QueryContent query={concertsQuery}>
      {({ pages }) =>
        hasOrganizerPlan || pages.some((page) => page.items.length > 0) ? (
          <OrganizedConcertList query={concertsQuery} />
        ) : (
          <UpgradeOffer />
        )
      }
    </QueryContent>
  );
}

export function OrganizerToolsScreen(): ReactNode {
  const { t } = useTranslation('organizerTools');
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccount();
  return (
    <Screen title={t('title')}>
      {isSignedIn ? <QueryContent query={accountQuery}>{() => <SignedInContent />}</QueryContent> : <UpgradeOffer />}
    </Screen>
  );
}
