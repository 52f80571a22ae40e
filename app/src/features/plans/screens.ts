import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    Plan: undefined;
  }
}

export const plansScreens = {
  Plan: { component: () => null },
} satisfies Partial<ScreenRegistry>;
