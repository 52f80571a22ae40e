import type { RowWarning } from '@wind-band/contract/result-import';
import { hasMainAward, normalizeMark, parseFlagTitle, parseOutcomeWords } from './outcome';
import { compactText, splitWords } from './text';
import type { Cell, Legend, OutcomeWord } from './types';
import { TITLE_PATTERN } from './vocabulary/headings';
import {
  AFFIRMATIVE_PATTERN,
  DOUBTFUL_MARK_PATTERN,
  MEDAL_PREFIX_PATTERN,
  NEGATIVE_PATTERN,
  NEUTRAL_REMARK_PATTERN,
} from './vocabulary/outcomes';
import { ORIGIN_PATTERN } from './vocabulary/places';

interface OutcomeReading {
  words: OutcomeWord[];
  warning?: RowWarning;
}

/** A circle or a "yes" means the column's title, unless the legend gives the circle a meaning. */
function readFlagCell({ text, title = '' }: Cell, legend: Legend): OutcomeReading {
  const titleWords = parseFlagTitle(title);
  if (NEGATIVE_PATTERN.test(compactText(text))) return { words: [] };
  // Under 代表, 福島 reads as 福島代表, which can also say where the band comes from.
  if (ORIGIN_PATTERN.test(text + title)) return { words: [{ kind: 'representative', text: text + title }] };
  if (titleWords.length > 0 && AFFIRMATIVE_PATTERN.test(compactText(text))) return { words: titleWords };
  const words = parseOutcomeWords(text, legend);
  if (words === null) return { words: [], warning: 'UNREAD_TEXT' };
  const isCheckMark = (word: OutcomeWord): boolean =>
    word.kind === 'unknownMark' && !DOUBTFUL_MARK_PATTERN.test(word.text);
  const [titleWord, ...otherTitleWords] = titleWords;
  if (titleWord === undefined || otherTitleWords.length > 0) return { words };
  return {
    words: words.map((word) => (isCheckMark(word) ? { ...titleWord, checkMark: normalizeMark(text) } : word)),
  };
}

export function readOutcomeCell(cell: Cell, legend: Legend): OutcomeReading {
  if (cell.role === 'flag') return readFlagCell(cell, legend);
  const words = parseOutcomeWords(cell.text, legend);
  if (words !== null) return { words };
  if (cell.role === 'note' && NEUTRAL_REMARK_PATTERN.test(compactText(cell.text))) return { words: [] };
  if (cell.role === 'note') return { words: [], warning: 'UNREAD_TEXT' };

  // In the award column, a word outside the vocabulary is kept as printed.
  const parts = splitWords(cell.text.replace(/[・、()（）]/g, ' ').replace(MEDAL_PREFIX_PATTERN, '$& '));
  return {
    words: parts.flatMap((text) => parseOutcomeWords(text, legend) ?? [{ kind: 'grade', text }]),
    warning: 'UNKNOWN_AWARD',
  };
}

/** Under a title such as 県大会 or 地区大会成績, an award can be that of an earlier stage. */
export function isStageAward({ role, title = '', text }: Cell): boolean {
  return role !== 'pastOutcome' && TITLE_PATTERN.test(title) && hasMainAward(parseOutcomeWords(text) ?? []);
}
