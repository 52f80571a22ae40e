import { MARKS } from './outcomes';

export const REMARK_LINE_PATTERN = /^\s*※|凡例|(?:^|\s)[(（]/;

/** What follows the meaning in 朝日賞を受賞 or 代表です. */
export const MEANING_SUFFIX_PATTERN = /(?:[をの]受賞|を[示表]|です).*$/;

/** Meanings that give no outcome. They are tested first, since 昨年の代表 also holds 代表. */
export const NEUTRAL_MEANING_PATTERN = /初出場|連続|昨年|前年|辞退|ない|ません/;

export const RUNNER_UP_MEANING_PATTERN = /次点|補欠/;
export const ADVANCEMENT_MEANING_PATTERN = /代表|推薦|進出|(?:大会|コンクール|コンテスト)(?:へ|に?出場|$)/;
export const COMMON_LEGEND_MARK_PATTERN = /[◎○◯〇☆★]/;

/** After a mark, these are headings and not meanings: ○金賞, ◎代表団体. */
export const BULLETED_HEADING_PATTERN = /^[金銀銅]|団体$/;

export const ABBREVIATION_DEFINITION_PATTERN = /(?<=^|[\s、。(（])\p{L}{1,2}[=＝]\p{L}{1,10}/gu;
export const LEGEND_REMAINDER_PATTERN = /[（(][\s、。,※]*[)）]|凡例/g;

/** Words of a meaning that ends like a name: 県代表の学校. */
export const NON_NAME_MEANING_PATTERN = /代表|推薦|出場|合同/;

/** A meaning that holds in one division only: 高校Aは県代表. */
export const DIVISION_CONDITION_PATTERN = /(?:[A-CＡ-Ｃ]|部門|の部|編成|学校?|高校|一般)で?は/;

/** At the start of a line, ※ is a bullet. */
const NON_BULLET_MARK = `[${MARKS.replace('※', '')}]`;
const MEANING = `[^${MARKS}\\s、。,，;；()（）]{1,40}`;

/** ◎は県代表, ○印…朝日賞, 「☆」＝次点, ◎と○は県代表. */
export const DEFINITION_PATTERN = new RegExp(
  `「?(?<!${NON_BULLET_MARK})((?:[◎○◯〇●☆★][・と]?){0,2}[${MARKS}])」?(?:(?:印|マーク)?(?:の団体|の学校)?\\s{0,3}(?:は、?|が|[=＝:：…‥→]{1,3}|[・.]{2,6})|印)\\s{0,3}(${MEANING})`,
  'g',
);

/** ◎県代表, ☆ 朝日賞. Only on a line that holds nothing else, since a row can hold the same. */
export const BARE_DEFINITION_PATTERN = new RegExp(`(${NON_BULLET_MARK})\\s{0,3}(${MEANING})`, 'g');

/** （県代表：◎）, ※次点＝○. */
export const REVERSED_DEFINITION_PATTERN = new RegExp(
  `(?<=[※(（\\s、])(\\p{L}{2,12})[=＝:：…](${NON_BULLET_MARK})(?=[\\s、)）]|$)`,
  'gu',
);
