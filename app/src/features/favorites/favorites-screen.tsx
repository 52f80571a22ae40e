import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import type { ScreenProps } from '../../navigation/types';
import { List } from '../../ui/list';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useHasSession } from '../auth/hooks';
import { PushPermissionPrompt } from '../notifications/push-permission-prompt';
import { FavoriteEntry } from './favorite-entry';
import { useFavorites } from './hooks';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>): ReactNode {
  const { t } = useTranslation('favorites');
  const hasSession = useHasSession();
  const favoritesQuery = useFavorites();
  useRefetchOnFocus();
  const emptyState = (
    <EmptyState
      icon="star-outline"
      title={t('empty')}
      message={t('emptyHint')}
      action={{ label: t('findGroups'), icon: 'search', onPress: () => navigation.navigate('GroupSearch') }}
    />
  );

  return (
    <Screen title={t('title')}>
      {hasSession ? (
        <QueryContent query={favoritesQuery}>
          {(favorites) => (
            <List
              items={favorites}
              header={favorites.length > 0 ? <PushPermissionPrompt /> : undefined}
              getKey={(favorite) => favorite.group.id}
              renderItem={(favorite) => <FavoriteEntry favorite={favorite} />}
              emptyState={emptyState}
              onRefresh={() => favoritesQuery.refetch()}
            />
          )}
        </QueryContent>
      ) : (
        emptyState
      )}
    </Screen>
  );
}
