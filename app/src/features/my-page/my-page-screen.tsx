import type { Account } from '@wind-band/contract/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useStackNavigation, type ScreenProps } from '../../navigation/types';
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
import { LegalRows } from '../plans/legal-rows';
import { TicketRows } from '../tickets/ticket-rows';

function AccountSection({ account: { email, displayName } }: { account: Account }): ReactNode {
  const { t } = useTranslation(['myPage', 'account', 'moderation']);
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
      <ListRow
        icon="ban-outline"
        title={t('moderation:blockedUsers')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {!isGuest && <SignOutRow />}
      <DeleteAccountRow />
    </>
  );
}

export function MyPageScreen({ navigation }: ScreenProps<'MyPage'>): ReactNode {
  const { t } = useTranslation(['myPage', 'columns', 'editorConsole', 'organizerTools', 'plans']);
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
        <SectionHeader title={t('concerts')} />
        <TicketRows />
        <ListRow
          icon="construct-outline"
          title={t('organizerTools:title')}
          onPress={() => navigation.navigate('OrganizerTools')}
        />
        <ContributionSection />
        <NotificationSettings />
        <ApplicationSection />
        <SectionHeader title={t('membership')} />
        <ListRow icon="book-outline" title={t('columns:title')} onPress={() => navigation.navigate('ColumnList')} />
        <ListRow icon="ribbon-outline" title={t('plans:title')} onPress={() => navigation.navigate('Plan')} />
        {account && <AccountSection account={account} />}
        <SectionHeader title={t('about')} />
        <LegalRows />
      </ScrollBody>
    </Screen>
  );
}
