import type { NotificationSettingsInput } from '@wind-band/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { SavingToggle } from '../../ui/saving-toggle';
import { SectionHeader } from '../../ui/section-header';
import { useAccount } from '../account/hooks';
import { useEnsureSession } from '../auth/hooks';
import { PushPermissionPrompt } from './push-permission-prompt';
import { usePushPermission } from './use-push-permission';

interface SettingRowProps {
  setting: keyof NotificationSettingsInput;
  title: string;
  subtitle: string;
}

function SettingRow({ setting, title, subtitle }: SettingRowProps): ReactNode {
  const { api } = useServices();
  const isOn = useAccount().data?.[setting] ?? true;
  const isDenied = usePushPermission() === 'denied';
  const ensureSession = useEnsureSession();

  async function saveSetting(value: boolean): Promise<void> {
    await ensureSession();
    await api.notifications.updateSettings.call({ [setting]: value });
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      color={isDenied ? 'textSecondary' : 'text'}
      trailing={
        <SavingToggle
          label={title}
          value={isOn && !isDenied}
          queryKey={api.account.get.key()}
          isDisabled={isDenied}
          saveValue={saveSetting}
        />
      }
    />
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation('notifications');
  return (
    <>
      <SectionHeader title={t('title')} />
      <SettingRow setting="notifyGroups" title={t('groups')} subtitle={t('groupsHint')} />
      <SettingRow setting="notifyOther" title={t('other')} subtitle={t('otherHint')} />
      <PushPermissionPrompt />
    </>
  );
}
