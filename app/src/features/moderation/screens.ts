import type { ContentKind } from '@wind-band/contract/moderation';
import type { ScreenRegistry } from '../../navigation/types';
import { BlockedUsersScreen } from './blocked-users-screen';
import { ModeratedContentScreen } from './moderated-content-screen';
import { ModeratedUserScreen } from './moderated-user-screen';
import { ReportReviewScreen } from './report-review-screen';
import { SuspendedUsersScreen } from './suspended-users-screen';
import { WordListsScreen } from './word-lists-screen';

declare global {
  interface ScreenParameters {
    ReportReview: { reportId: string };
    ModeratedContent: undefined;
    ModeratedUser: { userId: string; kind?: ContentKind };
    SuspendedUsers: undefined;
    WordLists: undefined;
    BlockedUsers: undefined;
  }
}

export const moderationScreens = {
  ReportReview: { component: ReportReviewScreen },
  ModeratedContent: { component: ModeratedContentScreen },
  ModeratedUser: { component: ModeratedUserScreen },
  SuspendedUsers: { component: SuspendedUsersScreen },
  WordLists: { component: WordListsScreen },
  BlockedUsers: { component: BlockedUsersScreen },
} satisfies Partial<ScreenRegistry>;
