import type { Account, ProfileInput } from '@wind-band/contract/account';
import type { Database } from '../../database/connection';

const ACCOUNT_COLUMNS = [
  'id',
  'email',
  'displayName',
  'isEditor',
  'plan',
  'planExpiresAt',
  'points',
  'medal',
  'notifyGroups',
  'notifyOther',
  'suspensionReason',
] as const;

export function getAccount(database: Database, userId: string): Promise<Account> {
  return database.selectFrom('appUser').select(ACCOUNT_COLUMNS).where('id', '=', userId).executeTakeFirstOrThrow();
}

export function updateProfile(database: Database, userId: string, profile: ProfileInput): Promise<Account> {
  return database
    .updateTable('appUser')
    .set(profile)
    .where('id', '=', userId)
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns false if no user has `email`. */
export async function grantEditorRole(database: Database, email: string): Promise<boolean> {
  const result = await database
    .updateTable('appUser')
    .set({ isEditor: true })
    .where('email', '=', email)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

/** Serializes the transactions of one user, so that a per-user limit holds under concurrent requests. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('appUser').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}
