import { accountScreens } from '../features/account/screens';
import { articlesScreens } from '../features/articles/screens';
import { authScreens } from '../features/auth/screens';
import { columnsScreens } from '../features/columns/screens';
import { competitionsScreens } from '../features/competitions/screens';
import { concertsScreens } from '../features/concerts/screens';
import { contributionsScreens } from '../features/contributions/screens';
import { editorConsoleScreens } from '../features/editor-console/screens';
import { favoritesScreens } from '../features/favorites/screens';
import { flyerGeneratorScreens } from '../features/flyer-generator/screens';
import { groupPageScreens } from '../features/group-page/screens';
import { groupRepresentativesScreens } from '../features/group-representatives/screens';
import { groupsScreens } from '../features/groups/screens';
import { moderationScreens } from '../features/moderation/screens';
import { myPageScreens } from '../features/my-page/screens';
import { organizerToolsScreens } from '../features/organizer-tools/screens';
import { organizersScreens } from '../features/organizers/screens';
import { piecesScreens } from '../features/pieces/screens';
import { plansScreens } from '../features/plans/screens';
import { programsScreens } from '../features/programs/screens';
import { resultImportScreens } from '../features/result-import/screens';
import { reviewQueueScreens } from '../features/review-queue/screens';
import { surveysScreens } from '../features/surveys/screens';
import { ticketsScreens } from '../features/tickets/screens';
import type { ScreenRegistry } from './types';

export const SCREENS: ScreenRegistry = {
  ...accountScreens,
  ...authScreens,
  ...competitionsScreens,
  ...editorConsoleScreens,
  ...favoritesScreens,
  ...groupPageScreens,
  ...groupsScreens,
  ...myPageScreens,
  ...flyerGeneratorScreens,
  ...surveysScreens,
  ...ticketsScreens,
  ...programsScreens,
  ...organizerToolsScreens,
  ...organizersScreens,
  ...plansScreens,
  ...moderationScreens,
  ...columnsScreens,
  ...articlesScreens,
  ...groupRepresentativesScreens,
  ...reviewQueueScreens,
  ...contributionsScreens,
  ...concertsScreens,
  ...piecesScreens,
  ...resultImportScreens,
};
