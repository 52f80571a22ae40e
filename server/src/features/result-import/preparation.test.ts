import { MAX_SHEET_DIVISION_COUNT } from '@wind-band/contract/result-import';
import { addDays } from '@wind-band/contract/tokyo-time';
import {
  buildCompetitionInput,
  buildPerformance,
  createCompetition,
  createCompetitionWithRows,
} from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createEditor } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createImportClient() {
  return (await createEditor(server)).client.resultImport;
}

describe('prepare', () => {
  test("prefills the form from the sheet's headings", async () => {
    const client = await createImportClient();
    const text =
      '第50回 奈良県アンサンブルコンテスト 審査結果\n令和7年12月21日 会場：青葉ホール\n主催：奈良県吹奏楽連盟\n高校の部\n1 青葉高校 金賞';

    expect(await client.prepare({ text })).toMatchObject({
      event: {
        name: '第50回 奈良県アンサンブルコンテスト',
        category: 'ensemble',
        level: 'prefectural',
        prefectures: ['奈良県'],
        venue: '青葉ホール',
        sourceNote: '奈良県吹奏楽連盟 発表',
      },
      divisions: [{ division: '高校の部', date: '2025-12-21' }],
    });
  });

  test("prefills the rest from the editor's last competition", async () => {
    const { client } = await createEditor(server);
    await client.competitions.save(
      buildCompetitionInput({ name: '北地区大会', venue: '北ホール', prefectures: ['大阪府'] }),
    );

    const { event } = await client.resultImport.prepare({ text: '1 青葉高校 金賞' });

    expect(event).toMatchObject({ name: '北地区大会', venue: '北ホール', prefectures: ['大阪府'] });
  });

  test("a source that named the last competition names the sheet's", async () => {
    const { client } = await createEditor(server);
    await client.competitions.save(buildCompetitionInput({ name: '北地区大会', sourceNote: '北地区大会 主催者発表' }));

    const { event } = await client.resultImport.prepare({ text: '大阪府吹奏楽コンクール\n1 青葉高校 金賞' });

    expect(event.sourceNote).toBe('大阪府吹奏楽コンクール 主催者発表');
  });

  test("ignores the last competition if the sheet's groups are in another prefecture", async () => {
    const { client } = await createEditor(server);
    await client.competitions.save(buildCompetitionInput({ venue: '北ホール', prefectures: ['大阪府'] }));
    await createGroup(server, { name: '青葉高等学校', prefecture: '宮城県' });

    const { event } = await client.resultImport.prepare({ text: '1 青葉高校 金賞' });

    expect(event).toMatchObject({ venue: '', prefectures: ['宮城県'] });
  });

  test.each([
    ['concours', '編成', 'クラリネット四重奏', ''],
    ['ensemble', '課題曲', 'Ⅲ', ''],
    ['ensemble', '編成', 'クラリネット四重奏', '北地区大会'],
  ])('after a competition of category %s, a sheet with %s=%s is named %j', async (category, column, value, name) => {
    const { client } = await createEditor(server);
    await client.competitions.save(buildCompetitionInput({ name: '北地区大会', category }));

    const { event } = await client.resultImport.prepare({ text: `団体名\t${column}\t賞\n青葉高校\t${value}\t金賞` });

    expect(event.name).toBe(name);
  });

  test.each([
    ['pending', '2026-08-11', '2026-08-10'],
    ['pending', '2026-08-12', '2026-08-12'],
    ['gold', '2026-08-11', '2026-08-11'],
  ])(
    'after a competition on 2026-08-10 with award=%s, an undated sheet pasted on %s is dated %s',
    async (award, today, expectedDate) => {
      const group = await createGroup(server, { name: '青葉高等学校' });
      await createCompetition(server, { date: '2026-08-10', performances: [buildPerformance(group, { award })] });
      server.clock.setTime(`${today}T00:30:00+09:00`);
      const client = await createImportClient();

      expect((await client.prepare({ text: '1 青葉高校 金賞' })).divisions).toMatchObject([{ date: expectedDate }]);
    },
  );

  test.each([
    ['令和7年度', ''],
    ['2025年', ''],
    ['令和8年度', '2027-01-24'],
  ])('on 2027-01-24, an undated sheet of %s is dated %j', async (year, date) => {
    server.clock.setTime('2027-01-24T19:00:00+09:00');
    const client = await createImportClient();

    const { divisions } = await client.prepare({ text: `${year} 大阪府吹奏楽コンクール\n1 青葉高校 金賞` });

    expect(divisions).toMatchObject([{ date }]);
  });

  test("prefills an untitled sheet from its groups' running order", async () => {
    const performances = [buildPerformance(await createGroup(server, { name: '青葉高等学校' }), { award: 'pending' })];
    await createCompetition(server, { name: '北地区大会', division: '小編成', performances });
    const client = await createImportClient();

    expect(await client.prepare({ text: '2026年8月10日\n1 青葉高校 金賞' })).toMatchObject({
      event: { name: '北地区大会' },
      divisions: [{ division: '小編成' }],
    });
  });

  test('ignores the running order of other groups', async () => {
    await createCompetitionWithRows(server, [{ award: 'pending' }]);
    await createGroup(server, { name: '青葉高等学校' });
    const client = await createImportClient();

    expect((await client.prepare({ text: '2026年8月10日\n1 青葉高校 金賞' })).event.name).toBe('');
  });

  test("ignores a running order that has only half of the sheet's groups", async () => {
    const performances = [buildPerformance(await createGroup(server, { name: '青葉高等学校' }), { award: 'pending' })];
    await createCompetition(server, { performances });
    await createGroup(server, { name: '若松高等学校' });
    const client = await createImportClient();

    const { event } = await client.prepare({ text: '2026年8月10日\n1 青葉高校 金賞\n2 若松高校 銀賞' });

    expect(event.name).toBe('');
  });

  test('takes an untitled sheet with groups of several regions for a national competition', async () => {
    await createGroup(server, { name: '青葉高等学校', prefecture: '宮城県' });
    await createGroup(server, { name: '若松高等学校', prefecture: '福岡県' });
    const client = await createImportClient();

    expect((await client.prepare({ text: '1 青葉高校 金賞\n2 若松高校 銀賞' })).event.level).toBe('national');
  });

  test('takes an untitled sheet with instrumentations for an ensemble contest', async () => {
    const client = await createImportClient();

    expect((await client.prepare({ text: '1 青葉高校 金管八重奏 金賞' })).event.category).toBe('ensemble');
  });

  test('refuses a sheet with 101 dates', async () => {
    const client = await createImportClient();
    const dates = Array.from({ length: MAX_SHEET_DIVISION_COUNT + 1 }, (_, index) => addDays('2026-04-01', index));

    const response = client.prepare({ text: dates.map((date) => `${date}\n1 青葉高校 金賞\n`).join('') });

    await expect(response).rejects.toMatchObject({ code: 'SHEET_TOO_LARGE' });
  });

  test('assigns a sheet of one division to the given competition', async () => {
    const competition = await createCompetition(server, { division: '高等学校A', date: '2026-08-10' });
    const client = await createImportClient();

    const { divisions } = await client.prepare({
      text: '8月11日 大編成の部\n1 青葉高校 金賞',
      competitionId: competition.id,
    });

    expect(divisions).toEqual([{ division: '高等学校A', date: '2026-08-10' }]);
  });

  test.each(['高校B', '中学校A'])(
    'keeps a sheet of %s apart from the given competition of 高等学校A',
    async (division) => {
      const competition = await createCompetition(server, { division: '高等学校A' });
      const client = await createImportClient();

      const { divisions } = await client.prepare({ text: `${division}\n1 青葉 金賞`, competitionId: competition.id });

      expect(divisions).toMatchObject([{ division }]);
    },
  );
});

