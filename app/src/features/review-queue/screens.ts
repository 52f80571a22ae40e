import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    ReviewQueue: undefined;
  }
}

export const reviewQueueScreens = {
  ReviewQueue: { component: () => null },
} satisfies Partial<ScreenRegistry>;
