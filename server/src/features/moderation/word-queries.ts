import { isDeepStrictEqual } from 'node:util';
import type { Page } from '@wind-band/contract/fields';
import type { ListedWord, WordInput, WordListInput } from '@wind-band/contract/moderation';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor } from '../../database/pagination';
import { getWordKey } from './letters';
import { createTextFilter, type TextFilter } from './text-filter';
import type { WordLists } from './word-entries';

// Building a filter takes about 50 times as long as checking a message, so the last one is kept with its lists.
let cachedFilter: { lists: WordLists; filter: TextFilter } | undefined;

export async function getWordLists(database: Database): Promise<WordLists> {
  const rows = await database
    .selectFrom('moderationWord')
    .select(['list', sql<string[]>`json_agg(word order by word)`.as('words')])
    .groupBy('list')
    .execute();
  const lists: WordLists = { blocked: [], allowed: [] };
  for (const { list, words } of rows) lists[list] = words;
  return lists;
}

/** Reads the lists on every call, so that an editor's change applies at once on every instance. */
export async function loadTextFilter(database: Database): Promise<TextFilter> {
  const lists = await getWordLists(database);
  if (cachedFilter === undefined || !isDeepStrictEqual(cachedFilter.lists, lists)) {
    cachedFilter = { lists, filter: createTextFilter(lists) };
  }
  return cachedFilter.filter;
}

export async function listWords(
  database: Database,
  { list, text = '', cursor }: WordListInput,
): Promise<Page<ListedWord>> {
  const rows = await database
    .selectFrom('moderationWord')
    .select(['id', 'word'])
    .where('list', '=', list)
    .where(isAboveCursor(['word'], cursor))
    .orderBy('word')
    .execute();

  // The search ignores what the filter ignores. A list is small enough to compare in memory.
  const searchKey = getWordKey(text);
  const matchingRows = rows.filter((row) => getWordKey(row.word).includes(searchKey));
  return buildPage(matchingRows, (row) => [row.word]);
}

export async function insertWord(database: Database, input: WordInput): Promise<void> {
  await database.insertInto('moderationWord').values(input).execute();
}

export async function deleteWord(database: Database, wordId: string): Promise<void> {
  await database.deleteFrom('moderationWord').where('id', '=', wordId).execute();
}
