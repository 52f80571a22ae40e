import { createPurchaser, expirePlan } from '../../../../test/factories/plans';
import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { waitUntil } from '../../../../test/server/wait-until';
import { syncExpiredSubscriptionsJob } from './jobs';

const server = setUpTestServer();

const CONCERTMASTER_UNTIL_2100 = { plan: 'concertmaster', expiresAt: '2100-01-01T00:00:00.000Z', willRenew: true };

afterEach(() => jest.restoreAllMocks());

async function deliverCallback(id: string, billingIds: string[]): Promise<Response> {
  const response = await server.paymentProvider.sendCallback({ id, billingIds });
  await server.waitForJobs();
  return response;
}

describe('purchase', () => {
  test('leaves the plan free until the provider confirms', async () => {
    const user = await createUser(server);

    await user.client.plans.startPurchase({ plan: 'concertmaster' });

    expect(await user.client.plans.refreshSubscription()).toMatchObject({ plan: 'free' });
  });

  test('sets the plan and its expiry through the callback', async () => {
    server.clock.setTime('2027-04-01T00:00:00Z');

    const user = await createPurchaser(server, 'partLeader');

    expect(await user.client.account.get()).toMatchObject({
      plan: 'partLeader',
      planExpiresAt: '2027-05-01T00:00:00.000Z',
    });
  });

  test('uses one billing id that differs from the user id', async () => {
    const user = await createPurchaser(server, 'partLeader');

    expect(await user.client.plans.startRestore()).toEqual({ billingId: user.billingId });
    expect(user.billingId).not.toBe(user.id);
  });

  test('is refused for the plan that the user already has', async () => {
    const user = await createPurchaser(server, 'partLeader');

    await expect(user.client.plans.startPurchase({ plan: 'partLeader' })).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test('reports an unreachable provider', async () => {
    const user = await createUser(server);
    server.paymentProvider.isReachable = false;

    const response = user.client.plans.startPurchase({ plan: 'partLeader' });

    await expect(response).rejects.toMatchObject({ code: 'PAYMENT_UNAVAILABLE' });
  });

  test('is allowed again after the plan expires', async () => {
    const user = await createPurchaser(server, 'partLeader');
    await expirePlan(server, user);

    expect(await user.client.plans.startPurchase({ plan: 'partLeader' })).toMatchObject({ billingId: user.billingId });
  });

  test("does not change another user's plan", async () => {
    const users = [await createPurchaser(server, 'partLeader'), await createPurchaser(server, 'concertmaster')];

    const subscriptions = await Promise.all(users.map(({ client }) => client.plans.getSubscription()));

    expect(subscriptions).toMatchObject([{ plan: 'partLeader' }, { plan: 'concertmaster' }]);
  });
});

describe('callback', () => {
  test('a cancellation keeps the plan until the period ends', async () => {
    const user = await createPurchaser(server, 'concertmaster');

    await server.paymentProvider.store.updateEntitlement(user.billingId, { willRenew: false });
    await server.waitForJobs();

    expect(await user.client.plans.getSubscription()).toMatchObject({ plan: 'concertmaster', willRenew: false });
  });

  test('a refund ends the plan', async () => {
    const user = await createPurchaser(server, 'concertmaster');

    await server.paymentProvider.store.updateEntitlement(user.billingId, { expiresAt: '2020-01-01T00:00:00Z' });
    await server.waitForJobs();

    expect(await user.client.plans.getSubscription()).toEqual({ plan: 'free', planExpiresAt: null, willRenew: false });
  });

  test.each([{}, { authorization: 'wrong' }])('with headers %j is refused and changes nothing', async (headers) => {
    const user = await createPurchaser(server, 'partLeader');
    server.paymentProvider.entitlements.clear();
    const body = JSON.stringify({ id: 'event-1', billingIds: [user.billingId] });

    const response = await fetch(`${server.url}/api/v1/payment-callbacks`, { method: 'POST', headers, body });
    await server.waitForJobs();

    expect(response.status).toBe(401);
    expect(await user.client.account.get()).toMatchObject({ plan: 'partLeader' });
  });

  test('with a malformed body is refused', async () => {
    expect((await server.paymentProvider.sendCallback({ id: 1 })).status).toBe(400);
  });

  test('for an unknown billing id is acknowledged without asking the provider', async () => {
    const listEntitlements = jest.spyOn(server.paymentProvider, 'listEntitlements');

    const response = await deliverCallback('event-1', ['$RCAnonymousID:1']);

    expect(response.status).toBe(200);
    expect(listEntitlements).not.toHaveBeenCalled();
  });

  test('delivered 20 times at once is processed once', async () => {
    const user = await createPurchaser(server, 'partLeader');
    const listEntitlements = jest.spyOn(server.paymentProvider, 'listEntitlements');

    await Promise.all(Array.from({ length: 20 }, () => deliverCallback('event-1', [user.billingId])));

    expect(listEntitlements).toHaveBeenCalledTimes(1);
  });

  test('of a purchase, arriving after the expiry, grants nothing', async () => {
    server.clock.setTime('2027-04-01T00:00:00Z');
    const user = await createPurchaser(server, 'concertmaster');
    server.clock.setTime('2027-06-01T00:00:00Z');

    await deliverCallback('expiration', [user.billingId]);
    await deliverCallback('initial-purchase', [user.billingId]);

    expect(await user.client.account.get()).toMatchObject({ plan: 'free' });
  });

  test('of a transfer moves the plan between two users', async () => {
    const oldOwner = await createPurchaser(server, 'concertmaster');
    const newOwner = await createUser(server);
    const { billingId } = await newOwner.client.plans.startRestore();
    server.paymentProvider.entitlements.delete(oldOwner.billingId);
    server.paymentProvider.entitlements.set(billingId, CONCERTMASTER_UNTIL_2100);

    await deliverCallback('transfer', [oldOwner.billingId, billingId]);

    expect(await oldOwner.client.account.get()).toMatchObject({ plan: 'free' });
    expect(await newOwner.client.account.get()).toMatchObject({ plan: 'concertmaster' });
  });

  test('received during a provider outage is applied afterwards', async () => {
    const user = await createPurchaser(server, 'partLeader');
    server.paymentProvider.isReachable = false;
    await server.paymentProvider.store.completePurchase(user.billingId, 'concertmaster');
    await server.waitForJobs();
    expect(await user.client.account.get()).toMatchObject({ plan: 'partLeader' });

    server.paymentProvider.isReachable = true;
    await server.runDelayedJobs();

    expect(await user.client.account.get()).toMatchObject({ plan: 'concertmaster' });
  });

  test('is not overwritten by a slower read that started earlier', async () => {
    const user = await createPurchaser(server, 'partLeader');
    const staleEntitlements = await server.paymentProvider.listEntitlements(user.billingId);
    let resolveSlowRead;
    jest
      .spyOn(server.paymentProvider, 'listEntitlements')
      .mockImplementationOnce(() => new Promise((resolve) => (resolveSlowRead = resolve)));
    const slowRefresh = user.client.plans.refreshSubscription();
    await waitUntil(() => resolveSlowRead !== undefined);

    await server.paymentProvider.store.completePurchase(user.billingId, 'concertmaster');
    await server.waitForJobs();
    resolveSlowRead(staleEntitlements);

    expect(await slowRefresh).toMatchObject({ plan: 'concertmaster' });
  });
});

test('the hourly sync recovers a renewal whose callback was lost', async () => {
  server.clock.setTime('2027-04-01T00:00:00Z');
  const user = await createPurchaser(server, 'concertmaster');
  server.paymentProvider.entitlements.set(user.billingId, CONCERTMASTER_UNTIL_2100);
  server.clock.setTime('2027-05-01T00:40:00Z');

  await syncExpiredSubscriptionsJob.run(server.context);
  await server.waitForJobs();

  expect(await user.client.account.get()).toMatchObject({ planExpiresAt: '2100-01-01T00:00:00.000Z' });
});

describe('without a payment provider', () => {
  const unconfiguredServer = setUpTestServer({ dependencies: { paymentProvider: null } });

  test.each(['startPurchase', 'startRestore', 'startCancellation', 'refreshSubscription'])(
    '%s is unavailable',
    async (procedureName) => {
      const user = await createUser(unconfiguredServer);

      const response = user.client.plans[procedureName]({ plan: 'partLeader' });

      await expect(response).rejects.toMatchObject({ code: 'PAYMENT_UNAVAILABLE' });
    },
  );
});
