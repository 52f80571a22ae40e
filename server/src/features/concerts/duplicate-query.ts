import type { Concert, DuplicateSearchInput } from '@wind-band/contract/concerts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { normalizeSearchText } from '../groups/search-text';
import { selectConcerts } from './queries';

const MAX_DUPLICATE_COUNT = 5;

// concert.search_text is the title, the venue and the prefecture, each normalized and separated by a space.
const NORMALIZED_TITLE = sql`nullif(split_part(concert.search_text, ' ', 1), '')`;
const NORMALIZED_VENUE = sql`nullif(split_part(concert.search_text, ' ', 2), '')`;

/** One name may contain the other, because flyers add or omit the room: 市民会館 and 市民会館 大ホール. */
function hasSimilarVenue(venue: string): RawBuilder<boolean> {
  const text = normalizeSearchText(venue);
  return text === ''
    ? sql`false`
    : sql`strpos(${NORMALIZED_VENUE}, ${text}) > 0 or strpos(${text}, ${NORMALIZED_VENUE}) > 0`;
}

/** Lists the listed or withdrawn concerts on the same date that share the group, the venue or the title, best match first. */
export function listLikelyDuplicates(database: Database, input: DuplicateSearchInput): Promise<Concert[]> {
  // The title weighs least, because many bands call their concert 定期演奏会.
  const score = sql<number>`(
    case when concert.group_id = ${input.groupId ?? null} then 4 else 0 end
    + case when ${hasSimilarVenue(input.venue)} then 2 else 0 end
    + case when ${NORMALIZED_TITLE} = ${normalizeSearchText(input.title)} then 1 else 0 end
  )`;

  return selectConcerts(database)
    .where('concert.status', 'in', ['published', 'withdrawn'])
    .where('concert.date', '=', input.date)
    .where('concert.id', '!=', input.concertId)
    .where(score, '>', 0)
    .orderBy(score, 'desc')
    .orderBy('concert.id')
    .limit(MAX_DUPLICATE_COUNT)
    .execute();
}
