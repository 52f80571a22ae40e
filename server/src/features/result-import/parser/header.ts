import { parseFlagTitle } from './outcome';
import { isOrderRole } from './roles';
import { buildWholePattern, compactText, splitWords } from './text';
import type { Column, ColumnRole, Line } from './types';
import { isGroupName } from './values';
import {
  COLUMN_WORDS,
  READING_TITLE_PATTERN,
  SINGLE_MEDAL_TITLE_PATTERN,
  TITLE_PUNCTUATION_PATTERN,
} from './vocabulary/columns';
import { DIVISION_PATTERN, DOCUMENT_WORDS_PATTERN, TITLE_PATTERN } from './vocabulary/headings';
import { AWARD_OR_WITHDRAWAL_PATTERN } from './vocabulary/outcomes';

const MAX_HEADER_LENGTH = 400;
const MAX_TITLE_LENGTH = 40;
const MAX_SPACED_TITLE_LENGTH = 6;
const MAX_TITLE_COUNT = 50;
const SPACED_TITLE_PATTERN = buildWholePattern(
  ...COLUMN_WORDS.map(([, pattern]) => pattern),
  '県?代表|推薦|次点|県大会|[金銀銅]賞',
);
const ROLE_PATTERNS = COLUMN_WORDS.map(([role, pattern]) => ({ role, pattern: buildWholePattern(pattern) }));

export function findVocabularyRole(title: string): ColumnRole | null {
  const word = compactText(title).replace(TITLE_PUNCTUATION_PATTERN, '');
  return ROLE_PATTERNS.find(({ pattern }) => pattern.test(word))?.role ?? null;
}

export function findColumnRole(title: string): ColumnRole | null {
  if (title.length > MAX_TITLE_LENGTH) return null;
  // The first part decides for a combined title such as 賞・代表.
  const role = findVocabularyRole(title) ?? findVocabularyRole(title.replace(/[・/／].*/, ''));
  if (role !== null) return role;
  return parseFlagTitle(title).length > 0 ? 'flag' : null;
}

/** Returns how many of the first `words` are the letters of one spaced-out title, or 1. */
function countTitleWords(words: string[]): number {
  for (let wordCount = Math.min(words.length, MAX_SPACED_TITLE_LENGTH); wordCount > 1; wordCount -= 1) {
    const title = words.slice(0, wordCount).join('');
    if (title.length === wordCount && SPACED_TITLE_PATTERN.test(title)) return wordCount;
  }
  return 1;
}

/** Splits a header at its spaces, except inside a spaced-out title such as 団 体 名. */
function splitTitles(text: string): string[] {
  const words = splitWords(text);
  const titles: string[] = [];
  while (words.length > 0) titles.push(words.splice(0, countTitleWords(words)).join(''));
  return titles;
}

/** A row such as 金賞 Aoba Band also consists of header words. A header with a column for one medal has the others too. */
function hasRowContent(columns: Column[]): boolean {
  const medalCount = columns.filter(({ title }) => SINGLE_MEDAL_TITLE_PATTERN.test(title)).length;
  return medalCount === 1 || columns.some(({ role, title }) => role === 'unknown' && isGroupName(title));
}

/** No header has a medal before its name or number, as the list 【金賞】 青葉 【銀賞】 Aoba Band does. */
function isAwardList(columnsBeforeKey: Column[]): boolean {
  return columnsBeforeKey.some(({ role, title }) => role !== 'outcome' && AWARD_OR_WITHDRAWAL_PATTERN.test(title));
}

/** A sheet's title such as 大阪府吹奏楽コンクール 出演順 also consists of header words. */
function isSheetTitle(columns: Column[]): boolean {
  const words = columns.map(({ title }) => title.replace(DOCUMENT_WORDS_PATTERN, ''));
  const isTitleWord = (word: string, index: number): boolean =>
    word === '' || TITLE_PATTERN.test(word) || columns[index]?.role === 'unknown';
  return words[0] !== '' && words.some((word) => TITLE_PATTERN.test(word)) && words.every(isTitleWord);
}

/** Returns the columns that `line` names, or null if it is not a header. */
export function parseHeader(line: Pick<Line, 'text' | 'cells'>): Column[] | null {
  if (line.text.length > MAX_HEADER_LENGTH || /^\p{N}/u.test(line.text)) return null;
  const titles = line.cells ?? splitTitles(line.text);
  const isDivision = DIVISION_PATTERN.test(compactText(line.text).replace(/^\P{L}|\P{L}$/gu, ''));
  if (isDivision || titles.filter((title) => title !== '').length > MAX_TITLE_COUNT) return null;

  const roles = titles.map(findColumnRole);
  const columns = titles.map((title, index): Column => {
    const role = roles[index] ?? 'unknown';
    const isReading = roles.slice(0, index).includes(role) && READING_TITLE_PATTERN.test(compactText(title));
    return { title, role: isReading ? 'ignored' : role };
  });
  const knownColumns = columns.filter(({ role }) => role !== 'unknown');
  const keyIndex = columns.findIndex(({ role }) => role === 'groupName' || isOrderRole(role));
  if (knownColumns.length < 2 || keyIndex < 0) return null;
  return hasRowContent(columns) || isAwardList(columns.slice(0, keyIndex)) || isSheetTitle(columns) ? null : columns;
}
