import { sql } from 'kysely';
import { buildArchiveFile } from '../../../../../test/factories/archives';
import {
  buildPerformance,
  createCompetition,
  reviseCompetition,
  reviseFirstRow,
} from '../../../../../test/factories/competitions';
import { createGroup } from '../../../../../test/factories/groups';
import { createSchools } from '../../../../../test/factories/schools';
import { createEditor, createFollower } from '../../../../../test/factories/users';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { undatedRevisionsMigration } from '../../../database/migrations/0023-undated-revisions';
import { parseArchive } from './archive-file';
import { importArchive } from './import-archive';
import { formatOmissions } from './report-text';

const server = setUpTestServer();

/** Returns the lines that the command prints to stdout. */
async function runImport(rows) {
  const lines = [];
  const archiveRows = parseArchive(buildArchiveFile(rows), '2026-08-10');
  for await (const report of importArchive(server.database, archiveRows, new Date()))
    lines.push(...formatOmissions(report));
  return lines;
}

async function listCompetitions() {
  const { items } = await server.client.competitions.list({});
  return Promise.all(items.map(({ id }) => server.client.competitions.get({ competitionId: id })));
}

function createDefaultGroup() {
  return createGroup(server, { name: '青葉高等学校' });
}

test("a row without a date appears in the group's history with its year only", async () => {
  const group = await createDefaultGroup();

  await runImport([{ award: '銀賞' }]);

  expect(await server.client.competitions.listGroupResults({ groupId: group.id })).toMatchObject({
    items: [{ award: 'silver', competition: { year: 2016, hasDate: false } }],
  });
});

test("an imported row appears on its piece's page", async () => {
  await createDefaultGroup();

  await runImport([{ required_piece_number: 'Ⅱ' }]);

  const { items } = await server.client.pieces.listPerformances({ year: 2016, requiredPieceNumber: 2 });
  expect(items).toMatchObject([{ groupName: '青葉高等学校' }]);
});

test('notifies no follower', async () => {
  await createFollower(server, [await createDefaultGroup()]);

  await runImport([{}]);
  await server.waitForJobs();

  expect(server.pushSender.sentPushes).toEqual([]);
});

test('an imported competition is not listed under today', async () => {
  await createDefaultGroup();

  await runImport([{}]);

  expect(await server.client.competitions.list({})).toMatchObject({ items: [{ isToday: false }] });
});

test('reports an unmatched row with its line number and candidates', async () => {
  await createSchools(server, [{ name: '大阪府立青葉高等学校', prefecture: '大阪府', code: 'D100000000009' }]);

  const lines = await runImport([{}, { group_name: '市立青葉高校' }]);

  expect(lines).toEqual(['line 3: 市立青葉高校 is not matched; candidates: 大阪府立青葉高等学校 (D100000000009)']);
});

test('a name without its kind is not matched in a division of two school types', async () => {
  await createDefaultGroup();
  await createGroup(server, { name: '青葉中学校', type: 'junior_high' });

  const lines = await runImport([{ division: '中学校・高等学校の部', group_name: '青葉' }]);

  expect(lines).toEqual([expect.stringContaining('青葉 is not matched')]);
});

test('school_codes links a row whose name is no longer listed', async () => {
  await createSchools(server, [{ name: '大阪府立桜川高等学校', prefecture: '大阪府', code: 'D100000000009' }]);

  await runImport([{ school_codes: 'D100000000009' }]);

  expect(await listCompetitions()).toMatchObject([{ performances: [{ groups: [{ name: '大阪府立桜川高等学校' }] }] }]);
});

test('new_group_type creates one group for a band that appears twice', async () => {
  const cells = { group_name: '青葉吹奏楽団', prefecture: '大阪府', new_group_type: 'community' };

  await runImport([cells, cells]);

  expect(await server.client.groups.search({})).toMatchObject({ items: [{ name: '青葉吹奏楽団', type: 'community' }] });
});

test('a rerun changes nothing, also for a school that entered twice', async () => {
  await createDefaultGroup();
  const rows = [{ award: '金賞' }, { award: '銅賞' }];
  await runImport(rows);
  const expectedCompetitions = await listCompetitions();

  await runImport(rows);

  expect(await listCompetitions()).toEqual(expectedCompetitions);
});

