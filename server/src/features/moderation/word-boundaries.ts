import type { LetterSequence } from './letter-sequence';

/** How strongly the text suggests that a word starts or ends at an index. */
export const EVIDENCE = { none: 0, probable: 1, certain: 2 } as const;
export type Evidence = (typeof EVIDENCE)[keyof typeof EVIDENCE];

const HIRAGANA_PATTERN = /[ぁ-ゖ]/;
const HIRAGANA_PAIR_PATTERN = /[ぁ-ゖ]{2}/;
const KATAKANA_PAIR_PATTERN = /[ァ-ヶー]{2}/;
const KANJI_PAIR_PATTERN = /\p{Script=Han}{2}/u;
const KANJI_HIRAGANA_PAIR_PATTERN = /\p{Script=Han}[ぁ-ゖ]/u;
const CONTRACTED_SOUND_PATTERN = /.[ゃゅょ]/;

// The segmenter's dictionary lacks slang and most hiragana spellings, so it often cuts a run of hiragana wrongly.
// A boundary there needs more evidence: a long segment or one of these function words beside it.
const PRONOUNS = 'おまえ あんた きさま てめ こいつ あいつ そいつ やつ みんな ぜんいん この あの その';
const ADVERBS = 'まじ がち ほんと ほんま めちゃ めっちゃ やっぱ ぶっちゃけ もう はやく はよ 超';
const INTERJECTIONS = 'ねえ おい うわ うわっ';
const HONORIFICS = 'さん くん ちゃん せんせい せんぱい';
const PRECEDING_PARTICLES = 'は が も の に で と を な ね よ ら て けど';
const FOLLOWING_PARTICLES = 'は が も の に で と を な ね よ か わ ぞ べや って けど しか ばかり くらい ぐらい ほど';
const COPULAS = 'だ や じゃ ちゃう んだ んで んよ んじゃ っす';
const SUFFIXES = 'ども たち ばっか だらけ ぞろい すぎ みたい みてえ っぽ くせに ごとき いらな いらん いらね おつ';

function splitWords(...lists: string[]): string[] {
  return lists.join(' ').split(' ');
}

const PRECEDING_WORDS = splitWords(PRONOUNS, ADVERBS, INTERJECTIONS, HONORIFICS);
const FOLLOWING_WORDS = splitWords(
  PRONOUNS,
  ADVERBS,
  INTERJECTIONS,
  HONORIFICS,
  FOLLOWING_PARTICLES,
  COPULAS,
  SUFFIXES,
);

/** True if the letters before and after `index` have no gap between them and match `pairPattern`. */
function isInsidePair({ letters, gapIndexes }: LetterSequence, index: number, pairPattern: RegExp): boolean {
  return !gapIndexes.has(index) && pairPattern.test(letters.substring(index - 1, index + 1));
}

/** False inside a sound or a run of katakana, because the segmenter cuts an unknown word at arbitrary indexes. */
function isSegmentBoundary(sequence: LetterSequence, index: number): boolean {
  if (sequence.gapIndexes.has(index)) return true;
  const innerPatterns = [KATAKANA_PAIR_PATTERN, CONTRACTED_SOUND_PATTERN];
  return sequence.segmentIndexes.has(index) && !innerPatterns.some((pattern) => isInsidePair(sequence, index, pattern));
}

/** True for hiragana after a lone kanji, which it usually inflects, as in 燃えろ. */
function isOkurigana(sequence: LetterSequence, index: number): boolean {
  return sequence.segmentIndexes.has(index - 1) && isInsidePair(sequence, index, KANJI_HIRAGANA_PAIR_PATTERN);
}

function followsAny({ letters }: LetterSequence, index: number, words: string[]): boolean {
  return words.some((word) => letters.endsWith(word, index));
}

function precedesAny({ letters }: LetterSequence, index: number, words: string[]): boolean {
  return words.some((word) => letters.startsWith(word, index));
}

/** True for a word that starts with kanji or katakana and precedes a particle or copula, as 親バカ in 親バカなので. */
export function isCompleteWord(sequence: LetterSequence, start: number, end: number): boolean {
  return !HIRAGANA_PATTERN.test(sequence.letters.charAt(start)) && precedesAny(sequence, end, FOLLOWING_WORDS);
}

/** True inside a katakana word, a kanji compound or a sound such as しょ. */
export function isInsideWord(sequence: LetterSequence, index: number): boolean {
  if (isSegmentBoundary(sequence, index) || sequence.emphasisIndexes.has(index)) return false;
  const innerPatterns = [KATAKANA_PAIR_PATTERN, KANJI_PAIR_PATTERN, CONTRACTED_SOUND_PATTERN];
  return innerPatterns.some((pattern) => isInsidePair(sequence, index, pattern));
}

export function rateWordStart(sequence: LetterSequence, index: number): Evidence {
  if (followsAny(sequence, index, PRECEDING_WORDS)) return EVIDENCE.certain;

  // A particle is also the last letter of many words, so it is certain only if the segmenter agrees.
  const followsParticle = followsAny(sequence, index, splitWords(PRECEDING_PARTICLES));
  if (!isSegmentBoundary(sequence, index)) return followsParticle ? EVIDENCE.probable : EVIDENCE.none;
  if (followsParticle) return EVIDENCE.certain;
  if (isOkurigana(sequence, index)) return EVIDENCE.probable;
  const isBetweenFragments =
    isInsidePair(sequence, index, HIRAGANA_PAIR_PATTERN) && !sequence.longSegmentIndexes.has(index);
  return isBetweenFragments ? EVIDENCE.probable : EVIDENCE.certain;
}

/** Without evidence of a boundary, hiragana continues the word before it: くずれる, ハゲみ. */
function continuesWord(sequence: LetterSequence, index: number): boolean {
  if (!HIRAGANA_PATTERN.test(sequence.letters.charAt(index))) return isInsideWord(sequence, index);
  if (precedesAny(sequence, index, FOLLOWING_WORDS)) return false;
  return !sequence.longSegmentIndexes.has(index) || isInsidePair(sequence, index, HIRAGANA_PAIR_PATTERN);
}

export function rateWordEnd(sequence: LetterSequence, index: number): Evidence {
  if (sequence.gapIndexes.has(index) || sequence.emphasisIndexes.has(index)) return EVIDENCE.certain;
  if (continuesWord(sequence, index)) return EVIDENCE.none;
  return isSegmentBoundary(sequence, index) ? EVIDENCE.certain : EVIDENCE.probable;
}
