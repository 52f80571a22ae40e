import { isDeepStrictEqual } from 'node:util';
import { normalizeMark, parseOutcomeHeading, toOutcome } from './outcome';
import { splitWords } from './text';
import type { Legend, Line, OutcomeWord } from './types';
import { isGroupName } from './values';
import { MARKS } from './vocabulary/outcomes';

/** At the start of a line, ※ is a bullet. */
const NON_BULLET_MARK = `[${MARKS.replace('※', '')}]`;
const MEANING = `[^${MARKS}\\s、。,，;；()（）]{1,40}`;

/** ◎は県代表, ○印…朝日賞, 「☆」＝次点, ◎と○は県代表. */
const DEFINITION_PATTERN = new RegExp(
  `「?(?<!${NON_BULLET_MARK})((?:[◎○◯〇●☆★][・と]?){0,2}[${MARKS}])」?(?:(?:印|マーク)?(?:の団体|の学校)?\\s{0,3}(?:は、?|が|[=＝:：…‥→]{1,3}|[・.]{2,6})|印)\\s{0,3}(${MEANING})`,
  'g',
);

/** ◎県代表, ☆ 朝日賞. Only on a line that holds nothing else, since a row can hold the same. */
const BARE_DEFINITION_PATTERN = new RegExp(`(${NON_BULLET_MARK})\\s{0,3}(${MEANING})`, 'g');

/** （県代表：◎）, ※次点＝○. */
const REVERSED_DEFINITION_PATTERN = new RegExp(
  `(?<=[※(（\\s、])(\\p{L}{2,12})[=＝:：…](${NON_BULLET_MARK})(?=[\\s、)）]|$)`,
  'gu',
);

/** Puts the mark of each definition first. A row can hold 代表：◎ too, so only a remark without names is rewritten. */
function normalizeDefinitions(text: string): string {
  const isRemark = /^\s*※|凡例|(?:^|\s)[(（]/.test(text) && !splitWords(text).some(isGroupName);
  return isRemark ? text.replace(REVERSED_DEFINITION_PATTERN, '$2は$1') : text;
}

function parseMeaning(text: string): OutcomeWord[] | null {
  const words = parseOutcomeHeading(text.replace(/(?:[をの]受賞|を[示表]|です).*$/, ''));
  if (words !== null) return words;
  if (/初出場|連続|昨年|前年|辞退|ない|ません/.test(text)) return [];
  if (/次点|補欠/.test(text)) return [{ kind: 'runnerUp', text }];
  if (/代表|推薦|進出|(?:大会|コンクール|コンテスト)(?:へ|に?出場|$)/.test(text))
    return [{ kind: 'representative', text }];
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
      (definitions.length > 1 || (/[◎○◯〇☆★]/.test(mark) && !/^[金銀銅]|団体$/.test(meaning))) &&
      sheetText.indexOf(mark) !== sheetText.lastIndexOf(mark),
  );
}

/** A legend often goes on to define abbreviations (金＝金管、木＝木管), and leaves empty brackets behind. */
function removeLegendRemains(text: string): string {
  return text
    .replace(/(?<=^|[\s、。(（])\p{L}{1,2}[=＝]\p{L}{1,10}/gu, '')
    .replace(/[（(][\s、。,※]*[)）]|凡例/g, '')
    .trim();
}

/** Collects the marks that the sheet defines, wherever it does, and removes the definitions from their lines. */
export function extractLegend(lines: Line[]): { legend: Legend; lines: Line[] } {
  const sheetText = lines.map((line) => line.text).join('\n');
  const legend: Legend = new Map();
  const sharedLegend: Legend = new Map();

  function takeDefinition(definition: string, mark: string, meaning: string): string {
    // ◎はるひ野中学校 is a marked name.
    if (isGroupName(meaning) && !/代表|推薦|出場|合同/.test(meaning)) return definition;
    const words = parseMeaning(meaning);
    if (words === null) return definition;
    if (mark.length > 1) {
      for (const sharedMark of mark.replace(/[・と]/g, '')) sharedLegend.set(normalizeMark(sharedMark), words);
      return '';
    }
    const earlierWords = legend.get(normalizeMark(mark)) ?? words;
    const isRedefined = !isDeepStrictEqual(toOutcome(earlierWords), toOutcome(words));
    const dependsOnDivision = /(?:[A-CＡ-Ｃ]|部門|の部|編成|学校?|高校|一般)で?は/.test(meaning);
    legend.set(normalizeMark(mark), isRedefined || dependsOnDivision ? [{ kind: 'unknownMark', text: mark }] : words);
    return '';
  }

  const remainingLines = lines.map((line) => {
    const pattern = isBareLegend(line, sheetText) ? BARE_DEFINITION_PATTERN : DEFINITION_PATTERN;
    const text = normalizeDefinitions(line.text).replace(pattern, takeDefinition);
    return text === line.text ? line : { ...line, text: removeLegendRemains(text) };
  });
  // In ◎は最優秀、◎○は代表, the shared meaning adds to a mark's own.
  for (const [mark, words] of sharedLegend) legend.set(mark, [...(legend.get(mark) ?? []), ...words]);
  return { legend, lines: remainingLines };
}
