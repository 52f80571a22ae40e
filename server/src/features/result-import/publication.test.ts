import {
  buildCompetitionInput,
  buildPerformance,
  buildRevisionInput,
  createCompetition,
} from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createEditor, createFollower } from '../../../../test/factories/users';
import { setUpTestServer } from '../../../../test/server/test-server';

const server = setUpTestServer();

async function createImportClient() {
  return (await createEditor(server)).client.resultImport;
}

test.each([
  [1, { division: '高校Ａの部' }],
  [1, { status: 'draft' }],
  [0, { division: '高等学校B' }],
  [0, { category: 'marching' }],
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
