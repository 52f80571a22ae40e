import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ContributionForm: { competitionId?: string };
  }
}

export const contributionsScreens = {
  ContributionForm: { component: () => null },
} satisfies Partial<ScreenRegistry>;
