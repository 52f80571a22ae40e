import { foldKana, normalizeCharacters } from './letters';

const MASK = '○';
const MASK_PATTERN = /[○〇◯●*]/g;

// With fewer letters left, an innocent text would match, as きもい would in 「うごき○いい音」.
const MIN_WORD_LENGTH = 4;

function listMaskedSpellings(word: string): string[] {
  const spellings: string[] = [];
  for (let index = 1; index < word.length - 1; index++) {
    spellings.push(word.slice(0, index) + MASK + word.slice(index + 1));
  }
  return spellings;
}

/** Returns a function that is true for a text with one of `words` whose inner letter is masked, as in キ○ガイ. */
export function createMaskedWordMatcher(words: string[]): (text: string) => boolean {
  const spellings = words.filter((word) => word.length >= MIN_WORD_LENGTH).flatMap(listMaskedSpellings);

  return (text) => {
    const foldedText = foldKana(normalizeCharacters(text)).replace(MASK_PATTERN, MASK);
    return foldedText.includes(MASK) && spellings.some((spelling) => foldedText.includes(spelling));
  };
}
