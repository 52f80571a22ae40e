import { accountRoutes } from '../features/account/routes';
import { articlesRoutes } from '../features/articles/routes';
import { authRoutes } from '../features/auth/routes';
import { columnsRoutes } from '../features/columns/routes';
import { competitionsRoutes } from '../features/competitions/routes';
import { concertsRoutes } from '../features/concerts/routes';
import { contributionsRoutes } from '../features/contributions/routes';
import { favoritesRoutes } from '../features/favorites/routes';
import { flyerGeneratorRoutes } from '../features/flyer-generator/routes';
import { groupRepresentativesRoutes } from '../features/group-representatives/routes';
import { groupsRoutes } from '../features/groups/routes';
import { moderationRoutes } from '../features/moderation/routes';
import { notificationsRoutes } from '../features/notifications/routes';
import { organizersRoutes } from '../features/organizers/routes';
import { piecesRoutes } from '../features/pieces/routes';
import { plansRoutes } from '../features/plans/routes';
import { programsRoutes } from '../features/programs/routes';
import { resultImportRoutes } from '../features/result-import/routes';
import { reviewQueueRoutes } from '../features/review-queue/routes';
import { supportMessagesRoutes } from '../features/support-messages/routes';
import { surveysRoutes } from '../features/surveys/routes';
import { ticketsRoutes } from '../features/tickets/routes';
import { forAnyone } from './access';

export const apiRouter = forAnyone.router({
  account: accountRoutes,
  auth: authRoutes,
  competitions: competitionsRoutes,
  favorites: favoritesRoutes,
  groups: groupsRoutes,
  notifications: notificationsRoutes,
  resultImport: resultImportRoutes,
  pieces: piecesRoutes,
  concerts: concertsRoutes,
  contributions: contributionsRoutes,
  reviewQueue: reviewQueueRoutes,
  groupRepresentatives: groupRepresentativesRoutes,
  articles: articlesRoutes,
  columns: columnsRoutes,
  supportMessages: supportMessagesRoutes,
  moderation: moderationRoutes,
  plans: plansRoutes,
  organizers: organizersRoutes,
  programs: programsRoutes,
  tickets: ticketsRoutes,
  surveys: surveysRoutes,
  flyerGenerator: flyerGeneratorRoutes,
});
