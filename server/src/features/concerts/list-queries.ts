import {
  MAX_CONCERT_SEARCH_WORD_COUNT,
  type Concert,
  type ConcertListInput,
  type EditorConcertListInput,
} from '@wind-band/contract/concerts';
import type { Page } from '@wind-band/contract/fields';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, isBelowCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { DB } from '../../database/schema';
import { normalizeSearchText } from '../groups/search-text';
import { selectConcerts } from './queries';

// Sorts a concert without a start time last on its date. The index concert_schedule has the same expression.
const END_OF_DAY = '24:00';
const START_TIME_KEY = sql`coalesce(concert.start_time, ${sql.lit(END_OF_DAY)})`;
const SORT_KEYS = ['concert.date', START_TIME_KEY, 'concert.id'];

const SEARCH_TEXT = sql`concert.search_text || ' ' || concert.group_search_text`;

function getSortValues(concert: Concert): string[] {
  return [concert.date, concert.startTime ?? END_OF_DAY, concert.id];
}

function matchesWord(word: string): RawBuilder<boolean> {
  // The @> condition is implied by strpos; it lets PostgreSQL use the index concert_search_ngrams for a rare word.
  // With every n-gram of the word, or with LIKE, the planner would estimate a common word to be rare too.
  return sql`strpos(${SEARCH_TEXT}, ${word}) > 0
    and list_ngrams(${SEARCH_TEXT}) @> array[left(${word}, 2), right(${word}, 2)]`;
}

function matchesEveryWord(text = ''): RawBuilder<boolean> {
  const words = text
    .split(/\s+/)
    .map(normalizeSearchText)
    .filter((word) => word !== '')
    .slice(0, MAX_CONCERT_SEARCH_WORD_COUNT);
  if (words.length === 0) return sql`true`;

  return sql`${sql.join(words.map(matchesWord), sql` and `)}`;
}

/** Selects the published concerts on or after `startDate`, soonest first. */
export function selectConcertSchedule(
  database: Database,
  startDate: string,
): SelectQueryBuilder<DB, 'concert', Concert> {
  return selectConcerts(database)
    .where('concert.status', '=', 'published')
    .where('concert.date', '>=', startDate)
    .orderBy('concert.date')
    .orderBy(START_TIME_KEY)
    .orderBy('concert.id');
}

export async function listConcerts(database: Database, input: ConcertListInput, today: string): Promise<Page<Concert>> {
  let query = selectConcertSchedule(database, input.startDate ?? today)
    .where(matchesEveryWord(input.text))
    .where(isAboveCursor(SORT_KEYS, input.cursor));
  if (input.endDate !== undefined) query = query.where('concert.date', '<=', input.endDate);
  if (input.prefecture !== undefined) query = query.where('concert.prefecture', '=', input.prefecture);
  if (input.type !== undefined) query = query.where('concert.type', '=', input.type);
  if (input.groupId !== undefined) query = query.where('concert.groupId', '=', input.groupId);
  return buildPage(await query.limit(PAGE_QUERY_LIMIT).execute(), getSortValues);
}

/** Lists past and future concerts of one status, latest first. */
export async function listConcertsForEditor(database: Database, input: EditorConcertListInput): Promise<Page<Concert>> {
  const concerts = await selectConcerts(database)
    .where('concert.status', '=', input.status)
    .where(matchesEveryWord(input.text))
    .where(isBelowCursor(SORT_KEYS, input.cursor))
    .orderBy('concert.date', 'desc')
    .orderBy(START_TIME_KEY, 'desc')
    .orderBy('concert.id', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return buildPage(concerts, getSortValues);
}
