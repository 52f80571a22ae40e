import { useQuery } from '@tanstack/react-query';
import type { OrganizedConcert } from '@wind-band/contract/organizers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { useFormatSchedule } from '../concerts/hooks';
import { useHasPlan } from '../plans/hooks';
import { ReadOnlyNotice } from '../plans/read-only-notice';
import { ListingRows } from './listing-rows';
import { ConcertStatusBadge, ProgramStatusBadge } from './status-badges';

function ConcertSummary({ concert }: { concert: OrganizedConcert }): ReactNode {
  const { t } = useTranslation('organizerTools');
  const formatSchedule = useFormatSchedule();
  const { status, rejectionReason } = concert;

  return (
    <>
      <Masthead overline={concert.group?.name} title={concert.title}>
        <Text variant="caption" align="center">
          {formatSchedule(concert)}
        </Text>
        <ConcertStatusBadge status={status} />
      </Masthead>
      {status !== 'published' && (
        <Column padding="lg">
          <Notice
            tone={status === 'rejected' ? 'danger' : 'info'}
            message={t(`statusNotices.${status}`, { reason: rejectionReason })}
          />
        </Column>
      )}
    </>
  );
}

function ToolRows({ concertId }: { concertId: string }): ReactNode {
  const { t } = useTranslation(['organizerTools', 'organizers', 'programs', 'tickets']);
  const navigation = useStackNavigation();
  const canEdit = useHasPlan('concertmaster');

  return (
    <>
      <SectionHeader title={t('tools.title')} />
      <ListRow
        icon="book-outline"
        title={t('programs:builder.title')}
        subtitle={t('tools.programHint')}
        badge={<ProgramStatusBadge concertId={concertId} />}
        onPress={() => navigation.navigate('ProgramBuilder', { concertId })}
      />
      <ListRow
        icon="ticket-outline"
        title={t('tickets:organizer.title')}
        subtitle={t('tools.ticketsHint')}
        onPress={() => navigation.navigate('TicketManagement', { concertId })}
      />
      <ListRow
        icon="stats-chart-outline"
        title={t('tools.survey')}
        subtitle={t('tools.surveyHint')}
        onPress={() => navigation.navigate('SurveyManagement', { concertId })}
      />
      <ListRow
        icon="color-palette-outline"
        title={t('tools.flyer')}
        subtitle={t('tools.flyerHint')}
        onPress={() => navigation.navigate('FlyerGenerator', { concertId })}
      />
      {canEdit && (
        <ListRow
          icon="create-outline"
          title={t('organizers:form.editTitle')}
          onPress={() => navigation.navigate('OrganizerConcertEdit', { concertId })}
        />
      )}
    </>
  );
}

export function OrganizerConcertScreen({ route }: ScreenProps<'OrganizerConcert'>): ReactNode {
  const { t } = useTranslation('organizerTools');
  const { api } = useServices();
  const concertQuery = useQuery(api.organizers.getConcert.queryOptions({ input: route.params }));
  useRefetchOnTabFocus(concertQuery);

  return (
    <Screen title={t('concertTitle')}>
      <QueryContent query={concertQuery}>
        {(concert) => (
          <ScrollBody>
            <ConcertSummary concert={concert} />
            <ReadOnlyNotice />
            <ToolRows concertId={concert.id} />
            {concert.status === 'published' && <ListingRows concertId={concert.id} />}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
