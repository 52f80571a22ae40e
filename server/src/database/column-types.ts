import { sql, type ColumnType, type RawBuilder } from 'kysely';

/** A timestamptz column: read as an ISO 8601 string, written as a Date or such a string. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** Wraps a value for a jsonb column. Without it, pg would send a JavaScript array as a PostgreSQL array. */
export function toJsonb(value: unknown): RawBuilder<never> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** The right side of `column = any(...)`. Unlike `in`, it accepts an empty list and uses one parameter. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}
