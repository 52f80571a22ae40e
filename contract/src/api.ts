import type { ContractRouterClient } from '@orpc/contract';
import { accountContract } from './account';
import { articlesContract } from './articles';
import { authContract } from './auth';
import { columnsContract } from './columns';
import { competitionsContract } from './competitions';
import { concertsContract } from './concerts';
import { contributionsContract } from './contributions';
import { favoritesContract } from './favorites';
import { flyerGeneratorContract } from './flyer-generator';
import { groupRepresentativesContract } from './group-representatives';
import { groupsContract } from './groups';
import { moderationContract } from './moderation';
import { notificationsContract } from './notifications';
import { organizersContract } from './organizers';
import { piecesContract } from './pieces';
import { plansContract } from './plans';
import { programsContract } from './programs';
import { resultImportContract } from './result-import';
import { reviewQueueContract } from './review-queue';
import { supportMessagesContract } from './support-messages';
import { surveysContract } from './surveys';
import { ticketsContract } from './tickets';

export const apiContract = {
  account: accountContract,
  auth: authContract,
  competitions: competitionsContract,
  favorites: favoritesContract,
  groups: groupsContract,
  notifications: notificationsContract,
  resultImport: resultImportContract,
  pieces: piecesContract,
  concerts: concertsContract,
  contributions: contributionsContract,
  reviewQueue: reviewQueueContract,
  groupRepresentatives: groupRepresentativesContract,
  articles: articlesContract,
  columns: columnsContract,
  supportMessages: supportMessagesContract,
  moderation: moderationContract,
  plans: plansContract,
  organizers: organizersContract,
  programs: programsContract,
  tickets: ticketsContract,
  surveys: surveysContract,
  flyerGenerator: flyerGeneratorContract,
};

export interface ApiCallContext {
  /** Replaces the client's default timeout. */
  timeoutMs?: number;
}

export type ApiClient = ContractRouterClient<typeof apiContract, ApiCallContext>;
