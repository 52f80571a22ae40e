import type { Plan } from '@wind-band/contract/account';
import type { ScreenRegistry } from '../../navigation/types';
import { PlanScreen } from './plan-screen';

declare global {
  interface ScreenParameters {
    /** With `minPlan`, the screen offers only the plans that include it. */
    Plan: { minPlan: Plan } | undefined;
  }
}

export const plansScreens = {
  Plan: { component: PlanScreen, linkPath: 'plan' },
} satisfies Partial<ScreenRegistry>;
