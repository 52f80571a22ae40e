import type { ModerationStatus } from '@wind-band/contract/moderation';
import { createWordMatcher } from './blocked-words';
import { hasContactDetails } from './contact-details';
import { replaceHomoglyphs } from './homoglyphs';
import { normalizeCharacters } from './letters';
import { createMaskedWordMatcher } from './masked-words';
import { parseAllowedWords, parseBlockedWords, type WordLists } from './word-entries';

export interface TextFilter {
  /** True for a blocked word, whether or not `text` has contact details. */
  hasBlockedWord: (text: string) => boolean;
  /** Returns `hidden` for a blocked word or contact details. */
  getStatus: (text: string) => ModerationStatus;
}

export function createTextFilter(lists: WordLists): TextFilter {
  const blockedEntries = parseBlockedWords(lists.blocked);
  const hasWrittenWord = createWordMatcher(blockedEntries, parseAllowedWords(lists.allowed));
  const hasMaskedWord = createMaskedWordMatcher(blockedEntries.map(({ letters }) => letters));

  function hasBlockedWord(text: string): boolean {
    if (hasWrittenWord(text) || hasMaskedWord(text)) return true;
    // The text as written comes first, because a look-alike may be a real word, as 口 in 「その口クソだな」.
    const normalizedText = normalizeCharacters(text);
    const replacedText = replaceHomoglyphs(normalizedText);
    return replacedText !== normalizedText && hasWrittenWord(replacedText);
  }

  return {
    hasBlockedWord,
    getStatus: (text) => (hasBlockedWord(text) || hasContactDetails(text) ? 'hidden' : 'visible'),
  };
}
