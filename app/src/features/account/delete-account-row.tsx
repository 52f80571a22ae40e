import type { ReactNode } from 'react';

export function DeleteAccountRow(): ReactNode {
  return null;
}
