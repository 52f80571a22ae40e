import { PREFECTURES, REGIONS, type Prefecture } from '@wind-band/contract/prefectures';

function getShortPrefectureName(prefecture: Prefecture): string {
  return prefecture.replace(/[都府県]$/, '');
}

/** Keyed by both 長野県 and 長野. */
export const PREFECTURES_BY_NAME = new Map<string, Prefecture>(
  PREFECTURES.flatMap((prefecture) => [
    [prefecture, prefecture],
    [getShortPrefectureName(prefecture), prefecture],
  ]),
);

/** The alternatives of a pattern that matches a prefecture or a region. */
export const PLACE_NAMES = [...PREFECTURES_BY_NAME.keys(), ...REGIONS.map((region) => region.name)].join('|');

/** Where a band comes from, other than its prefecture: 東関東, 県北, 西部地区, 水戸市. */
export const AREA_PATTERN = new RegExp(
  `^(?:${PLACE_NAMES}|[県道][東西南北央]|[東西南北中]部|中央|.{1,6}(?:地区|支部)|\\p{Script=Han}{1,5}[市郡]|都(?:[小中]学校|高等学校|大学|職場|一般))$`,
  'u',
);

/** In brackets after a name: 北上市, or 浜松 without its suffix. A course or campus (定時制, 福山校) is none. */
export const MUNICIPALITY_PATTERN =
  /^(?:[\p{sc=Han}\p{sc=Hira}ヶケ]{1,7}[市区町村]|\p{sc=Han}{2,3}(?<![校程制部科同組]))$/u;

/** Beside a name, 関西代表 or 県北地区代表 usually says where the band comes from. */
export const ORIGIN_PATTERN = new RegExp(`^(?:${PLACE_NAMES}|.{1,6}(?:地区|支部))代表$`);

/** The members of the 中部日本 federation. */
// prettier-ignore
export const CENTRAL_PREFECTURES: Prefecture[] = [
  '富山県', '石川県', '福井県', '長野県', '岐阜県', '静岡県', '愛知県', '三重県', '滋賀県',
];

export const PREFECTURE_SUFFIX_PATTERN = /[都道府県]$/;

/** Without this ending, a place such as 中央 can be a school's name. */
export const AREA_SUFFIX_PATTERN = /[都道府県区部市][)）]?$/;

/** 長野県, but not 県 alone. */
export const FULL_PREFECTURE_PATTERN = /.[都府県]$/;

/** Shows that the first word of 石川県・丸内中 or 石川・小松市立丸内中 is no school. */
export const PREFECTURE_EVIDENCE_PATTERN = /^.{2,3}[都道府県]|[立=＝]/;
