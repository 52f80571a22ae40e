import type { ScreenRegistry } from '../../navigation/types';
import { FlyerCaptureScreen } from './capture/flyer-capture-screen';
import { ConcertDetailScreen } from './concert-detail-screen';
import { ConcertListScreen } from './concert-list-screen';
import { ConcertCreationScreen, ConcertEditScreen } from './editor/concert-form-screens';
import { EditorConcertListScreen } from './editor/concert-list-screen';
import { ConcertReviewScreen } from './review/concert-review-screen';

declare global {
  interface ScreenParameters {
    ConcertList: undefined;
    ConcertDetail: { concertId: string };
    /** `draftName` reopens an unsent flyer. */
    FlyerCapture: { draftName: string } | undefined;
    EditorConcertList: undefined;
    ConcertCreation: undefined;
    ConcertEdit: { concertId: string };
    ConcertReview: { concertId: string };
  }
}

export const concertsScreens = {
  ConcertList: { component: ConcertListScreen },
  ConcertDetail: { component: ConcertDetailScreen, linkPath: 'concerts/:concertId' },
  FlyerCapture: { component: FlyerCaptureScreen },
  EditorConcertList: { component: EditorConcertListScreen },
  ConcertCreation: { component: ConcertCreationScreen },
  ConcertEdit: { component: ConcertEditScreen },
  ConcertReview: { component: ConcertReviewScreen },
} satisfies Partial<ScreenRegistry>;
