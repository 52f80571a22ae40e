import { convertToHiragana } from '../groups/search-text';

// The segmenter's time grows with the square of a run's length. No sentence has 200 letters without punctuation.
const LETTER_RUN_PATTERN = /[\p{L}\p{Nd}]{1,200}/gu;
const LAUGHTER_PATTERN = /(?<=[\p{Lo}ー])w+(?![a-z])/gu;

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
  return (
    text
      .replace(/([a-z])\1{2,}/g, '$1')
      .replace(/([ーぁぃぅぇぉっァィゥェォッ])\1+/g, '$1')
      // Before っと, ー does not end the word, as in ずーっと.
      .replace(/[ー〜~](?=っと)/g, '')
      // Before more hiragana, ねー is the casual form of ない, as in 「後悔しねーよ」.
      .replace(/ねー(?=[ぁ-ゖ])/g, 'ねえ')
      .replace(/(?<![ァ-ヶ])ー|ー(?![ァ-ヶ])/g, ' ')
  );
}

/** Converts katakana to hiragana and small vowels to full size. Every character keeps its index. */
export function foldKana(letters: string): string {
  return convertToHiragana(letters).replace(/[ぁぃぅぇぉ]/g, (vowel) => String.fromCharCode(vowel.charCodeAt(0) + 1));
}

export function listLetterRuns(text: string): string[] {
  const normalizedText = normalizeCharacters(text).replace(LAUGHTER_PATTERN, ' ').replace(/['’]/g, '');
  return removeElongation(normalizedText).match(LETTER_RUN_PATTERN) ?? [];
}

export function extractLetters(text: string): string {
  return listLetterRuns(text).join('');
}

/** Returns a key that is equal for all width, kana and spacing variants of `word`. */
export function getWordKey(word: string): string {
  return foldKana(extractLetters(word));
}
