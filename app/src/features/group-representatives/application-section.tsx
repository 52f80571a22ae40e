import type { ReactNode } from 'react';

export function ApplicationSection(): ReactNode {
  return null;
}
