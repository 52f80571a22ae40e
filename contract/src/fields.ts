import { type } from './schema';

export const MAX_URL_LENGTH = 2000;
export const MIN_YEAR = 1940;
export const MAX_YEAR = 2100;
export const PAGE_SIZE = 30;

export const Id = type('string.uuid').pipe((id) => id.toLowerCase());

/** An instant in ISO 8601 format. Used in responses only. */
export const Timestamp = type('string');

function isCalendarDate(text: string): boolean {
  const date = new Date(`${text}T00:00:00Z`);
  const year = date.getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR && date.toISOString().startsWith(text);
}

/** A date in Asia/Tokyo, as YYYY-MM-DD. */
export const CalendarDate = type(/^\d{4}-\d{2}-\d{2}$/).narrow(
  (text, context) => isCalendarDate(text) || context.mustBe(`an existing date from ${MIN_YEAR} to ${MAX_YEAR}`),
);

/** Trimmed user text. Add its limits with `.to()`, as in `Text.to('1 <= string <= 100')`. */
export const Text = type('string')
  // PostgreSQL can store neither NUL nor an unpaired surrogate.
  .narrow((text, context) => !/[\0\p{Surrogate}]/u.test(text) || context.mustBe('valid Unicode without NUL'))
  .pipe((text) => text.trim());

/** Trimmed user text with full-width letters and digits converted to ASCII. */
export const HalfWidthText = Text.pipe((text) => text.normalize('NFKC'));

/** An integer given as a number, or as digits of either width in a form field or query string. */
export const Integer = type('number | string').pipe((value) =>
  typeof value === 'string' ? parseDigits(value) : value,
);

/** Like Integer, where null and an empty form field both give null. */
export const NullableInteger = type('number | string | null').pipe((value) => {
  if (typeof value !== 'string') return value;
  return value.trim() === '' ? null : parseDigits(value);
});

function parseDigits(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Like Text, where null and an empty form field both give null. */
export const NullableText = Text.or('null').pipe((text) => (text === '' ? null : text));

export const WebUrl = type(/^https?:\/\/[^\s/]\S*$/).atMostLength(MAX_URL_LENGTH);

/** A counter of a record's saves. A save names the revision that it started from, or 0 for a new record. */
export const Revision = type('0 <= number.integer <= 1000000');

export const LOCALES = ['ja', 'en'] as const;
export const Locale = type.enumerated(...LOCALES);
export type Locale = typeof Locale.infer;

/** The `nextCursor` of the previous page. Clients treat it as opaque. */
export const Cursor = type('string <= 2000');

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The response of a route that returns no data. */
export const NoContent = type('undefined').as<void>();
