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
  /** The indexes of small kana that only stress the preceding word, as in きもっ. */
  emphasisIndexes: Set<number>;
}

const HIRAGANA_PATTERN = /[ぁ-ゖ]/;
const HIRAGANA_PAIR_PATTERN = /[ぁ-ゖ]{2}/;
const KATAKANA_PAIR_PATTERN = /[ァ-ヶー]{2}/;
const KANJI_PAIR_PATTERN = /\p{Script=Han}{2}/u;
const KANJI_HIRAGANA_PAIR_PATTERN = /\p{Script=Han}[ぁ-ゖ]/u;
const EMPHASIS_PATTERN = /[ぁぃぅぇぉっァィゥェォッ]{1,9}(?![ぁ-ヶ])/g;

const MIN_LONG_SEGMENT_LENGTH = 3;

// The segmenter's dictionary lacks slang and most hiragana spellings, so it often cuts a run of hiragana wrongly.
// A boundary there needs more evidence: a long segment or one of these function words beside it.
const PRONOUNS = 'おまえ あんた きさま こいつ あいつ そいつ やつ みんな ぜんいん この あの その';
const ADVERBS = 'まじ がち ほんと ほんま めちゃ めっちゃ やっぱ もう はやく はよ';
const PRECEDING_PARTICLES = 'は が も の に で と を な ね よ ら て けど';
const FOLLOWING_PARTICLES = 'は が も の に で と を な ね よ か わ ぞ って けど しか ばかり ばっか';
const COPULAS = 'だ や じゃ ちゃう んだ んで んよ んじゃ っす';
const SUFFIXES =
  'ども たち すぎ みたい っぽ さん くん ちゃん せんせい せんぱい くせに ごとき いらな いらん いらね おつ';

const PRECEDING_FUNCTION_WORDS = [PRONOUNS, ADVERBS, PRECEDING_PARTICLES].join(' ').split(' ');
const FOLLOWING_FUNCTION_WORDS = [PRONOUNS, ADVERBS, FOLLOWING_PARTICLES, COPULAS, SUFFIXES].join(' ').split(' ');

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

/** True if the letters before and after `index` have no gap between them and match `pairPattern`. */
function isInsidePair({ letters, gapIndexes }: LetterSequence, index: number, pairPattern: RegExp): boolean {
  return !gapIndexes.has(index) && pairPattern.test(letters.substring(index - 1, index + 1));
}

/** False inside a run of katakana, because the segmenter cuts a name that its dictionary lacks at arbitrary indexes. */
function isSegmentBoundary(sequence: LetterSequence, index: number): boolean {
  if (sequence.gapIndexes.has(index)) return true;
  return sequence.segmentIndexes.has(index) && !isInsidePair(sequence, index, KATAKANA_PAIR_PATTERN);
}

/** True for hiragana after a lone kanji, which it usually inflects, as in 燃えろ. */
function isOkurigana(sequence: LetterSequence, index: number): boolean {
  return sequence.segmentIndexes.has(index - 1) && isInsidePair(sequence, index, KANJI_HIRAGANA_PAIR_PATTERN);
}

function followsFunctionWord({ letters }: LetterSequence, index: number): boolean {
  return PRECEDING_FUNCTION_WORDS.some((word) => letters.endsWith(word, index));
}

function precedesFunctionWord({ letters }: LetterSequence, index: number): boolean {
  return FOLLOWING_FUNCTION_WORDS.some((word) => letters.startsWith(word, index));
}

/** True for a word that starts with kanji or katakana and precedes a particle or copula, as 親バカ in 親バカなので. */
export function isCompleteWord(sequence: LetterSequence, start: number, end: number): boolean {
  return !HIRAGANA_PATTERN.test(sequence.letters.charAt(start)) && precedesFunctionWord(sequence, end);
}

/** True inside a katakana word or a kanji compound. */
export function isInsideNoun(sequence: LetterSequence, index: number): boolean {
  if (isSegmentBoundary(sequence, index) || sequence.emphasisIndexes.has(index)) return false;
  return isInsidePair(sequence, index, KATAKANA_PAIR_PATTERN) || isInsidePair(sequence, index, KANJI_PAIR_PATTERN);
}

/** True if the segmenter or a function word marks the start. */
export function isProbableWordStart(sequence: LetterSequence, index: number): boolean {
  return isSegmentBoundary(sequence, index) || followsFunctionWord(sequence, index);
}

/** True if the segmenter marks the start and, inside hiragana, other evidence agrees. */
export function isCertainWordStart(sequence: LetterSequence, index: number): boolean {
  if (!isSegmentBoundary(sequence, index) || isOkurigana(sequence, index)) return false;
  if (!isInsidePair(sequence, index, HIRAGANA_PAIR_PATTERN)) return true;
  return sequence.longSegmentIndexes.has(index) || followsFunctionWord(sequence, index);
}

/** Without evidence of a boundary, hiragana continues the word before it: くずれる, ハゲみ. */
export function isProbableWordEnd(sequence: LetterSequence, index: number): boolean {
  if (sequence.gapIndexes.has(index) || sequence.emphasisIndexes.has(index)) return true;
  if (!HIRAGANA_PATTERN.test(sequence.letters.charAt(index))) return !isInsideNoun(sequence, index);
  if (precedesFunctionWord(sequence, index)) return true;
  return sequence.longSegmentIndexes.has(index) && !isInsidePair(sequence, index, HIRAGANA_PAIR_PATTERN);
}

/** True for a probable end that the segmenter or a small kana marks. */
export function isCertainWordEnd(sequence: LetterSequence, index: number): boolean {
  if (sequence.emphasisIndexes.has(index)) return true;
  return isSegmentBoundary(sequence, index) && isProbableWordEnd(sequence, index);
}
