import type { Group } from '@wind-band/contract/groups';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Masthead } from '../../ui/masthead';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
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
      <Column style={{ marginTop: SPACING.xs }}>
        <FollowButton groupId={group.id} />
      </Column>
      <RecruitmentBanner groupId={group.id} />
    </Masthead>
  );
}
