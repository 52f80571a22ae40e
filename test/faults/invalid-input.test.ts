import { API_PREFIX } from '@wind-band/contract/route';
import { annotatingFallback } from '@wind-band/contract/schema';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../dev/server/sample-data/accounts';
import { FEATURED_GROUP_NAME } from '../../dev/server/sample-data/groups';
import { seedSampleData } from '../../dev/server/sample-data/seed';
import { listContractProcedures, listPlainRoutes } from '../server/route-list';
import { startTestServer } from '../server/test-server';
import { buildExample, generateInvalidInputs, serializeInput } from './invalid-inputs';

// Set INVALID_INPUT_COUNT for a longer search.
const INPUT_COUNT_PER_ROUTE = Number(process.env.INVALID_INPUT_COUNT ?? 30);

const INVALID_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', serializeInput({ event: 'DEEP_NESTING' })],
  ['application/x-www-form-urlencoded', 'email=%00&holderName=%ED%A0%80&partySize=1e999&a[b]=%'],
  ['multipart/form-data; boundary=x', '--x\r\nbroken'],
  ['application/octet-stream', '\0'.repeat(100)],
  ['text/plain', ''],
];

let server;
let token;
let knownValues;

async function findFirstId(query) {
  return (await query.select('id').executeTakeFirstOrThrow()).id;
}

// The caller holds every role and the ids exist, so that an input gets past the ownership checks to the code behind them.
beforeAll(async () => {
  server = await startTestServer();
  const { database } = server;
  await seedSampleData(server.context);
  const session = await server.client.auth.signInWithPassword({
    email: SAMPLE_ACCOUNTS.organizer.email,
    password: SAMPLE_PASSWORD,
  });
  await database.updateTable('appUser').set({ isEditor: true }).where('id', '=', session.userId).execute();
  token = session.token;
  knownValues = {
    groupId: await findFirstId(database.selectFrom('bandGroup').where('name', '=', FEATURED_GROUP_NAME)),
    concertId: await findFirstId(database.selectFrom('concert').where('organizerId', '=', session.userId)),
    competitionId: await findFirstId(database.selectFrom('competition')),
    articleId: await findFirstId(database.selectFrom('article')),
    columnId: await findFirstId(database.selectFrom('editorialColumn')),
    cursor: undefined,
    date: '2030-08-01',
    startTime: '14:00',
    email: 'horn@example.com',
    sourceUrl: 'https://example.com/',
  };
});
afterAll(() => server.stop());

function encodeParameter(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

/** Returns a description of the request if it got a 5xx, and otherwise nothing. */
async function findServerError(method, path, contentType, body) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, {
    method,
    headers,
    body: method === 'GET' ? undefined : body,
    redirect: 'manual',
  });
  await response.arrayBuffer();
  return response.status >= 500 ? [`${path.slice(0, 200)} ${body.slice(0, 500)}`] : [];
}

function sendInput({ method, path }, input) {
  const filledPath =
    API_PREFIX + path.replace(/{(\w+)}/g, (_match, name) => encodeParameter(input?.[name] ?? knownValues[name]));
  const entries = method === 'GET' && input?.constructor === Object ? Object.entries(input) : [];
  const query = entries
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return findServerError(method, `${filledPath}?${query.join('&')}`, 'application/json', serializeInput(input));
}

const procedures = listContractProcedures().filter((procedure) => procedure.inputSchema !== undefined);

test.each(procedures)('$route.method $route.path answers no generated invalid input with a 5xx', async (procedure) => {
  const example = buildExample(procedure.inputSchema.in.toJsonSchema({ fallback: annotatingFallback }), knownValues);
  const inputs = generateInvalidInputs(example, INPUT_COUNT_PER_ROUTE, procedures.indexOf(procedure));

  const serverErrors = await Promise.all(inputs.map((input) => sendInput(procedure.route, input)));

  expect(serverErrors.flat()).toEqual([]);
});

test.each(listPlainRoutes())('%s answers no invalid path or body with a 5xx', async (route) => {
  const [method, pathPattern] = route.split(' ');
  const paths = new Set(
    [knownValues.concertId, '%00', '%', 'x'.repeat(3000)].map((value) => pathPattern.replace(/{\w+}/g, value)),
  );

  const serverErrors = [];
  for (const path of paths) {
    for (const [contentType, body] of method === 'GET' ? [['text/plain', '']] : INVALID_BODIES) {
      serverErrors.push(...(await findServerError(method, path, contentType, body)));
    }
  }

  expect(serverErrors).toEqual([]);
});