describe('an ambiguous name', () => {
  async function createSchools() {
    return {
      prefectural: await createGroup(server, { name: '大阪府立青葉高等学校', municipality: '豊中市' }),
      municipal: await createGroup(server, { name: '堺市立青葉高等学校', municipality: '堺市' }),
      other: await createGroup(server, { name: '若松高等学校' }),
    };
  }

  async function prepareFirstRow(...lines: string[]) {
    const client = await createImportClient();
    const text = ['大阪府吹奏楽コンクール', '2026年8月10日 高等学校A', ...lines].join('\n');
    return (await client.prepare({ text })).rows[0];
  }

  test('takes the group that the running order has at its number', async () => {
    const { municipal, other } = await createSchools();
    const performances = [buildPerformance(municipal, { order: 1 }), buildPerformance(other, { order: 2 })];
    await createCompetition(server, { performances });

    expect(await prepareFirstRow('1 青葉高校 金', '2 若松高校 銀')).toMatchObject({ groups: [{ id: municipal.id }] });
  });

  test('stays ambiguous if the running order shares no other group with the sheet', async () => {
    const { municipal } = await createSchools();
    await createCompetition(server, { performances: [buildPerformance(municipal, { order: 1 })] });

    expect(await prepareFirstRow('1 青葉高校 金', '2 若松高校 銀')).toMatchObject({ matchStatus: 'ambiguous' });
  });

  test.each(['豊中市', '堺市'])(
    'lists the candidate in %s first if another row is from there',
    async (municipality) => {
      await createSchools();
      await createGroup(server, { name: '白鳥高等学校', municipality });

      const { candidates } = await prepareFirstRow('1 青葉高校 金', '2 白鳥高校 銀');

      expect(candidates[0].municipality).toBe(municipality);
    },
  );

  test.each(['大阪府立青葉高等学校', '堺市立青葉高等学校'])('lists %s last if another row names it', async (name) => {
    await createSchools();

    const { candidates } = await prepareFirstRow('1 青葉高校 金', `2 ${name} 銀`);

    expect(candidates.at(-1).name).toBe(name);
  });
});
