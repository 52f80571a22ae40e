import { createUser, readMailedCode } from '../../../../test/factories/users';
import { createTestClient } from '../../../../test/server/api-client';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function requestCode(email) {
  const { challengeId } = await server.client.auth.requestSignInCode({ email, locale: 'ja' });
  return { challengeId, code: await readMailedCode(server) };
}

async function requestCodeForNewUser() {
  return requestCode((await createUser(server)).email);
}

test('signs in with the mailed code', async () => {
  const user = await createUser(server);

  const session = await server.client.auth.verifyCode(await requestCode(user.email));

  expect(await createTestClient(server.url, session.token).account.get()).toMatchObject({ id: user.id });
});

test('accepts a code typed in full-width digits', async () => {
  const { challengeId, code } = await requestCodeForNewUser();
  const fullWidthCode = code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

  expect(await server.client.auth.verifyCode({ challengeId, code: fullWidthCode })).toMatchObject({ isGuest: false });
});

test('accepts a code once, even from simultaneous requests', async () => {
  const input = await requestCodeForNewUser();

  const results = await Promise.allSettled([1, 2, 3].map(() => server.client.auth.verifyCode(input)));

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test.each([
  ['2026-08-01T10:09:59Z', 'fulfilled'],
  ['2026-08-01T10:10:00Z', 'rejected'],
])('a code issued at 10:00 and entered at %s is %s', async (entryTime, expectedStatus) => {
  server.clock.setTime('2026-08-01T10:00:00Z');
  const input = await requestCodeForNewUser();
  server.clock.setTime(entryTime);

  const [result] = await Promise.allSettled([server.client.auth.verifyCode(input)]);

  expect(result.status).toBe(expectedStatus);
});

test('refuses the correct code after five wrong ones, even after a resend', async () => {
  const { challengeId, code } = await requestCodeForNewUser();
  const wrongInput = { challengeId, code: code === '000000' ? '000001' : '000000' };
  await Promise.allSettled([1, 2, 3, 4, 5].map(() => server.client.auth.verifyCode(wrongInput)));
  await server.client.auth.resendCode({ challengeId });

  const response = server.client.auth.verifyCode({ challengeId, code: await readMailedCode(server) });

  await expect(response).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('a successful sign-in does not count as a wrong attempt', async () => {
  const { email } = await createUser(server);
  for (let count = 0; count < 5; count++) await server.client.auth.verifyCode(await requestCode(email));

  expect(await server.client.auth.verifyCode(await requestCode(email))).toMatchObject({ isGuest: false });
});

test("refuses the code of another user's challenge", async () => {
  const { challengeId } = await requestCodeForNewUser();
  const { code } = await requestCodeForNewUser();

  await expect(server.client.auth.verifyCode({ challengeId, code })).rejects.toMatchObject({ code: 'INVALID_CODE' });
});

test('a code stays valid while another user signs in', async () => {
  const input = await requestCodeForNewUser();

  await server.client.auth.verifyCode(await requestCodeForNewUser());

  expect(await server.client.auth.verifyCode(input)).toMatchObject({ isGuest: false });
});

describe('a resend', () => {
  test('revokes the earlier code', async () => {
    const input = await requestCodeForNewUser();

    await server.client.auth.resendCode({ challengeId: input.challengeId });

    await expect(server.client.auth.verifyCode(input)).rejects.toMatchObject({ code: 'INVALID_CODE' });
  });

  test('gives an expired challenge a valid code', async () => {
    server.clock.setTime('2026-08-01T10:00:00Z');
    const { challengeId } = await requestCodeForNewUser();
    server.clock.setTime('2026-08-01T10:30:00Z');

    await server.client.auth.resendCode({ challengeId });

    const code = await readMailedCode(server);
    expect(await server.client.auth.verifyCode({ challengeId, code })).toMatchObject({ isGuest: false });
  });

  test('is refused for a used challenge', async () => {
    const { challengeId, code } = await requestCodeForNewUser();
    await server.client.auth.verifyCode({ challengeId, code });

    await expect(server.client.auth.resendCode({ challengeId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('counts towards the 10 code requests of an hour', async () => {
    const { challengeId } = await requestCodeForNewUser();
    await Promise.all(Array.from({ length: 9 }, () => server.client.auth.resendCode({ challengeId })));

    await expect(server.client.auth.resendCode({ challengeId })).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

test('stores only a hash of the code', async () => {
  const { code } = await requestCodeForNewUser();

  const { codeHash } = await server.database.selectFrom('emailChallenge').select('codeHash').executeTakeFirst();

  expect(codeHash).toHaveLength(43);
  expect(codeHash).not.toContain(code);
});

test('answers for an unknown address as for a known one', async () => {
  const response = await server.client.auth.requestSignInCode({ email: 'nobody@example.com', locale: 'ja' });

  expect(response).toEqual({ challengeId: expect.any(String) });
});

test('mails an unknown address a notice without a code', async () => {
  await requestCode('nobody@example.com');

  expect(server.mails).toMatchObject([{ to: 'nobody@example.com', text: expect.not.stringMatching(/\d{6}/) }]);
});

test('logs no address, code or token', async () => {
  const user = await createUser(server);
  const input = await requestCode(user.email);

  const session = await server.client.auth.verifyCode(input);

  const logText = JSON.stringify(server.logEntries.map(({ time, durationMs, ...entry }) => entry));
  expect([user.email, input.code, session.token].filter((secret) => logText.includes(secret))).toEqual([]);
});
