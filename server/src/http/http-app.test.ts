import { MAX_JSON_BODY_BYTES } from '@wind-band/contract/route';
import { listContractProcedures } from '../../../test/server/route-list';
import { setUpTestServer } from '../../../test/server/test-server';

const server = setUpTestServer({ config: { trustedProxyCount: 1 } });

async function postSignIn(body) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/api/v1/auth/sign-in`, { method: 'POST', headers, body, duplex: 'half' });
  return response.json();
}

test('the OpenAPI document describes every route of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();

  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(listContractProcedures().length);
});

test('rejects malformed JSON', async () => {
  expect(await postSignIn('{"email":')).toMatchObject({ code: 'INVALID_INPUT', status: 400 });
});

test.each([
  ['with Content-Length', (text) => text],
  ['in chunks', (text) => new Blob([text]).stream()],
])('rejects an oversized body sent %s', async (_description, toBody) => {
  expect(await postSignIn(toBody(' '.repeat(MAX_JSON_BODY_BYTES + 1)))).toMatchObject({
    code: 'PAYLOAD_TOO_LARGE',
    status: 413,
  });
});

test.each([
  [['198.51.100.1, 203.0.113.7', '198.51.100.2, 203.0.113.7'], 1],
  [['203.0.113.7', '203.0.113.8'], 2],
])('behind one proxy, the X-Forwarded-For values %j count as %i client', async (headerValues, expectedClientCount) => {
  for (const headerValue of headerValues) {
    await fetch(`${server.url}/api/v1/auth/guest`, { method: 'POST', headers: { 'x-forwarded-for': headerValue } });
  }

  expect(await server.database.selectFrom('rateLimit').select('key').execute()).toHaveLength(expectedClientCount);
});
