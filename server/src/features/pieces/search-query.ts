import type { Page } from '@wind-band/contract/fields';
import type { PieceSummary } from '@wind-band/contract/pieces';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { buildPage, isAboveCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';

type PieceRow = PieceSummary & { matchRank: number; titleKey: string; composerKey: string };

const PUBLISHED_PERFORMANCES = sql`
  performance join competition on competition.id = competition_id and status = 'published'`;

/** The title and composer of `piece` as a published row prints them. A piece known only from drafts has no such row. */
const PUBLISHED_SPELLING = sql`
  select required_piece as title, null as composer, year, required_piece_number
  from ${PUBLISHED_PERFORMANCES}
  where required_piece_key = piece.title_key and piece.composer_key = ''
  union all
  select free_piece, composer, null, null
  from ${PUBLISHED_PERFORMANCES}
  where free_piece_key = piece.title_key and composer_key = piece.composer_key and (
    piece.composer_key <> ''
    or not exists (select from ${PUBLISHED_PERFORMANCES} where free_piece_key = piece.title_key and composer_key > '')
  )
  limit 1`;

/** Finds the pieces whose title and composer contain every word of `text`; titles that start with it come first. */
export async function searchPieces(
  database: Database,
  { text, cursor }: { text: string; cursor?: string },
): Promise<Page<PieceSummary>> {
  // Normalized text has only letters and digits, so it needs no escaping in a pattern.
  const patterns = sql`array(select '%' || normalize_piece_text(word) || '%' from unnest(${text.split(/\s+/)}::text[]) as word)`;
  const matchRank = sql`case when starts_with(title_key, build_title_key(${text})) then 0 else 1 end`;

  const { rows } = await sql<PieceRow>`
    select piece.*, spelling.*
    from (
      select distinct ${matchRank} as match_rank, title_key, composer_key
      from piece_spelling
      where normalize_piece_text(${text}) <> '' and search_text like all(${patterns})
        and ${isAboveCursor([matchRank, 'titleKey', 'composerKey'], cursor)}
      order by 1, 2, 3
    ) as piece
    cross join lateral (${PUBLISHED_SPELLING}) as spelling
    order by match_rank, title_key, composer_key
    limit ${PAGE_QUERY_LIMIT}`.execute(database);
  return buildPage(rows, (row) => [row.matchRank, row.titleKey, row.composerKey]);
}
