import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectDatabase } from '@wind-band/server/database/connection';
import { createLogger } from '@wind-band/server/logger';
import { sql } from 'kysely';
import { dropDatabase, getDatabaseUrl } from '../../dev/server/local-database';
import { startLoopbackPushService } from '../../dev/server/loopback-push-service';
import { buildApnsEnvironment, startProductionProcess } from '../../dev/server/production-process';
import { createTestClient } from '../server/api-client';
import { createTestDatabase } from '../server/test-database';
import { waitUntil } from '../server/wait-until';

/** One database and one loopback APNs service, on which a test starts production server processes. */
export async function startDeployment() {
  const databaseName = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wind-band-media-'));
  const { database, pool } = connectDatabase(getDatabaseUrl(databaseName), createLogger('silent'));
  const authSecret = randomBytes(32).toString('base64');
  const getPushReply = jest.fn(() => ({ status: 200 }));
  const pushService = await startLoopbackPushService(getPushReply);
  const instances = [];

  return {
    database,
    databaseUrl: getDatabaseUrl(databaseName),
    getPushReply,

    /** The result can be passed to the factories in place of a TestServer. */
    async startInstance(databaseUrl = getDatabaseUrl(databaseName)) {
      const instance = await startProductionProcess(['server/dist/main.js'], {
        ...buildApnsEnvironment(pushService.origin),
        DATABASE_URL: databaseUrl,
        AUTH_SECRET: authSecret,
        MEDIA_DIRECTORY: mediaDirectory,
      });
      instances.push(instance);
      return { ...instance, database, context: { config: { authSecret } }, client: createTestClient(instance.url) };
    },

    async insertFollowers(groupId: string, followerCount: number) {
      await sql`
        with new_user as (insert into app_user (locale) select 'ja' from generate_series(1, ${followerCount}) returning id),
          new_favorite as (insert into favorite (user_id, group_id) select id, ${groupId} from new_user),
          new_session as (insert into auth_session (user_id) select id from new_user returning id, user_id)
        insert into device (user_id, session_id, platform, token, locale)
        select user_id, id, 'ios', id, 'ja' from new_session`.execute(database);
    },

    waitForEmptyQueue: () =>
      waitUntil(async () => (await sql`select from graphile_worker.jobs`.execute(database)).rows.length === 0),

    async stop() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await pushService.stop();
      await pool.end();
      await rm(mediaDirectory, { recursive: true });
      await dropDatabase(databaseName);
    },
  };
}
