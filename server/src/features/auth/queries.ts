import type { Locale } from '@wind-band/contract/fields';
import type { Database } from '../../database/connection';

export interface Credentials {
  id: string;
  passwordHash: string | null;
}

export function findCredentials(database: Database, email: string): Promise<Credentials | undefined> {
  return database.selectFrom('appUser').select(['id', 'passwordHash']).where('email', '=', email).executeTakeFirst();
}

export async function insertGuest(database: Database): Promise<string> {
  const { id } = await database.insertInto('appUser').defaultValues().returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function insertUserIfMissing(
  database: Database,
  user: { email: string; displayName: string; locale: Locale; termsAcceptedAt: Date },
): Promise<void> {
  await database
    .insertInto('appUser')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
}

export async function updatePasswordHash(database: Database, userId: string, passwordHash: string): Promise<void> {
  await database.updateTable('appUser').set({ passwordHash }).where('id', '=', userId).execute();
}

export function insertSession(database: Database, userId: string): Promise<{ id: string; userId: string }> {
  return database.insertInto('authSession').values({ userId }).returning(['id', 'userId']).executeTakeFirstOrThrow();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('authSession').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('authSession').where('userId', '=', userId).execute();
}
