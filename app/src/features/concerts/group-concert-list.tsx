import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';

export function GroupConcertList(props: { group: Group; header: ReactElement }): ReactNode {
  return null;
}
