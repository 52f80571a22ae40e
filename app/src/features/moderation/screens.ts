import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ReportReview: { reportId: string };
    ModeratedContent: undefined;
    WordLists: undefined;
    BlockedUsers: undefined;
  }
}

export const moderationScreens = {
  ReportReview: { component: () => null },
  ModeratedContent: { component: () => null },
  WordLists: { component: () => null },
  BlockedUsers: { component: () => null },
} satisfies Partial<ScreenRegistry>;
