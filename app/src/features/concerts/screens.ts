import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ConcertList: undefined;
    ConcertDetail: { concertId: string };
    EditorConcertList: undefined;
    ConcertReview: { concertId: string };
  }
}

export const concertsScreens = {
  ConcertList: { component: () => null },
  ConcertDetail: { component: () => null },
  EditorConcertList: { component: () => null },
  ConcertReview: { component: () => null },
} satisfies Partial<ScreenRegistry>;
