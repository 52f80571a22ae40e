import { convertToHiragana } from '../groups/search-text';

/** The letters and digits of a text, with what the removed spacing told about them. Indexes refer to `letters`. */
export interface LetterSequence {
  letters: string;
  /** The indexes of both ends of the text and of every removed space, punctuation mark or symbol. */
  gapIndexes: Set<number>;
  /** The indexes at which a word starts or ends. */
  boundaryIndexes: Set<number>;
  /** The indexes of hiragana after a lone kanji, which usually inflects it, as in 燃えろ. */
  okuriganaIndexes: Set<number>;
}

const HIRAGANA_PAIR_PATTERN = /^[ぁ-ゖ]{2}$/;
const KATAKANA_PAIR_PATTERN = /^[ァ-ヶー]{2}$/;
const INFLECTED_KANJI_PATTERN = /^\p{Script=Han}[ぁ-ゖ]$/u;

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
  return convertToHiragana(letters).replace(/[ぁぃぅぇぉ]/g, (vowel) => String.fromCharCode(vowel.charCodeAt(0) + 1));
}

export function listLetterRuns(text: string): string[] {
  const normalizedText = removeElongation(normalizeCharacters(text)).replace(/['’]/g, '');
  return normalizedText.match(/[\p{L}\p{Nd}]+/gu) ?? [];
}

export function extractLetters(text: string): string {
  return listLetterRuns(text).join('');
}

/** Returns a key that is equal for all width, kana and spacing variants of `word`. */
export function getWordKey(word: string): string {
  return foldKana(extractLetters(word));
}

export function parseLetterSequence(text: string): LetterSequence {
  const gapIndexes = new Set([0]);
  const boundaryIndexes = new Set<number>();
  const okuriganaIndexes = new Set<number>();
  let letters = '';

  for (const letterRun of listLetterRuns(text)) {
    for (const { segment, index } of wordSegmenter.segment(letterRun)) {
      // The segmenter splits a katakana name that its dictionary lacks at arbitrary positions.
      if (!KATAKANA_PAIR_PATTERN.test(letterRun.substring(index - 1, index + 1))) {
        boundaryIndexes.add(letters.length + index);
      }
      if (segment.length === 1 && INFLECTED_KANJI_PATTERN.test(letterRun.substring(index, index + 2))) {
        okuriganaIndexes.add(letters.length + index + 1);
      }
    }
    letters += letterRun;
    gapIndexes.add(letters.length);
    boundaryIndexes.add(letters.length);
  }
  return { letters, gapIndexes, boundaryIndexes, okuriganaIndexes };
}

/** True between two adjacent hiragana, where a word boundary is only the segmenter's guess. */
export function isInsideHiragana({ letters, gapIndexes }: LetterSequence, index: number): boolean {
  return !gapIndexes.has(index) && HIRAGANA_PAIR_PATTERN.test(letters.substring(index - 1, index + 1));
}

export function isInsideKatakana({ letters, gapIndexes }: LetterSequence, index: number): boolean {
  return !gapIndexes.has(index) && KATAKANA_PAIR_PATTERN.test(letters.substring(index - 1, index + 1));
}
