import { PAGE_SIZE } from '@wind-band/contract/fields';
import { createColumn } from '../../../../test/factories/columns';
import { createSubscriber, expirePlan } from '../../../../test/factories/plans';
import { createEditor, createFollower, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

test('a signed-out reader gets the body of an announcement', async () => {
  await createColumn(server, { text: '別のコラム' });
  const { columnId, body } = await createColumn(server, { minPlan: 'free' });

  expect(await server.client.columns.get({ columnId })).toMatchObject({ body });
});

test('the public route gives only the title of a paid column, even to a subscriber', async () => {
  const { columnId, title } = await createColumn(server, { minPlan: 'partLeader' });
  const subscriber = await createSubscriber(server, 'partLeader');

  expect(await subscriber.client.columns.get({ columnId })).toMatchObject({ title, body: null });
});

test.each([
  ['free', 'free', true],
  ['free', 'partLeader', false],
  ['partLeader', 'partLeader', true],
  ['partLeader', 'concertmaster', false],
  ['concertmaster', 'partLeader', true],
])('plan=%s and minPlan=%s give hasBody=%s', async (plan, minPlan, expected) => {
  const { columnId } = await createColumn(server, { minPlan });
  const user = await createUser(server, { plan, planExpiresAt: '2100-01-01T00:00:00Z' });

  const { body } = await user.client.columns.getForUser({ columnId });

  expect(body !== null).toBe(expected);
});

test('an editor without a plan gets the body of a paid column', async () => {
  const { columnId, body } = await createColumn(server, { minPlan: 'concertmaster' });
  const editor = await createEditor(server);

  expect(await editor.client.columns.getForUser({ columnId })).toMatchObject({ body });
});

test('the body is not sent after the plan expires', async () => {
  const { columnId } = await createColumn(server, { minPlan: 'partLeader' });
  const subscriber = await createSubscriber(server, 'partLeader');
  await expirePlan(server, subscriber);

  expect(await subscriber.client.columns.getForUser({ columnId })).toMatchObject({ body: null });
});

test('the list carries none of the text', async () => {
  await createColumn(server, { text: '有料の本文' });

  expect(JSON.stringify(await server.client.columns.list({}))).not.toContain('有料の本文');
});

test('the list holds the published columns, newest first', async () => {
  server.clock.setTime('2026-08-01T00:00:00Z');
  await createColumn(server, { title: '八月号' });
  server.clock.setTime('2026-09-01T00:00:00Z');
  await createColumn(server, { title: '九月号' });
  await createColumn(server, { title: '十月号', status: 'draft' });

  expect((await server.client.columns.list({})).items).toMatchObject([{ title: '九月号' }, { title: '八月号' }]);
});

test.each(['list', 'listForEditor'])('%s continues on a second page', async (routeName) => {
  const listColumns = (await createEditor(server)).client.columns[routeName];
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createColumn(server)));

  const { nextCursor } = await listColumns({});

  expect((await listColumns({ cursor: nextCursor })).items).toHaveLength(1);
});

test.each(['get', 'getForUser'])('%s does not find a draft', async (routeName) => {
  const { columnId } = await createColumn(server, { minPlan: 'free', status: 'draft' });
  const user = await createUser(server);

  await expect(user.client.columns[routeName]({ columnId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a save of an outdated revision is refused', async () => {
  const input = await createColumn(server);
  const editor = await createEditor(server);
  await editor.client.columns.save({ ...input, title: 'A案' });

  await expect(editor.client.columns.save({ ...input, title: 'B案' })).rejects.toMatchObject({ code: 'STALE_POST' });
});

test('a retried edit succeeds without a new revision', async () => {
  const input = { ...(await createColumn(server)), title: '改訂版' };
  const editor = await createEditor(server);
  await editor.client.columns.save(input);

  await editor.client.columns.save(input);

  expect(await editor.client.columns.getForEditor({ columnId: input.columnId })).toMatchObject({ revision: 2 });
});

test.each(['save', 'delete'])('%s leaves another column unchanged', async (routeName) => {
  const editorApi = (await createEditor(server)).client.columns;
  const input = await createColumn(server, { status: 'draft' });
  const { columnId } = await createColumn(server, { status: 'draft' });

  await editorApi[routeName]({ ...input, status: 'published' });

  expect(await editorApi.getForEditor({ columnId })).toMatchObject({ id: columnId, revision: 1, publishedAt: null });
});

describe('push', () => {
  test.each([
    ['ja', 'partLeader', '新着コラム'],
    ['en', 'free', 'Announcement'],
  ])('with locale=%s and minPlan=%s, it reads %s and the title', async (locale, minPlan, expectedTitle) => {
    await createFollower(server, [], { locale });

    const { columnId } = await createColumn(server, { title: '本番前の30分', minPlan });

    expect(server.pushSender.sentPushes).toMatchObject([
      { type: 'other', targetId: columnId, title: expectedTitle, body: '本番前の30分' },
    ]);
  });

  test.each([
    [{ notifyOther: false }, 0],
    [{ notifyGroups: false }, 1],
  ])('a user with %j receives %d', async (settings, expectedCount) => {
    const user = await createFollower(server, []);
    await user.client.notifications.updateSettings(settings);

    await createColumn(server);

    expect(server.pushSender.sentPushes).toHaveLength(expectedCount);
  });

  test('a draft sends none', async () => {
    await createFollower(server, []);

    await createColumn(server, { status: 'draft' });

    expect(server.pushSender.sentPushes).toEqual([]);
  });

  test('only the first publication sends one', async () => {
    await createFollower(server, []);
    let input = await createColumn(server, { status: 'draft' });

    for (const status of ['published', 'published', 'draft', 'published']) {
      input = await createColumn(server, { ...input, status });
    }

    expect(server.pushSender.sentPushes).toHaveLength(1);
  });

  test('a failed send is not retried after the column is deleted', async () => {
    const { deviceToken } = await createFollower(server, []);
    server.pushSender.failureKindsByToken.set(deviceToken, 'transient');
    const { columnId } = await createColumn(server);
    server.pushSender.failureKindsByToken.clear();

    await (await createEditor(server)).client.columns.delete({ columnId });
    await server.runDelayedJobs();

    expect(server.pushSender.sentPushes).toEqual([]);
  });
});
