import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { useShareAction } from '../../ui/use-share-action';
import { useIsEditor } from '../account/hooks';
import { useGroup } from '../groups/hooks';
import { GroupTabs } from './group-tabs';

export function GroupPageScreen({ navigation, route }: ScreenProps<'GroupPage'>): ReactNode {
  const { t } = useTranslation(['groupPage', 'common']);
  const isEditor = useIsEditor();
  const groupQuery = useGroup(route.params.groupId);
  // After a merge, the id in the route resolves to a group with another id.
  const groupId = groupQuery.data?.id ?? route.params.groupId;
  const shareAction = useShareAction(`/groups/${groupId}`);

  return (
    <Screen
      title={t('title')}
      actions={[
        shareAction,
        isEditor && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('GroupEdit', { groupId }),
        },
      ]}
    >
      <QueryContent query={groupQuery}>
        {(group) => <GroupTabs key={group.id} group={group} initialTab={route.params.tab} />}
      </QueryContent>
    </Screen>
  );
}
