import type { ColumnRole } from '../types';

const PERSON = '(?:者|家)?(?:氏?名)?';

/** A column that spells another one out: 団体名（ふりがな）, 自由曲（原語）. */
export const READING_TITLE_PATTERN =
  /(?:ふりがな|フリガナ|よみ(?:がな)?|読み|カナ|英語|英文|欧文|原語|原題)(?:表記)?\)?$/;

/** Header words, compared without spaces, punctuation and bracketed remarks. An outcome word heads a `flag` column. */
export const COLUMN_WORDS: [role: ColumnRole, pattern: string][] = [
  [
    'score',
    '順位|(?:合計|総合?|平均)?(?:得点|点数)|合計点?|総点|評価|(?:出演|演奏|登録)?(?:人数|者数)|人員|score|rank',
  ],
  ['order', '(?:出演|演奏|出場|演技|発表)(?:順番?|番号|no)|プログラム(?:順|番号|no)?|プロ(?:順|番|no)|順[番序]?|order'],
  ['serial', '(?:通し|整理|受付)?番号|連番|番|no|#'],
  [
    'groupName',
    '(?:出演|出場|参加|演奏|受賞)?(?:学校|団体|チーム|バンド)(?:名称?)?(?:団体名?|学校名?)?|(?:出演|出場|参加)校名?|校名|名称|所属(?:団体|校)名?|(?:school|group|band)(?:name)?|name',
  ],
  ['bothPieces', '課題曲?自由曲'],
  ['requiredPiece', '課題?曲?(?:番号|no|名)?|requiredpiece'],
  [
    'freePiece',
    `(?:自由曲?(?:曲?[名目])?|(?:演奏)?曲[名目]名?|演奏曲|演目|タイトル|テーマ)(?:作編?曲${PERSON})?(?:編曲${PERSON})?|(?:free)?piece|title`,
  ],
  ['composer', `(?:自由曲)?作(?:曲${PERSON})?編曲${PERSON}|(?:自由曲)?作曲${PERSON}|composer`],
  ['arranger', `編曲${PERSON}|arranger`],
  ['conductor', `(?:指揮|指導|顧問|責任)${PERSON}|代表者名?|ドラムメジャー|dm|conductor`],
  ['instrumentation', '(?:楽器|演奏)?(?:編成|形態)|楽器|重奏'],
  ['prefecture', '(?:代表|所属)?(?:都道府県|都県|府県|県)名?|prefecture'],
  ['date', '(?:開催|出演|演奏)日|年?月日|日付|期日|日程|date'],
  [
    'ignored',
    '(?:演奏|出演|開始|終了|予定|集合|受付){0,3}(?:時刻|時間)|(?:演奏)?(?:開始|終了)|time|(?:代表|所属|選出)?(?:支部|地区|地域)名?|所在地',
  ],
  ['municipality', '市区?町村?名?'],
  ['pastOutcome', '(?:[前昨去]年|前回|過去).*|(?:受賞|出場)歴'],
  ['outcome', '(?:審査)?(?:結果|成績)|[受各]?賞(?:名|の?種類|種別?|区分)?|表彰|判定|award|result'],
  ['note', '備考欄?|摘要|特記(?:事項)?|その他|(?:特別|副)賞等?|notes?|remarks?'],
  ['division', '(?:出場|参加|出演)?(?:部門|区分)名?|部|種別|校種|クラス|division'],
  ['block', 'ブロック|前後半|前半後半|block'],
];

/** What a title is compared without: punctuation and bracketed remarks. */
export const TITLE_PUNCTUATION_PATTERN = /(?<=.)\([^()]*\)|[・/.:()【】[\]_*-]/g;

/** 金賞 or 金・代表, but not 金・銀・銅. */
export const SINGLE_MEDAL_TITLE_PATTERN = /^[金銀銅]賞?(?:$|[・(（][^銀])/;

/** What follows the outcome in 代表(○印), 推薦の有無 or 代表等. */
export const FLAG_TITLE_SUFFIX_PATTERN = /(?<=.)\(.*\)|の?有無$|[等欄]$/g;
