import type { WordList } from '@wind-band/contract/moderation';
import { convertToHiragana } from '../groups/search-text';
import {
  extractLetters,
  foldKana,
  isInsideHiragana,
  isInsideKatakana,
  listLetterRuns,
  parseLetterSequence,
  type LetterSequence,
} from './letters';

export type WordLists = Record<WordList, string[]>;

interface Occurrence {
  word: string;
  start: number;
  end: number;
}

const LATIN_WORD_PATTERN = /^[a-z\d]+$/;
const HIRAGANA_PATTERN = /[ぁ-ゖ]/;
const SHORT_KANA_WORD_PATTERN = /^[ぁ-ゖ]{1,2}$/;

// A Japanese word of this length rarely arises by accident inside or across other words.
const MIN_UNAMBIGUOUS_LENGTH = 4;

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

/** True if every pair of adjacent letters has a gap, as in 「き・も・い」. */
function isSpelledOut(sequence: LetterSequence, occurrence: Occurrence): boolean {
  return countGaps(sequence, occurrence) === occurrence.word.length - 1;
}

/** False if the allowed word arises only by joining separate words, as ばかり does in 「ばか りんご」. */
function isAllowedWordIntended(sequence: LetterSequence, occurrence: Occurrence): boolean {
  if (countGaps(sequence, occurrence) === 0) return true;
  return sequence.gapIndexes.has(occurrence.start) && isSpelledOut(sequence, occurrence);
}

/** The segmenter often cuts an inflection or a long run of hiragana into short words that the writer never meant. */
function hasDoubtfulBoundaries(sequence: LetterSequence, { start, end }: Occurrence): boolean {
  return sequence.okuriganaIndexes.has(start) || (isInsideHiragana(sequence, start) && isInsideHiragana(sequence, end));
}

/**
 * False if the blocked word is an accident of other words, as かす is in 「なんかすごい」.
 * An adjacent occurrence in `listedOccurrences` marks a word boundary too, which splits compounds such as クソバンド.
 */
function isBlockedWordIntended(
  sequence: LetterSequence,
  occurrence: Occurrence,
  listedOccurrences: Occurrence[],
): boolean {
  const { word, start, end } = occurrence;
  const followsListedWord = listedOccurrences.some((other) => other.end === start);
  const startsWord = sequence.boundaryIndexes.has(start) || followsListedWord;
  const endsWord = sequence.boundaryIndexes.has(end) || listedOccurrences.some((other) => other.start === end);

  if (LATIN_WORD_PATTERN.test(word)) return startsWord && endsWord;

  // Hiragana joined to a part of a katakana word, as ノロマ in 「春のロマンス」, is an accident at any length.
  const splitsKatakanaWord =
    (!startsWord && isInsideKatakana(sequence, start)) || (!endsWord && isInsideKatakana(sequence, end));
  if (splitsKatakanaWord && HIRAGANA_PATTERN.test(sequence.letters.slice(start, end))) return false;
  if (word.length >= MIN_UNAMBIGUOUS_LENGTH) return true;

  const isWholeWord = startsWord && endsWord && (followsListedWord || !hasDoubtfulBoundaries(sequence, occurrence));
  if (SHORT_KANA_WORD_PATTERN.test(word)) return isWholeWord;
  if (countGaps(sequence, occurrence) === 0) return startsWord;
  // A gap between only some of the letters is usually punctuation between other words, as in 「あのころ、すごく」.
  return isSpelledOut(sequence, occurrence) ? startsWord || endsWord : isWholeWord;
}

function listSpellings(words: string[]): string[] {
  return words.map(extractLetters).filter((letters) => letters !== '');
}

/** Returns a function that is true for a text with a blocked word that is not part of an allowed word. */
export function createWordMatcher(lists: WordLists): (text: string) => boolean {
  const blockedWords = listSpellings(lists.blocked).map(foldKana);
  // An allowed word counts as listed or wholly in hiragana, so that だしね does not excuse 「下手だシネ」.
  const allowedWords = listSpellings(lists.allowed).flatMap((word) => [word, convertToHiragana(word)]);
  // A word that is listed with gaps, such as チョン・ミョンフン, may have gaps in the text too.
  const allowedPhrases = new Set(listSpellings(lists.allowed.filter((word) => listLetterRuns(word).length > 1)));

  return (text) => {
    const sequence = parseLetterSequence(text);
    const blockedOccurrences = findOccurrences(foldKana(sequence.letters), blockedWords);
    const allowedOccurrences = findOccurrences(sequence.letters, allowedWords).filter(
      (occurrence) => allowedPhrases.has(occurrence.word) || isAllowedWordIntended(sequence, occurrence),
    );
    const listedOccurrences = [...blockedOccurrences, ...allowedOccurrences];

    return blockedOccurrences.some(
      (blocked) =>
        isBlockedWordIntended(sequence, blocked, listedOccurrences) &&
        !allowedOccurrences.some((allowed) => allowed.start <= blocked.start && blocked.end <= allowed.end),
    );
  };
}
