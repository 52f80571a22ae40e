import type { WordInput, WordList } from '@wind-band/contract/moderation';
import { convertToHiragana } from '../groups/search-text';
import { extractLetters, foldKana, getWordKey, listLetterRuns } from './letters';
import {
  isCertainWordEnd,
  isCertainWordStart,
  isCompleteWord,
  isInsideNoun,
  isProbableWordEnd,
  isProbableWordStart,
  parseLetterSequence,
  type LetterSequence,
} from './word-boundaries';

export type WordLists = Record<WordList, string[]>;

interface Occurrence {
  word: string;
  start: number;
  end: number;
}

/** Where listed words start and end. An adjacent listed word is a boundary, which splits compounds such as クソバンド. */
interface ListedWordIndexes {
  startIndexes: Set<number>;
  endIndexes: Set<number>;
}

const LATIN_WORD_PATTERN = /^[a-z\d]+$/;
const KANA_WORD_PATTERN = /^[ぁ-ゖー]+$/;
const KATAKANA_WORD_PATTERN = /^[ァ-ヶー]+$/;

function findOccurrences(letters: string, words: string[]): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (const word of words) {
    for (let start = letters.indexOf(word); start !== -1; start = letters.indexOf(word, start + 1)) {
      occurrences.push({ word, start, end: start + word.length });
    }
  }
  return occurrences;
}

function countGaps({ gapIndexes }: LetterSequence, { start, end }: Occurrence): number {
  let gapCount = 0;
  for (let index = start + 1; index < end; index++) {
    if (gapIndexes.has(index)) gapCount++;
  }
  return gapCount;
}

/** False if the allowed word arises only by joining separate words, as ばかり does in 「ばか りんご」. */
function isAllowedWordIntended(sequence: LetterSequence, occurrence: Occurrence): boolean {
  const gapCount = countGaps(sequence, occurrence);
  const isSpelledOut = sequence.gapIndexes.has(occurrence.start) && gapCount === occurrence.word.length - 1;
  return gapCount === 0 || isSpelledOut;
}

/**
 * False if the blocked word is an accident of other words, as かす is in 「なんかすごい」.
 * The more easily a word arises by accident, the more evidence its boundaries need.
 */
function isBlockedWordIntended(sequence: LetterSequence, occurrence: Occurrence, listed: ListedWordIndexes): boolean {
  const { word, start, end } = occurrence;
  const followsListedWord = listed.endIndexes.has(start);
  const precedesListedWord = listed.startIndexes.has(end);
  const isKanaWord = KANA_WORD_PATTERN.test(word);
  // A gap inside a short word is usually punctuation between other words, as in 「あのころ、すごく」.
  const isShortWordWithGap = word.length <= 3 && countGaps(sequence, occurrence) > 0;

  if (LATIN_WORD_PATTERN.test(word) || (isKanaWord && word.length <= 2) || isShortWordWithGap) {
    const startsWord = followsListedWord || isCertainWordStart(sequence, start);
    return startsWord && (precedesListedWord || isCertainWordEnd(sequence, end));
  }

  const startsWord = followsListedWord || isProbableWordStart(sequence, start);
  if (isKanaWord && word.length === 3) return startsWord && (precedesListedWord || isProbableWordEnd(sequence, end));

  // Any other word may be a stem, so any ending may follow it, also in katakana: ぶっころ in ブッコロスゾ.
  const isWrittenInKatakana = KATAKANA_WORD_PATTERN.test(sequence.letters.slice(start, end));
  return startsWord && (precedesListedWord || isWrittenInKatakana || !isInsideNoun(sequence, end));
}

/** Maps the index of each letter of an allowed word to the last end of the allowed words that cover it. */
function mapAllowedEnds(allowedOccurrences: Occurrence[]): Map<number, number> {
  const endsByIndex = new Map<number, number>();
  for (const { start, end } of allowedOccurrences) {
    for (let index = start; index < end; index++) endsByIndex.set(index, Math.max(end, endsByIndex.get(index) ?? 0));
  }
  return endsByIndex;
}

/**
 * Returns the starts of the blocked words that end a complete allowed word, as バカ ends 親バカ.
 * No longer blocked word starts there, so 親バカなので does not hold ばかなの.
 */
function findSuffixStarts(sequence: LetterSequence, blocked: Occurrence[], allowed: Occurrence[]): Set<number> {
  const completeWords = allowed.filter(({ start, end }) => isCompleteWord(sequence, start, end));
  const startsByEnd = new Map(completeWords.map(({ start, end }) => [end, start]));
  const suffixes = blocked.filter(({ start, end }) => start > (startsByEnd.get(end) ?? Infinity));
  return new Set(suffixes.map(({ start }) => start));
}

function listSpellings(words: string[]): string[] {
  return words.map(extractLetters).filter((letters) => letters !== '');
}

/** An allowed word counts as listed or wholly in hiragana, so that だしね does not excuse 「下手だシネ」. */
function listAllowedSpellings(words: string[]): string[] {
  return listSpellings(words).flatMap((word) => [word, convertToHiragana(word)]);
}

/** True if `list` already covers this spelling of `word`, or if the other list has a variant that would cancel it. */
export function isWordListed(lists: WordLists, { list, word }: WordInput): boolean {
  const key = getWordKey(word);
  if (lists.blocked.map(getWordKey).includes(key)) return true;
  if (list === 'blocked') return lists.allowed.map(getWordKey).includes(key);
  return listAllowedSpellings(lists.allowed).includes(extractLetters(word));
}

/** Returns a function that is true for a text with a blocked word that is not part of an allowed word. */
export function createWordMatcher(lists: WordLists): (text: string) => boolean {
  const blockedWords = listSpellings(lists.blocked).map(foldKana);
  const allowedWords = listAllowedSpellings(lists.allowed);
  // A word that is listed with gaps, such as チョン・ミョンフン, may have gaps in the text too.
  const allowedPhrases = new Set(listSpellings(lists.allowed.filter((word) => listLetterRuns(word).length > 1)));

  return (text) => {
    const sequence = parseLetterSequence(text);
    const blockedOccurrences = findOccurrences(foldKana(sequence.letters), blockedWords);
    const allowedOccurrences = findOccurrences(sequence.letters, allowedWords).filter(
      (occurrence) => allowedPhrases.has(occurrence.word) || isAllowedWordIntended(sequence, occurrence),
    );
    const allowedEnds = mapAllowedEnds(allowedOccurrences);
    const suffixStarts = findSuffixStarts(sequence, blockedOccurrences, allowedOccurrences);
    const listedOccurrences = [...blockedOccurrences, ...allowedOccurrences];
    const listedIndexes = {
      startIndexes: new Set(listedOccurrences.map(({ start }) => start)),
      endIndexes: new Set(listedOccurrences.map(({ end }) => end)),
    };

    return blockedOccurrences.some((occurrence) => {
      const isInsideAllowedWord = occurrence.end <= (allowedEnds.get(occurrence.start) ?? 0);
      if (isInsideAllowedWord || suffixStarts.has(occurrence.start)) return false;
      return isBlockedWordIntended(sequence, occurrence, listedIndexes);
    });
  };
}
