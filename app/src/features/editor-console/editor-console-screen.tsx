import { useQuery } from '@tanstack/react-query';
import { QUEUE_NAMES } from '@wind-band/contract/review-queue';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { EmptyState } from '../../ui/states';
import { useAccount } from '../account/hooks';
import { useIsSignedIn } from '../auth/hooks';
import { GroupCreationSheet } from '../groups/group-creation-form';
import { GroupPickerSheet } from '../groups/group-picker-sheet';

function ReviewQueueRow(): ReactNode {
  const { t } = useTranslation('editorConsole');
  const { api } = useServices();
  const navigation = useStackNavigation();
  const counts = useQuery(api.reviewQueue.getCounts.queryOptions()).data;
  const itemCount = QUEUE_NAMES.reduce((sum, queue) => sum + (counts?.[queue] ?? 0), 0);
  useRefetchOnFocus();

  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('reviewQueue')}
      badge={itemCount > 0 ? <Badge tone="accent" label={t('waitingCount', { itemCount })} /> : undefined}
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}

function EditorMenu(): ReactNode {
  const { t } = useTranslation(['editorConsole', 'competitionEditor', 'groups', 'moderation']);
  const navigation = useStackNavigation();
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);
  const [isPickingGroup, setIsPickingGroup] = useState(false);

  return (
    <>
      <ScrollBody>
        <SectionHeader title={t('review')} />
        <ReviewQueueRow />
        <SectionHeader title={t('results')} />
        <ListRow
          icon="clipboard-outline"
          title={t('importSheet')}
          onPress={() => navigation.navigate('ResultImport', {})}
        />
        <ListRow
          icon="add-circle-outline"
          title={t('competitionEditor:create')}
          onPress={() => navigation.navigate('CompetitionCreation')}
        />
        <ListRow
          icon="list-outline"
          title={t('competitionEditor:listTitle')}
          onPress={() => navigation.navigate('EditorCompetitionList')}
        />
        <SectionHeader title={t('groups')} />
        <ListRow icon="people-outline" title={t('groups:create')} onPress={() => setIsCreatingGroup(true)} />
        <ListRow icon="git-merge-outline" title={t('editGroup')} onPress={() => setIsPickingGroup(true)} />
        <ListRow
          icon="id-card-outline"
          title={t('representatives')}
          onPress={() => navigation.navigate('RepresentativeList')}
        />
        <SectionHeader title={t('publishing')} />
        <ListRow
          icon="musical-notes-outline"
          title={t('concerts')}
          onPress={() => navigation.navigate('EditorConcertList')}
        />
        <ListRow icon="book-outline" title={t('columns')} onPress={() => navigation.navigate('EditorColumnList')} />
        <SectionHeader title={t('moderation')} />
        <ListRow
          icon="chatbubbles-outline"
          title={t('moderatedContent')}
          onPress={() => navigation.navigate('ModeratedContent')}
        />
        <ListRow
          icon="hand-left-outline"
          title={t('moderation:suspendedUsers')}
          onPress={() => navigation.navigate('SuspendedUsers')}
        />
        <ListRow icon="funnel-outline" title={t('wordLists')} onPress={() => navigation.navigate('WordLists')} />
      </ScrollBody>
      {isPickingGroup && (
        <GroupPickerSheet
          onSelect={(group) => navigation.navigate('GroupEdit', { groupId: group.id })}
          onClose={() => setIsPickingGroup(false)}
        />
      )}
      {isCreatingGroup && <GroupCreationSheet onClose={() => setIsCreatingGroup(false)} />}
    </>
  );
}

export function EditorConsoleScreen({ navigation }: ScreenProps<'EditorConsole'>): ReactNode {
  const { t } = useTranslation(['editorConsole', 'auth', 'errors']);
  const isSignedIn = useIsSignedIn();
  const accountQuery = useAccount();
  const refusal = (
    <EmptyState
      icon="lock-closed-outline"
      title={t('errors:EDITOR_REQUIRED')}
      message={t('editorsOnly')}
      action={
        isSignedIn
          ? undefined
          : { label: t('auth:signIn'), icon: 'log-in-outline', onPress: () => navigation.navigate('SignIn') }
      }
    />
  );

  return (
    <Screen title={t('title')}>
      {isSignedIn ? (
        <QueryContent query={accountQuery}>{({ isEditor }) => (isEditor ? <EditorMenu /> : refusal)}</QueryContent>
      ) : (
        refusal
      )}
    </Screen>
  );
}
