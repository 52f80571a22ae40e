import { useQuery } from '@tanstack/react-query';
import { getLastValidDate, type DoorInvitation } from '@wind-band/contract/tickets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services-context';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { QueryContent } from '../../../ui/query-content';
import { Footer, Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { useHasPlan } from '../../plans/hooks';
import { ReadOnlyNotice } from '../../plans/read-only-notice';
import { InvitationCreationSheet, InvitationSheet } from './invitation-sheets';

export function DoorInvitationsScreen({ route }: ScreenProps<'DoorInvitations'>): ReactNode {
  const { t } = useTranslation('tickets');
  const { api } = useServices();
  const { formatDate } = useFormatters();
  const { concertId } = route.params;
  const canEdit = useHasPlan('concertmaster');
  const [isCreating, setIsCreating] = useState(false);
  const [selectedInvitation, setSelectedInvitation] = useState<DoorInvitation | null>(null);
  const invitationsQuery = useQuery(api.tickets.listInvitations.queryOptions({ input: { concertId } }));

  return (
    <Screen title={t('organizer.door.title')}>
      <QueryContent query={invitationsQuery}>
        {(invitations) => (
          <List
            items={invitations}
            getKey={(invitation) => invitation.id}
            renderItem={(invitation) => (
              <ListRow
                icon="qr-code-outline"
                title={invitation.label}
                subtitle={t('organizer.door.expiry', { date: formatDate(getLastValidDate(invitation)) })}
                onPress={() => setSelectedInvitation(invitation)}
              />
            )}
            header={
              canEdit ? (
                <Column padding="lg">
                  <Notice message={t('organizer.door.explanation')} />
                </Column>
              ) : (
                <ReadOnlyNotice detail={t('organizer.checkInNeedsPlan')} />
              )
            }
            emptyState={<EmptyState icon="people-outline" title={t('organizer.door.empty')} />}
            onRefresh={() => invitationsQuery.refetch()}
          />
        )}
      </QueryContent>
      {canEdit && (
        <Footer>
          <Button icon="add" label={t('organizer.door.create')} onPress={() => setIsCreating(true)} />
        </Footer>
      )}
      {isCreating && <InvitationCreationSheet concertId={concertId} onClose={() => setIsCreating(false)} />}
      {selectedInvitation && (
        <InvitationSheet
          concertId={concertId}
          invitation={selectedInvitation}
          onClose={() => setSelectedInvitation(null)}
        />
      )}
    </Screen>
  );
}
