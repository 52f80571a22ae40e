import { MAX_BLOCKED_USER_COUNT } from '@wind-band/contract/moderation';
import { createGuest, createUser, readMailedCode } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

test('lists a blocked user by id and display name only', async () => {
  const guest = await createGuest(server);
  const author = await createUser(server, { displayName: '通りすがり' });

  await guest.client.moderation.blockUser({ userId: author.id });

  expect(await guest.client.moderation.listBlockedUsers()).toEqual([{ id: author.id, displayName: '通りすがり' }]);
});

test("unblocking keeps another reader's block of the same author", async () => {
  const [reader, otherReader, author] = [
    await createGuest(server),
    await createGuest(server),
    await createUser(server),
  ];
  await otherReader.client.moderation.blockUser({ userId: author.id });

  await reader.client.moderation.unblockUser({ userId: author.id });

  expect(await otherReader.client.moderation.listBlockedUsers()).toHaveLength(1);
});

test("unblocking keeps the reader's other block", async () => {
  const { moderation } = (await createGuest(server)).client;
  const [author, otherAuthor] = [await createUser(server), await createUser(server)];
  for (const { id } of [author, otherAuthor]) await moderation.blockUser({ userId: id });

  await moderation.unblockUser({ userId: author.id });

  expect(await moderation.listBlockedUsers()).toMatchObject([{ id: otherAuthor.id }]);
});

test("does not list another reader's block", async () => {
  const [reader, otherReader] = [await createGuest(server), await createGuest(server)];

  await otherReader.client.moderation.blockUser({ userId: (await createUser(server)).id });

  expect(await reader.client.moderation.listBlockedUsers()).toEqual([]);
});

test('rejects blocking oneself', async () => {
  const user = await createUser(server);

  await expect(user.client.moderation.blockUser({ userId: user.id })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('rejects a block past MAX_BLOCKED_USER_COUNT', async () => {
  const user = await createUser(server);
  const [extraUser, ...blockedUsers] = await server.database
    .insertInto('appUser')
    .values(Array(MAX_BLOCKED_USER_COUNT + 1).fill({ displayName: '通りすがり' }))
    .returning('id')
    .execute();
  const blocks = blockedUsers.map(({ id }) => ({ userId: user.id, blockedUserId: id }));
  await server.database.insertInto('userBlock').values(blocks).execute();

  const response = user.client.moderation.blockUser({ userId: extraUser.id });

  await expect(response).rejects.toMatchObject({ code: 'BLOCK_LIMIT_EXCEEDED' });
});

test("signing in keeps a guest's blocks, except one of the user themselves", async () => {
  const [guest, user, author] = [await createGuest(server), await createUser(server), await createUser(server)];
  await guest.client.moderation.blockUser({ userId: author.id });
  await guest.client.moderation.blockUser({ userId: user.id });

  const { challengeId } = await guest.client.auth.requestSignInCode({ email: user.email, locale: 'ja' });
  await guest.client.auth.verifyCode({ challengeId, code: await readMailedCode(server) });

  expect(await user.client.moderation.listBlockedUsers()).toMatchObject([{ id: author.id }]);
});
