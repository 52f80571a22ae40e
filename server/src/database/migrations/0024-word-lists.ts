import { INITIAL_ALLOWED_WORDS } from './0012-moderation-allowed-words';
import { INITIAL_BLOCKED_WORDS } from './0012-moderation-blocked-words';
import { ADDED_ALLOWED_WORDS } from './0024-word-lists-allowed';
import { ADDED_BLOCKED_WORDS, REMOVED_BLOCKED_WORDS } from './0024-word-lists-blocked';
import { buildWordInsertion, buildWordSelection } from './word-list-sql';

const INITIAL_WORDS = `${buildWordSelection('blocked', INITIAL_BLOCKED_WORDS)}
  union ${buildWordSelection('allowed', INITIAL_ALLOWED_WORDS)}`;
const ADDED_WORDS = `${buildWordSelection('blocked', ADDED_BLOCKED_WORDS)}
    union ${buildWordSelection('allowed', ADDED_ALLOWED_WORDS)}`;
const REMOVED_WORDS = buildWordSelection('blocked', REMOVED_BLOCKED_WORDS);

export const DEFAULT_WORDS_AFTER_0024 = `${INITIAL_WORDS} union ${ADDED_WORDS} except ${REMOVED_WORDS}`;

export const wordListsMigration = `${buildWordInsertion(INITIAL_WORDS, ADDED_WORDS)}

delete from moderation_word where (list, word) in (${REMOVED_WORDS});
`;
