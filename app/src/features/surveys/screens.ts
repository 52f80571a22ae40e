import type { ScreenRegistry } from '../../navigation/types';
import { SurveyBuilderScreen } from './organizer/survey-builder-screen';
import { SurveyManagementScreen } from './organizer/survey-management-screen';
import { SurveyTextAnswersScreen } from './organizer/survey-text-answers-screen';
import { SurveyAnswerScreen } from './survey-answer-screen';

declare global {
  interface ScreenParameters {
    SurveyAnswer: { concertId: string };
    SurveyManagement: { concertId: string };
    SurveyBuilder: { concertId: string };
    SurveyTextAnswers: { concertId: string; questionIndex: number; questionText: string };
  }
}

export const surveysScreens = {
  SurveyAnswer: { component: SurveyAnswerScreen, linkPath: 'concerts/:concertId/survey' },
  SurveyManagement: { component: SurveyManagementScreen, linkPath: 'organizer/concerts/:concertId/survey' },
  SurveyBuilder: { component: SurveyBuilderScreen },
  SurveyTextAnswers: { component: SurveyTextAnswersScreen },
} satisfies Partial<ScreenRegistry>;
