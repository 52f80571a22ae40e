import type { Prefecture } from '@wind-band/contract/prefectures';
import { compactText } from './text';
import { NUMERAL_PUNCTUATION_PATTERN, ORDER_PATTERN } from './vocabulary/numbers';
import { MARKS } from './vocabulary/outcomes';
import { DIVISION_PATTERN, SIZE_REMARK_PATTERN } from './vocabulary/headings';
import { ABBREVIATED_NAME_PATTERN, GROUP_NAME_PATTERN } from './vocabulary/names';
import { PREFECTURES_BY_NAME } from './vocabulary/places';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];
const MARKS_PATTERN = new RegExp(`[${MARKS}]`, 'g');

export function parseOrder(text: string): number | null {
  const digits = ORDER_PATTERN.exec(compactText(text))?.[1];
  return Number(digits) || null;
}

/** Reads Ⅲ, III, 3, ③ and [Ⅲ]. */
export function parsePieceNumber(text: string): number | null {
  const numeral = compactText(text).replace(NUMERAL_PUNCTUATION_PATTERN, '');
  return /^0?[1-5]$/.test(numeral) ? Number(numeral) : ROMAN_NUMERALS.indexOf(numeral.toUpperCase()) + 1 || null;
}

export function parsePrefecture(text: string): Prefecture | null {
  return PREFECTURES_BY_NAME.get(compactText(text).replace(/^[(【]|[)】]$/g, '')) ?? null;
}

/** Reads 福島県代表 as well as 福島県. */
export function parseOriginPrefecture(text: string): Prefecture | null {
  return parsePrefecture(text.replace(/代表$/, ''));
}

export function isGroupName(text: string): boolean {
  const name = compactText(text).replace(MARKS_PATTERN, '');
  if (DIVISION_PATTERN.test(name)) return false;
  return GROUP_NAME_PATTERN.test(name) || ABBREVIATED_NAME_PATTERN.test(name.replace(/\([^()]*\)$/, ''));
}

export function isDivision(text: string): boolean {
  const compactedText = compactText(text).replace(SIZE_REMARK_PATTERN, '');
  return compactedText.length > 1 && DIVISION_PATTERN.test(compactedText);
}
