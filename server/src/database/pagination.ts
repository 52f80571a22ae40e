import { PAGE_SIZE, type Page } from '@wind-band/contract/fields';
import { type } from '@wind-band/contract/schema';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { ApiError } from '../http/api-error';

/** Select this many rows for a page. The extra row tells whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

type SortValue = string | number | boolean;

/** A column name or an expression. */
type SortKey = string | Expression<unknown>;

const parseSortValues = type('string.json.parse').to('(string | number | boolean)[]');

function compareWithCursor(sortKeys: SortKey[], operator: '<' | '>', cursor: string | undefined): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;

  const sortValues = parseSortValues(Buffer.from(cursor, 'base64url').toString());
  if (sortValues instanceof type.errors || sortValues.length !== sortKeys.length) {
    throw new ApiError('INVALID_INPUT', 'cursor must be a nextCursor value returned by this route');
  }
  const expressions = sortKeys.map((sortKey) => (typeof sortKey === 'string' ? sql.ref(sortKey) : sortKey));
  return sql`(${sql.join(expressions)}) ${sql.raw(operator)} (${sql.join(sortValues)})`;
}

/** The condition for the next page of a query that sorts by `sortKeys`, all ascending. */
export function isAboveCursor(sortKeys: SortKey[], cursor: string | undefined): RawBuilder<boolean> {
  return compareWithCursor(sortKeys, '>', cursor);
}

/** The condition for the next page of a query that sorts by `sortKeys`, all descending. */
export function isBelowCursor(sortKeys: SortKey[], cursor: string | undefined): RawBuilder<boolean> {
  return compareWithCursor(sortKeys, '<', cursor);
}

/** Builds a page from up to PAGE_QUERY_LIMIT rows. `getSortValues` returns a row's values of the sort keys. */
export function buildPage<Row>(rows: Row[], getSortValues: (row: Row) => SortValue[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortValues(lastItem))).toString('base64url') };
}
