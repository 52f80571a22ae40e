import { parseOutcomeWords } from './outcome';
import { isSpacedPersonName } from './person-names';
import { splitWords } from './text';
import { classifyWord, closeSpacedLetters } from './tokens';
import type { Cell } from './types';
import { parsePrefecture } from './values';
import { IGNORED_REMARK_PATTERN, SCHOOL_WORD_PATTERN } from './vocabulary/names';
import { MARKS } from './vocabulary/outcomes';
import { MUNICIPALITY_PATTERN, ORIGIN_PATTERN, PREFECTURE_EVIDENCE_PATTERN } from './vocabulary/places';

/** A space beside kana, kanji or a full-width bracket comes from justification or a line break. */
const JAPANESE_SPACE_PATTERN = /(?<=[\u3001-\u9fff（）])\s|\s(?=[\u3001-\u9fff（）])/g;
const EDGE_MARKS_PATTERN = new RegExp(`^[${MARKS}]{1,3}|[${MARKS}]{1,3}$`, 'g');
const LEADING_ORIGIN_PATTERN = /^(\S+代表)\s/;
const TRAILING_OUTCOME_PATTERN = /[=＝][^=＝()（）]+$/;
const BRACKETS_PATTERN = /[(（【[［]([^()（）【】[\]［］]+)[)）】\]］]/g;
const TRAILING_WORD_PATTERN = /(?<=..)[・=＝]([^=＝]+)$/;
const LEADING_WORD_PATTERN = /^(.{2,4})[・/／=＝](.+)/;

/** Reads the content of brackets such as （打八、長野）. Returns null if it is part of the name, as （後期課程） is. */
function parseAttributes(text: string): Cell[] | null {
  const isConductor =
    isSpacedPersonName(splitWords(text)) && splitWords(text).every((word) => classifyWord(word) === 'text');
  if (isConductor || IGNORED_REMARK_PATTERN.test(text)) return [];
  const cells: Cell[] = [];
  for (const word of splitWords(text.replace(/[、,，・/／=＝:：]/g, ' '))) {
    const kind = classifyWord(word);
    if (ORIGIN_PATTERN.test(word)) cells.push({ role: 'origin', text: word });
    else if (kind === 'number') cells.push({ role: 'bracketedNumber', text: word });
    else if ((kind === 'text' || word.endsWith('市')) && MUNICIPALITY_PATTERN.test(word))
      cells.push({ role: 'municipality', text: word });
    else if (kind === 'area' || kind === 'ignored') cells.push({ role: 'ignored', text: word });
    else if (kind === 'prefecture' || kind === 'instrumentation' || kind === 'outcome')
      cells.push({ role: kind, text: word });
    else cells.push({ role: 'note', text: word });
  }
  return cells.every((cell) => cell.role === 'note') ? null : cells;
}

/** Separates the marks from a value such as ◎1 or 金管八重奏○. */
export function splitMarkedCell(cell: Cell): Cell[] {
  const markCells = (cell.text.match(EDGE_MARKS_PATTERN) ?? []).map((text): Cell => ({ role: 'outcome', text }));
  return [{ ...cell, text: cell.text.replace(EDGE_MARKS_PATTERN, '') }, ...markCells];
}

/** Separates a name from what is printed around it: ◎朝日大（木三、岐阜）＝朝日新聞社賞, 石川・小松市立丸内中. */
export function splitNameCell(text: string): Cell[] {
  const cells: Cell[] = [];

  function takeOutcome(match: string): string {
    if (parseOutcomeWords(match) === null) return match;
    cells.push({ role: 'outcome', text: match });
    return '';
  }

  function takeAttributes(match: string, content: string): string {
    const attributes = parseAttributes(content);
    cells.push(...(attributes ?? []));
    return attributes === null ? match : '';
  }

  function takeInstrumentation(match: string, word: string): string {
    if (classifyWord(word) !== 'instrumentation' || SCHOOL_WORD_PATTERN.test(word)) return match;
    cells.push({ role: 'instrumentation', text: word });
    return '';
  }

  // Only before a founder, since 福島・大島中学校 can be a joint band.
  function takePrefecture(match: string, prefix: string, rest: string): string {
    if (prefix.endsWith('市') && rest.startsWith(prefix)) return rest;
    if (parsePrefecture(prefix) === null || !PREFECTURE_EVIDENCE_PATTERN.test(match)) return match;
    cells.push({ role: 'prefecture', text: prefix });
    return rest;
  }

  const name = closeSpacedLetters(text)
    .replace(/^[・•]/, '')
    .replace(LEADING_ORIGIN_PATTERN, takeAttributes)
    .replace(TRAILING_OUTCOME_PATTERN, takeOutcome)
    .replace(EDGE_MARKS_PATTERN, takeOutcome)
    .replace(BRACKETS_PATTERN, takeAttributes)
    .trim()
    .replace(EDGE_MARKS_PATTERN, takeOutcome)
    .replace(TRAILING_WORD_PATTERN, takeInstrumentation)
    .replace(LEADING_WORD_PATTERN, takePrefecture)
    .replace(JAPANESE_SPACE_PATTERN, '');
  return [{ role: 'groupName', text: name.trim() }, ...cells];
}
