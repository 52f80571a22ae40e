import type { Page } from '@wind-band/contract/fields';
import type { ModeratedUser, SuspensionInput } from '@wind-band/contract/moderation';
import type { Database } from '../../database/connection';
import { buildPage, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

const USER_COLUMNS = ['id', 'displayName', 'suspendedAt', 'suspensionReason'] as const;

export function findModeratedUser(database: Database, userId: string): Promise<ModeratedUser | undefined> {
  return database.selectFrom('appUser').select(USER_COLUMNS).where('id', '=', userId).executeTakeFirst();
}

export async function listSuspendedUsers(database: Database, cursor: string | undefined): Promise<Page<ModeratedUser>> {
  const users = await database
    .selectFrom('appUser')
    .select(USER_COLUMNS)
    .where('suspendedAt', 'is not', null)
    .where(isBelowCursor(['suspendedAt', 'id'], cursor))
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .$narrowType<{ suspendedAt: string }>()
    .execute();
  return buildPage(users, (user) => [user.suspendedAt, user.id]);
}

/** Returns false if the user is already suspended. */
export async function setSuspension(
  database: Database,
  { userId, reason }: SuspensionInput,
  suspendedAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('appUser')
    .set({ suspendedAt, suspensionReason: reason })
    .where('id', '=', userId)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

/** Returns false if the user is not suspended. */
export async function clearSuspension(database: Database, userId: string): Promise<boolean> {
  const result = await database
    .updateTable('appUser')
    .set({ suspendedAt: null, suspensionReason: null })
    .where('id', '=', userId)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}
