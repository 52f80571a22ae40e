import type { Author } from '@wind-band/contract/moderation';
import type { Database } from '../../database/connection';

export function listBlockedUsers(database: Database, userId: string): Promise<Author[]> {
  return database
    .selectFrom('userBlock')
    .innerJoin('appUser', 'appUser.id', 'userBlock.blockedUserId')
    .select(['appUser.id', 'displayName'])
    .where('userId', '=', userId)
    .orderBy('displayName')
    .execute();
}

/** Returns false if the block already exists. */
export async function insertBlock(database: Database, userId: string, blockedUserId: string): Promise<boolean> {
  const result = await database
    .insertInto('userBlock')
    .values({ userId, blockedUserId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deleteBlock(database: Database, userId: string, blockedUserId: string): Promise<void> {
  await database
    .deleteFrom('userBlock')
    .where('userId', '=', userId)
    .where('blockedUserId', '=', blockedUserId)
    .execute();
}
