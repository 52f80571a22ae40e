import type { ReactNode } from 'react';

export function ContributionSection(): ReactNode {
  return null;
}
