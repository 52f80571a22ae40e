import { accountsMigration } from './0001-accounts';
import { groupsMigration } from './0002-groups';
import { competitionsMigration } from './0003-competitions';
import { schoolsMigration } from './0004-schools';
import { piecesMigration } from './0005-pieces';
import { mediaMigration } from './0006-media';
import { concertsMigration } from './0007-concerts';
import { contributionsMigration } from './0008-contributions';
import { groupRepresentativesMigration } from './0009-group-representatives';
import { articlesMigration } from './0010-articles';
import { supportMessagesMigration } from './0011-support-messages';
import { moderationMigration } from './0012-moderation';
import { plansMigration } from './0013-plans';
import { columnsMigration } from './0014-columns';
import { organizersMigration } from './0015-organizers';
import { programsMigration } from './0016-programs';
import { ticketsMigration } from './0017-tickets';
import { surveysMigration } from './0018-surveys';
import { flyerGeneratorMigration } from './0019-flyer-generator';
import { suspensionsAndArticleReviewMigration } from './0020-suspensions-and-article-review';
import { groupProfileRevisionsMigration } from './0021-group-profile-revisions';
import { organizerTransferMigration } from './0022-organizer-transfer';
import { undatedRevisionsMigration } from './0023-undated-revisions';
import { wordListsMigration } from './0024-word-lists';
import { filterIndexesMigration } from './0025-filter-indexes';
import { wordListAdditionsMigration } from './0026-word-list-additions';

/** The SQL of each migration, by name. A released migration is never edited; a change is a new entry. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accountsMigration,
  '0002-groups': groupsMigration,
  '0003-competitions': competitionsMigration,
  '0004-schools': schoolsMigration,
  '0005-pieces': piecesMigration,
  '0006-media': mediaMigration,
  '0007-concerts': concertsMigration,
  '0008-contributions': contributionsMigration,
  '0009-group-representatives': groupRepresentativesMigration,
  '0010-articles': articlesMigration,
  '0011-support-messages': supportMessagesMigration,
  '0012-moderation': moderationMigration,
  '0013-plans': plansMigration,
  '0014-columns': columnsMigration,
  '0015-organizers': organizersMigration,
  '0016-programs': programsMigration,
  '0017-tickets': ticketsMigration,
  '0018-surveys': surveysMigration,
  '0019-flyer-generator': flyerGeneratorMigration,
  '0020-suspensions-and-article-review': suspensionsAndArticleReviewMigration,
  '0021-group-profile-revisions': groupProfileRevisionsMigration,
  '0022-organizer-transfer': organizerTransferMigration,
  '0023-undated-revisions': undatedRevisionsMigration,
  '0024-word-lists': wordListsMigration,
  '0025-filter-indexes': filterIndexesMigration,
  '0026-word-list-additions': wordListAdditionsMigration,
};
