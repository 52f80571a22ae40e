import type { ReactNode } from 'react';

export function ConcertProgramSection(props: { concertId: string }): ReactNode {
  return null;
}
