import * as account from '../features/account/translations';
import * as auth from '../features/auth/translations';
import * as competitionEditor from '../features/competitions/editor/translations';
import * as competitions from '../features/competitions/translations';
import * as editorConsole from '../features/editor-console/translations';
import * as favorites from '../features/favorites/translations';
import * as groupPage from '../features/group-page/translations';
import * as groups from '../features/groups/translations';
import * as myPage from '../features/my-page/translations';
import * as notifications from '../features/notifications/translations';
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
};
