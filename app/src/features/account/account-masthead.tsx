import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Masthead } from '../../ui/masthead';
import { Notice } from '../../ui/notice';
import { QueryContent } from '../../ui/query-content';
import { Text } from '../../ui/text';
import { useIsSignedIn } from '../auth/hooks';
import { useAccount } from './hooks';

function GuestMasthead(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useStackNavigation();
  return (
    <Masthead title={t('guest')}>
      <Text variant="caption" align="center">
        {t('signInBenefit')}
      </Text>
      <Row wrap gap="sm" justify="center">
        <Button icon="log-in-outline" label={t('auth:signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('auth:signUp')}
          onPress={() => navigation.navigate('SignUp', { email: '' })}
        />
      </Row>
    </Masthead>
  );
}

export function AccountMasthead(): ReactNode {
  const { t } = useTranslation('account');
  const accountQuery = useAccount();
  if (!useIsSignedIn()) return <GuestMasthead />;

  return (
    <QueryContent query={accountQuery}>
      {(account) => (
        <Masthead title={account.displayName}>
          <Text variant="caption">{account.email}</Text>
          {account.suspensionReason ? (
            <Notice tone="danger" message={t('suspended', { reason: account.suspensionReason })} />
          ) : null}
        </Masthead>
      )}
    </QueryContent>
  );
}
