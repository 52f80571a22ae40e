import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@wind-band/contract/fields';
import { API_PREFIX } from '@wind-band/contract/route';
import { createGroup } from '../../../../test/factories/groups';
import { createSuspendedUser } from '../../../../test/factories/moderation';
import { sendSupportMessage } from '../../../../test/factories/support-messages';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createEditorApi() {
  return (await createEditor(server)).client.moderation;
}

// The suspension is checked before the input, so these requests need no body.
test.each([
  'PUT /me/profile',
  'PUT /me/support-messages/ID',
  'PUT /me/articles/ID',
  'PUT /me/groups/ID/profile',
  'PUT /me/applications/ID',
  'PUT /me/contributions/ID',
  'PUT /me/flyers/ID',
  'PUT /me/concert-claims/ID',
  'POST /me/concert-claims/ID/as-representative',
  'PUT /organizer/concerts/ID',
  'PUT /organizer/concerts/ID/program',
  'PUT /organizer/concerts/ID/survey',
  'POST /organizer/concerts/ID/survey/open',
  'PUT /organizer/concerts/ID/generated-flyer',
])('%s refuses a suspended user', async (route) => {
  const [method, path] = route.replace('ID', randomUUID()).split(' ');
  const { token } = await createSuspendedUser(server);

  const response = await fetch(server.url + API_PREFIX + path, {
    method,
    headers: { authorization: `Bearer ${token}` },
  });

  expect(await response.json()).toMatchObject({ code: 'POSTING_SUSPENDED' });
});

test('a user can post again after the suspension is lifted', async () => {
  const user = await createSuspendedUser(server);

  await (await createEditorApi()).liftSuspension({ userId: user.id });

  expect(await sendSupportMessage(user, await createGroup(server))).toMatchObject({ status: 'visible' });
});

test('a suspended user can delete their account', async () => {
  const user = await createSuspendedUser(server);

  await user.client.account.remove();

  await expect(user.client.account.get()).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test("the user's account gives the editor's reason", async () => {
  const user = await createUser(server);

  await (await createEditorApi()).suspendUser({ userId: user.id, reason: '中傷の繰り返し' });

  expect(await user.client.account.get()).toMatchObject({ suspensionReason: '中傷の繰り返し' });
});

test.each([
  ['suspendUser', createUser, '理由：中傷の繰り返し'],
  ['liftSuspension', createSuspendedUser, '解除しました'],
])('a retried %s mails the user once', async (routeName, createTarget, expectedText) => {
  const input = { userId: (await createTarget(server)).id, reason: '中傷の繰り返し' };
  const editorApi = await createEditorApi();

  await Promise.all([editorApi[routeName](input), editorApi[routeName](input)]);

  await server.waitForJobs();
  expect(server.mails).toMatchObject([{ text: expect.stringContaining(expectedText) }]);
});

test('rejects suspending an unknown userId', async () => {
  const response = (await createEditorApi()).suspendUser({ userId: randomUUID(), reason: '中傷' });

  await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the list holds each suspended user once across pages, and nobody else', async () => {
  const editorApi = await createEditorApi();
  const users = await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createSuspendedUser(server)));

  const firstPage = await editorApi.listSuspendedUsers({});
  const lastPage = await editorApi.listSuspendedUsers({ cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...lastPage.items].map((user) => user.id);
  expect(listedIds.sort()).toEqual(users.map((user) => user.id).sort());
});

test.each([
  ['suspendUser', createUser],
  ['liftSuspension', createSuspendedUser],
])('%s leaves another user unchanged', async (routeName, createTarget) => {
  const otherUser = await createTarget(server);
  const expectedAccount = await otherUser.client.account.get();

  await (await createEditorApi())[routeName]({ userId: (await createTarget(server)).id, reason: '中傷' });

  expect(await otherUser.client.account.get()).toEqual(expectedAccount);
});
