import type { Account } from '@wind-band/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
import { useServices } from '../../services-context';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { AccountMasthead } from '../account/account-masthead';
import { DeleteAccountRow } from '../account/delete-account-row';
import { useAccount } from '../account/hooks';
import { SignOutRow } from '../auth/sign-out-row';
import { ContributionSection } from '../contributions/contribution-section';
import { ApplicationSection } from '../group-representatives/application-section';
import { NotificationSettings } from '../notifications/notification-settings';
import { TicketRows } from '../tickets/ticket-rows';

function AccountSection({ account: { email, displayName } }: { account: Account }): ReactNode {
  const { t } = useTranslation(['myPage', 'account']);
  const navigation = useStackNavigation();
  const isGuest = email === null;

  return (
    <>
      <SectionHeader title={t('account')} />
      {!isGuest && (
        <ListRow
          icon="person-outline"
          title={t('account:editProfile')}
          onPress={() => navigation.navigate('Profile', { displayName })}
        />
      )}
      <ListRow icon="ban-outline" title={t('blockedUsers')} onPress={() => navigation.navigate('BlockedUsers')} />
      {!isGuest && <SignOutRow />}
      <DeleteAccountRow />
    </>
  );
}

export function MyPageScreen({ navigation }: ScreenProps<'MyPage'>): ReactNode {
  const { t } = useTranslation(['myPage', 'auth', 'editorConsole']);
  const { links, serverUrl } = useServices();
  const account = useAccount().data;
  useRefetchOnFocus();

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <AccountMasthead />
        {account?.isEditor && (
          <>
            <SectionHeader title={t('staff')} />
            <ListRow
              icon="create-outline"
              title={t('editorConsole:title')}
              onPress={() => navigation.navigate('EditorConsole')}
            />
          </>
        )}
        <ContributionSection />
        <NotificationSettings />
        <SectionHeader title={t('concerts')} />
        <TicketRows />
        <ListRow
          icon="construct-outline"
          title={t('organizerTools')}
          onPress={() => navigation.navigate('OrganizerTools')}
        />
        <ApplicationSection />
        <SectionHeader title={t('membership')} />
        <ListRow icon="book-outline" title={t('columns')} onPress={() => navigation.navigate('ColumnList')} />
        <ListRow icon="ribbon-outline" title={t('plan')} onPress={() => navigation.navigate('Plan')} />
        {account && <AccountSection account={account} />}
        <SectionHeader title={t('about')} />
        <ListRow
          icon="document-text-outline"
          title={t('auth:terms')}
          onPress={() => links.openUrl(`${serverUrl}/terms`)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth:privacyPolicy')}
          onPress={() => links.openUrl(`${serverUrl}/privacy`)}
        />
        <ListRow
          icon="storefront-outline"
          title={t('commercialNotice')}
          onPress={() => links.openUrl(`${serverUrl}/commercial-notice`)}
        />
      </ScrollBody>
    </Screen>
  );
}
