import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    RepresentativeApplication: { groupId?: string };
    ApplicationReview: { applicationId: string };
    RepresentativeList: undefined;
  }
}

export const groupRepresentativesScreens = {
  RepresentativeApplication: { component: () => null },
  ApplicationReview: { component: () => null },
  RepresentativeList: { component: () => null },
} satisfies Partial<ScreenRegistry>;
