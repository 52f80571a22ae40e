import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { EmailChallenge } from '../../database/schema';

export type StoredChallenge = Selectable<EmailChallenge>;
export type NewChallenge = Pick<
  Insertable<EmailChallenge>,
  'email' | 'purpose' | 'locale' | 'passwordHash' | 'displayName'
>;

export async function insertChallenge(database: Database, challenge: NewChallenge, expiresAt: Date): Promise<string> {
  const { id } = await database
    .insertInto('emailChallenge')
    .values({ ...challenge, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findChallenge(database: Database, challengeId: string): Promise<StoredChallenge | undefined> {
  return database.selectFrom('emailChallenge').selectAll().where('id', '=', challengeId).executeTakeFirst();
}

export async function updateChallenge(
  database: Database,
  challengeId: string,
  values: Updateable<EmailChallenge>,
): Promise<void> {
  await database.updateTable('emailChallenge').set(values).where('id', '=', challengeId).execute();
}

/** Returns false if `codeHash` does not match. Of two concurrent calls, one returns true. */
export async function deleteChallengeByCodeHash(
  database: Database,
  challengeId: string,
  codeHash: string,
): Promise<boolean> {
  const result = await database
    .deleteFrom('emailChallenge')
    .where('id', '=', challengeId)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteChallengesExpiredBefore(database: Database, cutoffTime: Date): Promise<void> {
  await database.deleteFrom('emailChallenge').where('expiresAt', '<', cutoffTime.toISOString()).execute();
}
