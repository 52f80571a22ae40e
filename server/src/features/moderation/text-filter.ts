import type { ModerationStatus } from '@wind-band/contract/moderation';
import { createWordMatcher, type WordLists } from './blocked-words';
import { hasContactDetails } from './contact-details';

export interface TextFilter {
  /** Returns `hidden` for a blocked word or contact details. */
  getStatus: (text: string) => ModerationStatus;
}

export function createTextFilter(lists: WordLists): TextFilter {
  const hasBlockedWord = createWordMatcher(lists);
  return {
    getStatus: (text) => (hasBlockedWord(text) || hasContactDetails(text) ? 'hidden' : 'visible'),
  };
}
