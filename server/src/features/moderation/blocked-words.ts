import { isAllowedWordIntended, removeExcusedWords } from './allowed-words';
import { parseLetterSequence, type LetterSequence } from './letter-sequence';
import { foldKana } from './letters';
import { countGaps, findOccurrences, isSpelledOut, type Occurrence } from './occurrences';
import { EVIDENCE, isInsideWord, rateWordEnd, rateWordStart, type Evidence } from './word-boundaries';
import type { AllowedEntry, BlockedEntry } from './word-entries';

/** An adjacent listed word is a boundary, which splits compounds such as クソバンド. */
interface Candidate extends Occurrence<BlockedEntry> {
  followsListedWord: boolean;
  precedesListedWord: boolean;
}

const LATIN_WORD_PATTERN = /^[a-z\d]+$/;
const KANA_WORD_PATTERN = /^[ぁ-ゖー]+$/;
const KATAKANA_WORD_PATTERN = /^[ァ-ヶー]+$/;

/** The more easily a word arises by accident, as かす does in 「なんかすごい」, the more evidence its ends need. */
function getRequiredEvidence(sequence: LetterSequence, candidate: Candidate): { start: Evidence; end: Evidence } {
  const { letters } = candidate;
  const isKanaWord = KANA_WORD_PATTERN.test(letters);
  // A gap between only some letters is usually punctuation between other words, as in 「あのころ、すごく」.
  const isSplit = countGaps(sequence, candidate) > 0 && !isSpelledOut(sequence, candidate);

  if (LATIN_WORD_PATTERN.test(letters) || (isKanaWord && letters.length <= 2) || (isSplit && letters.length === 3)) {
    return { start: EVIDENCE.certain, end: EVIDENCE.certain };
  }
  if (isKanaWord && letters.length === 3) return { start: EVIDENCE.probable, end: EVIDENCE.probable };
  // Any other word may be a stem, so any ending may follow it.
  return { start: EVIDENCE.probable, end: EVIDENCE.none };
}

function hasWordBoundaries(sequence: LetterSequence, candidate: Candidate): boolean {
  const required = getRequiredEvidence(sequence, candidate);
  const hasStart = candidate.followsListedWord || rateWordStart(sequence, candidate.start) >= required.start;
  const hasEnd = candidate.precedesListedWord || rateWordEnd(sequence, candidate.end) >= required.end;
  return hasStart && hasEnd;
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
