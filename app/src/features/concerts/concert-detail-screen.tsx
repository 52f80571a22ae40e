import type { Concert } from '@wind-band/contract/concerts';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { useRefetchOnTabFocus } from '../../api/use-refetch-on-focus';
import { joinDetails, useFormatters } from '../../i18n/use-formatters';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Badge } from '../../ui/badge';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Masthead } from '../../ui/masthead';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useShareAction } from '../../ui/use-share-action';
import { useIsEditor } from '../account/hooks';
import { useDescribeGroup } from '../groups/hooks';
import { ZoomableImage } from '../media/zoomable-image';
import { ConcertOrganizerSection } from '../organizers/concert-organizer-section';
import { ConcertProgramSection } from '../programs/concert-program-section';
import { ConcertSurveySection } from '../surveys/concert-survey-section';
import { ConcertTicketFooter } from '../tickets/concert-ticket-footer';
import { getCalendarUrl, getMapUrl } from './concert-links';
import { useConcert, useFormatSchedule } from './hooks';

function ConcertOverview({ concert }: { concert: Concert }): ReactNode {
  const { t } = useTranslation('concerts');
  const { links, serverUrl } = useServices();
  const navigation = useStackNavigation();
  const { formatPlace } = useFormatters();
  const formatSchedule = useFormatSchedule();
  const describeGroup = useDescribeGroup();
  const { group, flyer } = concert;

  return (
    <>
      <Masthead overline={t(`types.${concert.type}`)} title={concert.title}>
        {group !== null && <Text align="center">{group.name}</Text>}
        {concert.date < getTokyoDate(new Date()) && <Badge label={t('detail.ended')} />}
      </Masthead>
      <Column padding={flyer === null ? 'xs' : 'lg'}>
        {flyer !== null && <ZoomableImage image={flyer} label={t('detail.flyer')} maxHeight={260} />}
      </Column>
      <Divider />
      <ListRow
        icon="calendar-outline"
        title={formatSchedule(concert)}
        subtitle={t('detail.addToCalendar')}
        onPress={() => links.openUrl(getCalendarUrl(serverUrl, concert))}
      />
      <ListRow
        icon="location-outline"
        title={concert.venue}
        subtitle={joinDetails([formatPlace(concert.prefecture), t('detail.openInMaps')])}
        onPress={() => links.openUrl(getMapUrl(concert))}
      />
      {concert.admissionNote !== '' && <ListRow icon="information-circle-outline" title={concert.admissionNote} />}
      {group !== null && (
        <ListRow
          icon="people-outline"
          title={t('detail.groupPage')}
          subtitle={describeGroup(group)}
          onPress={() => navigation.navigate('GroupPage', { groupId: group.id })}
        />
      )}
    </>
  );
}

export function ConcertDetailScreen({ navigation, route }: ScreenProps<'ConcertDetail'>): ReactNode {
  const { t } = useTranslation(['concerts', 'common']);
  const { concertId } = route.params;
  const concertQuery = useConcert(concertId);
  useRefetchOnTabFocus(concertQuery);
  const isUnlisted = getErrorCode(concertQuery.error) === 'NOT_FOUND';
  const isEditor = useIsEditor();
  const shareAction = useShareAction(`/concerts/${concertId}`);

  return (
    <Screen
      title={t('detailTitle')}
      actions={[
        concertQuery.data !== undefined && !isUnlisted && shareAction,
        isEditor && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ConcertEdit', { concertId }),
        },
      ]}
    >
      {isUnlisted ? (
        <EmptyState icon="musical-notes-outline" title={t('detail.withdrawn')} message={t('detail.withdrawnHint')} />
      ) : (
        <QueryContent query={concertQuery}>
          {(concert) => (
            <>
              <ScrollBody>
                <ConcertOverview concert={concert} />
                <ConcertProgramSection concertId={concertId} />
                <ConcertSurveySection concertId={concertId} />
                <ConcertOrganizerSection concert={concert} />
              </ScrollBody>
              <ConcertTicketFooter concertId={concertId} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
