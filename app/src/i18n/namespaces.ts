import * as account from '../features/account/translations';
import * as articles from '../features/articles/translations';
import * as auth from '../features/auth/translations';
import * as columns from '../features/columns/translations';
import * as competitionEditor from '../features/competitions/editor/translations';
import * as competitions from '../features/competitions/translations';
import * as concerts from '../features/concerts/translations';
import * as contributions from '../features/contributions/translations';
import * as editorConsole from '../features/editor-console/translations';
import * as favorites from '../features/favorites/translations';
import * as flyerGenerator from '../features/flyer-generator/translations';
import * as groupPage from '../features/group-page/translations';
import * as groupRepresentatives from '../features/group-representatives/translations';
import * as groups from '../features/groups/translations';
import * as media from '../features/media/translations';
import * as moderation from '../features/moderation/translations';
import * as myPage from '../features/my-page/translations';
import * as notifications from '../features/notifications/translations';
import * as organizerTools from '../features/organizer-tools/translations';
import * as organizers from '../features/organizers/translations';
import * as pieces from '../features/pieces/translations';
import * as plans from '../features/plans/translations';
import * as programs from '../features/programs/translations';
import * as resultImport from '../features/result-import/translations';
import * as reviewQueue from '../features/review-queue/translations';
import * as richText from '../features/rich-text/translations';
import * as supportMessages from '../features/support-messages/translations';
import * as surveys from '../features/surveys/translations';
import * as tickets from '../features/tickets/translations';
import * as common from './common-translations';
import * as errors from './error-translations';
import * as places from './place-translations';

export const NAMESPACES = {
  account,
  auth,
  common,
  competitionEditor,
  competitions,
  editorConsole,
  errors,
  favorites,
  groupPage,
  groups,
  myPage,
  notifications,
  places,
  resultImport,
  pieces,
  media,
  concerts,
  contributions,
  reviewQueue,
  groupRepresentatives,
  articles,
  columns,
  supportMessages,
  moderation,
  plans,
  organizers,
  programs,
  tickets,
  surveys,
  flyerGenerator,
  organizerTools,
  richText,
};
