import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createRevenueCatPaymentProvider } from './revenuecat-payment-provider';

const CREDENTIALS = { apiKey: 'sk_test', webhookAuthorization: 'Bearer webhook-secret' };

let httpServer: Server;

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

async function createProvider(handleRequest: RequestListener = () => {}, timeoutMs?: number) {
  httpServer = createServer(handleRequest);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${httpServer.address().port}`;
  return createRevenueCatPaymentProvider({ ...CREDENTIALS, baseUrl, timeoutMs });
}

function respondWithSubscriber(values: object, status = 200): RequestListener {
  const subscriber = { entitlements: {}, subscriptions: {}, management_url: null, ...values };
  return (_request, response) => response.writeHead(status).end(JSON.stringify({ subscriber }));
}

function buildSubscriber(entitlement: object = {}, subscription: object = {}) {
  return {
    entitlements: {
      concertmaster: {
        product_identifier: 'concertmaster_monthly',
        purchase_date: '2027-04-01T00:00:00Z',
        expires_date: '2027-05-01T00:00:00Z',
        grace_period_expires_date: null,
        ...entitlement,
      },
    },
    subscriptions: { concertmaster_monthly: { is_sandbox: false, unsubscribe_detected_at: null, ...subscription } },
  };
}

test('start creates the subscriber with the secret key and returns the product', async () => {
  const handleRequest = jest.fn(respondWithSubscriber({}, 201));
  const provider = await createProvider(handleRequest);

  const checkout = await provider.start('billing-1', 'partLeader');

  const [request] = handleRequest.mock.calls[0];
  expect([request.url, request.headers.authorization]).toEqual(['/v1/subscribers/billing-1', 'Bearer sk_test']);
  expect(checkout).toEqual({ billingId: 'billing-1', productId: 'part_leader_monthly' });
});

test("cancel returns the store's management URL", async () => {
  const provider = await createProvider(respondWithSubscriber({ management_url: 'https://store.example/manage' }));

  expect(await provider.cancel('billing-1')).toBe('https://store.example/manage');
});

test.each([
  ['an active subscription', buildSubscriber(), { expiresAt: '2027-05-01T00:00:00.000Z', willRenew: true }],
  ['a sandbox purchase', buildSubscriber({}, { is_sandbox: true }), { expiresAt: '2027-05-01T00:00:00.000Z' }],
  [
    'a grace period',
    buildSubscriber({ grace_period_expires_date: '2027-05-17T00:00:00Z' }),
    { expiresAt: '2027-05-17T00:00:00.000Z' },
  ],
  ['a cancellation', buildSubscriber({}, { unsubscribe_detected_at: '2027-04-10T00:00:00Z' }), { willRenew: false }],
  ['a lifetime grant', buildSubscriber({ expires_date: null }), { expiresAt: null }],
])('listEntitlements reads %s', async (_description, subscriber, expected) => {
  const provider = await createProvider(respondWithSubscriber(subscriber));

  expect(await provider.listEntitlements('billing-1')).toMatchObject([{ plan: 'concertmaster', ...expected }]);
});

test.each([401, 429, 500])('listEntitlements rejects on status %i', async (status) => {
  const provider = await createProvider(respondWithSubscriber({}, status));

  await expect(provider.listEntitlements('billing-1')).rejects.toThrow(`status=${status}`);
});

test('listEntitlements rejects a response without a subscriber', async () => {
  const provider = await createProvider((_request, response) => response.end('{}'));

  await expect(provider.listEntitlements('billing-1')).rejects.toThrow('subscriber');
});

test.each([
  ['before the headers', () => {}],
  ['within the body', (_request, response) => response.write('{"subscriber":')],
])('listEntitlements times out if the server hangs %s', async (_description, handleRequest) => {
  const provider = await createProvider(handleRequest, 100);

  await expect(provider.listEntitlements('billing-1')).rejects.toMatchObject({
    name: expect.stringMatching(/^(Timeout|Abort)Error$/),
  });
});

test.each([
  ['Bearer webhook-secret', true],
  ['Bearer webhook-secre', false],
  ['', false],
])('isCallbackAuthorized(%j) is %s', async (authorization, expected) => {
  expect((await createProvider()).isCallbackAuthorized(authorization)).toBe(expected);
});

test.each([
  [{ type: 'RENEWAL', app_user_id: 'a', aliases: ['a', '$RCAnonymousID:1'] }, ['a', '$RCAnonymousID:1']],
  [{ type: 'TRANSFER', transferred_from: ['a'], transferred_to: ['b'] }, ['a', 'b']],
  [{ type: 'FUTURE_EVENT_TYPE' }, []],
])('parseCallback finds the billing ids of %j', async (event, billingIds) => {
  const body = JSON.stringify({ api_version: '1.0', event: { id: 'event-1', ...event } });

  expect((await createProvider()).parseCallback(body)).toEqual({ id: 'event-1', billingIds });
});

test.each(['', 'null', '{"event":{}}'])('parseCallback returns null for %j', async (body) => {
  expect((await createProvider()).parseCallback(body)).toBeNull();
});