test('a corrected file updates a row in place', async () => {
  await createDefaultGroup();
  await runImport([{ award: '金賞' }]);
  const [{ performances }] = await listCompetitions();

  await runImport([{ award: '銀賞' }]);

  expect(await listCompetitions()).toMatchObject([{ performances: [{ id: performances[0].id, award: 'silver' }] }]);
});

test('a file with only the missing rows adds them to the competition', async () => {
  await createDefaultGroup();
  await createGroup(server, { name: '若葉高等学校' });
  await runImport([{}]);

  await runImport([{ group_name: '若葉高等学校' }]);

  expect(await listCompetitions()).toMatchObject([{ performanceCount: 2 }]);
});

test.each([
  ['', ['金管八重奏', '木管三重奏']],
  ['1', ['木管三重奏']],
])(
  "with order=%j in both files, a school's row with another instrumentation gives %j",
  async (order, expectedInstrumentations) => {
    await createDefaultGroup();
    await runImport([{ order, instrumentation: '金管八重奏' }]);

    await runImport([{ order, instrumentation: '木管三重奏' }]);

    const [{ performances }] = await listCompetitions();
    expect(performances.map((row) => row.instrumentation)).toEqual(expectedInstrumentations);
  },
);

test.each([
  { year: '2017' },
  { category: 'marching' },
  { level: 'regional' },
  { competition: '北地区大会', group_name: '若葉高等学校' },
])('a second file that differs by %j adds a competition', async (cells) => {
  await createDefaultGroup();
  await createGroup(server, { name: '若葉高等学校' });
  await runImport([{}]);

  await runImport([cells]);

  expect(await listCompetitions()).toHaveLength(2);
});

test("a rerun keeps an editor's correction", async () => {
  await createDefaultGroup();
  await runImport([{ award: '金賞' }]);
  const [competition] = await listCompetitions();
  await reviseFirstRow(server, competition, { award: 'bronze' });

  await runImport([{ award: '金賞' }]);

  expect(await listCompetitions()).toMatchObject([{ performances: [{ award: 'bronze' }] }]);
});

test('a rerun does not restore a competition that an editor deleted', async () => {
  await createDefaultGroup();
  await runImport([{}]);
  const [{ id: competitionId }] = await listCompetitions();
  const editor = await createEditor(server);
  await editor.client.competitions.withdraw({ competitionId, expectedRevision: 1 });
  await editor.client.competitions.deleteDraft({ competitionId, expectedRevision: 2 });

  await runImport([{}]);

  expect(await listCompetitions()).toEqual([]);
});

test('skips a competition that an editor has already entered', async () => {
  const performances = [buildPerformance(await createDefaultGroup())];
  await createCompetition(server, { name: '第55回府大会', date: '2016-08-10', performances });

  const lines = await runImport([{}]);

  expect(lines).toEqual([expect.stringContaining('another competition already has these results')]);
});

describe('the revision history of an undated competition', () => {
  async function importThenSetDate(cells) {
    await createDefaultGroup();
    await runImport([cells]);
    const [competition] = await listCompetitions();
    return reviseCompetition(server, competition, { date: '2016-08-05' });
  }

  async function listDateChanges(competition) {
    const { client } = await createEditor(server);
    const { items } = await client.competitions.listRevisions({ competitionId: competition.id });
    return items.flatMap((revision) => revision.fieldChanges).filter((change) => change.field === 'date');
  }

  test('has no date until an editor sets one', async () => {
    const competition = await importThenSetDate({});

    expect(await listDateChanges(competition)).toEqual([{ field: 'date', before: '', after: '2016-08-05' }]);
  });

  test('loses a recorded April 1 in the migration', async () => {
    const competition = await importThenSetDate({ date: '2016-04-01' });

    await sql.raw(undatedRevisionsMigration).execute(server.database);

    expect(await listDateChanges(competition)).toEqual([{ field: 'date', before: '', after: '2016-08-05' }]);
  });
});
