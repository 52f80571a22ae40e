import { PREFECTURES } from '@wind-band/contract/prefectures';
import { normalizeSearchText } from './search-text';

const MAX_WORD_COUNT = 8;

/** A school's group has the school's name, without 私立 and without its club. */
const UNLISTED_AFFIX_PATTERN = /^私立(?=.)|(?<=.)(?:吹奏楽部|吹部|\s吹奏楽)$/g;
const LEADING_PREFECTURE_PATTERN = new RegExp(`^(?:${PREFECTURES.join('|')})(?!立)`);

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
