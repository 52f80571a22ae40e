import type { ReactNode } from 'react';

export function ConcertTicketSection(props: { concertId: string }): ReactNode {
  return null;
}
