import { createGroup } from '../../../../../test/factories/groups';
import { createSchools } from '../../../../../test/factories/schools';
import { createEditor } from '../../../../../test/factories/users';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { insertAliases, listAliases } from '../../groups/alias-queries';
import { matchGroupNames } from '../name-matcher';

const server = setUpTestServer();

function listGroups() {
  return server.database.selectFrom('bandGroup').selectAll().orderBy('schoolCode').execute();
}

test('creates groups for open schools above elementary level only', async () => {
  await createSchools(server, [
    { name: '桜川市立東中学校' },
    { name: '埼玉県立汐見中等教育学校' },
    { name: '霧森工業高等専門学校' },
    { name: '桜川市立北中学校', isClosed: true },
    { name: '桜川市立東小学校' },
    { name: '桜川市立東幼稚園' },
  ]);

  expect(await listGroups()).toMatchObject([
    { name: '桜川市立東中学校', type: 'junior_high', municipality: '桜川市' },
    { name: '埼玉県立汐見中等教育学校', type: 'high' },
    { name: '霧森工業高等専門学校', type: 'university' },
  ]);
});

test('a rerun changes nothing', async () => {
  await createSchools(server, [{ name: '桜川市立東中学校' }]);
  const expectedGroups = await listGroups();

  await createSchools(server, [{ name: '桜川市立東中学校' }]);

  expect(await listGroups()).toEqual(expectedGroups);
});

test('a rerun reports no created group', async () => {
  await createSchools(server, [{ name: '桜川市立東中学校' }]);

  expect(await createSchools(server, [{ name: '桜川市立東中学校' }])).toMatchObject({ createdGroupCount: 0 });
});

test('a new name replaces the old one, which becomes an alias', async () => {
  await createSchools(server, [{ name: '埼玉県立桜川高等学校' }]);
  const [{ id }] = await listGroups();

  await createSchools(server, [{ name: '埼玉県立青嶺高等学校' }]);

  expect(await server.client.groups.search({ text: '青嶺' })).toMatchObject({
    items: [{ id, name: '埼玉県立青嶺高等学校' }],
  });
  expect(await listAliases(server.database, id)).toEqual(['埼玉県立桜川高等学校']);
});

test("a rename leaves a namesake's group unchanged", async () => {
  const namesake = { name: '桜川高等学校', prefecture: '千葉県' };
  await createSchools(server, [{ name: '桜川高等学校' }, namesake]);
  const [, expectedGroup] = await listGroups();

  await createSchools(server, [{ name: '青嶺高等学校' }, namesake]);

  expect(await listGroups()).toContainEqual(expectedGroup);
});

test("a new address moves only that school's group", async () => {
  const namesake = { name: '青嶺高等学校', prefecture: '千葉県' };
  await createSchools(server, [{ name: '青嶺高等学校' }, namesake]);
  const [, expectedGroup] = await listGroups();

  await createSchools(server, [{ name: '青嶺高等学校', municipality: '若鮎市' }, namesake]);

  expect(await listGroups()).toMatchObject([{ municipality: '若鮎市' }, expectedGroup]);
});

test('rebuilds the stale search text of each namesake', async () => {
  await createGroup(server, { name: '青葉吹奏楽団', kana: 'あおば', prefecture: '大阪府' });
  await createGroup(server, { name: '青葉吹奏楽団', kana: 'せいよう', prefecture: '宮城県' });
  await server.database.updateTable('bandGroup').set({ searchText: '' }).execute();

  await createSchools(server, []);

  expect(await server.database.selectFrom('bandGroup').select('searchText').orderBy('kana').execute()).toEqual([
    { searchText: '青葉吹奏楽団 あおば' },
    { searchText: '青葉吹奏楽団 せいよう' },
  ]);
});

test('rebuilds the stale match keys of each alias', async () => {
  for (const municipality of ['桜川市', '若鮎市']) {
    const group = await createGroup(server, { municipality });
    await insertAliases(
      server.database,
      ['桜川市東高校', '青嶺高校'].map((name) => ({ group, name })),
    );
  }
  const aliasQuery = server.database.selectFrom('groupAlias').selectAll().orderBy('groupId').orderBy('name');
  const expectedAliases = await aliasQuery.execute();
  await server.database.updateTable('groupAlias').set({ matchKeys: [] }).execute();

  await createSchools(server, []);

  expect(await aliasQuery.execute()).toEqual(expectedAliases);
});

