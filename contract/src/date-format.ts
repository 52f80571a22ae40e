import type { Locale } from './fields';
import { getTokyoDate, getTokyoTime } from './tokyo-time';

const DATE_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  weekday: 'short',
  timeZone: 'UTC',
};
const DATE_FORMATS = {
  ja: new Intl.DateTimeFormat('ja', DATE_OPTIONS),
  en: new Intl.DateTimeFormat('en', DATE_OPTIONS),
};

/** Formats a YYYY-MM-DD date: 2026年10月25日(日). */
export function formatDate(date: string, locale: Locale): string {
  return DATE_FORMATS[locale].format(new Date(`${date}T00:00:00Z`));
}

/** Formats an ISO 8601 instant as a date and time in Asia/Tokyo. */
export function formatTimestamp(timestamp: string, locale: Locale): string {
  const instant = new Date(timestamp);
  return `${formatDate(getTokyoDate(instant), locale)} ${getTokyoTime(instant)}`;
}

/** Formats the date of a competition, or its school year if the day is unknown. */
export function formatCompetitionDate(
  { date, hasDate, year }: { date: string; hasDate: boolean; year: number },
  locale: Locale,
): string {
  if (hasDate) return formatDate(date, locale);
  return locale === 'ja' ? `${year}年度` : `${year} season`;
}
