import { createUser, readMailedCode } from '../../../../test/factories/users';
import { createTestClient } from '../../../../test/server/api-client';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

const CREDENTIALS = { email: 'horn@example.com', password: 'correct horn' };

function requestSignUp(values = {}) {
  return server.client.auth.signUp({
    ...CREDENTIALS,
    displayName: 'ホルン',
    acceptsTerms: true,
    locale: 'ja',
    ...values,
  });
}

async function completeChallenge({ challengeId }) {
  return server.client.auth.verifyCode({ challengeId, code: await readMailedCode(server) });
}

async function signUp(values) {
  return completeChallenge(await requestSignUp(values));
}

async function resetPassword(password) {
  await completeChallenge(await server.client.auth.requestPasswordReset({ ...CREDENTIALS, password, locale: 'ja' }));
}

test.each(['horn@example.com', ' Horn@Example.COM ', 'ｈｏｒｎ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'signs in as %j after sign-up',
  async (email) => {
    const { userId } = await signUp();

    expect(await server.client.auth.signInWithPassword({ ...CREDENTIALS, email })).toMatchObject({ userId });
  },
);

test.each(['a..b@docomo.ne.jp', 'a.@ezweb.ne.jp'])('accepts the old carrier address %s', async (email) => {
  expect(await requestSignUp({ email })).toHaveProperty('challengeId');
});

test('signs up with an empty password field', async () => {
  expect(await signUp({ password: '' })).toMatchObject({ isGuest: false });
});

test.each([{ acceptsTerms: false }, { password: 'short' }, { displayName: ' ' }, { email: 'a@b.jp\r\nBcc: c@d.jp' }])(
  'rejects a sign-up with %j',
  async (values) => {
    await expect(requestSignUp(values)).rejects.toMatchObject({ code: 'INVALID_INPUT', status: 400 });
  },
);

test.each([{ password: 'wrong horn' }, { email: 'nobody@example.com' }])(
  'rejects a sign-in with %j',
  async (values) => {
    await signUp();

    const response = server.client.auth.signInWithPassword({ ...CREDENTIALS, ...values });

    await expect(response).rejects.toMatchObject({ code: 'INVALID_CREDENTIALS' });
  },
);

test("a password from a stranger's unconfirmed sign-up never takes effect", async () => {
  await requestSignUp({ password: 'stranger password' });
  await server.waitForJobs();
  await signUp({ password: null });

  const response = server.client.auth.signInWithPassword({ ...CREDENTIALS, password: 'stranger password' });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_CREDENTIALS' });
});

test('a second sign-up with the same address signs in to the existing account', async () => {
  const { userId } = await signUp();

  expect(await signUp()).toMatchObject({ userId });
});

test('refuses the correct password after ten wrong ones', async () => {
  await signUp();
  const wrongCredentials = { ...CREDENTIALS, password: 'wrong horn' };
  await Promise.allSettled(Array.from({ length: 10 }, () => server.client.auth.signInWithPassword(wrongCredentials)));

  await expect(server.client.auth.signInWithPassword(CREDENTIALS)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('a reset replaces the password', async () => {
  const { userId } = await signUp();

  await resetPassword('another horn');

  expect(await server.client.auth.signInWithPassword({ ...CREDENTIALS, password: 'another horn' })).toMatchObject({
    userId,
  });
});

test('a reset revokes earlier tokens', async () => {
  const { token } = await signUp();

  await resetPassword('another horn');

  await expect(createTestClient(server.url, token).account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test("a reset keeps another user's token", async () => {
  await signUp();
  const otherUser = await createUser(server);

  await resetPassword('another horn');

  expect(await otherUser.client.account.get()).toMatchObject({ id: otherUser.id });
});

test("one user's password does not sign in to an account without a password", async () => {
  const { email } = await createUser(server);
  await signUp();

  const response = server.client.auth.signInWithPassword({ ...CREDENTIALS, email });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_CREDENTIALS' });
});
