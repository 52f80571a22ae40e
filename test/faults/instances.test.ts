import { sql } from 'kysely';
import { buildPerformance, createCompetition } from '../factories/competitions';
import { createGroup } from '../factories/groups';
import { createTestClient } from '../server/api-client';
import { waitUntil } from '../server/wait-until';
import { startDeployment } from './deployment';

const FOLLOWER_COUNT = 3000;

let deployment;
beforeEach(async () => {
  deployment = await startDeployment();
});
afterEach(() => deployment.stop());

function startTwoInstances() {
  return Promise.all([deployment.startInstance(), deployment.startInstance()]);
}

async function publishToFollowers(instance) {
  const group = await createGroup(instance);
  await deployment.insertFollowers(group.id, FOLLOWER_COUNT);
  await createCompetition(instance, { performances: [buildPerformance(group)] });
}

function listAcceptedHeaders(headerName) {
  const { calls, results } = deployment.getPushReply.mock;
  return calls
    .filter((_call, callIndex) => results[callIndex].value !== null)
    .map(([request]) => request.headers[headerName]);
}

describe('two instances on one database', () => {
  test('share sign-ins', async () => {
    const [firstInstance, secondInstance] = await startTwoInstances();

    const { token, userId } = await firstInstance.client.auth.createGuest();

    expect(await createTestClient(secondInstance.url, token).account.get()).toMatchObject({ id: userId });
  });

  test('share rate limits', async () => {
    const [firstInstance, secondInstance] = await startTwoInstances();
    const credentials = { email: 'horn@example.com', password: 'wrong horn' };

    await Promise.allSettled(
      Array.from({ length: 10 }, () => firstInstance.client.auth.signInWithPassword(credentials)),
    );

    await expect(secondInstance.client.auth.signInWithPassword(credentials)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  test('send each push once', async () => {
    const [firstInstance] = await startTwoInstances();

    await publishToFollowers(firstInstance);
    await deployment.waitForEmptyQueue();

    const devicePaths = listAcceptedHeaders(':path');
    expect([devicePaths.length, new Set(devicePaths).size]).toEqual([FOLLOWER_COUNT, FOLLOWER_COUNT]);
  });
});

test('after a worker is killed during a fan-out, another notifies every follower under one collapse id', async () => {
  const { getPushReply } = deployment;
  const killedInstance = await deployment.startInstance();
  getPushReply.mockImplementation(() => (getPushReply.mock.calls.length <= 700 ? { status: 200 } : null));
  await publishToFollowers(killedInstance);
  await waitUntil(() => getPushReply.mock.calls.length > 700);
  await killedInstance.stop('SIGKILL');
  getPushReply.mockImplementation(() => ({ status: 200 }));

  // Instead of waiting for a minute, make the dead worker's locks a minute old.
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '60 seconds'`.execute(
    deployment.database,
  );
  await deployment.startInstance();
  await deployment.waitForEmptyQueue();

  expect(new Set(listAcceptedHeaders(':path')).size).toBe(FOLLOWER_COUNT);
  expect(new Set(listAcceptedHeaders('apns-collapse-id')).size).toBe(1);
});

test('on SIGTERM during a fan-out, an instance finishes its jobs and exits with 0', async () => {
  const instance = await deployment.startInstance();
  await publishToFollowers(instance);
  await waitUntil(() => deployment.getPushReply.mock.calls.length > 0);

  const { exitCode } = await instance.stop('SIGTERM');

  const lockedJobs = await sql`select from graphile_worker.jobs where locked_at is not null`.execute(
    deployment.database,
  );
  expect({ exitCode, lockedJobCount: lockedJobs.rows.length }).toEqual({ exitCode: 0, lockedJobCount: 0 });
});
