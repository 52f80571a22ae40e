import type { Group } from '@wind-band/contract/groups';
import type { ReactElement, ReactNode } from 'react';

export function SupportMessageList(props: { group: Group; header: ReactElement }): ReactNode {
  return null;
}
