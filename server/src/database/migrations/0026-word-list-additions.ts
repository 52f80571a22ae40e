import { DEFAULT_WORDS_AFTER_0024 } from './0024-word-lists';
import { ADDED_ALLOWED_WORDS, REMOVED_ALLOWED_WORDS } from './0026-word-list-additions-allowed';
import { ADDED_BLOCKED_WORDS } from './0026-word-list-additions-blocked';
import { buildWordInsertion, buildWordSelection } from './word-list-sql';

const ADDED_WORDS = `${buildWordSelection('blocked', ADDED_BLOCKED_WORDS)}
  union ${buildWordSelection('allowed', ADDED_ALLOWED_WORDS)}`;

export const wordListAdditionsMigration = `${buildWordInsertion(DEFAULT_WORDS_AFTER_0024, ADDED_WORDS)}

delete from moderation_word where (list, word) in (${buildWordSelection('allowed', REMOVED_ALLOWED_WORDS)});
`;
