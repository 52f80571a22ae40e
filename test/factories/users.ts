import { randomUUID } from 'node:crypto';
import type { AppUser } from '@wind-band/server/database/schema';
import { insertSession } from '@wind-band/server/features/auth/queries';
import { signSessionToken } from '@wind-band/server/http/session-token';
import type { Insertable } from 'kysely';
import { createTestClient } from '../server/api-client';
import type { TestServer } from '../server/test-server';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Creates a signed-in user. `client` calls the API with their token. */
export async function createUser(server: TestServer, values: Insertable<AppUser> = {}) {
  const user = await server.database
    .insertInto('appUser')
    .values({ email: `${randomUUID()}@example.com`, displayName: 'ホルン吹き', ...values })
    .returning(['id', 'email', 'displayName'])
    .executeTakeFirstOrThrow();
  const token = await signSessionToken(server.context.config.authSecret, await insertSession(server.database, user.id));
  return { ...user, token, client: createTestClient(server.url, token) };
}

export function createGuest(server: TestServer): Promise<TestUser> {
  return createUser(server, { email: null, displayName: '' });
}

export function createEditor(server: TestServer): Promise<TestUser> {
  return createUser(server, { isEditor: true, displayName: '編集部' });
}

/** Creates a user who follows `groups` and has one registered device. */
export async function createFollower(server: TestServer, groups: { id: string }[], { locale = 'ja' } = {}) {
  const user = await createUser(server);
  const deviceToken = randomUUID();
  await user.client.notifications.registerDevice({ platform: 'ios', token: deviceToken, locale });
  for (const group of groups) await user.client.favorites.add({ groupId: group.id });
  return { ...user, deviceToken };
}

/** Waits for pending mails and returns the code in the latest one. */
export async function readMailedCode(server: TestServer): Promise<string | undefined> {
  await server.waitForJobs();
  return server.mails.at(-1)?.text.match(/^\d{6}$/m)?.[0];
}
