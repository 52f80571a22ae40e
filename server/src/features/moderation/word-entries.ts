import type { WordInput, WordList } from '@wind-band/contract/moderation';
import { extractLetters, getWordKey, listLetterRuns } from './letters';

export type WordLists = Record<WordList, string[]>;

export interface BlockedEntry {
  /** In hiragana, to be compared with folded text. */
  letters: string;
}

export interface AllowedEntry {
  /** In hiragana, to be compared with folded text. */
  letters: string;
  /** The letters as listed. */
  spelling: string;
  /** True for a word listed with gaps, such as チョン・ミョンフン, which may have gaps in the text too. */
  hasGaps: boolean;
}

function hasLetters({ letters }: BlockedEntry | AllowedEntry): boolean {
  return letters !== '';
}

export function parseBlockedWords(words: string[]): BlockedEntry[] {
  return words.map((word) => ({ letters: getWordKey(word) })).filter(hasLetters);
}

export function parseAllowedWords(words: string[]): AllowedEntry[] {
  return words
    .map((word) => ({
      letters: getWordKey(word),
      spelling: extractLetters(word),
      hasGaps: listLetterRuns(word).length > 1,
    }))
    .filter(hasLetters);
}

/** A listed katakana covers its hiragana but not the reverse, so that だしね does not excuse 「下手だシネ」. */
export function isSpellingAllowed({ letters, spelling }: AllowedEntry, text: string): boolean {
  if (text.length !== letters.length) return false;
  return text.split('').every((letter, index) => letter === spelling[index] || letter === letters[index]);
}

/** True if `list` already covers this spelling of `word`, or if the other list has a variant that would cancel it. */
export function isWordListed(lists: WordLists, { list, word }: WordInput): boolean {
  const key = getWordKey(word);
  if (lists.blocked.map(getWordKey).includes(key)) return true;
  if (list === 'blocked') return lists.allowed.map(getWordKey).includes(key);
  const spelling = extractLetters(word);
  return parseAllowedWords(lists.allowed).some((entry) => isSpellingAllowed(entry, spelling));
}
