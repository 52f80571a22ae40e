// Normalized words have only letters and digits, so they need no escaping in a pattern.
import { sql, type RawBuilder } from 'kysely';
import { hasCharacters } from '../../database/ranked-search';
import { listLookupKeys } from '../schools/matching/match-keys';
import { FINAL_KIND_WORD_PATTERN, normalizeName } from '../schools/matching/name-text';
import { parsePrintedName } from '../schools/matching/printed-name';
import { convertInitialsToKana } from './search-words';

type Condition = RawBuilder<unknown>;

/** Also bounds the time that PostgreSQL takes to compile the regular expression. */
const MAX_CONTRACTION_LENGTH = 6;

function joinConditions(operator: 'and' | 'or', conditions: Condition[]): Condition {
  return sql`(${sql.join(conditions, sql` ${sql.raw(operator)} `)})`;
}

/** Unlike `id in (…)`, an array lets PostgreSQL use an index for each side of an `or`. */
function hasAliasLike(pattern: string): Condition {
  return sql`id = any(array(select group_id from group_alias where search_text like ${pattern}))`;
}

/** A contraction starts where the proper name starts and skips at most two characters at a time: 淀工 for 府立淀川工科. */
function hasContraction(word: string): Condition {
  if (word.length > MAX_CONTRACTION_LENGTH) return sql`false`;
  return sql`search_text ~ ${`(^|立)${[...word].join('[^立]{0,2}')}`}`;
}

/** Ignores the 立 of a founder, which the names of some public schools lack: 北海道札幌南, 宮城県仙台第一. */
function hasSubsequence(word: string): Condition {
  const text = word.replace(/(?<=[都道府県市])立/, '');
  return sql`(search_text like ${`%${[...text].join('%')}%`} and ${hasCharacters(text)})`;
}

/** The subsequence is a prefilter that uses the index and costs less than the regular expression. */
function hasPartialName(word: string): Condition {
  const isInName = sql`${hasSubsequence(word)} and (search_text like ${`%${word}%`} or ${hasContraction(word)})`;
  return joinConditions('or', [isInName, hasAliasLike(`%${word}%`)]);
}

/**
 * Every word is in the group's name or location, and at least one is in its name.
 * A number also matches in kanji, and initials in kana.
 */
function hasWords(words: string[], hasSpelling: (spelling: string) => Condition): Condition {
  const isInName = (word: string): Condition =>
    joinConditions('or', [...new Set([word, normalizeName(word), convertInitialsToKana(word)])].map(hasSpelling));
  const isInNameOrLocation = (word: string): Condition =>
    sql`(${isInName(word)} or starts_with(prefecture::text, ${word}) or starts_with(coalesce(municipality, ''), ${word}))`;

  const hasWordInName = joinConditions('or', words.map(isInName));
  return words.length === 1 ? hasWordInName : joinConditions('and', [hasWordInName, ...words.map(isInNameOrLocation)]);
}

/** Returns the conditions of a group search, the best rank first. Only a complete name outranks a group with activity. */
export function buildRankConditions(words: string[]): Condition[] {
  const text = words.join('');
  const lookupKeys = listLookupKeys(parsePrintedName(normalizeName(text), null));

  const isSubsequence = hasWords(words, hasSubsequence);
  const isPartialName = hasWords(words, hasPartialName);
  // The keys hold only the proper name; the subsequence checks the founder and the kind of school.
  const isProperName = sql`(match_keys && ${lookupKeys}::text[] and ${isSubsequence})`;
  const isAlias = hasAliasLike(text);

  return [
    FINAL_KIND_WORD_PATTERN.test(text) ? sql`(${isAlias} or ${isProperName})` : isAlias,
    sql`has_activity and ${isProperName}`,
    sql`has_activity and ${isPartialName}`,
    isProperName,
    isPartialName,
    isSubsequence,
  ];
}
