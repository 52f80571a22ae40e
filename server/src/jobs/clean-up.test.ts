import { sql } from 'kysely';
import { setUpTestServer } from '../../../test/server/test-server';
import { insertChallenge } from '../features/auth/challenge-queries';
import { deleteExpiredChallengesJob } from '../features/auth/jobs';
import { deleteOldPaymentEventsJob } from '../features/plans/jobs';
import { insertPaymentEvent } from '../features/plans/queries';
import { deleteExpiredRateLimitsJob, deleteFailedJobsJob } from './maintenance';

const CURRENT_TIME = '2026-08-31T12:00:00Z';

const server = setUpTestServer();

beforeEach(() => server.clock.setTime(CURRENT_TIME));

test('deletes only the rate limit counters that have expired', async () => {
  const counters = [
    { key: 'expired', expire: Date.parse(CURRENT_TIME) - 1 },
    { key: 'active', expire: Date.parse(CURRENT_TIME) + 1 },
  ];
  await server.database.insertInto('rateLimit').values(counters).execute();

  await deleteExpiredRateLimitsJob.run(server.context);

  expect(await server.database.selectFrom('rateLimit').select('key').execute()).toEqual([{ key: 'active' }]);
});

test('deletes only the challenges that expired over a day ago', async () => {
  const challenge = { email: 'horn@example.com', purpose: 'sign_in', locale: 'ja' };
  await insertChallenge(server.database, challenge, new Date('2026-08-30T11:59:00Z'));
  const recentId = await insertChallenge(server.database, challenge, new Date('2026-08-30T12:01:00Z'));

  await deleteExpiredChallengesJob.run(server.context);

  expect(await server.database.selectFrom('emailChallenge').select('id').execute()).toEqual([{ id: recentId }]);
});

test('deletes only the payment events received over 30 days ago', async () => {
  await insertPaymentEvent(server.database, 'old', new Date('2026-08-01T11:59:00Z'));
  await insertPaymentEvent(server.database, 'recent', new Date('2026-08-01T12:01:00Z'));

  await deleteOldPaymentEventsJob.run(server.context);

  expect(await server.database.selectFrom('paymentEvent').select('id').execute()).toEqual([{ id: 'recent' }]);
});

describe('failed jobs', () => {
  afterEach(() => sql`delete from graphile_worker._private_jobs`.execute(server.database));

  test.each([
    { attemptCount: 10, ageDays: 8, expectedJobCount: 0 },
    { attemptCount: 10, ageDays: 6, expectedJobCount: 1 },
    { attemptCount: 9, ageDays: 8, expectedJobCount: 1 },
  ])(
    'keeps $expectedJobCount of one job with $attemptCount of 10 attempts, due $ageDays days ago',
    async ({ attemptCount, ageDays, expectedJobCount }) => {
      const { database } = server;
      const dueTime = sql`now() - ${ageDays} * interval '1 day'`;
      await sql`select graphile_worker.add_job('unhandled', run_at => ${dueTime}, max_attempts => 10)`.execute(
        database,
      );
      await sql`update graphile_worker._private_jobs set attempts = ${attemptCount}`.execute(database);

      await deleteFailedJobsJob.run(server.context);

      expect((await sql`select from graphile_worker.jobs`.execute(database)).rows).toHaveLength(expectedJobCount);
    },
  );
});
