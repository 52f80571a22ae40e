import type { Account, ProfileInput } from '@wind-band/contract/account';
import type { CodeVerificationInput } from '@wind-band/contract/auth';
import { getTokyoDate } from '@wind-band/contract/tokyo-time';
import type { ServerContext, UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { consumeChallenge } from '../auth/challenges';
import { findCredentials } from '../auth/queries';
import { ticketDeletionPushJobs } from '../concerts/jobs';
import { deleteUnpublishedConcerts } from '../concerts/queries';
import { anonymizeContributions } from '../contributions/queries';
import { deletePrivateMedia } from '../media/deletion';
import { requireAcceptableDisplayName } from '../moderation/display-name';
import {
  deleteAuthoredArticles,
  deleteUser,
  detachArticlePhotos,
  listOrganizedConcertIds,
  lockUserForDeletion,
} from './deletion-queries';
import { updateProfile } from './queries';

export async function changeProfile({ database, user }: UserContext, profile: ProfileInput): Promise<Account> {
  await requireAcceptableDisplayName(database, profile.displayName);
  return updateProfile(database, user.id, profile);
}

async function notifyTicketHolders(transaction: Database, organizerId: string, currentDate: string): Promise<void> {
  for (const concertId of await listOrganizedConcertIds(transaction, organizerId, currentDate)) {
    await ticketDeletionPushJobs.enqueueBatches(transaction, { concertId });
  }
}

/** Removes what a foreign-key action cannot; deleting the user's row then removes or anonymizes the rest. */
export async function deleteAccount({ database, clock }: ServerContext, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUserForDeletion(transaction, userId);
    await notifyTicketHolders(transaction, userId, getTokyoDate(clock.getCurrentTime()));
    await anonymizeContributions(transaction, userId);
    await deleteUnpublishedConcerts(transaction, userId);
    // These two precede deletePrivateMedia, which keeps the photos of a published article.
    await deleteAuthoredArticles(transaction, userId);
    await detachArticlePhotos(transaction, userId);
    await deletePrivateMedia(transaction, userId);
    await deleteUser(transaction, userId);
  });
}

export async function deleteAccountWithCode(context: ServerContext, input: CodeVerificationInput): Promise<void> {
  const { email } = await consumeChallenge(context, input, ['account_deletion']);
  const user = await findCredentials(context.database, email);
  if (user !== undefined) await deleteAccount(context, user.id);
}
