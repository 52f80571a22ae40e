import type { ScreenRegistry } from '../../navigation/types';
import { ReviewQueueScreen } from './review-queue-screen';

declare global {
  interface ScreenParameters {
    ReviewQueue: undefined;
  }
}

export const reviewQueueScreens = {
  ReviewQueue: { component: ReviewQueueScreen },
} satisfies Partial<ScreenRegistry>;
