import type { DeletionImpact } from '@wind-band/contract/account';
import type { Database } from '../../database/connection';

export function getDeletionImpact(database: Database, userId: string): Promise<DeletionImpact> {
  return database
    .selectFrom('concert')
    .select((builder) => builder.fn.countAll<number>().as('organizedConcertCount'))
    .where('organizerId', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Lists the published concerts that the user organizes on or after `startDate`. */
export async function listOrganizedConcertIds(
  database: Database,
  userId: string,
  startDate: string,
): Promise<string[]> {
  const concerts = await database
    .selectFrom('concert')
    .select('id')
    .where('organizerId', '=', userId)
    .where('status', '=', 'published')
    .where('date', '>=', startDate)
    .execute();
  return concerts.map((concert) => concert.id);
}

/** Unlike lockUser, this also makes every insert that refers to the user wait, so that none escapes the deletion. */
export async function lockUserForDeletion(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('appUser').select('id').where('id', '=', userId).forUpdate().execute();
}

export async function deleteAuthoredArticles(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('article').where('authorId', '=', userId).execute();
}

/** Removes the user's photos from the articles of other representatives, as a new revision of each. */
export async function detachArticlePhotos(transaction: Database, userId: string): Promise<void> {
  const ownMediaIds = transaction.selectFrom('media').select('id').where('ownerId', '=', userId);
  const articleIds = transaction.selectFrom('articlePhoto').select('articleId').where('mediaId', 'in', ownMediaIds);
  await transaction
    .updateTable('article')
    .set((builder) => ({ revision: builder('revision', '+', 1) }))
    .where('id', 'in', articleIds)
    .execute();
  await transaction.deleteFrom('articlePhoto').where('mediaId', 'in', ownMediaIds).execute();
}

/** Also deletes the challenges for the user's address, which no foreign key ties to the user. */
export async function deleteUser(transaction: Database, userId: string): Promise<void> {
  const user = await transaction.deleteFrom('appUser').where('id', '=', userId).returning('email').executeTakeFirst();
  if (user?.email) await transaction.deleteFrom('emailChallenge').where('email', '=', user.email).execute();
}
