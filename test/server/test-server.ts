import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSmtpMailer } from '@wind-band/server/adapters/smtp-mailer';
import type { ServerConfig, ServerDependencies } from '@wind-band/server/context';
import { createLogger } from '@wind-band/server/logger';
import { startServer } from '@wind-band/server/start-server';
import { sql } from 'kysely';
import { createFakeImageGenerator } from '../../dev/server/fake-image-generator';
import { createFakePaymentProvider } from '../../dev/server/fake-payment-provider';
import { createFakePushSender } from '../../dev/server/fake-push-sender';
import { dropDatabase, getDatabaseUrl } from '../../dev/server/local-database';
import { SAMPLE_OPERATOR } from '../../dev/server/sample-data/operator';
import { createTestClient } from './api-client';
import { startSmtpInbox } from './smtp-inbox';
import { createTestDatabase, snapshotDatabase } from './test-database';
import { waitUntil } from './wait-until';

interface TestServerOptions {
  config?: Partial<ServerConfig>;
  dependencies?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A clock that follows real time until `setTime` fixes it. */
function createTestClock() {
  let fixedTime: string | undefined;
  return {
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    setTime(timestamp: string | undefined) {
      fixedTime = timestamp;
    },
  };
}

/** Starts the real server on a database of its own. Most test files call setUpTestServer instead. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseName = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wind-band-media-'));
  const inbox = await startSmtpInbox();
  const logEntries = [];
  const clock = createTestClock();
  const standIns = {
    clock,
    imageGenerator: createFakeImageGenerator(),
    paymentProvider: createFakePaymentProvider({ clock, getServerUrl: () => url }),
    pushSender: createFakePushSender(),
  };

  const config: ServerConfig = {
    databaseUrl: getDatabaseUrl(databaseName),
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'https://windband.example',
    authSecret: 'test-only-secret',
    mediaDirectory,
    trustedProxyCount: 0,
    getRendererArguments: (name) => [`server/dist/renderers/${name}.js`],
    operator: SAMPLE_OPERATOR,
    responseCacheTtlMs: 0,
    ...options.config,
  };
  const server = await startServer(config, {
    ...standIns,
    logger: createLogger('trace', { write: (line) => logEntries.push(JSON.parse(line)) }),
    mailer: createSmtpMailer({ url: inbox.url, from: 'no-reply@windband.example' }),
    ...options.dependencies,
  });
  const { database } = server.context;
  const url = `http://127.0.0.1:${server.port}`;
  const restoreDatabase = await snapshotDatabase(database);

  /** Waits until no job is running or due. */
  async function waitForJobs() {
    const dueJobs = sql`select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
    await waitUntil(async () => (await dueJobs.execute(database)).rows.length === 0);
  }

  return {
    ...standIns,
    url,
    database,
    context: server.context,
    /** A client without a token. */
    client: createTestClient(url),
    mails: inbox.mails,
    logEntries,
    waitForJobs,

    /** Runs the jobs that wait for a retry delay. */
    async runDelayedJobs() {
      await waitForJobs();
      await sql`update graphile_worker._private_jobs set run_at = now()`.execute(database);
      await sql`select pg_notify('jobs:insert', '{"count":1}')`.execute(database);
      await waitForJobs();
    },

    /** Returns the SQL statements that requests ran during `action`, without `begin` and `commit`. */
    async recordStatements(action: () => Promise<unknown>): Promise<string[]> {
      const startIndex = logEntries.length;
      await action();
      return logEntries
        .slice(startIndex)
        .filter(
          (entry) => entry.component === 'http' && entry.sql !== undefined && !['begin', 'commit'].includes(entry.sql),
        )
        .map((entry) => entry.sql);
    },

    async resetState() {
      await waitForJobs();
      await restoreDatabase();
      await rm(mediaDirectory, { recursive: true });
      await mkdir(mediaDirectory);
      clock.setTime(undefined);
      standIns.imageGenerator.resetState();
      standIns.paymentProvider.resetState();
      standIns.pushSender.failureKindsByToken.clear();
      for (const records of [standIns.pushSender.sentPushes, inbox.mails, logEntries]) records.length = 0;
    },

    async stop() {
      await server.stop();
      await inbox.stop();
      await rm(mediaDirectory, { recursive: true });
      await dropDatabase(databaseName);
    },
  };
}

/** Gives a test file one server, reset after each test. The returned object is filled in before the first test. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.resetState());
  afterAll(() => server.stop());
  return server;
}
