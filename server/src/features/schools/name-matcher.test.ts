import fc from 'fast-check';
import { buildPerformance, createCompetition } from '../../../../test/factories/competitions';
import { createGroup } from '../../../../test/factories/groups';
import { createSchools } from '../../../../test/factories/schools';
import { setUpTestServer } from '../../../../test/server/test-server';
import { listAliases } from '../groups/alias-queries';
import { matchGroupNames, matchOrSuggestGroups, storeChosenAlias } from './name-matcher';

const server = setUpTestServer();

// prettier-ignore
const PUBLIC_NAMES = [
  '桜川市立東中学校', '桜川市立第一中学校', '桜川市立桜川中学校', '桜川市立緑ケ丘中学校', '桜川市立緑ケ丘中学校谷分校',
  '若鮎市立東中学校', '若鮎市立若鮎第二中学校', '若鮎町立田中中学校', '桜川市白波中学校', '桜川市立朝凪学園',
  '桜川市立東小学校', '埼玉県立桜川高等学校', '桜川市立桜川高等学校', '埼玉県立若鮎商業高等学校', '若鮎市立高等学校',
  '埼玉県立青嶺高等学校', '埼玉県立青嶺高等学校附属中学校', '埼玉県立白波高等学校', '埼玉県立汐見中等教育学校',
  '霧森郡霧森町桜川市学校組合立峠中学校',
];
// prettier-ignore
const PRIVATE_NAMES = [
  '星浜工業大学', '星浜工業大学附属蛍沢高等学校', '学校法人橘学園橘学園高等学校', 'サン・ミシェル中学校',
  'サン・ミシェル高等学校', '千鳥學藝高等学校', '霧森工業高等専門学校', '星浜工業大学短期大学部',
  '星浜工業大学附属埼玉暁星高等学校', '啓星義塾岬台高等学校', 'エービー学園高等学校',
];

function buildQuery(name, values = {}) {
  return { name, prefectures: ['埼玉県'], groupType: null, ...values };
}

async function matchName(name, values = {}) {
  const [{ status, targets, candidates }] = await matchGroupNames(server.database, [buildQuery(name, values)]);
  return { status, names: [...targets, ...candidates].map((target) => target.name) };
}

function createDirectory() {
  const privateSchools = PRIVATE_NAMES.map((name) => ({ name, isPrivate: true }));
  return createSchools(server, [...PUBLIC_NAMES.map((name) => ({ name })), ...privateSchools]);
}

test.each([
  ['桜川市立東中', null, '桜川市立東中学校'],
  ['桜川市立東', 'junior_high', '桜川市立東中学校'],
  ['桜川市立東', 'other', '桜川市立東小学校'],
  ['埼玉県桜川市立 東中学校', null, '桜川市立東中学校'],
  ['東中学校（若鮎市）', null, '若鮎市立東中学校'],
  ['桜川一中', null, '桜川市立第一中学校'],
  ['若鮎市立第２中学校', null, '若鮎市立若鮎第二中学校'],
  ['緑が丘中学校吹奏楽部', null, '桜川市立緑ケ丘中学校'],
  ['町立田中', 'junior_high', '若鮎町立田中中学校'],
  ['桜川市立白波中学校', null, '桜川市白波中学校'],
  ['朝凪学園（後期課程）', 'junior_high', '桜川市立朝凪学園'],
  ['県立桜川高校', null, '埼玉県立桜川高等学校'],
  ['県桜川', 'high', '埼玉県立桜川高等学校'],
  ['市立桜川', 'high', '桜川市立桜川高等学校'],
  ['市立若鮎', 'high', '若鮎市立高等学校'],
  ['若鮎商高', null, '埼玉県立若鮎商業高等学校'],
  ['青嶺高附属中', null, '埼玉県立青嶺高等学校附属中学校'],
  ['汐見中等', 'high', '埼玉県立汐見中等教育学校'],
  ['星工大蛍沢', 'high', '星浜工業大学附属蛍沢高等学校'],
  ['橘学園高', null, '学校法人橘学園橘学園高等学校'],
  ['ｻﾝ･ﾐｼｪﾙ高校', null, 'サン・ミシェル高等学校'],
  ['ＡＢ学園高等学校', null, 'エービー学園高等学校'],
  ['山田学園千鳥学芸高等学校', null, '千鳥學藝高等学校'],
  ['星浜工業大学応援団吹奏楽部', 'university', '星浜工業大学'],
  ['星浜工業', 'university', '星浜工業大学'],
  ['星浜工大体育連合会吹奏楽団', 'university', '星浜工業大学'],
  ['桜川東小金管バンド同好会', 'other', '桜川市立東小学校'],
  ['緑ケ丘Ｂ', 'junior_high', '桜川市立緑ケ丘中学校'],
  ['若鮎・東中', null, '若鮎市立東中学校'],
  ['桜川市霧森町組合立峠中', null, '霧森郡霧森町桜川市学校組合立峠中学校'],
  ['星浜工業大学付属暁星高等学校', null, '星浜工業大学附属埼玉暁星高等学校'],
  ['啓星岬台', 'high', '啓星義塾岬台高等学校'],
  ['霧森高専', 'university', '霧森工業高等専門学校'],
])('%s with groupType=%s matches %s', async (name, groupType, expectedName) => {
  await createDirectory();

  expect(await matchName(name, { groupType })).toEqual({ status: 'matched', names: [expectedName] });
});

