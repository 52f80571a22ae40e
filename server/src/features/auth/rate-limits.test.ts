import { setUpTestServer } from '../../../../test/server/test-server';
import { SIGN_IN_REQUESTS_PER_ADDRESS } from './rate-limits';

const server = setUpTestServer();

test.each(['signInWithPassword', 'requestPasswordReset'])(
  '%s from an IP address over its limit does not count against the email address',
  async (procedureName) => {
    await server.context.rateLimiter.consume(SIGN_IN_REQUESTS_PER_ADDRESS, '127.0.0.1');
    await server.database.updateTable('rateLimit').set({ points: SIGN_IN_REQUESTS_PER_ADDRESS.maxCount }).execute();
    const input = { email: 'horn@example.com', password: 'correct horn', locale: 'ja' };

    await expect(server.client.auth[procedureName](input)).rejects.toMatchObject({ code: 'RATE_LIMITED' });

    expect(await server.database.selectFrom('rateLimit').select('key').execute()).toHaveLength(1);
  },
);
