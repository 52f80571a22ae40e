import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { GroupResultList } from '../competitions/group-result-list';
import { useGroup } from '../groups/hooks';
import { GroupMasthead } from './group-masthead';

export function GroupPageScreen({ route }: ScreenProps<'GroupPage'>): ReactNode {
  const { t } = useTranslation('groupPage');
  const groupQuery = useGroup(route.params.groupId);

  return (
    <Screen title={t('title')}>
      <QueryContent query={groupQuery}>
        {(group) => <GroupResultList group={group} header={<GroupMasthead group={group} />} />}
      </QueryContent>
    </Screen>
  );
}
