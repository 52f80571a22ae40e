import { generateKeyPairSync } from 'node:crypto';
import { startHttpServer, toRequestListener } from '../http/http-server';
import { createFcmTokenSource } from './fcm-token-source';

const PRIVATE_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

const getResponse = jest.fn();
let oauthServer;
let getAccessToken;

beforeEach(async () => {
  getResponse.mockReset().mockImplementation(() => Response.json({ access_token: 'access-token', expires_in: 3600 }));
  oauthServer = await startHttpServer(toRequestListener({ fetch: getResponse }), { host: '127.0.0.1', port: 0 });
  getAccessToken = createFcmTokenSource({
    client_email: 'push@example.com',
    private_key: PRIVATE_KEY,
    token_uri: `http://127.0.0.1:${oauthServer.port}/token`,
  });
});
afterEach(() => oauthServer.stop());

test("returns the token from the key file's token_uri", async () => {
  expect(await getAccessToken()).toBe('access-token');
});

test('reuses an unexpired token', async () => {
  await getAccessToken();
  await getAccessToken();

  expect(getResponse).toHaveBeenCalledTimes(1);
});
