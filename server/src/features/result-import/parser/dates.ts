import { CalendarDate } from '@wind-band/contract/fields';
import { DAY_MS } from '@wind-band/contract/tokyo-time';
import { compactText } from './text';
import { ERA_YEAR_PATTERN, FULL_DATE_PATTERN, MONTH_DAY_PATTERN, YEAR_BEFORE_ERA } from './vocabulary/dates';

const MAX_DAYS_AHEAD = 120;

/** Finds a year written as 2026年, 2026/, 令和8年 or R8. */
export function findYear(text: string): number | null {
  const compactedText = compactText(text);
  const [, era = '', eraYear] = ERA_YEAR_PATTERN.exec(compactedText) ?? [];
  const yearBeforeEra = YEAR_BEFORE_ERA[era];
  if (yearBeforeEra !== undefined) return yearBeforeEra + (eraYear === '元' ? 1 : Number(eraYear));
  return Number(/((?:19|20)\d\d)(?:年|[./-]\d)/.exec(compactedText)?.[1]) || null;
}

export interface DateContext {
  /** The school year (年度) that an earlier heading names. */
  schoolYear: number | null;
  today: string;
}

/** A date without a year is in the sheet's school year, or else is the latest one at most MAX_DAYS_AHEAD from today. */
function inferYear(monthAndDay: string, { schoolYear, today }: DateContext): number {
  if (schoolYear !== null) return monthAndDay < '04-01' ? schoolYear + 1 : schoolYear;
  const latestDate = new Date(Date.parse(today) + MAX_DAYS_AHEAD * DAY_MS);
  return latestDate.getUTCFullYear() - (monthAndDay > latestDate.toISOString().slice(5, 10) ? 1 : 0);
}

/** Returns the first date in `text` as YYYY-MM-DD. */
export function findDate(text: string, context: DateContext): string | null {
  const halfWidthText = text.normalize('NFKC');
  const [, month, day] = FULL_DATE_PATTERN.exec(halfWidthText) ?? MONTH_DAY_PATTERN.exec(compactText(text)) ?? [];
  if (month === undefined || day === undefined) return null;

  const monthAndDay = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const year = findYear(text.replace(/年\s*度/g, '度')) ?? inferYear(monthAndDay, context);
  const date = `${year}-${monthAndDay}`;
  return CalendarDate.allows(date) ? date : null;
}
