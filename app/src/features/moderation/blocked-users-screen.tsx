import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useBlockedUsers } from './hooks';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const usersQuery = useBlockedUsers();
  const unblockUser = useMutation(api.moderation.unblockUser.mutationOptions({ meta: { invalidates: 'personal' } }));

  return (
    <Screen title={t('blockedUsers')}>
      <QueryContent query={usersQuery}>
        {(users) => (
          <List
            items={users}
            getKey={(user) => user.id}
            onRefresh={usersQuery.refetch}
            renderItem={({ id, displayName }) => (
              <ListRow
                title={displayName}
                trailing={
                  <Button
                    variant="secondary"
                    label={t('unblock')}
                    isPending={unblockUser.isPending && unblockUser.variables.userId === id}
                    onPress={() => unblockUser.mutate({ userId: id })}
                  />
                }
              />
            )}
            emptyState={<EmptyState icon="ban-outline" title={t('noBlockedUsers')} message={t('noBlockedUsersHint')} />}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
