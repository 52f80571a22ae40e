import type { ReactNode } from 'react';

export function ConcertOrganizerSection(props: { concertId: string }): ReactNode {
  return null;
}
