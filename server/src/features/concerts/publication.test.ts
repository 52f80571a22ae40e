import { randomUUID } from 'node:crypto';
import { buildConcertFields, createConcert } from '../../../../test/factories/concerts';
import { createGroup } from '../../../../test/factories/groups';
import { createImage } from '../../../../test/factories/media';
import { createEditor, createFollower, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

/** Returns an editor's client, and the input for a concert of a group that one user follows. */
async function setUpConcert({ locale = 'ja' } = {}) {
  const group = await createGroup(server, { name: '青葉高等学校' });
  const follower = await createFollower(server, [group], { locale });
  const { client } = await createEditor(server);
  const input = {
    concertId: randomUUID(),
    expectedRevision: 0,
    ...buildConcertFields({ groupId: group.id, date: '2026-09-20' }),
  };
  return { concerts: client.concerts, follower, input };
}

async function listSentPushes() {
  await server.waitForJobs();
  return server.pushSender.sentPushes;
}

beforeEach(() => server.clock.setTime('2026-08-01T00:00:00Z'));

describe('saving', () => {
  test('publishes a new concert', async () => {
    const { concerts, input } = await setUpConcert();

    await concerts.save(input);

    expect(await server.client.concerts.get({ concertId: input.concertId })).toMatchObject({ title: input.title });
  });

  test('leaves a withdrawn concert withdrawn', async () => {
    const { concerts, input } = await setUpConcert();
    const { id: concertId } = await createConcert(server, { status: 'withdrawn' });

    await concerts.save({ ...input, concertId, expectedRevision: 1 });

    expect(await concerts.getForEditor({ concertId })).toMatchObject({ status: 'withdrawn' });
  });

  test('refuses one of two simultaneous edits of the same revision', async () => {
    const { concerts, input } = await setUpConcert();
    const { id: concertId, revision: expectedRevision } = await createConcert(server);

    const results = await Promise.allSettled(
      ['大ホール', '小ホール'].map((venue) => concerts.save({ ...input, concertId, expectedRevision, venue })),
    );

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'CONCERT_REVISION_STALE' } },
    ]);
  });

  test('accepts a retried edit', async () => {
    const { concerts, input } = await setUpConcert();
    const { id: concertId, revision: expectedRevision } = await createConcert(server);
    await concerts.save({ ...input, concertId, expectedRevision });

    await expect(concerts.save({ ...input, concertId, expectedRevision })).resolves.toBeUndefined();
  });

  test('refuses a concert that awaits review', async () => {
    const { concerts, input } = await setUpConcert();
    const concert = await createConcert(server, { status: 'submitted' });

    await expect(concerts.save({ ...input, concertId: concert.id })).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  test("refuses another user's upload as a new flyer", async () => {
    const { concerts, input } = await setUpConcert();
    const image = await createImage(server, await createUser(server));

    await expect(concerts.save({ ...input, flyerMediaId: image.id })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test("keeps another user's upload that is already the flyer", async () => {
    const { concerts, input } = await setUpConcert();
    const flyer = await createImage(server, await createUser(server));
    const { id: concertId } = await createConcert(server, { flyerMediaId: flyer.id });

    await concerts.save({ ...input, concertId, expectedRevision: 1, flyerMediaId: flyer.id });

    expect(await concerts.get({ concertId })).toMatchObject({ flyer });
  });

  test.each([{ title: ' ' }, { date: '2026-02-30' }, { startTime: '24:00' }, { venue: 'a\0' }])(
    'refuses %j',
    async (values) => {
      const { concerts, input } = await setUpConcert();

      await expect(concerts.save({ ...input, ...values })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
    },
  );
});

test.each([
  ['withdraw', 'submitted'],
  ['republish', 'submitted'],
  ['republish', 'rejected'],
])('%s refuses a %s concert', async (procedureName, status) => {
  const { concerts } = await setUpConcert();
  const { id: concertId } = await createConcert(server, { status });

  await expect(concerts[procedureName]({ concertId })).rejects.toMatchObject({ code: 'CONFLICT' });
});

test.each(['getForEditor', 'withdraw'])('%s does not find an unknown concertId', async (procedureName) => {
  const { concerts } = await setUpConcert();
  await createConcert(server);

  await expect(concerts[procedureName]({ concertId: randomUUID() })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

describe('the push', () => {
  test.each([
    ['ja', '青葉高等学校の演奏会', '第30回定期演奏会\n2026年9月20日(日) 青葉市民会館'],
    ['en', 'New concert: 青葉高等学校', '第30回定期演奏会\nSun, Sep 20, 2026 at 青葉市民会館'],
  ])('names the group, the date and the venue in locale %s', async (locale, title, body) => {
    const { concerts, input } = await setUpConcert({ locale });

    await concerts.save(input);

    expect(await listSentPushes()).toMatchObject([{ title, body }]);
  });

  test('is sent once for ten simultaneous saves', async () => {
    const { concerts, input } = await setUpConcert();

    await Promise.all(Array.from({ length: 10 }, () => concerts.save(input)));

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('is not repeated when a withdrawn concert is published again', async () => {
    const { concerts, input } = await setUpConcert();
    await concerts.save(input);
    await server.waitForJobs();

    await concerts.withdraw({ concertId: input.concertId });
    await concerts.republish({ concertId: input.concertId });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('is sent when the group is added after publication', async () => {
    const { concerts, input } = await setUpConcert();
    await concerts.save({ ...input, groupId: null });
    const { revision } = await concerts.getForEditor({ concertId: input.concertId });

    await concerts.save({ ...input, expectedRevision: revision });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('is sent to the new group when a wrong group is corrected', async () => {
    const { concerts, follower, input } = await setUpConcert();
    await concerts.save({ ...input, groupId: (await createGroup(server)).id });
    await server.waitForJobs();

    await concerts.save({ ...input, expectedRevision: 1 });

    expect(await listSentPushes()).toMatchObject([{ token: follower.deviceToken }]);
  });

  test('is sent on republication if the group was added while withdrawn', async () => {
    const { concerts, input } = await setUpConcert();
    const { id: concertId } = await createConcert(server, { status: 'withdrawn' });
    await concerts.save({ ...input, concertId, expectedRevision: 1 });
    await server.waitForJobs();

    await concerts.republish({ concertId });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('is not repeated for a change of title', async () => {
    const { concerts, input } = await setUpConcert();
    await concerts.save(input);

    await concerts.save({ ...input, expectedRevision: 1, title: '秋の演奏会' });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test("is sent on the concert's own date", async () => {
    const { concerts, input } = await setUpConcert();

    await concerts.save({ ...input, date: '2026-08-01' });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('is not sent for a past concert', async () => {
    const { concerts, input } = await setUpConcert();

    await concerts.save({ ...input, date: '2026-07-31' });

    expect(await listSentPushes()).toEqual([]);
  });

  test('is not sent to a follower with notifyGroups off', async () => {
    const { concerts, follower, input } = await setUpConcert();
    await follower.client.notifications.updateSettings({ notifyGroups: false });

    await concerts.save(input);

    expect(await listSentPushes()).toEqual([]);
  });

  describe('after a transient failure', () => {
    async function setUpPendingRetry() {
      const { concerts, follower, input } = await setUpConcert();
      server.pushSender.failureKindsByToken.set(follower.deviceToken, 'transient');
      await concerts.save(input);
      await server.waitForJobs();
      server.pushSender.failureKindsByToken.clear();
      return { concerts, follower, input };
    }

    test('is retried only for the failed device', async () => {
      const { follower, input } = await setUpPendingRetry();
      await createFollower(server, [{ id: input.groupId }]);

      await server.runDelayedJobs();

      expect(await listSentPushes()).toMatchObject([{ token: follower.deviceToken }]);
    });

    test('is not retried if the concert is withdrawn', async () => {
      const { concerts, input } = await setUpPendingRetry();

      await concerts.withdraw({ concertId: input.concertId });
      await server.runDelayedJobs();

      expect(await listSentPushes()).toEqual([]);
    });

    test('is not retried if the user has unfollowed the group', async () => {
      const { follower, input } = await setUpPendingRetry();

      await follower.client.favorites.add({ groupId: (await createGroup(server)).id });
      await follower.client.favorites.remove({ groupId: input.groupId });
      await server.runDelayedJobs();

      expect(await listSentPushes()).toEqual([]);
    });
  });
});
