import { accountAccess } from './account';
import { articlesAccess } from './articles';
import { columnsAccess } from './columns';
import { concertsAccess } from './concerts';
import { contributionsAccess } from './contributions';
import { flyerGeneratorAccess } from './flyer-generator';
import { groupRepresentativesAccess } from './group-representatives';
import { groupsAccess } from './groups';
import { mediaAccess } from './media';
import { moderationAccess } from './moderation';
import { organizersAccess } from './organizers';
import { piecesAccess } from './pieces';
import { plansAccess } from './plans';
import { programsAccess } from './programs';
import { resultImportAccess } from './result-import';
import { resultsAccess } from './results';
import { reviewQueueAccess } from './review-queue';
import type { AccessTable } from './roles';
import { supportMessagesAccess } from './support-messages';
import { surveysAccess } from './surveys';
import { ticketsAccess } from './tickets';

export const ACCESS_TABLE: AccessTable = {
  ...accountAccess,
  ...groupsAccess,
  ...resultsAccess,
  ...resultImportAccess,
  ...piecesAccess,
  ...mediaAccess,
  ...concertsAccess,
  ...contributionsAccess,
  ...reviewQueueAccess,
  ...groupRepresentativesAccess,
  ...articlesAccess,
  ...columnsAccess,
  ...supportMessagesAccess,
  ...moderationAccess,
  ...plansAccess,
  ...organizersAccess,
  ...programsAccess,
  ...ticketsAccess,
  ...surveysAccess,
  ...flyerGeneratorAccess,
};
