import { PREFECTURES } from '@wind-band/contract/prefectures';

/** What the start of a name says about who runs a school and where it is. An absent part is an empty string. */
export interface Founder {
  prefecture: string;
  municipality: string;
  /** The word before 立: 県 (for any prefecture), 市, 区, 町, 村, 組合, 連合, 国 or 私. */
  authority: string;
}

export interface FounderSplit {
  founder: Founder;
  /** The name between the founder and the kind word: 柏 in 柏市立柏高等学校. */
  properName: string;
}

export const NO_FOUNDER: Founder = { prefecture: '', municipality: '', authority: '' };

const PREFECTURE_SOURCE = PREFECTURES.join('|');
const PREFECTURE_PATTERN = new RegExp(`^(?:${PREFECTURE_SOURCE})`);
const PREFECTURAL_PATTERN = new RegExp(`^(?:(${PREFECTURE_SOURCE})|[都道府県])立(.*)$`);
const MUNICIPAL_PATTERN = new RegExp(
  `^(${PREFECTURE_SOURCE})?(?:.{1,4}郡(?=.+[町村]立))?(.*?)([市区町村]|組合|連合)立(.*)$`,
);
/** Newspapers leave out the 立 of 県立 and 市立: 県岐阜商. 市原 is too short to be read that way. */
const AUTHORITY_PREFIX_PATTERN = /^[国私]立|^[県市](?=..)/;
const MAX_MUNICIPALITY_NAME_LENGTH = 7;

/** Splits off a prefecture or municipality that is followed by 立. */
export function splitPublicFounder(text: string): FounderSplit | null {
  const prefectural = PREFECTURAL_PATTERN.exec(text);
  if (prefectural !== null) {
    const [, prefecture = '', properName = ''] = prefectural;
    return { founder: { prefecture, municipality: '', authority: '県' }, properName };
  }

  const municipal = MUNICIPAL_PATTERN.exec(text);
  if (municipal === null) return null;
  const [, prefecture = '', placeName = '', authority = '', properName = ''] = municipal;
  // A union of municipalities (組合, 連合) is not a location, and sheets spell its long name in many ways.
  const municipality = placeName !== '' && /[市区町村]/.test(authority) ? placeName + authority : '';
  return { founder: { prefecture, municipality, authority }, properName };
}

/** Lists every way to read the start of a printed name. Without 立, the 四日市 of 四日市商 may or may not be a founder. */
export function listFounderSplits(text: string): FounderSplit[] {
  const publicSplit = splitPublicFounder(text);
  if (publicSplit !== null) return [publicSplit];

  const splits = [{ founder: NO_FOUNDER, properName: text }];
  const properName = text.replace(AUTHORITY_PREFIX_PATTERN, '');
  if (properName !== text) splits.push({ founder: { ...NO_FOUNDER, authority: text.charAt(0) }, properName });

  const prefecture = PREFECTURE_PATTERN.exec(text)?.[0] ?? '';
  const remainder = text.slice(prefecture.length);
  if (prefecture !== '') splits.push({ founder: { ...NO_FOUNDER, prefecture }, properName: remainder });

  for (const { index } of remainder.slice(0, MAX_MUNICIPALITY_NAME_LENGTH).matchAll(/(?<=.)[市区町村]/g)) {
    const municipality = remainder.slice(0, index + 1);
    splits.push({ founder: { prefecture, municipality, authority: '' }, properName: remainder.slice(index + 1) });
  }
  return splits.filter((split) => split.properName !== '');
}

/** Returns 水戸 for 水戸市 and 茨城 for 茨城県. */
export function getPlaceName(prefectureOrMunicipality: string): string {
  return prefectureOrMunicipality.replace(/[都府県市区町村]$/, '');
}
