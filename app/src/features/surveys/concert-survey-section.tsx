import type { ReactNode } from 'react';

export function ConcertSurveySection(props: { concertId: string }): ReactNode {
  return null;
}
