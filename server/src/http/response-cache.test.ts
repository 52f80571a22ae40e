import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { createCompetition, reviseCompetition } from '../../../test/factories/competitions';
import { createEditor, createUser } from '../../../test/factories/users';
import { setUpTestServer } from '../../../test/server/test-server';

const server = setUpTestServer({ config: { responseCacheTtlMs: 60_000 } });

function fetchCompetition({ id }, headers = {}) {
  return fetch(`${server.url}/api/v1/public/competitions/${id}`, { headers });
}

test('answers 20 simultaneous requests with one SQL statement', async () => {
  const competition = await createCompetition(server);

  const statements = await server.recordStatements(() =>
    Promise.all(Array.from({ length: 20 }, () => fetchCompetition(competition))),
  );

  expect(statements).toHaveLength(1);
});

test('a URL that names a new revision is not answered from the cache', async () => {
  const competition = await createCompetition(server);
  await fetchCompetition(competition);
  await reviseCompetition(server, competition, { venue: '大ホール' });

  expect(await server.client.competitions.get({ competitionId: competition.id, revision: 2 })).toMatchObject({
    revision: 2,
  });
});

test('answers a matching If-None-Match with 304', async () => {
  const competition = await createCompetition(server);
  const etag = (await fetchCompetition(competition)).headers.get('etag');

  expect((await fetchCompetition(competition, { 'if-none-match': etag })).status).toBe(304);
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding %s gives Content-Encoding %s', async (acceptEncoding, expectedEncoding) => {
  const response = await fetchCompetition(await createCompetition(server), { 'accept-encoding': acceptEncoding });

  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
});

test('lets a CDN keep a public response for one second', async () => {
  const response = await fetchCompetition(await createCompetition(server));

  expect(response.headers.get('cache-control')).toBe('public, max-age=0, s-maxage=1');
});

test("ignores an editor's token on a public route", async () => {
  const draft = await createCompetition(server, { status: 'draft' });
  const { token } = await createEditor(server);

  expect((await fetchCompetition(draft, { authorization: `Bearer ${token}` })).status).toBe(404);
});

test('a public path with dot segments does not reach another route', async () => {
  // fetch would resolve the dot segments before sending the request.
  const [response] = await once(get(server.url, { path: '/api/v1/public/../me' }), 'response');

  expect(await json(response)).toMatchObject({ code: 'NOT_FOUND' });
});

test('forbids storing a personal response', async () => {
  const { token } = await createUser(server);

  const response = await fetch(`${server.url}/api/v1/me`, { headers: { authorization: `Bearer ${token}` } });

  expect(response.headers.get('cache-control')).toBe('no-store');
});
