import type { ScreenRegistry } from '../../navigation/types';
import { BlockedUsersScreen } from './blocked-users-screen';
import { ModeratedContentScreen } from './moderated-content-screen';
import { ReportReviewScreen } from './report-review-screen';
import { WordListsScreen } from './word-lists-screen';

declare global {
  interface ScreenParameters {
    ReportReview: { reportId: string };
    ModeratedContent: undefined;
    WordLists: undefined;
    BlockedUsers: undefined;
  }
}

export const moderationScreens = {
  ReportReview: { component: ReportReviewScreen },
  ModeratedContent: { component: ModeratedContentScreen },
  WordLists: { component: WordListsScreen },
  BlockedUsers: { component: BlockedUsersScreen },
} satisfies Partial<ScreenRegistry>;
