import { PAGE_SIZE } from '@wind-band/contract/fields';
import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createConcert, submitFlyer } from '../../../../test/factories/concerts';
import { acceptContribution, reportCompetition, submitRowValues } from '../../../../test/factories/contributions';
import { createApplication } from '../../../../test/factories/group-representatives';
import { createGroup } from '../../../../test/factories/groups';
import { createReport } from '../../../../test/factories/moderation';
import { sendSupportMessage } from '../../../../test/factories/support-messages';
import { createEditor, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';
import { recordFlyerContribution } from '../contributions/flyer-contributions';

const server = setUpTestServer();

let user;
let editor;

beforeEach(async () => {
  user = await createUser(server);
  editor = await createEditor(server);
});

async function createOneItemPerQueue() {
  const group = await createGroup(server, { name: '青葉高等学校' });
  const flyer = await createConcert(server, { status: 'submitted', title: '秋の演奏会' });
  const claimedConcert = await createConcert(server, { title: '春の演奏会' });
  const message = await sendSupportMessage(user, group, { body: 'がんばって' });
  await reportCompetition(user, []);
  await recordFlyerContribution(server.database, { userId: user.id, concertId: flyer.id, submittedAt: new Date() });
  await createApplication(server, { userId: user.id, groupId: group.id });
  await createReport(server, { kind: 'supportMessage', id: message.id });
  await server.database
    .insertInto('concertClaim')
    .values({ concertId: claimedConcert.id, userId: user.id, note: '顧問です' })
    .execute();
}

test('counts each pending item in one queue', async () => {
  await createOneItemPerQueue();

  expect(await editor.client.reviewQueue.getCounts()).toEqual({
    contributions: 1,
    concerts: 1,
    applications: 1,
    reports: 1,
    claims: 1,
  });
});

test.each([
  ['concerts', '秋の演奏会'],
  ['applications', '青葉高等学校'],
  ['reports', 'がんばって'],
  ['claims', '春の演奏会'],
])('lists pending %s by title', async (queue, title) => {
  await createOneItemPerQueue();

  expect((await editor.client.reviewQueue.listItems({ queue })).items).toMatchObject([{ title }]);
});

test.each([
  ['concerts', 'concert', { status: 'rejected' }],
  ['contributions', 'contribution', { status: 'rejected', reviewedAt: new Date() }],
  ['applications', 'representativeApplication', { status: 'approved' }],
  ['claims', 'concertClaim', { status: 'rejected' }],
])('does not count decided %s', async (queue, tableName, decision) => {
  await createOneItemPerQueue();

  await server.database.updateTable(tableName).set(decision).execute();

  expect(await editor.client.reviewQueue.getCounts()).toMatchObject({ [queue]: 0 });
});

test('the second page of a queue holds the newest item', async () => {
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createConcert(server, { status: 'submitted' })));
  const { id } = await createConcert(server, { status: 'submitted' });

  const { nextCursor: cursor } = await editor.client.reviewQueue.listItems({ queue: 'concerts' });

  expect((await editor.client.reviewQueue.listItems({ queue: 'concerts', cursor })).items).toMatchObject([{ id }]);
});

test('lists a post once, however many users report it', async () => {
  const message = await sendSupportMessage(user, await createGroup(server));
  await createReport(server, { kind: 'supportMessage', id: message.id });
  await createReport(server, { kind: 'supportMessage', id: message.id });

  expect((await editor.client.reviewQueue.listItems({ queue: 'reports' })).items).toHaveLength(1);
});

test('omits a reviewed contribution', async () => {
  await acceptContribution(editor, await reportCompetition(user, []));

  expect((await editor.client.reviewQueue.listContributions({})).items).toEqual([]);
});

test('omits a flyer from the contributions', async () => {
  await submitFlyer(server, user);

  expect((await editor.client.reviewQueue.listContributions({})).items).toEqual([]);
});

test("lists today's competitions first, then the others by their oldest contribution", async () => {
  server.clock.setTime('2026-08-01T12:00:00+09:00');
  const performances = [buildPerformance(await createGroup(server))];
  const [first, second, today] = await Promise.all(
    ['2026-08-02', '2026-08-01', '2026-08-10'].map((date) => createCompetition(server, { date, performances })),
  );
  for (const [minute, competition] of [first, second, today, first].entries()) {
    server.clock.setTime(`2026-08-10T00:0${minute}:00+09:00`);
    await submitRowValues(user, competition, [{ award: 'silver' }]);
  }

  const { items } = await editor.client.reviewQueue.listContributions({});

  expect(items.map((item) => item.competitionId)).toEqual([today.id, first.id, first.id, second.id]);
});

test("counts an earlier competition that was published today as today's", async () => {
  server.clock.setTime('2026-08-10T00:00:00+09:00');
  const performances = [buildPerformance(await createGroup(server))];
  const competition = await createCompetition(server, { date: '2026-08-09', performances });

  await submitRowValues(user, competition, [{ award: 'silver' }]);

  expect((await editor.client.reviewQueue.listContributions({})).items).toMatchObject([{ isToday: true }]);
});

test.each([
  ['2026-08-10', true],
  ['2026-08-09', false],
])('on August 10, a reported competition of %s has isToday=%s', async (date, isToday) => {
  server.clock.setTime('2026-08-10T00:00:00+09:00');

  await reportCompetition(user, [], { date });

  expect((await editor.client.reviewQueue.listContributions({})).items).toMatchObject([{ isToday }]);
});

test('pages through contributions without repeating one', async () => {
  const ids = await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => reportCompetition(user, [])));

  const firstPage = await editor.client.reviewQueue.listContributions({});
  const secondPage = await editor.client.reviewQueue.listContributions({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map((item) => item.id).sort()).toEqual(ids.sort());
});
