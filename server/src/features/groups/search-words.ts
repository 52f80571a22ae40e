import { PREFECTURES } from '@wind-band/contract/prefectures';
import { normalizeSearchText } from './search-text';

const MAX_WORD_COUNT = 8;

/** A school's group has the school's name, without 私立 and without its club. */
const UNLISTED_AFFIX_PATTERN = /^私立(?=.)|(?<=.)(?:吹奏楽部|吹部|\s吹奏楽)$/g;
const LEADING_PREFECTURE_PATTERN = new RegExp(`^(?:${PREFECTURES.join('|')})(?!立)`);

const INITIALS_PATTERN = /(?<![a-z])[a-z]{2,3}(?![a-z])/g;
// prettier-ignore
const LETTER_READINGS: Record<string, string> = {
  a: 'エー', b: 'ビー', c: 'シー', d: 'ディー', e: 'イー', f: 'エフ', g: 'ジー', h: 'エイチ', i: 'アイ',
  j: 'ジェー', k: 'ケー', l: 'エル', m: 'エム', n: 'エヌ', o: 'オー', p: 'ピー', q: 'キュー', r: 'アール',
  s: 'エス', t: 'ティー', u: 'ユー', v: 'ブイ', w: 'ダブリュー', x: 'エックス', y: 'ワイ', z: 'ゼット',
};

/** Splits the text of a group search into normalized words. A leading prefecture is a word even without a space. */
export function splitSearchWords(text: string): string[] {
  return text
    .replace(UNLISTED_AFFIX_PATTERN, '')
    .replace(LEADING_PREFECTURE_PATTERN, '$& ')
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((word) => word !== '')
    .slice(0, MAX_WORD_COUNT);
}

/** Writes the Latin initials in a normalized `word` in kana, as a registered name can: AB学園 is エービー学園. */
export function convertInitialsToKana(word: string): string {
  return word.replace(INITIALS_PATTERN, (initials) =>
    normalizeSearchText([...initials].map((letter) => LETTER_READINGS[letter]).join('')),
  );
}
