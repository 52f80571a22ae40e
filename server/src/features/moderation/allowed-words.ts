import type { LetterSequence } from './letter-sequence';
import { countGaps, isSpelledOut, type Occurrence, type Range } from './occurrences';
import { isCompleteWord } from './word-boundaries';
import { isSpellingAllowed, type AllowedEntry } from './word-entries';

/** False if the allowed word arises only by joining separate words, as ばかり does in 「ばか りんご」. */
export function isAllowedWordIntended(sequence: LetterSequence, occurrence: Occurrence<AllowedEntry>): boolean {
  const { start, end, hasGaps } = occurrence;
  if (!isSpellingAllowed(occurrence, sequence.letters.slice(start, end))) return false;
  if (hasGaps || countGaps(sequence, occurrence) === 0) return true;
  return sequence.gapIndexes.has(start) && isSpelledOut(sequence, occurrence);
}

/** Maps the index of each letter of an allowed word to the last end of the allowed words that cover it. */
function mapAllowedEnds(allowed: Range[]): Map<number, number> {
  const endsByIndex = new Map<number, number>();
  for (const { start, end } of allowed) {
    for (let index = start; index < end; index++) endsByIndex.set(index, Math.max(end, endsByIndex.get(index) ?? 0));
  }
  return endsByIndex;
}

/**
 * Returns the starts of the blocked words that end a complete allowed word, as バカ ends 親バカ.
 * No longer blocked word starts there, so 親バカなので does not hold ばかなの.
 */
function findCompoundTailStarts(sequence: LetterSequence, blocked: Range[], allowed: Range[]): Set<number> {
  const completeWords = allowed.filter(({ start, end }) => isCompleteWord(sequence, start, end));
  const startsByEnd = new Map(completeWords.map(({ start, end }) => [end, start]));
  const tails = blocked.filter(({ start, end }) => start > (startsByEnd.get(end) ?? Infinity));
  return new Set(tails.map(({ start }) => start));
}

/** Removes the blocked words that are inside an allowed word. */
export function removeExcusedWords<Blocked extends Range>(
  sequence: LetterSequence,
  blocked: Blocked[],
  allowed: Range[],
): Blocked[] {
  const allowedEnds = mapAllowedEnds(allowed);
  const compoundTailStarts = findCompoundTailStarts(sequence, blocked, allowed);
  return blocked.filter(({ start, end }) => end > (allowedEnds.get(start) ?? 0) && !compoundTailStarts.has(start));
}
