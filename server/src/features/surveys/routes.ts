import { forAnyone, forUser } from '../../http/access';
import { forUnsuspendedUser } from '../moderation/access';
import { answerSurvey } from './answer-service';
import {
  closeSurvey,
  deleteSurveyAnswers,
  getSurveyOverview,
  listTextAnswers,
  openSurvey,
  saveSurvey,
} from './organizer-service';
import { findOpenSurvey } from './queries';

export const surveysRoutes = {
  getOpen: forAnyone.surveys.getOpen.handler(async ({ context, input }) => ({
    survey: (await findOpenSurvey(context.database, input.concertId)) ?? null,
  })),
  answer: forAnyone.surveys.answer.handler(({ context, input }) => answerSurvey(context, input)),
  getOverview: forUser.surveys.getOverview.handler(({ context, input }) => getSurveyOverview(context, input.concertId)),
  save: forUnsuspendedUser.surveys.save.handler(({ context, input }) => saveSurvey(context, input)),
  open: forUnsuspendedUser.surveys.open.handler(({ context, input }) => openSurvey(context, input.concertId)),
  close: forUser.surveys.close.handler(({ context, input }) => closeSurvey(context, input.concertId)),
  listTextAnswers: forUser.surveys.listTextAnswers.handler(({ context, input }) => listTextAnswers(context, input)),
  deleteAnswers: forUser.surveys.deleteAnswers.handler(({ context, input }) =>
    deleteSurveyAnswers(context, input.concertId),
  ),
};
