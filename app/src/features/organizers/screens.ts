import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ClaimReview: { claimId: string };
  }
}

export const organizersScreens = {
  ClaimReview: { component: () => null },
} satisfies Partial<ScreenRegistry>;
