import { findDivisionGroupType, normalizeDivision, suggestGroupType } from './division';

test.each([
  ['高等学校Ａの部', '高校A'],
  ['高校A部門', '高校A'],
  ['高等学校の部 A編成', '高校A'],
  ['中学生の部', '中学'],
  ['中学校 小編成', '中学小編成'],
  ['職場一般の部', '職場・一般'],
])('normalizes %s to %s', (division, expectedDivision) => {
  expect(normalizeDivision(division)).toBe(expectedDivision);
});

test.each([
  ['小学生の部', 'other'],
  ['中学校大編成', 'junior_high'],
  ['高等学校以上の部', 'high'],
  ['大学の部', 'university'],
  ['職場の部', 'workplace'],
  ['職場・一般の部', 'community'],
  ['小編成', null],
])('%s names the group type %s', (division, expectedGroupType) => {
  expect(findDivisionGroupType(division)).toBe(expectedGroupType);
});

test.each([
  ['青葉', '中学校A', 'junior_high'],
  ['青葉高校', '小編成', 'high'],
  ['青葉吹奏楽クラブ', '中学生の部', 'other'],
  ['青葉中学校ブラスバンド', '中学生の部', 'junior_high'],
  ['青葉高校OB吹奏楽団', '職場・一般の部', 'community'],
  ['青葉', '中学校・高等学校の部', undefined],
])('suggests for %s in %s the group type %s', (groupName, division, expectedGroupType) => {
  expect(suggestGroupType(groupName, division)).toBe(expectedGroupType);
});
