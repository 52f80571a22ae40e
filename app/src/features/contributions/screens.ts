import type { ScreenRegistry } from '../../navigation/types';
import { ContributionListScreen } from './contribution-list-screen';
import { ContributionReviewScreen } from './editor/contribution-review-screen';
import { ContributionFormScreen } from './form/contribution-form-screen';

declare global {
  interface ScreenParameters {
    /** Without `competitionId`, the form reports a competition that is not listed. */
    ContributionForm: { competitionId?: string };
    ContributionList: undefined;
    ContributionReview: { contributionId: string };
  }
}

export const contributionsScreens = {
  ContributionForm: { component: ContributionFormScreen },
  ContributionList: { component: ContributionListScreen },
  ContributionReview: { component: ContributionReviewScreen },
} satisfies Partial<ScreenRegistry>;