test.each([
  ['桜川市立東・緑ヶ丘中学校', ['桜川市立東中学校', '桜川市立緑ケ丘中学校']],
  ['緑ケ丘中学校・東中学校合同バンド', ['桜川市立緑ケ丘中学校', '桜川市立東中学校']],
  ['合同バンド（緑ケ丘中・桜川一中）', ['桜川市立緑ケ丘中学校', '桜川市立第一中学校']],
  ['埼玉県立青嶺高等学校・附属中学校', ['埼玉県立青嶺高等学校', '埼玉県立青嶺高等学校附属中学校']],
  ['埼玉県立青嶺高等学校埼玉県立白波高等学校', ['埼玉県立青嶺高等学校', '埼玉県立白波高等学校']],
  ['サン・ミシェル中・高等学校', ['サン・ミシェル中学校', 'サン・ミシェル高等学校']],
  ['サン・ミシェル中学高等学校', ['サン・ミシェル中学校', 'サン・ミシェル高等学校']],
])('%s matches each of its schools', async (name, expectedNames) => {
  await createDirectory();

  expect(await matchName(name, { groupType: 'high' })).toEqual({ status: 'matched', names: expectedNames });
});

test.each([
  ['two municipalities have the name', '東中学校'],
  ['a prefectural and a municipal school have the name', '桜川高等学校'],
  ['the kind is unknown', '白波'],
  ['the municipality differs', '千鳥市立東中学校'],
  ['the authority differs', '市立青嶺高校'],
  ['the campus is not listed', '星浜工業大学熊谷校吹奏楽団'],
  ['it is an alumni band', '青嶺高校OB吹奏楽団'],
  ['it is an alumni band in katakana', '青嶺高校オービー吹奏楽団'],
  ['one school of a joint band is unknown', '桜川市立東・紅葉谷中学校'],
  ['the junior high school has another founder', '白波中学校・高等学校'],
  ['it can be one school or two', '桜川・東中学校'],
  ['it can be a predecessor of a merged school', '若鮎市立若鮎高等学校'],
])('a name is ambiguous when %s', async (_reason, name) => {
  await createDirectory();

  expect(await matchName(name)).toMatchObject({ status: 'ambiguous' });
});

test.each(['青嶺吹奏楽団', '峠中吹奏楽団', '緑ケ丘中オービー吹奏楽団', '青嶺女子高等学校', '中学校', '・', ''])(
  '%j is unmatched',
  async (name) => {
    await createDirectory();

    expect(await matchName(name)).toEqual({ status: 'unmatched', names: [] });
  },
);

test.each([
  ['橘学', ['学校法人橘学園橘学園高等学校']],
  ['学芸高校', ['千鳥學藝高等学校']],
  ['若商', ['埼玉県立若鮎商業高等学校']],
  ['ミシェル中・高', ['サン・ミシェル高等学校', 'サン・ミシェル中学校']],
  ['商若', []],
  ['若商中学校', []],
  ['埼若', []],
])('%s in a high school division is not matched, and suggests %j', async (name, expectedNames) => {
  await createDirectory();

  const [match] = await matchOrSuggestGroups(server.database, [buildQuery(name, { groupType: 'high' })]);

  expect(match).toMatchObject({
    targets: [],
    candidates: expectedNames.map((expectedName) => ({ name: expectedName })),
  });
});

test('a school outside the prefectures is not a candidate', async () => {
  await createDirectory();

  expect(await matchName('青嶺高校', { prefectures: ['千葉県'] })).toMatchObject({ status: 'unmatched' });
});

