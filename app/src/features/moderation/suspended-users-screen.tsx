import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURSOR_PAGING, type PageCursor } from '../../api/paging';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { PagedList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';

export function SuspendedUsersScreen({ navigation }: ScreenProps<'SuspendedUsers'>): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const usersQuery = useInfiniteQuery(
    api.moderation.listSuspendedUsers.infiniteOptions({
      ...CURSOR_PAGING,
      input: (cursor: PageCursor) => ({ cursor }),
    }),
  );

  return (
    <Screen title={t('suspendedUsers')}>
      <PagedList
        query={usersQuery}
        getKey={(user) => user.id}
        renderItem={({ id, displayName, suspensionReason }) => (
          <ListRow
            title={displayName}
            subtitle={suspensionReason ?? undefined}
            onPress={() => navigation.navigate('ModeratedUser', { userId: id })}
          />
        )}
        emptyState={
          <EmptyState icon="hand-left-outline" title={t('noSuspendedUsers')} message={t('noSuspendedUsersHint')} />
        }
      />
    </Screen>
  );
}
