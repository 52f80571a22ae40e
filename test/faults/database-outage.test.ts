import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { buildCompetitionInput, buildPerformance, createCompetition } from '../factories/competitions';
import { createGroup } from '../factories/groups';
import { createEditor } from '../factories/users';
import { waitUntil } from '../server/wait-until';
import { startDeployment } from './deployment';

/** Forwards connections to the database, except between `dropConnections` and `acceptConnections`. */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAccepting = true;
  const server = createServer((socket) => {
    if (!isAccepting) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    dropConnections() {
      isAccepting = false;
      sockets.forEach((socket) => socket.destroy());
    },
    acceptConnections() {
      isAccepting = true;
    },
  };
}

let deployment;
let instance;
const acknowledgedIds = [];
const errors = [];

// Eight clients write continuously while the database goes away and comes back three times. The tests read the outcome.
beforeAll(async () => {
  deployment = await startDeployment();
  const proxy = await startDatabaseProxy(deployment.databaseUrl);
  instance = await deployment.startInstance(proxy.url);
  const editor = await createEditor(instance);
  let isWriting = true;

  async function writeContinuously() {
    while (isWriting) {
      await editor.client.competitions.save(buildCompetitionInput()).then(
        ({ id }) => acknowledgedIds.push(id),
        ({ code, status }) => errors.push(`${status} ${code}`),
      );
    }
  }

  function waitForMoreRecords(records) {
    const expectedCount = records.length + 20;
    return waitUntil(() => records.length >= expectedCount);
  }

  const writers = Array.from({ length: 8 }, writeContinuously);
  try {
    for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
      await waitForMoreRecords(acknowledgedIds);
      proxy.dropConnections();
      await waitForMoreRecords(errors);
      proxy.acceptConnections();
    }
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }
});
afterAll(() => deployment.stop());

test('every request that failed during an outage got a 503', () => {
  expect(new Set(errors)).toEqual(new Set(['503 SERVICE_UNAVAILABLE']));
});

test('every acknowledged write is stored', async () => {
  const rows = await deployment.database.selectFrom('competition').select('id').execute();

  expect(rows.map((row) => row.id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('the server is ready again without a restart', async () => {
  expect((await fetch(`${instance.url}/ready`)).status).toBe(200);
});

test('the worker sends pushes again without a restart', async () => {
  const group = await createGroup(instance);
  await deployment.insertFollowers(group.id, 1);

  await createCompetition(instance, { performances: [buildPerformance(group)] });
  await deployment.waitForEmptyQueue();

  expect(deployment.getPushReply).toHaveBeenCalledTimes(1);
});
