import {
  MAX_CONTRIBUTED_SHEET_LENGTH,
  MAX_SHEET_FILE_BYTES,
  MAX_SHEET_ROW_COUNT,
  MAX_SHEET_WORD_COUNT,
  SHEET_TEXT_PATH,
} from '@wind-band/contract/result-import';
import {
  buildCompetitionInput,
  buildPerformance,
  buildRevisionInput,
  createCompetition,
} from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createEditor, createFollower, createUser } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createImportClient() {
  return (await createEditor(server)).client.resultImport;
}

describe('preview', () => {
  async function previewText(text: string) {
    const client = await createImportClient();
    return client.preview({ text, prefectures: ['大阪府'] });
  }

  test("matches a name without its school kind within the division's group type", async () => {
    await createGroup(server, { name: '青葉高等学校', type: 'high' });
    const juniorHigh = await createGroup(server, { name: '青葉中学校', type: 'junior_high' });

    expect((await previewText('中学校の部\n【金賞】青葉')).rows).toMatchObject([{ groups: [{ id: juniorHigh.id }] }]);
  });

  test('matches a name within the prefecture printed beside it', async () => {
    await createGroup(server, { name: '青葉高等学校', prefecture: '大阪府' });
    const hyogoSchool = await createGroup(server, { name: '青葉高等学校', prefecture: '兵庫県' });

    expect((await previewText('金賞 青葉高校（兵庫）')).rows).toMatchObject([{ groups: [{ id: hyogoSchool.id }] }]);
  });

  test('accepts 2,000 rows', async () => {
    expect((await previewText('1\t青葉高校\t金\n'.repeat(MAX_SHEET_ROW_COUNT))).rows).toHaveLength(MAX_SHEET_ROW_COUNT);
  });

  test('refuses more than 30,000 words', async () => {
    await expect(previewText('あ '.repeat(MAX_SHEET_WORD_COUNT + 1))).rejects.toMatchObject({
      code: 'SHEET_TOO_LARGE',
    });
  });

  test('refuses more than 20,000 characters from a user who is not an editor', async () => {
    const { client } = await createUser(server);
    const input = { text: 'あ'.repeat(MAX_CONTRIBUTED_SHEET_LENGTH + 1), prefectures: [] };

    await expect(client.resultImport.preview(input)).rejects.toMatchObject({ code: 'SHEET_CONTRIBUTION_TOO_LONG' });
  });

  test('refuses 2,001 rows', async () => {
    await expect(previewText('1\t青葉高校\t金\n'.repeat(MAX_SHEET_ROW_COUNT + 1))).rejects.toMatchObject({
      code: 'SHEET_TOO_LARGE',
    });
  });
});

describe('file upload', () => {
  async function uploadFile(body: Buffer) {
    const { token } = await createEditor(server);
    return fetch(server.url + SHEET_TEXT_PATH, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body });
  }

  test('returns the text of a UTF-16 file', async () => {
    const response = await uploadFile(Buffer.from('\ufeff1,青葉高校,金賞', 'utf16le'));

    expect(await response.text()).toBe('1,青葉高校,金賞');
  });

  test('refuses a file over 10 MB', async () => {
    expect((await uploadFile(Buffer.alloc(MAX_SHEET_FILE_BYTES + 1))).status).toBe(413);
  });
});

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

  test("ignores the last competition if the sheet's groups are in another prefecture", async () => {
    const { client } = await createEditor(server);
    await client.competitions.save(buildCompetitionInput({ venue: '北ホール', prefectures: ['大阪府'] }));
    await createGroup(server, { name: '青葉高等学校', prefecture: '宮城県' });

    const { event } = await client.resultImport.prepare({ text: '1 青葉高校 金賞' });

    expect(event).toMatchObject({ venue: '', prefectures: ['宮城県'] });
  });

  test('takes an untitled sheet with instrumentations for an ensemble contest', async () => {
    const client = await createImportClient();

    expect((await client.prepare({ text: '1 青葉高校 金管八重奏 金賞' })).event.category).toBe('ensemble');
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
      prefectural: await createGroup(server, { name: '大阪府立青葉高等学校' }),
      municipal: await createGroup(server, { name: '堺市立青葉高等学校' }),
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

  test.each(['大阪府立青葉高等学校', '堺市立青葉高等学校'])('lists %s last if another row names it', async (name) => {
    await createSchools();

    const { candidates } = await prepareFirstRow('1 青葉高校 金', `2 ${name} 銀`);

    expect(candidates.at(-1).name).toBe(name);
  });
});

test.each([
  [1, { division: '高校Ａの部' }],
  [1, { status: 'draft' }],
  [0, { division: '高等学校B' }],
  [0, { date: '2026-08-11' }],
  [0, { prefectures: ['兵庫県'] }],
])('offers %i merge target for a stored competition that differs by %j', async (targetCount, values) => {
  await createCompetition(server, values);
  const client = await createImportClient();
  const { category, prefectures, division, date } = buildCompetitionInput();

  const [targets] = await client.listMergeTargets({ category, prefectures, divisions: [{ division, date }] });

  expect(targets).toHaveLength(targetCount);
});

test('counts a follower of groups in two divisions once', async () => {
  const groups = [await createGroup(server), await createGroup(server)];
  await createFollower(server, groups);
  const client = await createImportClient();
  const competitions = groups.map((group) => buildCompetitionInput({ performances: [buildPerformance(group)] }));

  expect(await client.previewPublication({ competitions, aliases: [] })).toMatchObject({ followerCount: 1 });
});

describe('publish', () => {
  async function previewAfterChoice(name: string, group: { id: string; name: string }) {
    const client = await createImportClient();
    const competitions = [buildCompetitionInput({ performances: [buildPerformance(group)] })];
    await client.publish({ competitions, aliases: [{ name, groupId: group.id }] });
    return client.preview({ text: `1 ${name} 金賞`, prefectures: ['大阪府'] });
  }

  test('stores no division if one of them is stale', async () => {
    const stored = await createCompetition(server, { competitionId: 'ffffffff-0000-4000-8000-000000000000' });
    const client = await createImportClient();
    const competitions = [buildCompetitionInput(), buildRevisionInput(stored, { expectedRevision: 7 })];

    await expect(client.publish({ competitions, aliases: [] })).rejects.toMatchObject({ code: 'STALE_REVISION' });

    expect(await server.database.selectFrom('competition').select('id').execute()).toEqual([{ id: stored.id }]);
  });

  test("remembers the editor's choice for an unknown name", async () => {
    const group = await createGroup(server, { name: '青葉工科高等学校' });

    expect((await previewAfterChoice('アオコー', group)).rows).toMatchObject([{ groups: [{ id: group.id }] }]);
  });

  test('does not remember a name that the editor linked to two groups', async () => {
    const groups = [await createGroup(server), await createGroup(server)];
    const client = await createImportClient();
    await client.publish({
      competitions: [buildCompetitionInput({ performances: groups.map((group) => buildPerformance(group)) })],
      aliases: groups.map((group) => ({ name: 'アオコー', groupId: group.id })),
    });

    const { rows } = await client.preview({ text: '1 アオコー 金賞', prefectures: ['大阪府'] });

    expect(rows).toMatchObject([{ matchStatus: 'unmatched' }]);
  });

  test('does not remember the choice for a name that fits several schools', async () => {
    await createGroup(server, { name: '大阪府立青葉高等学校' });
    const group = await createGroup(server, { name: '堺市立青葉高等学校' });

    expect((await previewAfterChoice('青葉高校', group)).rows).toMatchObject([{ matchStatus: 'ambiguous' }]);
  });
});
