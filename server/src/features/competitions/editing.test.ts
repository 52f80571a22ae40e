import { PAGE_SIZE } from '@wind-band/contract/fields';
import { MAX_PERFORMANCE_COUNT } from '@wind-band/contract/performances';
import {
  buildCompetitionInput,
  buildPerformance,
  createCompetition,
  createCompetitionWithRows,
  reviseCompetition,
  reviseFirstRow,
} from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

function createOneRowCompetition(rowValues = {}) {
  return createCompetitionWithRows(server, [rowValues]);
}

test('refuses to publish without a source', async () => {
  await expect(createCompetition(server, { sourceNote: '', sourceUrl: null })).rejects.toMatchObject({
    code: 'SOURCE_REQUIRED',
  });
});

test.each([{ date: '2026-02-30' }, { date: '2026-13-01' }, { sourceUrl: 'javascript:alert(1)' }, { name: 'a\0b' }])(
  'rejects %j',
  async (values) => {
    await expect(createCompetition(server, values)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  },
);

test('assigns a March competition to the previous school year', async () => {
  expect(await createCompetition(server, { date: '2027-03-20' })).toMatchObject({ year: 2026 });
});

test.each([
  [{ award: 'pending' }, true],
  [{ award: 'pending', awardLabel: '辞退' }, false],
  [{ award: 'bronze' }, false],
])('a row with %j gives isAwaitingResults=%s', async (rowValues, isAwaitingResults) => {
  expect(await createOneRowCompetition(rowValues)).toMatchObject({ isAwaitingResults });
});

test("keeps a row's id through an edit", async () => {
  const competition = await createOneRowCompetition();

  const revisedCompetition = await reviseFirstRow(server, competition, { order: 9 });

  expect(revisedCompetition.performances).toMatchObject([{ id: competition.performances[0].id, order: 9 }]);
});

test("rejects the id of another competition's row", async () => {
  const otherCompetition = await createOneRowCompetition();

  const response = createOneRowCompetition({ id: otherCompetition.performances[0].id });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('refuses a save from a stale revision', async () => {
  const competition = await createOneRowCompetition();
  await reviseCompetition(server, competition, { venue: '大ホール' });

  await expect(reviseCompetition(server, competition, { venue: '小ホール' })).rejects.toMatchObject({
    code: 'STALE_REVISION',
  });
});

test('accepts one of five simultaneous requests that create the same competition', async () => {
  const input = buildCompetitionInput();

  const results = await Promise.allSettled([1, 2, 3, 4, 5].map(() => createCompetition(server, input)));

  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('stores MAX_PERFORMANCE_COUNT rows', async () => {
  const performances = Array(MAX_PERFORMANCE_COUNT).fill(buildPerformance(await createGroup(server)));

  expect((await createCompetition(server, { performances })).performances).toHaveLength(MAX_PERFORMANCE_COUNT);
});

test.each([
  [{ award: 'silver' }, '2026-08-11T01:00:00.000Z'],
  [{ groupName: '青葉高校' }, null],
])('changing a published gold row by %j gives correctedAt=%s', async (change, correctedAt) => {
  const competition = await createOneRowCompetition({ award: 'gold' });
  server.clock.setTime('2026-08-11T01:00:00Z');

  expect(await reviseFirstRow(server, competition, change)).toMatchObject({ correctedAt });
});

test.each([
  [{ representative: false }, '2026-08-11T01:00:00.000Z'],
  [{ award: 'gold' }, null],
])('changing an advancing row with a pending award by %j gives correctedAt=%s', async (change, correctedAt) => {
  const competition = await createOneRowCompetition({ award: 'pending', representative: true });
  server.clock.setTime('2026-08-11T01:00:00Z');

  expect(await reviseFirstRow(server, competition, change)).toMatchObject({ correctedAt });
});

test.each([
  [{ award: 'gold' }, '2026-08-11T01:00:00.000Z'],
  [{ groupName: '青葉高校' }, '2026-08-01T01:00:00.000Z'],
])('changing a pending row by %j gives publishedAt=%s', async (change, publishedAt) => {
  server.clock.setTime('2026-08-01T01:00:00Z');
  const competition = await createOneRowCompetition({ award: 'pending' });
  server.clock.setTime('2026-08-11T01:00:00Z');

  expect(await reviseFirstRow(server, competition, change)).toMatchObject({ publishedAt });
});

test('a competition published without an area covers the prefectures of its groups', async () => {
  await createGroup(server, { prefecture: '宮城県' });
  const performances = [buildPerformance(await createGroup(server, { prefecture: '奈良県' }))];

  const competition = await createCompetition(server, { level: 'district', prefectures: [], performances });

  expect(competition.prefectures).toEqual(['奈良県']);
});

test('an award changed while withdrawn is a correction when published again', async () => {
  const withdrawnCompetition = await reviseCompetition(server, await createOneRowCompetition({ award: 'gold' }), {
    status: 'draft',
  });
  const changedCompetition = await reviseFirstRow(server, withdrawnCompetition, { award: 'silver' });

  const publishedCompetition = await reviseCompetition(server, changedCompetition, { status: 'published' });

  expect(publishedCompetition.correctedAt).not.toBeNull();
});

test('records the editor and the changes of a revision', async () => {
  const competition = await createOneRowCompetition({ award: 'gold' });
  await reviseFirstRow(server, competition, { award: 'silver' });
  const editor = await createEditor(server);

  const { items } = await editor.client.competitions.listRevisions({ competitionId: competition.id });

  expect(items[0]).toMatchObject({
    revision: 2,
    editorName: '編集部',
    fieldChanges: [],
    performanceChanges: [{ before: { award: 'gold' }, after: { award: 'silver' } }],
  });
});

test('deletes only the given draft', async () => {
  const { id } = await createCompetition(server, { status: 'draft' });
  const otherDraft = await createCompetition(server, { status: 'draft' });
  const { competitions } = (await createEditor(server)).client;

  await competitions.deleteDraft({ competitionId: id, expectedRevision: 1 });

  expect((await competitions.listForEditor({ status: 'draft' })).items).toMatchObject([{ id: otherDraft.id }]);
});

test("saving one competition leaves another's rows unchanged", async () => {
  const { id, performances } = await createOneRowCompetition();

  await createOneRowCompetition();

  expect((await server.client.competitions.get({ competitionId: id })).performances).toEqual(performances);
});

test('refuses to delete a published competition', async () => {
  const { id } = await createOneRowCompetition();
  const editor = await createEditor(server);

  await expect(
    editor.client.competitions.deleteDraft({ competitionId: id, expectedRevision: 1 }),
  ).rejects.toMatchObject({ code: 'CONFLICT' });
});

test("a competition's revisions continue on a second page", async () => {
  let competition = await createCompetition(server);
  while (competition.revision <= PAGE_SIZE) competition = await reviseCompetition(server, competition, {});
  const { competitions } = (await createEditor(server)).client;
  const { nextCursor } = await competitions.listRevisions({ competitionId: competition.id });

  const { items } = await competitions.listRevisions({ competitionId: competition.id, cursor: nextCursor });

  expect(items).toMatchObject([{ revision: 1 }]);
});

test("a competition's revisions leave out another's", async () => {
  await createCompetition(server);
  const { id } = await createCompetition(server, { status: 'draft' });
  const { competitions } = (await createEditor(server)).client;

  expect((await competitions.listRevisions({ competitionId: id })).items).toMatchObject([{ status: 'draft' }]);
});
