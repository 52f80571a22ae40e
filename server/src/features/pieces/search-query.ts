import type { Page } from '@wind-band/contract/fields';
import type { PieceSummary } from '@wind-band/contract/pieces';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { hasCharacters, listRankedRows } from '../../database/ranked-search';
import { buildTitleKey, normalizePieceText } from './piece-keys';

type PieceRow = PieceSummary & { matchRank: number; titleKey: string; composerKey: string };

/** The P. of P.スパーク, which most sheets leave out. */
const INITIALS_PATTERN = /(?<![a-z])(?:[a-z]\.\s*)+(?=[ァ-ヶ])/gi;

/** The latest performance of `piece`. A free piece without a composer has none if another row names its composer. */
const LATEST_PERFORMANCE = sql`
  select performance_id, is_required from piece_performance
  where title_key = piece.title_key and composer_key = piece.composer_key and (
    is_required
    or piece.composer_key <> ''
    or (select max(composer_key) from piece_performance where title_key = piece.title_key) = ''
  )
  order by date desc
  limit 1`;

/** Finds the pieces whose title and composer contain every word of `text`; titles that start with it come first. */
export async function searchPieces(
  database: Database,
  { text, cursor }: { text: string; cursor?: string },
): Promise<Page<PieceSummary>> {
  const words = text.normalize('NFKC').replace(INITIALS_PATTERN, '').split(/\s+/).map(normalizePieceText);
  if (words.join('') === '') return { items: [], nextCursor: null };

  // Normalized text has only letters and digits, so it needs no escaping in a pattern.
  const rankConditions = [
    sql`title_key like ${`${buildTitleKey(text) || words.join('')}%`}`,
    sql`search_text like all(${words.map((word) => `%${word}%`)}) and ${hasCharacters(words.join(''))}`,
  ];
  const pieces = await listRankedRows(rankConditions, async (condition, matchRank) => {
    const { rows } = await sql<PieceRow>`
      select ${matchRank} as match_rank, title_key, composer_key,
        case when is_required then required_piece else free_piece end as title,
        case when not is_required then composer end as composer,
        case when is_required then year end as year,
        case when is_required then required_piece_number end as required_piece_number
      from (
        select distinct on (title_key, composer_key) title_key, composer_key from piece_spelling
        where ${condition} and ${isAboveCursor([matchRank, 'titleKey', 'composerKey'], cursor)}
        order by title_key, composer_key
      ) as piece
      cross join lateral (${LATEST_PERFORMANCE}) as latest
      join performance on performance.id = performance_id
      join competition on competition.id = competition_id
      order by title_key, composer_key
      limit ${PAGE_QUERY_LIMIT}`.execute(database);
    return rows;
  });
  return buildPage(pieces, (piece) => [piece.matchRank, piece.titleKey, piece.composerKey]);
}
