import { listLetterRuns } from './letters';

/** The letters and digits of a text, and the evidence for where its words are. Indexes refer to `letters`. */
export interface LetterSequence {
  letters: string;
  /** The indexes of both ends of the text and of every removed space, punctuation mark or symbol. */
  gapIndexes: Set<number>;
  /** The indexes at which the segmenter starts a word. */
  segmentIndexes: Set<number>;
  /** The indexes at which a segment starts or ends that is too long to be a fragment of another word. */
  longSegmentIndexes: Set<number>;
  /** The indexes of small kana and repeated vowels that only stress the preceding word, as in きもっ and ばかああ. */
  emphasisIndexes: Set<number>;
}

const EMPHASIS_PATTERN = /(?=(?:[ぁぃぅぇぉっァィゥェォッ]{1,9}|([あうえお])\1{1,9})(?![ぁ-ヶー]))/g;

const MIN_LONG_SEGMENT_LENGTH = 3;

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

export function parseLetterSequence(text: string): LetterSequence {
  const gapIndexes = new Set([0]);
  const segmentIndexes = new Set<number>();
  const longSegmentIndexes = new Set<number>();
  const emphasisIndexes = new Set<number>();
  let letters = '';

  for (const letterRun of listLetterRuns(text)) {
    for (const { segment, index } of wordSegmenter.segment(letterRun)) {
      const start = letters.length + index;
      segmentIndexes.add(start);
      if (segment.length >= MIN_LONG_SEGMENT_LENGTH) longSegmentIndexes.add(start).add(start + segment.length);
    }
    for (const { index } of letterRun.matchAll(EMPHASIS_PATTERN)) emphasisIndexes.add(letters.length + index);
    letters += letterRun;
    gapIndexes.add(letters.length);
  }
  return { letters, gapIndexes, segmentIndexes, longSegmentIndexes, emphasisIndexes };
}
