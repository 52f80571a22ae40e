import { isDeepStrictEqual } from 'node:util';
import { normalizeMark, parseOutcomeHeading, toOutcome } from './outcome';
import { splitWords } from './text';
import type { Legend, Line, OutcomeWord } from './types';
import { isGroupName } from './values';
import {
  ABBREVIATION_DEFINITION_PATTERN,
  ADVANCEMENT_MEANING_PATTERN,
  BARE_DEFINITION_PATTERN,
  BULLETED_HEADING_PATTERN,
  COMMON_LEGEND_MARK_PATTERN,
  DEFINITION_PATTERN,
  DIVISION_CONDITION_PATTERN,
  LEGEND_REMAINDER_PATTERN,
  MEANING_SUFFIX_PATTERN,
  NEUTRAL_MEANING_PATTERN,
  NON_NAME_MEANING_PATTERN,
  REMARK_LINE_PATTERN,
  REVERSED_DEFINITION_PATTERN,
  RUNNER_UP_MEANING_PATTERN,
} from './vocabulary/legends';

/** Puts the mark of each definition first. A row can hold 代表：◎ too, so only a remark without names is rewritten. */
function normalizeDefinitions(text: string): string {
  const isRemark = REMARK_LINE_PATTERN.test(text) && !splitWords(text).some(isGroupName);
  return isRemark ? text.replace(REVERSED_DEFINITION_PATTERN, '$2は$1') : text;
}

function parseMeaning(text: string): OutcomeWord[] | null {
  const words = parseOutcomeHeading(text.replace(MEANING_SUFFIX_PATTERN, ''));
  if (words !== null) return words;
  if (NEUTRAL_MEANING_PATTERN.test(text)) return [];
  if (RUNNER_UP_MEANING_PATTERN.test(text)) return [{ kind: 'runnerUp', text }];
  if (ADVANCEMENT_MEANING_PATTERN.test(text)) return [{ kind: 'representative', text }];
  return null;
}

function isBareLegend(line: Line, sheetText: string): boolean {
  const definitions = [...line.text.matchAll(BARE_DEFINITION_PATTERN)];
  if (
    definitions.length === 0 ||
    line.text.search(DEFINITION_PATTERN) >= 0 ||
    /[\p{L}\p{N}]/u.test(line.text.replace(BARE_DEFINITION_PATTERN, '').replace('凡例', ''))
  ) {
    return false;
  }
  // In ●金賞 and ■代表 the mark is a bullet.
  return definitions.every(
    ([, mark = '', meaning = '']) =>
      parseOutcomeHeading(meaning) !== null &&
      (definitions.length > 1 || (COMMON_LEGEND_MARK_PATTERN.test(mark) && !BULLETED_HEADING_PATTERN.test(meaning))) &&
      sheetText.indexOf(mark) !== sheetText.lastIndexOf(mark),
  );
}

/** A legend often goes on to define abbreviations (金＝金管、木＝木管), and leaves empty brackets behind. */
function removeLegendRemainder(text: string): string {
  return text.replace(ABBREVIATION_DEFINITION_PATTERN, '').replace(LEGEND_REMAINDER_PATTERN, '').trim();
}

/** Collects the marks that the sheet defines, wherever it does, and removes the definitions from their lines. */
export function extractLegend(lines: Line[]): { legend: Legend; lines: Line[] } {
  const sheetText = lines.map((line) => line.text).join('\n');
  const legend: Legend = new Map();
  const sharedLegend: Legend = new Map();

  function takeDefinition(definition: string, mark: string, meaning: string): string {
    // ◎はるひ野中学校 is a marked name.
    if (isGroupName(meaning) && !NON_NAME_MEANING_PATTERN.test(meaning)) return definition;
    const words = parseMeaning(meaning);
    if (words === null) return definition;
    if (mark.length > 1) {
      for (const sharedMark of mark.replace(/[・と]/g, '')) sharedLegend.set(normalizeMark(sharedMark), words);
      return '';
    }
    const earlierWords = legend.get(normalizeMark(mark)) ?? words;
    const isRedefined = !isDeepStrictEqual(toOutcome(earlierWords), toOutcome(words));
    const dependsOnDivision = DIVISION_CONDITION_PATTERN.test(meaning);
    legend.set(normalizeMark(mark), isRedefined || dependsOnDivision ? [{ kind: 'unknownMark', text: mark }] : words);
    return '';
  }

  const remainingLines = lines.map((line) => {
    const pattern = isBareLegend(line, sheetText) ? BARE_DEFINITION_PATTERN : DEFINITION_PATTERN;
    const text = normalizeDefinitions(line.text).replace(pattern, takeDefinition);
    return text === line.text ? line : { ...line, text: removeLegendRemainder(text) };
  });
  // In ◎は最優秀、◎○は代表, the shared meaning adds to a mark's own.
  for (const [mark, words] of sharedLegend) legend.set(mark, [...(legend.get(mark) ?? []), ...words]);
  return { legend, lines: remainingLines };
}
