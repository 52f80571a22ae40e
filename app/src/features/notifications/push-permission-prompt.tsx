import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { useEnsureSession } from '../auth/hooks';
import { usePushPermission, useRequestPushPermission } from './use-push-permission';

/** Says that this phone gets no pushes and offers the remedy. Renders nothing once the permission is granted. */
export function PushPermissionPrompt(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { links } = useServices();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();
  const ensureSession = useEnsureSession();
  const allowNotifications = useMutation({
    meta: { invalidates: 'none' },
    async mutationFn() {
      await requestPushPermission();
      // A device is registered for a session.
      await ensureSession();
    },
  });

  if (permission === 'undetermined') {
    return (
      <ListRow
        icon="notifications-outline"
        color="accent"
        title={t('allow')}
        subtitle={t('allowHint')}
        onPress={() => allowNotifications.mutate()}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <ListRow
        icon="notifications-off-outline"
        color="accent"
        title={t('common:openSettings')}
        subtitle={t('denied')}
        onPress={() => links.openSettings()}
      />
    );
  }
  return null;
}
