import { useMutation } from '@tanstack/react-query';
import type { NotificationSettingsInput } from '@wind-band/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../api/query-client';
import { useServices } from '../../services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListRow, Toggle } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SectionHeader } from '../../ui/section-header';
import { useAccount } from '../account/hooks';
import { useEnsureSession } from '../auth/hooks';
import { usePushPermission, useRequestPushPermission } from './use-push-permission';

interface SettingRowProps {
  setting: keyof NotificationSettingsInput;
  title: string;
  subtitle: string;
  isDisabled: boolean;
}

function SettingRow({ setting, title, subtitle, isDisabled }: SettingRowProps): ReactNode {
  const { api, queryClient } = useServices();
  const accountQuery = useAccount();
  const ensureSession = useEnsureSession();
  const updateSetting = useMutation({
    scope: { id: setting },
    meta: { invalidates: 'none' },
    async mutationFn(isOn: boolean) {
      await ensureSession();
      await api.notifications.updateSettings.call({ [setting]: isOn });
      await refreshQueries(queryClient, { queryKey: api.account.get.key() });
    },
  });
  const isOn = updateSetting.isPending ? updateSetting.variables : (accountQuery.data?.[setting] ?? true);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      color={isDisabled ? 'textSecondary' : 'text'}
      trailing={
        <Toggle
          label={title}
          value={isOn && !isDisabled}
          onChange={(value) => updateSetting.mutate(value)}
          isDisabled={isDisabled}
        />
      }
    />
  );
}

export function NotificationSettings(): ReactNode {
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
  const isDenied = permission === 'denied';

  return (
    <>
      <SectionHeader title={t('title')} />
      <SettingRow setting="notifyGroups" title={t('groups')} subtitle={t('groupsHint')} isDisabled={isDenied} />
      <SettingRow setting="notifyOther" title={t('other')} subtitle={t('otherHint')} isDisabled={isDenied} />
      {permission === 'undetermined' && (
        <ListRow
          icon="notifications-outline"
          color="accent"
          title={t('allow')}
          onPress={() => allowNotifications.mutate()}
        />
      )}
      {isDenied && (
        <Column gap="sm" padding="lg">
          <Notice message={t('denied')} />
          <Button
            variant="secondary"
            icon="settings-outline"
            label={t('common:openSettings')}
            onPress={() => links.openSettings()}
          />
        </Column>
      )}
    </>
  );
}