test('a university whose head office is outside the prefectures is only a candidate', async () => {
  await createDirectory();

  expect(await matchName('星浜工業大学', { prefectures: ['千葉県'] })).toMatchObject({ status: 'ambiguous' });
});

test("a weaker fit in another prefecture makes a name ambiguous in the nation's scope", async () => {
  await createSchools(server, [
    { name: '大阪府立蛍沢高等学校', prefecture: '大阪府' },
    { name: '星浜大学蛍沢高等学校', isPrivate: true },
  ]);

  expect(await matchName('蛍沢高等学校', { prefectures: [] })).toEqual({
    status: 'ambiguous',
    names: ['大阪府立蛍沢高等学校', '星浜大学蛍沢高等学校'],
  });
});

test('an open school is preferred to the closed school whose name it continues', async () => {
  await createSchools(server, [
    { name: '桜川市立東中学校', isClosed: true },
    { name: '桜川市立東中学校', code: 'C100000000009' },
  ]);

  const [{ targets }] = await matchGroupNames(server.database, [buildQuery('桜川市立東中学校')]);

  expect(targets).toMatchObject([{ schoolCode: 'C100000000009' }]);
});

test('a bare ordinal also fits a school that is listed with its city', async () => {
  await createSchools(server, [{ name: '桜川市立第一中学校' }, { name: '若鮎市立若鮎第一中学校' }]);

  expect(await matchName('市立第一中')).toMatchObject({ status: 'ambiguous' });
});

test('a bare direction in a joint name shares the place before it', async () => {
  await createSchools(
    server,
    ['桜川西', '桜川東', '東'].map((name) => ({ name: `埼玉県立${name}高等学校` })),
  );

  expect(await matchName('県立桜川西・東高校')).toEqual({
    status: 'matched',
    names: ['埼玉県立桜川西高等学校', '埼玉県立桜川東高等学校'],
  });
});

test("a corporation's school is not taken for the private school named after the same city", async () => {
  await createSchools(server, [{ name: '桜川高等学校', isPrivate: true }]);

  expect(await matchName('山田学園桜川高等学校')).toMatchObject({ status: 'ambiguous' });
});

test("a community band that starts with a school's name is not that school", async () => {
  await createDirectory();

  expect(await matchName('青嶺高校フレンズ吹奏楽団', { groupType: 'community' })).toMatchObject({
    status: 'ambiguous',
  });
});

test('a regional club matches in a junior high division', async () => {
  await createGroup(server, { name: '桜川ウィンズ', prefecture: '埼玉県', type: 'other' });

  expect(await matchName('桜川ウインズ', { groupType: 'junior_high' })).toMatchObject({ status: 'matched' });
});

test('a closed school becomes a group when a result first names it', async () => {
  await createSchools(server, [{ name: '桜川市立北中学校', code: 'C100000000009', isClosed: true }]);
  const [{ targets }] = await matchGroupNames(server.database, [buildQuery('桜川市立北中')]);

  await createCompetition(server, { performances: [buildPerformance(targets[0])] });

  expect(await server.client.groups.get({ groupId: targets[0].id })).toMatchObject({ schoolCode: 'C100000000009' });
});

test("an editor's choice matches the next time", async () => {
  const group = await createGroup(server, { name: '埼玉県立桜川工科高等学校', prefecture: '埼玉県' });

  await storeChosenAlias(server.database, buildQuery('桜工'), group.id);

  expect(await matchName('桜工')).toEqual({ status: 'matched', names: [group.name] });
});

test.each(['東中学校', '桜川市立東・紅葉谷中学校'])(
  '%s does not become an alias, as it names several schools',
  async (name) => {
    await createDirectory();
    const [{ candidates }] = await matchGroupNames(server.database, [buildQuery(name)]);

    await storeChosenAlias(server.database, buildQuery(name), candidates[0].id);

    expect(await listAliases(server.database, candidates[0].id)).toEqual([]);
  },
);

test('any text gets a result, with targets only if it is matched', async () => {
  await createDirectory();
  const words = fc.constantFrom(
    '桜川',
    '市立',
    '県立',
    '東',
    '中',
    '高',
    '学校',
    '大学',
    '附属',
    '・',
    '合同',
    '第1',
    '(',
  );
  const names = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: words, maxLength: 60, size: 'max' }),
    fc.string({ unit: words }),
  );
  const queries = fc.sample(names, { seed: 1, numRuns: 600 }).map((name) => buildQuery(name));

  const matches = await matchGroupNames(server.database, queries);

  expect(matches.filter(({ status, targets }) => (status === 'matched') === targets.length > 0)).toHaveLength(600);
});
