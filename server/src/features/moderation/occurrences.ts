import type { LetterSequence } from './letter-sequence';

export interface Range {
  start: number;
  end: number;
}

export type Occurrence<Entry> = Entry & Range;

export function findOccurrences<Entry extends { letters: string }>(
  text: string,
  entries: Entry[],
): Occurrence<Entry>[] {
  const occurrences: Occurrence<Entry>[] = [];
  for (const entry of entries) {
    for (let start = text.indexOf(entry.letters); start !== -1; start = text.indexOf(entry.letters, start + 1)) {
      occurrences.push({ ...entry, start, end: start + entry.letters.length });
    }
  }
  return occurrences;
}

export function countGaps({ gapIndexes }: LetterSequence, { start, end }: Range): number {
  let gapCount = 0;
  for (let index = start + 1; index < end; index++) {
    if (gapIndexes.has(index)) gapCount++;
  }
  return gapCount;
}

/** True if there is a gap between all letters of the range, as in へ・た・く・そ. */
export function isSpelledOut(sequence: LetterSequence, range: Range): boolean {
  return countGaps(sequence, range) === range.end - range.start - 1;
}
