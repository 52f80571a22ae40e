import type { GroupType } from '@wind-band/contract/groups';

/** The first keyword that a division contains decides its group type, so 職場・一般 is `community`. */
const GROUP_TYPE_KEYWORDS: [keyword: string, groupType: GroupType][] = [
  ['小学', 'other'],
  ['中学', 'junior_high'],
  ['高校', 'high'],
  ['大学', 'university'],
  ['一般', 'community'],
  ['職場', 'workplace'],
];

const CLUB_NAME_PATTERN = /楽団|クラブ|倶楽部|バンド|ウ[イィ]ン[ドズ]|アンサンブル|ジュニア|band|winds/i;

/** Returns one spelling for a printed division: 高等学校Ａの部, 高校A部門 and 高等学校の部 A編成 all give 高校A. */
export function normalizeDivision(division: string): string {
  const normalizedDivision = division
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s()[\]【】「」<>]/g, '')
    .replace(/の部門?|部門/g, '')
    .replace(/高等学校|高校生/g, '高校')
    .replace(/([小中大]学)[校生]/g, '$1')
    .replace(/職場[・/]?一般/g, '職場・一般')
    .replace(/([A-Z])(?:編成|パート|組|部)/g, '$1');
  return normalizedDivision || division;
}

/** Returns the group type that a printed division names, or null if it names none (小編成). */
export function findDivisionGroupType(division: string): GroupType | null {
  const normalizedDivision = normalizeDivision(division);
  return GROUP_TYPE_KEYWORDS.find(([keyword]) => normalizedDivision.includes(keyword))?.[1] ?? null;
}

/** Returns null for a division of several types, such as 中学校・高等学校の部. */
export function findSingleGroupType(division: string): GroupType | null {
  const typeCount = [/小学/, /中学/, /高等|高校/, /大学/, /職場|一般/].filter((pattern) =>
    pattern.test(division),
  ).length;
  return typeCount === 1 ? findDivisionGroupType(division) : null;
}

/** The type to prefill when an editor creates the group of a row. */
export function suggestGroupType(groupName: string, division: string): GroupType | undefined {
  const namedType = findSingleGroupType(groupName);
  const groupType = findSingleGroupType(division) ?? namedType ?? undefined;
  // Regional clubs play in the school divisions.
  const isClub = namedType === null && CLUB_NAME_PATTERN.test(groupName.normalize('NFKC'));
  return isClub && (groupType === 'junior_high' || groupType === 'high') ? 'other' : groupType;
}
