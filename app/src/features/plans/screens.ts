import type { ScreenRegistry } from '../../navigation/types';
import { PlanScreen } from './plan-screen';

declare global {
  interface ScreenParameters {
    Plan: undefined;
  }
}

export const plansScreens = {
  Plan: { component: PlanScreen, linkPath: 'plan' },
} satisfies Partial<ScreenRegistry>;
