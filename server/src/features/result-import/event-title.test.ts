import { inferTitleFacts } from './event-title';

test.each([
  ['第74回 全日本吹奏楽コンクール', 'concours', 'national', []],
  ['全日本吹奏楽コンクール 四国支部大会', 'concours', 'regional', ['徳島県', '香川県', '愛媛県', '高知県']],
  ['全日本アンサンブルコンテスト京都府大会', 'ensemble', 'prefectural', ['京都府']],
  ['東京都マーチングコンテスト', 'marching', 'regional', ['東京都']],
  ['中部日本吹奏楽コンクール 愛知県大会', 'central', 'prefectural', ['愛知県']],
  ['福島県吹奏楽コンクール 県北支部大会', 'concours', 'district', ['福島県']],
  ['北九州吹奏楽コンクール', 'concours', undefined, undefined],
])('reads %s as %s at the %s level', (title, category, level, prefectures) => {
  expect(inferTitleFacts(title)).toEqual({ category, level, prefectures });
});
