import { CalendarDate } from '@wind-band/contract/fields';
import type { Prefecture } from '@wind-band/contract/prefectures';
import { DAY_MS } from '@wind-band/contract/tokyo-time';
import { compactText } from './text';
import { MARKS } from './vocabulary/outcomes';
import { DIVISION_PATTERN } from './vocabulary/headings';
import { ABBREVIATED_NAME_PATTERN, GROUP_NAME_PATTERN } from './vocabulary/names';
import { PREFECTURES_BY_NAME } from './vocabulary/places';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];
const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, R: 2018, 平成: 1988, H: 1988, 昭和: 1925, S: 1925 };
const ERA_YEAR_PATTERN = /(令和|平成|昭和|(?<![A-Za-z])[RHS])(元|\d{1,2})[年./]/;
const FULL_DATE_PATTERN = /(?:\d{4}|[RHS]\d{1,2})[./-](\d{1,2})[./-](\d{1,2})/;
const MONTH_DAY_PATTERN = /(\d{1,2})(?:月|\/(?=\d{1,2}\([日月火水木金土]))(\d{1,2})/;
const MARKS_PATTERN = new RegExp(`[${MARKS}]`, 'g');
const MAX_DAYS_AHEAD = 120;

/** Reads 12, １２, ⑫, No.12, 12番, (12), A-12 and A12. with its period. */
export function parseOrder(text: string): number | null {
  const digits = /^(?:no\.?|\(|[A-Z小中高大職般]{1,2}-|[A-Z](?=\d+\.))?(\d{1,4})(?:番|\.0*|[):])?$/i.exec(
    compactText(text),
  )?.[1];
  return Number(digits) || null;
}

/** Reads Ⅲ, III, 3, ③ and [Ⅲ]. */
export function parsePieceNumber(text: string): number | null {
  const numeral = compactText(text).replace(/^[[(]|(?:[\])]|\.0*)$/g, '');
  return /^0?[1-5]$/.test(numeral) ? Number(numeral) : ROMAN_NUMERALS.indexOf(numeral.toUpperCase()) + 1 || null;
}

export function parsePrefecture(text: string): Prefecture | null {
  return PREFECTURES_BY_NAME.get(compactText(text).replace(/^[(【]|[)】]$/g, '')) ?? null;
}

export function isGroupName(text: string): boolean {
  const name = compactText(text).replace(MARKS_PATTERN, '');
  if (DIVISION_PATTERN.test(name)) return false;
  return GROUP_NAME_PATTERN.test(name) || ABBREVIATED_NAME_PATTERN.test(name.replace(/\([^()]*\)$/, ''));
}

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
