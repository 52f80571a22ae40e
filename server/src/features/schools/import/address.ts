import type { Prefecture } from '@wind-band/contract/prefectures';

/** Municipalities with 市, 町, 村 or 郡 inside their name, where an address cannot be cut at that character. */
// prettier-ignore
const IRREGULAR_MUNICIPALITIES = [
  '四日市市', '廿日市市', '野々市市', '十日町市', '大町市', '大村市', '田村市', '羽村市', '東村山市', '武蔵村山市',
  '大和郡山市', '小郡市', '蒲郡市', '大町町', '玉村町', '上市町', '下市町', '余市町', '上郡町',
];

/** A county, a subprefecture, or an island that precedes a municipality of the same name (八丈島八丈町). */
const DISTRICT_PATTERN = /^(?:[^市区]{1,4}?|[余高]市)郡|^.+?支庁|^(..)島(?=\1)/;

function findIrregularMunicipality(address: string): string | undefined {
  return IRREGULAR_MUNICIPALITIES.find((municipality) => address.startsWith(municipality));
}

/** Returns the city, town, village or Tokyo ward of an address. */
export function parseMunicipality(address: string, prefecture: Prefecture): string | null {
  const localAddress = address.replace(/\s/g, '').replace(new RegExp(`^.*?${prefecture}`), '');
  const withoutDistrict = localAddress.replace(DISTRICT_PATTERN, '');
  return (
    findIrregularMunicipality(localAddress) ??
    findIrregularMunicipality(withoutDistrict) ??
    /^.{1,6}?[市区町村]/.exec(withoutDistrict)?.[0] ??
    null
  );
}
