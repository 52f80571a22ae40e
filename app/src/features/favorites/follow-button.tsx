import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { useEnsureSession } from '../auth/hooks';
import { useRequestPushPermission } from '../notifications/use-push-permission';
import { useFavorites } from './hooks';

export function FollowButton({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation('favorites');
  const { api, queryClient } = useServices();
  const favoritesQuery = useFavorites();
  const ensureSession = useEnsureSession();
  const requestPushPermission = useRequestPushPermission();

  const setFollowing = useMutation({
    scope: { id: `favorite:${groupId}` },
    meta: { invalidates: 'none' },
    async mutationFn(shouldFollow: boolean) {
      await ensureSession();
      await (shouldFollow ? api.favorites.add.call({ groupId }) : api.favorites.remove.call({ groupId }));
      if (shouldFollow) void requestPushPermission();
      await refreshQueries(queryClient, { queryKey: api.favorites.list.key() });
    },
  });
  const isSaved = favoritesQuery.data?.some((favorite) => favorite.group.id === groupId) ?? false;
  const isFollowing = setFollowing.isPending ? setFollowing.variables : isSaved;

  return isFollowing ? (
    <Button variant="secondary" icon="star" label={t('following')} onPress={() => setFollowing.mutate(false)} />
  ) : (
    <Button icon="star-outline" label={t('follow')} onPress={() => setFollowing.mutate(true)} />
  );
}
