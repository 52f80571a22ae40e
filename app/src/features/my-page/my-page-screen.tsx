import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScrollBody } from '../../ui/scroll-body';
import { SectionHeader } from '../../ui/section-header';
import { AccountMasthead } from '../account/account-masthead';
import { useAccount } from '../account/hooks';
import { useIsSignedIn } from '../auth/hooks';
import { SignOutRow } from '../auth/sign-out-row';
import { NotificationSettings } from '../notifications/notification-settings';

export function MyPageScreen({ navigation }: ScreenProps<'MyPage'>): ReactNode {
  const { t } = useTranslation(['myPage', 'account', 'editorConsole']);
  const isSignedIn = useIsSignedIn();
  const account = useAccount().data;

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
        <NotificationSettings />
        {isSignedIn && account && (
          <>
            <SectionHeader title={t('account')} />
            <ListRow
              icon="person-outline"
              title={t('account:editProfile')}
              onPress={() => navigation.navigate('Profile', { displayName: account.displayName })}
            />
            <SignOutRow />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
