import { parseOutcomeWords } from './outcome';
import { buildWholePattern, compactText, splitWords } from './text';
import type { Column, ColumnRole, Line } from './types';
import { isGroupName, parseOrder } from './values';
import { COLUMN_WORDS } from './vocabulary/columns';
import { DIVISION_PATTERN } from './vocabulary/headings';

const MAX_HEADER_LENGTH = 400;
const MAX_TITLE_LENGTH = 40;
const MAX_SPACED_TITLE_LENGTH = 6;
const ROLE_PATTERNS = COLUMN_WORDS.map(([role, pattern]) => ({ role, pattern: buildWholePattern(pattern) }));

function findVocabularyRole(title: string): ColumnRole | null {
  const word = compactText(title).replace(/(?<=.)\([^()]*\)|[・/.:()【】[\]_*-]/g, '');
  return ROLE_PATTERNS.find(({ pattern }) => pattern.test(word))?.role ?? null;
}

export function findColumnRole(title: string): ColumnRole | null {
  if (title.length > MAX_TITLE_LENGTH) return null;
  // The first part decides for a combined title such as 賞・代表.
  const role = findVocabularyRole(title) ?? findVocabularyRole(title.replace(/[・/／].*/, ''));
  if (role !== null) return role;
  return parseOutcomeWords(compactText(title))?.some((word) => word.kind !== 'unknownMark') ? 'flag' : null;
}

/** Splits a header at its spaces, except inside a spaced-out title such as 団 体 名. */
function splitTitles(text: string): string[] {
  const words = splitWords(text);
  const titles: string[] = [];
  while (words.length > 0) {
    let wordCount = Math.min(MAX_SPACED_TITLE_LENGTH, words.length);
    const isSpacedTitle = (title: string): boolean => title.length === wordCount && findColumnRole(title) !== null;
    while (
      wordCount > 1 &&
      !isSpacedTitle(
        words
          .slice(0, wordCount)
          .join('')
          .replace(/(?<=..)賞$/, ''),
      )
    )
      wordCount -= 1;
    titles.push(words.splice(0, wordCount).join(''));
  }
  return titles;
}

/** Returns the columns that `line` names, or null if it is not a header. */
export function parseHeader(line: Pick<Line, 'text' | 'cells'>): Column[] | null {
  if (line.text.length > MAX_HEADER_LENGTH) return null;
  const titles = line.cells ?? splitTitles(line.text);
  const isDivision = DIVISION_PATTERN.test(compactText(line.text).replace(/^\P{L}|\P{L}$/gu, ''));
  if (isDivision || parseOrder(titles[0] ?? '') !== null) return null;

  const columns = titles.map((title): Column => ({ title, role: findColumnRole(title) ?? 'unknown' }));
  const knownColumns = columns.filter(({ role }) => role !== 'unknown');
  const hasKeyColumn = columns.some(({ role }) => ['groupName', 'order', 'serial'].includes(role));
  const hasData = columns.some(({ role, title }) => role === 'unknown' && isGroupName(title));
  return knownColumns.length >= 2 && hasKeyColumn && !hasData ? columns : null;
}
