import { sql, type RawBuilder } from 'kysely';
import { PAGE_QUERY_LIMIT } from './pagination';

/** Lets PostgreSQL use a GIN index on the characters of search_text. Combine it with the exact condition. */
export function hasCharacters(text: string): RawBuilder<boolean> {
  return sql`string_to_array(search_text, null) @> ${[...text]}::text[]`;
}

/**
 * Lists the rows of each of `rankConditions` in turn, until a page is full. A row belongs to the first rank that it fits.
 * One query per rank can stop at its limit, whereas sorting by a computed rank reads every match.
 */
export async function listRankedRows<Row>(
  rankConditions: RawBuilder<unknown>[],
  listRows: (condition: RawBuilder<boolean>, matchRank: RawBuilder<number>) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const [matchRank, condition] of rankConditions.entries()) {
    const exclusions = rankConditions.slice(0, matchRank).map((betterCondition) => sql`not (${betterCondition})`);
    rows.push(...(await listRows(sql`${sql.join([condition, ...exclusions], sql` and `)}`, sql.lit(matchRank))));
    if (rows.length >= PAGE_QUERY_LIMIT) break;
  }
  return rows;
}
