import type { Group, GroupInput } from '@wind-band/contract/groups';
import type { Prefecture } from '@wind-band/contract/prefectures';
import type { Database } from '@wind-band/server/database/connection';
import { insertGroup, insertGroupAlias } from '@wind-band/server/features/groups/queries';

export const FEATURED_GROUP_NAME = '愛知県立桜川高等学校';

// Invented towns, as name and reading. Their prefectures belong to both the 東海 region and the central federation.
// prettier-ignore
const TOWNS: [Prefecture, Record<string, string>][] = [
  ['愛知県', { 桜川: 'さくらがわ', 星ヶ浜: 'ほしがはま', 若鮎: 'わかあゆ', 千鳥野: 'ちどりの', 青嶺: 'あおみね', 汐見台: 'しおみだい' }],
  ['静岡県', { 茶ノ原: 'ちゃのはら', 白波: 'しらなみ', 朝凪: 'あさなぎ', 橘浦: 'たちばなうら' }],
  ['岐阜県', { 鵜ノ瀬: 'うのせ', 紅葉谷: 'もみじだに', 霧ヶ森: 'きりがもり', 蛍沢: 'ほたるざわ' }],
];

export const SAMPLE_PREFECTURES = TOWNS.map(([prefecture]) => prefecture);

function listTownGroups(prefecture: Prefecture, town: string, reading: string): GroupInput[] {
  const groups: Pick<GroupInput, 'type' | 'name' | 'kana'>[] = [
    { type: 'high', name: `${prefecture}立${town}高等学校`, kana: `${reading}こうとうがっこう` },
    { type: 'high', name: `${prefecture}立${town}工科高等学校`, kana: `${reading}こうかこうとうがっこう` },
    { type: 'junior_high', name: `${town}市立第一中学校`, kana: `${reading}しりつだいいちちゅうがっこう` },
    { type: 'junior_high', name: `${town}市立東中学校`, kana: `${reading}しりつひがしちゅうがっこう` },
    { type: 'university', name: `${town}学院大学`, kana: `${reading}がくいんだいがく` },
    { type: 'workplace', name: `${town}電機吹奏楽団`, kana: `${reading}でんきすいそうがくだん` },
    { type: 'community', name: `${town}ウインドオーケストラ`, kana: `${reading}ういんどおーけすとら` },
    { type: 'other', name: `${town}ジュニアバンドクラブ`, kana: `${reading}じゅにあばんどくらぶ` },
  ];
  return groups.map((group) => ({ ...group, prefecture, municipality: `${town}市` }));
}

export async function insertGroups(database: Database): Promise<Group[]> {
  const inputs = TOWNS.flatMap(([prefecture, towns]) =>
    Object.entries(towns).flatMap(([town, reading]) => listTownGroups(prefecture, town, reading)),
  );
  const groups: Group[] = [];
  for (const input of inputs) {
    const group = await insertGroup(database, input);
    if (group.name === FEATURED_GROUP_NAME) await insertGroupAlias(database, group.id, 'サクスイ');
    groups.push(group);
  }
  return groups;
}
