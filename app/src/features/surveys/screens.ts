import type { ScreenRegistry } from '../../navigation/types';

declare global {
  interface ScreenParameters {
    SurveyManagement: { concertId: string };
  }
}

export const surveysScreens = {
  SurveyManagement: { component: () => null },
} satisfies Partial<ScreenRegistry>;
