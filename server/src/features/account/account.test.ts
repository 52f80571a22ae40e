import { createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { grantEditorRole } from './queries';

const server = setUpTestServer();

function listAccounts(users) {
  return Promise.all(users.map((user) => user.client.account.get()));
}

test("updateProfile changes only the caller's display name", async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server, { displayName: 'ホルン吹き' })];

  await user.client.account.updateProfile({ displayName: 'チューバ吹き' });

  expect(await listAccounts([user, otherUser])).toMatchObject([
    { displayName: 'チューバ吹き' },
    { displayName: 'ホルン吹き' },
  ]);
});

test('grantEditorRole changes only the user with that address', async () => {
  const [user, otherUser] = [await createUser(server), await createUser(server)];

  await grantEditorRole(server.database, user.email);

  expect(await listAccounts([user, otherUser])).toMatchObject([{ isEditor: true }, { isEditor: false }]);
});
