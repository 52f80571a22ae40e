import { isAllowedWordIntended, removeExcusedWords } from './allowed-words';
import { parseLetterSequence, type LetterSequence } from './letter-sequence';
import { foldKana } from './letters';
import { countGaps, findOccurrences, isSpelledOut, type Occurrence } from './occurrences';
import { EVIDENCE, isInsideWord, rateWordEnd, rateWordStart } from './word-boundaries';
import type { AllowedEntry, BlockedEntry } from './word-entries';

/** An adjacent listed word is a boundary, which splits compounds such as クソバンド. */
interface Candidate extends Occurrence<BlockedEntry> {
  followsListedWord: boolean;
  precedesListedWord: boolean;
}

const LATIN_WORD_PATTERN = /^[a-z\d]+$/;
const KANA_WORD_PATTERN = /^[ぁ-ゖー]+$/;
const KATAKANA_WORD_PATTERN = /^[ァ-ヶー]+$/;

/**
 * Returns the least sum of the evidence for a word's start and end.
 * The shorter a kana word is, the more often it arises by accident, as かす does in 「なんかすごい」.
 */
function getRequiredEvidence(letters: string, isSplit: boolean): number {
  const kanaCount = KANA_WORD_PATTERN.test(letters) ? letters.length : Infinity;
  const isShortAndSplit = isSplit && letters.length <= 3;
  if (kanaCount <= 2 || isShortAndSplit || LATIN_WORD_PATTERN.test(letters)) return EVIDENCE.certain + EVIDENCE.certain;
  if (kanaCount === 3) return EVIDENCE.certain + EVIDENCE.probable;
  return kanaCount === 4 ? EVIDENCE.probable + EVIDENCE.probable : EVIDENCE.probable;
}

/** True if the evidence for the start and the end together is enough. A long word may be a stem, and needs no end. */
function hasWordBoundaries(sequence: LetterSequence, candidate: Candidate): boolean {
  const { letters, start, end, followsListedWord, precedesListedWord } = candidate;
  const startEvidence = followsListedWord ? EVIDENCE.certain : rateWordStart(sequence, start);
  const endEvidence = precedesListedWord ? EVIDENCE.certain : rateWordEnd(sequence, end);
  // A gap between only some letters is usually punctuation between other words, as in 「あのころ、すごく」.
  const isSplit = countGaps(sequence, candidate) > 0 && !isSpelledOut(sequence, candidate);
  return startEvidence !== EVIDENCE.none && startEvidence + endEvidence >= getRequiredEvidence(letters, isSplit);
}

/** True if the word is only the start of another, as こっそり会 in こっそり会場. */
function startsLongerWord(sequence: LetterSequence, { start, end, precedesListedWord }: Candidate): boolean {
  // The ending of a stem in katakana may be in katakana too: ぶっころ in ブッコロスゾ.
  const isWrittenInKatakana = KATAKANA_WORD_PATTERN.test(sequence.letters.slice(start, end));
  return !precedesListedWord && !isWrittenInKatakana && isInsideWord(sequence, end);
}

function isBlockedWordIntended(sequence: LetterSequence, candidate: Candidate): boolean {
  return hasWordBoundaries(sequence, candidate) && !startsLongerWord(sequence, candidate);
}

/** Returns a function that is true for a text with a blocked word that no allowed word excuses. */
export function createWordMatcher(
  blockedEntries: BlockedEntry[],
  allowedEntries: AllowedEntry[],
): (text: string) => boolean {
  return (text) => {
    const sequence = parseLetterSequence(text);
    const foldedLetters = foldKana(sequence.letters);
    const blocked = findOccurrences(foldedLetters, blockedEntries);
    const allowed = findOccurrences(foldedLetters, allowedEntries).filter((occurrence) =>
      isAllowedWordIntended(sequence, occurrence),
    );
    const listedStarts = new Set([...blocked, ...allowed].map(({ start }) => start));
    const listedEnds = new Set([...blocked, ...allowed].map(({ end }) => end));

    return removeExcusedWords(sequence, blocked, allowed).some((occurrence) =>
      isBlockedWordIntended(sequence, {
        ...occurrence,
        followsListedWord: listedEnds.has(occurrence.start),
        precedesListedWord: listedStarts.has(occurrence.end),
      }),
    );
  };
}
