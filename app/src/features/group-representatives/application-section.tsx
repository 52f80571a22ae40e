import { useMutation } from '@tanstack/react-query';
import type { Application } from '@wind-band/contract/group-representatives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { useServices } from '../../services-context';
import { DeleteIconButton } from '../../ui/destructive-button';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { ApplicationStatusBadge } from './application-status-badge';
import { useOwnApplications } from './hooks';

function WithdrawButton({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const { api } = useServices();
  const withdrawApplication = useMutation(api.groupRepresentatives.withdrawApplication.mutationOptions());

  return (
    <DeleteIconButton
      label={t('withdraw')}
      confirmation={{ title: t('confirmWithdraw') }}
      onConfirm={() => withdrawApplication.mutate({ applicationId })}
    />
  );
}

function ApplicationRow({ application }: { application: Application }): ReactNode {
  const { id, groupId, group, roleTitle, status, reason } = application;
  const { t } = useTranslation('groupRepresentatives');
  const navigation = useStackNavigation();
  const canManage = status === 'approved' && groupId !== null;

  return (
    <ListRow
      title={group.name}
      subtitle={reason === null ? roleTitle : t('reasonLine', { reason })}
      onPress={canManage ? () => navigation.navigate('GroupManagement', { groupId }) : undefined}
      trailing={
        <>
          <ApplicationStatusBadge status={status} />
          {status === 'pending' && <WithdrawButton applicationId={id} />}
          {canManage && <Icon name="chevron-forward" size={16} />}
        </>
      }
    />
  );
}

/** The user's applications on My Page. An approved one leads to the group's management screen. */
export function ApplicationSection(): ReactNode {
  const { t } = useTranslation('groupRepresentatives');
  const navigation = useStackNavigation();
  const applications = useOwnApplications().data ?? [];

  return (
    <>
      <SectionHeader title={t('section')} />
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      <ListRow
        icon="id-card-outline"
        title={t('apply')}
        onPress={() => navigation.navigate('RepresentativeApplication', {})}
      />
    </>
  );
}
