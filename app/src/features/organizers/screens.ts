import type { ScreenRegistry } from '../../navigation/types';
import { ClaimReviewScreen } from './claim-review-screen';
import { ConcertClaimScreen } from './concert-claim-screen';
import { OrganizerConcertCreationScreen, OrganizerConcertEditScreen } from './concert-form-screens';

declare global {
  interface ScreenParameters {
    ClaimReview: { claimId: string };
    ConcertClaim: { concertId: string };
    OrganizerConcertCreation: undefined;
    OrganizerConcertEdit: { concertId: string };
  }
}

export const organizersScreens = {
  ClaimReview: { component: ClaimReviewScreen },
  ConcertClaim: { component: ConcertClaimScreen },
  OrganizerConcertCreation: { component: OrganizerConcertCreationScreen },
  OrganizerConcertEdit: { component: OrganizerConcertEditScreen },
} satisfies Partial<ScreenRegistry>;
