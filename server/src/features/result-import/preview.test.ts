import {
  MAX_CONTRIBUTED_SHEET_LENGTH,
  MAX_SHEET_FILE_BYTES,
  MAX_SHEET_ROW_COUNT,
  MAX_SHEET_WORD_COUNT,
  SHEET_TEXT_PATH,
} from '@wind-band/contract/result-import';
import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createSchools } from '../../../../test/factories/schools';
import { createEditor, createUser } from '../../../../test/factories/users';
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

  test('matches a shared name within the municipality printed beside it', async () => {
    await createSchools(server, [
      { name: '青葉市立東中学校', prefecture: '大阪府' },
      { name: '若松市立東中学校', prefecture: '大阪府' },
    ]);

    expect((await previewText('金賞 東中（若松）')).rows).toMatchObject([{ groups: [{ name: '若松市立東中学校' }] }]);
  });

  test('only offers a school in another municipality than the printed one', async () => {
    await createSchools(server, [{ name: '青葉市立東中学校', prefecture: '大阪府' }]);

    expect((await previewText('金賞 東中（若松市）')).rows).toMatchObject([{ matchStatus: 'ambiguous' }]);
  });

  test.each(['青川工科高等学校', '東青工業高等学校'])(
    'offers %s first for 青工 if only it has results',
    async (name) => {
      const groups = [
        await createGroup(server, { name: '青川工科高等学校' }),
        await createGroup(server, { name: '東青工業高等学校' }),
      ];
      await createCompetition(server, {
        performances: [buildPerformance(groups.find((group) => group.name === name))],
      });

      const { rows } = await previewText('金賞 青工');

      expect(rows[0].candidates[0].name).toBe(name);
    },
  );

  test('refuses a text of only spaces', async () => {
    await expect(previewText(' \n')).rejects.toMatchObject({ code: 'SHEET_EMPTY' });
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
