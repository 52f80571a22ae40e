import type { Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { Masthead } from '../../ui/masthead';
import { Text } from '../../ui/text';
import { FollowButton } from '../favorites/follow-button';
import { useDescribeGroup } from '../groups/hooks';
import { RecruitmentBanner } from './recruitment-banner';

export function GroupMasthead({ group }: { group: Group }): ReactNode {
  const describeGroup = useDescribeGroup();
  return (
    <Masthead overline={describeGroup(group)} title={group.name}>
      {group.kana !== null && (
        <Text variant="caption" align="center">
          {group.kana}
        </Text>
      )}
      <FollowButton groupId={group.id} />
      <RecruitmentBanner groupId={group.id} />
    </Masthead>
  );
}
