import type { ModerationStatus } from '@wind-band/contract/moderation';
import { createWordMatcher, type WordLists } from './blocked-words';
import { hasContactDetails } from './contact-details';

export interface TextFilter {
  /** True for a blocked word, whether or not `text` has contact details. */
  hasBlockedWord: (text: string) => boolean;
  /** Returns `hidden` for a blocked word or contact details. */
  getStatus: (text: string) => ModerationStatus;
}

export function createTextFilter(lists: WordLists): TextFilter {
  const hasBlockedWord = createWordMatcher(lists);
  return {
    hasBlockedWord,
    getStatus: (text) => (hasBlockedWord(text) || hasContactDetails(text) ? 'hidden' : 'visible'),
  };
}
