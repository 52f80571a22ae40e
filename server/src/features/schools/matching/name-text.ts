import { normalizeSearchText } from '../../groups/search-text';
import { KIND_WORDS, SERIES_WORD_SOURCE, SHORT_KIND_WORDS } from './vocabulary';

export const SEPARATOR = '・';

const KANJI_DIGITS = '一二三四五六七八九';

/** Returns the source of a regular expression that matches any of `words`, the longest first. */
export function buildAlternation(words: string[]): string {
  return `(?:${words.toSorted((left, right) => right.length - left.length).join('|')})`;
}

/** The lookahead excludes the 中学 of 府中学園. */
export const KIND_WORD_SOURCE = `${buildAlternation(Object.keys(KIND_WORDS))}(?!(?<=学)[園院舎館校部])`;

/** Matches a kind word or its abbreviation at the end of a text. */
export const FINAL_KIND_WORD_PATTERN = new RegExp(
  `${buildAlternation([...Object.keys(KIND_WORDS), ...Object.keys(SHORT_KIND_WORDS)])}$`,
);

const SERIES_NAME_PATTERN = new RegExp(`^(.*?)(${SERIES_WORD_SOURCE})$`);

function formatKanjiNumber(digits: string): string {
  const tens = Math.floor(Number(digits) / 10);
  const ones = KANJI_DIGITS.charAt((Number(digits) % 10) - 1);
  if (tens === 0) return ones;
  return tens === 1 ? `十${ones}` : `${KANJI_DIGITS.charAt(tens - 1)}十${ones}`;
}

/** Like normalizeSearchText, but keeps list separators (as SEPARATOR) and writes 1 to 99 in kanji. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .split(/[・·•、,/&+]/)
    .map(normalizeSearchText)
    .filter((part) => part !== '')
    .join(SEPARATOR)
    .replace(/(?<!\d)[1-9]\d?(?!\d)/g, formatKanjiNumber)
    .replaceAll('っ', 'つ');
}

/** Splits at the separators that follow a kind word and drops the others: ラ・サール中・高 gives ラサール中 and 高. */
export function splitAfterKindWords(text: string): string[] {
  const segments = [''];
  for (const part of text.split(SEPARATOR)) {
    segments[segments.length - 1] += part;
    if (FINAL_KIND_WORD_PATTERN.test(part)) segments.push('');
  }
  return segments.filter((segment) => segment !== '');
}

/** The form in which whole names are compared. A高等学校・附属中学校 (two schools) differs from A高等学校附属中学校. */
export function getFullText(text: string): string {
  return text.includes(SEPARATOR) ? splitAfterKindWords(text).join(SEPARATOR) : text;
}

/** Splits 札幌東 into 札幌 and 東, and 平第一 into 平 and 第一. */
export function splitSeriesWord(properName: string): { placeName: string; seriesWord: string } | null {
  const [, placeName = '', seriesWord] = SERIES_NAME_PATTERN.exec(properName) ?? [];
  return seriesWord === undefined ? null : { placeName, seriesWord };
}
