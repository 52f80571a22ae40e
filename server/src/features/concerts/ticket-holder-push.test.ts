import { buildConcertFields } from '../../../../test/factories/concerts';
import { createOrganizer } from '../../../../test/factories/organizers';
import { bookTickets, createTicketOrganizer } from '../../../../test/factories/tickets';
import { createEditor, createFollower } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

const CONCERT_DATE = '2026-09-20';

let organizer;
let concertId;
let holder;
let tickets;

beforeEach(async () => {
  server.clock.setTime('2026-09-19T00:00:00Z');
  organizer = await createTicketOrganizer(server, { date: CONCERT_DATE });
  concertId = organizer.concertId;
  holder = await createFollower(server, [], { locale: 'en' });
  tickets = await bookTickets(holder, concertId, { partySize: 2 });
});

function saveConcert(values) {
  const fields = buildConcertFields({ date: CONCERT_DATE, ...values });
  return organizer.client.organizers.saveConcert({ ...fields, concertId, expectedRevision: 1 });
}

async function listSentPushes() {
  await server.waitForJobs();
  return server.pushSender.sentPushes;
}

describe('a withdrawal', () => {
  test('sends one push to the holder of two tickets', async () => {
    await organizer.client.organizers.withdrawConcert({ concertId });

    expect(await listSentPushes()).toMatchObject([
      { type: 'concert', targetId: concertId, title: 'A concert you booked was withdrawn' },
    ]);
  });

  test('sends no second push when an editor repeats it', async () => {
    await organizer.client.organizers.withdrawConcert({ concertId });

    await (await createEditor(server)).client.concerts.withdraw({ concertId });

    expect(await listSentPushes()).toHaveLength(1);
  });

  test('sends no push for cancelled tickets', async () => {
    for (const { code } of tickets) await holder.client.tickets.cancel({ code });

    await organizer.client.organizers.withdrawConcert({ concertId });

    expect(await listSentPushes()).toEqual([]);
  });

  test('sends no push to the holders of another concert', async () => {
    const otherOrganizer = await createOrganizer(server);

    await otherOrganizer.client.organizers.withdrawConcert({ concertId: otherOrganizer.concertId });

    expect(await listSentPushes()).toEqual([]);
  });

  test('sends no push with notifyGroups off', async () => {
    await holder.client.notifications.updateSettings({ notifyGroups: false });

    await organizer.client.organizers.withdrawConcert({ concertId });

    expect(await listSentPushes()).toEqual([]);
  });

  test("sends no push after the concert's date", async () => {
    server.clock.setTime('2026-09-21T00:00:00+09:00');

    await organizer.client.organizers.withdrawConcert({ concertId });

    expect(await listSentPushes()).toEqual([]);
  });
});

describe("the deletion of the organizer's account", () => {
  test('tells the holder that the tickets are invalid', async () => {
    await organizer.client.account.remove();

    expect(await listSentPushes()).toMatchObject([{ targetId: concertId, title: 'Your tickets are no longer valid' }]);
  });

  test('sends no second push for a withdrawn concert', async () => {
    await organizer.client.organizers.withdrawConcert({ concertId });
    await server.waitForJobs();

    await organizer.client.account.remove();

    expect(await listSentPushes()).toHaveLength(1);
  });

  test("sends no push after the concert's date", async () => {
    server.clock.setTime('2026-09-21T00:00:00+09:00');

    await organizer.client.account.remove();

    expect(await listSentPushes()).toEqual([]);
  });
});

test('publishing a withdrawn concert again sends an update', async () => {
  await organizer.client.organizers.withdrawConcert({ concertId });
  await server.waitForJobs();

  await (await createEditor(server)).client.concerts.republish({ concertId });

  expect((await listSentPushes()).at(-1)).toMatchObject({ title: 'A concert you booked was updated' });
});

test.each([
  [{ date: '2026-09-27' }, 'Sun, Sep 27, 2026, 14:00 at 青葉市民会館'],
  [{ startTime: '18:00' }, 'Sun, Sep 20, 2026, 18:00 at 青葉市民会館'],
  [{ startTime: null }, 'Sun, Sep 20, 2026 at 青葉市民会館'],
  [{ venue: '白波ホール' }, 'Sun, Sep 20, 2026, 14:00 at 白波ホール'],
])('the change %j sends "%s"', async (values, expectedText) => {
  await saveConcert(values);

  expect(await listSentPushes()).toMatchObject([{ body: expect.stringContaining(expectedText) }]);
});

test('publishing a concert that is already published sends no push', async () => {
  await (await createEditor(server)).client.concerts.republish({ concertId });

  expect(await listSentPushes()).toEqual([]);
});

test('a change of title sends no push', async () => {
  await saveConcert({ title: '秋の演奏会' });

  expect(await listSentPushes()).toEqual([]);
});

test.each([
  ['2026-09-27', 1],
  ['2026-09-19', 0],
])('on September 21, moving the past concert to %s sends %i push', async (date, expectedCount) => {
  server.clock.setTime('2026-09-21T00:00:00+09:00');

  await saveConcert({ date });

  expect(await listSentPushes()).toHaveLength(expectedCount);
});

test("deleting another organizer's account sends no push", async () => {
  await (await createTicketOrganizer(server, { date: CONCERT_DATE })).client.account.remove();

  expect(await listSentPushes()).toEqual([]);
});
