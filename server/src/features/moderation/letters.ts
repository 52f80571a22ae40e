/** The letters and digits of a text, with what the removed spacing told about them. Indexes refer to `letters`. */
export interface LetterSequence {
  letters: string;
  /** The indexes that follow a space, punctuation mark or symbol. */
  gapIndexes: Set<number>;
  /** The indexes at which a word starts or ends. */
  boundaryIndexes: Set<number>;
}

const KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const LETTER_RUN_PATTERN = /[\p{L}\p{Nd}]+/gu;
const KATAKANA_PAIR_PATTERN = /^[ァ-ヶー]{2}$/;

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

/** Unifies width and case, and removes invisible characters and stray combining marks. */
export function normalizeCharacters(text: string): string {
  return (
    text
      // NFKC composes a kana only with the combining form of these two marks.
      .replaceAll('゛', '\u3099')
      .replaceAll('゜', '\u309A')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, '')
  );
}

/** Shortens sounds drawn out for emphasis. ー remains only inside a katakana word, where it tells ブース from ブス. */
function removeElongation(text: string): string {
  return text
    .replace(/([a-z])\1{2,}/g, '$1')
    .replace(/ー+/g, 'ー')
    .replace(/(?<![ァ-ヶ])ー|ー(?![ァ-ヶ])/g, ' ');
}

/** Converts katakana to hiragana and small vowels to full size. Every character keeps its index. */
export function foldKana(letters: string): string {
  return letters
    .replace(/[ァ-ヶ]/g, (katakana) => String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/[ぁぃぅぇぉ]/g, (smallVowel) => String.fromCharCode(smallVowel.charCodeAt(0) + 1));
}

export function extractLetters(text: string): string {
  return removeElongation(normalizeCharacters(text)).match(LETTER_RUN_PATTERN)?.join('') ?? '';
}

/** Returns a key that is equal for all width, kana and spacing variants of `word`. */
export function getWordKey(word: string): string {
  return foldKana(extractLetters(word));
}

export function parseLetterSequence(text: string): LetterSequence {
  const normalizedText = removeElongation(normalizeCharacters(text));
  const gapIndexes = new Set<number>();
  let letters = '';
  for (const [letterRun] of normalizedText.matchAll(LETTER_RUN_PATTERN)) {
    gapIndexes.add(letters.length);
    letters += letterRun;
  }

  const boundaryIndexes = new Set([0, letters.length]);
  let letterIndex = 0;
  for (const { segment, index } of wordSegmenter.segment(normalizedText)) {
    // The segmenter splits a katakana name that its dictionary lacks at arbitrary positions.
    if (!KATAKANA_PAIR_PATTERN.test(normalizedText.slice(index - 1, index + 1))) boundaryIndexes.add(letterIndex);
    letterIndex += segment.match(LETTER_RUN_PATTERN)?.join('').length ?? 0;
  }
  return { letters, gapIndexes, boundaryIndexes };
}
