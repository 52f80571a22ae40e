import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/types';
import { Column, Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useHasSession } from '../auth/hooks';

/** Leads a new user to the group search. The first follow creates a session, which hides it. */
export function FollowPrompt(): ReactNode {
  const { t } = useTranslation('competitions');
  const navigation = useStackNavigation();
  if (useHasSession()) return null;

  return (
    <Column>
      <Divider />
      <ListRow
        icon="star-outline"
        title={t('followPrompt')}
        subtitle={t('followPromptHint')}
        onPress={() => navigation.navigate('GroupSearch')}
      />
    </Column>
  );
}