test('a renamed school without a group still matches its old name', async () => {
  await createSchools(server, [{ name: '桜川市立東小学校' }]);
  await createSchools(server, [{ name: '桜川市立青嶺小学校' }]);

  const matches = await matchGroupNames(server.database, [{ name: '桜川市立東小', prefectures: [], groupType: null }]);

  expect(matches).toMatchObject([{ targets: [{ name: '桜川市立青嶺小学校' }] }]);
});

test.each([
  ['as its successor code', { successorCode: 'C100000000009' }],
  ['in the same municipality', {}],
])('a school that gets a new code %s keeps its group', async (_description, values) => {
  const name = '桜川市立東中学校';
  await createSchools(server, [{ name }]);
  const [{ id }] = await listGroups();

  await createSchools(server, [
    { name, isClosed: true, ...values },
    { name, code: 'C100000000009' },
  ]);

  expect(await listGroups()).toMatchObject([{ id, schoolCode: 'C100000000009' }]);
});

test("a closed school's namesake in another municipality gets its own group", async () => {
  const name = '青嶺高等学校';
  await createSchools(server, [{ name }]);

  await createSchools(server, [
    { name, isClosed: true },
    { name, municipality: '若鮎市' },
  ]);

  expect(await listGroups()).toHaveLength(2);
});

test('a successor with another name gets its own group', async () => {
  await createSchools(server, [{ name: '桜川市立東中学校' }]);

  await createSchools(server, [
    { name: '桜川市立東中学校', isClosed: true, successorCode: 'C100000000009' },
    { name: '桜川市立青嶺中学校', code: 'C100000000009' },
  ]);

  expect(await listGroups()).toMatchObject([{ name: '桜川市立東中学校' }, { name: '桜川市立青嶺中学校' }]);
});

test.each([
  ['an abbreviated name', { name: '桜川市立東中' }],
  ['a common name and its municipality', { name: '東中学校', municipality: '桜川市' }],
])('links the group that an editor created with %s', async (_description, values) => {
  const group = await createGroup(server, { prefecture: '埼玉県', type: 'junior_high', ...values });

  await createSchools(server, [{ name: '桜川市立東中学校' }, { name: '若鮎市立東中学校' }]);

  expect(await listGroups()).toMatchObject([
    { id: group.id, schoolCode: 'C100000000000' },
    { name: '若鮎市立東中学校' },
  ]);
});

test('linking a group leaves another group without a school code', async () => {
  await createGroup(server, { name: '青嶺高校', prefecture: '埼玉県' });
  const { id } = await createGroup(server);

  await createSchools(server, [{ name: '青嶺高等学校' }]);

  expect(await listGroups()).toMatchObject([{ name: '青嶺高校' }, { id, schoolCode: null }]);
});

test("does not link a community band that has a school's name", async () => {
  await createGroup(server, { name: '青嶺高等学校', prefecture: '埼玉県', type: 'community' });

  expect(await createSchools(server, [{ name: '青嶺高等学校' }])).toMatchObject({ linkedGroupCount: 0 });
});

test("does not link an editor's group to a school that has one", async () => {
  await createSchools(server, [{ name: '青嶺高等学校' }]);
  await createGroup(server, { name: '青嶺高校', prefecture: '埼玉県' });

  expect(await createSchools(server, [{ name: '青嶺高等学校' }])).toMatchObject({ linkedGroupCount: 0 });
});

test("does not link an editor's group whose name fits two schools", async () => {
  await createGroup(server, { name: '東中学校', prefecture: '埼玉県', type: 'junior_high' });

  const summary = await createSchools(server, [{ name: '桜川市立東中学校' }, { name: '若鮎市立東中学校' }]);

  expect(summary).toMatchObject({ linkedGroupCount: 0, createdGroupCount: 2 });
});

test("an editor's rename survives the ministry's rename", async () => {
  await createSchools(server, [{ name: '埼玉県立桜川高等学校' }]);
  const [group] = await listGroups();
  const editor = await createEditor(server);
  await editor.client.groups.update({ ...group, groupId: group.id, name: '桜川高校ウインズ' });

  await createSchools(server, [{ name: '埼玉県立青嶺高等学校' }]);

  expect(await listGroups()).toMatchObject([{ name: '桜川高校ウインズ' }]);
});

test("an editor's merge survives a rerun", async () => {
  const schools = [{ name: '桜川市立東中学校' }, { name: '桜川市立西中学校' }];
  await createSchools(server, schools);
  const [group, duplicate] = await listGroups();
  const editor = await createEditor(server);
  await editor.client.groups.merge({ groupId: group.id, duplicateGroupId: duplicate.id });

  await createSchools(server, schools);

  expect(await listGroups()).toMatchObject([{ id: group.id, name: '桜川市立東中学校' }]);
});
