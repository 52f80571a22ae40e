// Released migrations are built from these functions, so their output must not change.

const KATAKANA =
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロワヲンヴ';
const HIRAGANA =
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろわをんゔ';

/** Equal for the width, case, kana and spacing variants of the column `word`. */
const WORD_KEY = `translate(lower(normalize(word, nfkc)), '${KATAKANA} ・', '${HIRAGANA}')`;

/** `words` is separated by commas and line breaks. */
export function buildWordSelection(list: string, words: string): string {
  return `
select '${list}'::word_list as list, trim(word) collate "C" as word
from regexp_split_to_table($words$${words}$words$, '[,\\n]') as word
where trim(word) <> ''`;
}

/**
 * Both parameters are selections of (list, word). A difference from `previousDefaults` is an editor's decision, which
 * stands: a new word is skipped if it is a variant of a word that an editor has added or deleted, or if it holds that
 * word and belongs to opposed_list: the list of a deleted word, or 'allowed' for a blocked one.
 */
export function buildWordInsertion(previousDefaults: string, addedWords: string): string {
  return `
with initial_word as (
  ${previousDefaults}
), edited_word as materialized (
  select ${WORD_KEY} as key,
    case when moderation_word.word is null then list when list = 'blocked' then 'allowed' end as opposed_list
  from moderation_word full join initial_word using (list, word)
  where moderation_word.word is null or initial_word.word is null
), new_word as materialized (
  select list, word, ${WORD_KEY} as key
  from (
    ${addedWords}
  ) as added_word
)
insert into moderation_word (list, word)
select list, word from new_word
where not exists (
  select from edited_word
  where new_word.key = edited_word.key or (list = opposed_list and strpos(new_word.key, edited_word.key) > 0)
);`;
}
