import { buildWholePattern } from '../text';
import type { OutcomeWord } from '../types';
import { PLACE_NAMES } from './places';

/** Symbols whose meaning only a legend or a column header can give. */
export const MARKS = '◎○◯〇●☆★◇◆□■△▲※*＊♪✓✔';

/** Marks that typists use for one another. */
export const MARK_VARIANTS: Record<string, string> = { '◯': '○', 〇: '○', '＊': '*' };

export const STAGE = `(?:(?:${PLACE_NAMES}|本選|全国|全日本|[東西]日本|南九州|中部日本|全道|支部|[一-龠]{0,4}地区|上位|[都道府県本])(?:支部|学校|地区)?)`;
const EVENT = '(?:(?:吹奏楽|アンサンブル|マーチング)?(?:大会|コンクール|コンテスト))';
const ADVANCEMENT = '(?:代表|推薦|出場権?|進出|選出)';

/** The first pattern that matches at the current position wins, so 代表辞退 precedes 代表. */
export const OUTCOME_WORDS: [kind: OutcomeWord['kind'], pattern: string][] = [
  ['prize', '代表辞退|(?:代表)?選考会[へに]?(?:出場|進出|進む)?|シード権|グランプリ|第?\\d{1,2}位'],
  [
    'grade',
    '(?:出場|出演)?辞退|棄権|欠場|欠席|不参加|不出場|(?:タイムオーバー|時間超過|規定違反)?(?:により|のため)?失格',
  ],
  [
    'grade',
    'タイムオーバー|時間超過|(?:審査|表彰)(?:対象)?外|シード(?:演奏|校|団体)?|(?:参考|招待|特別|賛助)(?:演奏|出演)|オープン参加',
  ],
  ['gold', `(?:ゴールド)?金(?:賞|$|(?=${STAGE}?${EVENT}?${ADVANCEMENT}|次点|[代推]$))|ゴールド|gold`],
  ['silver', `(?:シルバー)?銀(?:賞|$|(?=${STAGE}?${EVENT}?${ADVANCEMENT}|次点|[代推]$))|シルバー|silver`],
  ['bronze', '(?:ブロンズ)?銅(?:賞|$)|ブロンズ|bronze'],
  ['prize', '最優秀賞?'],
  ['grade', '(?:優秀|優良|奨励|努力|敢闘)賞?|準?優勝|入賞|参加賞'],
  ['runnerUp', '(?:代表)?(?:次点|補欠)\\d?'],
  [
    'representative',
    `${STAGE}?${EVENT}?(?:への?|に)?${ADVANCEMENT}(?:\\d$)?|${STAGE}${EVENT}へ?|${STAGE}へ|(?:[代推]|全[国道]|東日本)$`,
  ],
];

/** Any other word of this shape is a special prize: 朝日新聞社賞, 教育長杯. */
export const PRIZE_PATTERN = /^[^\d]{1,20}[賞杯]$/;

/** Outside the outcome cells, one of these is part of an outcome that was not read. */
export const STRAY_OUTCOME_PATTERN =
  /[金銀銅]賞|代表(?!者)|推薦|出場|進出|次点|辞退|棄権|失格|[◎○◯●]|^(?:[金銀銅]|優[秀良]賞?|あり|有|yes|true)$/i;

/** What a sheet prints in a cell that has no value. */
export const BLANK_CELL_PATTERN = /^(?:[-‐–—―ー−×/.・•→⇒]*|なし|無|該当(?:団体|校)?なし|n\/a|null|none|no|false|0)$/i;

/** What stands for "yes" in a column such as 代表, besides a mark. */
export const AFFIRMATIVE_PATTERN = buildWholePattern('あり|有|はい|yes|true|1', STAGE);

export const NEGATIVE_PATTERN = /^(?:不出場|不選出|落選|いいえ)$/;

/** Remarks that change no outcome. */
export const NEUTRAL_REMARK_PATTERN = /^(?:初(?:出場|参加)|.{0,8}\d[回度]目|合同(?:バンド|出演)?)$/;

export const DITTO_PATTERN = /^(?:〃|″|同上|々)$/;

/** A line whose first word is an award: 金賞 青葉中学校. */
export const LEADING_MEDAL_PATTERN = /^[金銀銅]\S*\s/;

/** Marks that do not mean "yes" in a column such as 代表. */
export const DOUBTFUL_MARK_PATTERN = /[△▲※*]/;

export const MEDAL_PREFIX_PATTERN = /^[金銀銅]賞?(?:代表?)?/;
export const AWARD_OR_WITHDRAWAL_PATTERN = /[金銀銅]賞|辞退|棄権/;

/** The 賞 of 金 賞, with its space. */
export const SPACED_AWARD_SUFFIX_PATTERN = /(?<=[金銀銅])[ \u3000]+賞/g;

export const EVENT_BEFORE_MEDAL_PATTERN = /(?:大会|コンクール|コンテスト)\P{L}*[金銀銅]/u;

/** The brackets in 金賞(3年連続). */
export const OUTCOME_REMARK_PATTERN = /(?<=[金銀銅]賞|代表)\(.*\)$/;

export const AWARD_BEFORE_TEXT_PATTERN = /^[金銀銅]賞(?=.)/;
export const OUTCOME_AFTER_TEXT_PATTERN = /(?<=.)(?:[金銀銅]賞?(?:代表|次点)?|優[秀良]賞?)$/;

/** The 金賞 代表 of 金賞 代表 3 青葉中学校. */
export const OUTCOME_BEFORE_ROW_PATTERN = /^[金銀銅]\s?(?:[賞・(（]\S*)?\s+(?:(?:[◎○]|\S{0,3}代表)\s+)?(?=\S+\s+\S)/;
