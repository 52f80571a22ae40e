import type { ScreenRegistry } from '../../navigation/types';
import { ApplicationScreen } from './application-screen';
import { ApplicationReviewScreen } from './editor/application-review-screen';
import { RepresentativeListScreen } from './editor/representative-list-screen';
import { GroupProfileScreen } from './group-profile-screen';

declare global {
  interface ScreenParameters {
    RepresentativeApplication: { groupId?: string };
    GroupProfileEdit: { groupId: string };
    ApplicationReview: { applicationId: string };
    RepresentativeList: undefined;
  }
}

export const groupRepresentativesScreens = {
  RepresentativeApplication: { component: ApplicationScreen },
  GroupProfileEdit: { component: GroupProfileScreen },
  ApplicationReview: { component: ApplicationReviewScreen },
  RepresentativeList: { component: RepresentativeListScreen },
} satisfies Partial<ScreenRegistry>;
