import { useQuery } from '@tanstack/react-query';
import type { ApplicationDetail } from '@wind-band/contract/group-representatives';
import type { GroupSummary } from '@wind-band/contract/groups';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { useStackNavigation, type ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Masthead } from '../../../ui/masthead';
import { QueryContent } from '../../../ui/query-content';
import { Screen } from '../../../ui/screen';
import { ScrollBody } from '../../../ui/scroll-body';
import { Text } from '../../../ui/text';
import { useDescribeGroup } from '../../groups/hooks';
import { ZoomableImage } from '../../media/zoomable-image';
import { ApplicationStatusBadge } from '../application-status-badge';
import { DecisionFooter } from './decision-footer';
import { GroupAssignment } from './group-assignment';

function Detail({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column>
      <Text variant="caption">{label}</Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

function ApplicationReview({ application }: { application: ApplicationDetail }): ReactNode {
  const { groupId, group, applicant, roleTitle, note, proof, status, reason, createdAt } = application;
  const { t } = useTranslation(['groupRepresentatives', 'common']);
  const { formatTimestamp } = useFormatters();
  const describeGroup = useDescribeGroup();
  const navigation = useStackNavigation();
  const [assignedGroup, setAssignedGroup] = useState<GroupSummary>();

  return (
    <>
      <ScrollBody>
        <Masthead overline={describeGroup(group)} title={group.name}>
          <ApplicationStatusBadge status={status} />
          {groupId !== null && (
            <Button
              variant="plain"
              label={t('review.openGroup')}
              onPress={() => navigation.navigate('GroupPage', { groupId })}
            />
          )}
        </Masthead>
        <Column gap="md" padding="lg">
          {groupId === null && status === 'pending' && (
            <GroupAssignment unlistedGroup={group} assignedGroup={assignedGroup} onChange={setAssignedGroup} />
          )}
          {reason !== null && <Detail label={t('common:reason')} text={reason} />}
          <Detail label={t('review.applicant')} text={[applicant.displayName, applicant.email].join('\n')} />
          <Detail label={t('review.role')} text={roleTitle} />
          <Detail label={t('note')} text={note} />
          <Detail label={t('review.appliedAt')} text={formatTimestamp(createdAt)} />
          {proof !== null && (
            <Column gap="xs">
              <Text variant="caption">{t('proof')}</Text>
              <ZoomableImage image={proof} label={t('proof')} isPrivate />
            </Column>
          )}
        </Column>
      </ScrollBody>
      {(status === 'pending' || status === 'approved') && (
        <DecisionFooter application={application} assignedGroup={assignedGroup} />
      )}
    </>
  );
}

export function ApplicationReviewScreen({ route }: ScreenProps<'ApplicationReview'>): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const applicationQuery = useQuery(api.groupRepresentatives.getApplication.queryOptions({ input: route.params }));

  return (
    <Screen title={t('applicationTitle')}>
      <QueryContent query={applicationQuery}>
        {(application) => <ApplicationReview application={application} />}
      </QueryContent>
    </Screen>
  );
}
