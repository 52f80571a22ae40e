import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { ListRow } from '../../ui/list-row';
import { useIsSignedIn } from '../auth/hooks';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useStackNavigation();
  const role = useIsSignedIn() ? 'user' : 'guest';
  return (
    <ListRow
      icon="trash-outline"
      color="danger"
      title={t(`deletion.${role}.title`)}
      onPress={() => navigation.navigate('AccountDeletion')}
    />
  );
}
