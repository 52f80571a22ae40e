import { buildWholePattern } from '../text';

const GROUP_TYPE = '(?:[小中]学[校生]?|高等学校|高校生?|中高|高専|大学|職場|一般|大?職一)';
const CLASS =
  '(?:[大中小]編成|フリー|合同|(?:マーチング|パレード|フェスティバル|ビギナー)(?=の部|部門)|[A-DJS](?:I{1,3}|\\d)?(?![A-Za-z])|第?[1-3一二三](?=部))';
const DIVISION_SUFFIX = '(?:の部門?|部門|部|編成|パート|組|クラス|グループ|以上)';

/** Matches a whole compacted text such as 中学校の部A部門, 職場・一般 or 高校(小編成). */
export const DIVISION_PATTERN = new RegExp(
  `^(?:${GROUP_TYPE}|${CLASS})(?:${GROUP_TYPE}|${CLASS}|${DIVISION_SUFFIX}|[・/()「」-]){0,10}$`,
);

/** A division outside the vocabulary, known by its ending: 地域クラブの部. */
export const OTHER_DIVISION_PATTERN = /^[^\d、。]{1,15}(?:の部|部門)$/;

export const BLOCK_WORDS =
  '(?:前半|後半|午前|午後)(?:の部)?|第?[0-9０-９一二三四五A-FＡ-Ｆ]ブロック|第?[1-9１-９一二三四五]日目|第[1-9１-９一二三四五]日';
export const BLOCK_PATTERN = buildWholePattern(BLOCK_WORDS);

export const BULLETS = '◆◇■□●○◎▽▼△▲★☆・•#';

/** Words that say what kind of document a heading belongs to. */
export const DOCUMENT_WORDS_PATTERN =
  /(?:審査)?(?:結果|成績)(?:一覧表?|発表|速報|表)?(?:について|のお知らせ)?|速報|プログラム|タイムテーブル|進行表|(?:出演|演奏)順(?:一覧|表)?|出[演場]団体(?:一覧)?|一覧表?|つづき|続き/g;

export const TITLE_PATTERN = /コンクール|コンテスト|フェスティバル|大会|予選|選考会|吹奏楽祭|音楽祭/;

/** What can follow the outcome in a heading: 金賞受賞団体, 優勝(演奏順). */
export const OUTCOME_HEADING_SUFFIX_PATTERN =
  /(?:受賞)?(?:団体|校|グループ)?(?:一覧)?は?(?:\((?:(?:演奏順|出演順|プログラム順|順不同|\d+(?:団体|校|組))[・、,]?)+\))?$/;

/** Items of a timetable that are not performances. */
export const BREAK_PATTERN =
  /^(?:[小大昼]?休憩|休息|昼食|お?昼休み?|[開閉]会式?|開場|開演|終演|終了|表彰式?|(?:審査|結果|成績){1,2}(?:発表|集計)|審査$|講評|諸連絡|換気|(?:客席|舞台)?(?:入れ?替え?|転換)|以上(?:団体|校)?$|以下余白|[合小総]?計(?:団体|校)?$|total$)/i;

export const PAGE_NUMBER_PATTERN =
  /^(?:[-‐–—―ー−(]\d{1,3}[-‐–—―ー−)]|\d{1,3}\/\d{1,3}(?:ページ|頁)?|\d{1,3}(?:ページ|頁)|p(?:age|\.)?\d{1,3}(?:of\d+)?|sep=.?)$/i;

/** Remarks and credits. */
export const NOTE_PATTERN =
  /^(?:[※*#]|\(?注|\(.*[は。].*\)$|\(?(?:以上|上記|太字|赤字|網掛|下線)|審査員|審査委員|共催|後援|協賛|主管|お?問い?合わ?せ|copyright|©|https?:)|[ぁ-ん]。|[次下]記?の(?:通|とお)り|(?:。|敬称略|順不同|演奏順|出演順|ま(?:す|した))\)?$/i;

/** A remark about a particular band's outcome, which the editor must read: ※5番は辞退. */
export const RESULT_NOTE_PATTERN =
  /(?:学校|高校|楽団|[中高]|\d番)[はがをにもと、(].{0,120}(?:賞|代表|全国|推薦|辞退|棄権|失格|欠場)|(?:賞|代表|推薦)(?:団体|校)?(?:は|には|:)(?![次下以])|^\P{L}*[金銀銅]賞\(|(?:以上|上記|太字|赤字|網掛|下線).{0,40}(?:賞|代表|推薦|大会)/u;

/** A remark that some bands advance: 太字は県代表, 金賞の団体は県大会に出場します. */
export const ADVANCEMENT_NOTE_PATTERN =
  /代表(?!者)|推薦|進出|全国|(?:大会|コンクール|コンテスト|本選).{0,30}(?:へ|出場|進[むみ])/;

/** A sentence that gives the outcome of all the names after it: 各部門の金賞は次の通り, 以下の団体を県大会に推薦します. */
export const OUTCOME_SENTENCE_PATTERN =
  /([金銀銅]賞|代表)(?:受賞)?(?:団体|校)?は、?(?:次|以下|下記)の|(?:次|以下|下記)の\d{0,2}(?:団体|校)[がはを].{0,40}(?:代表|推薦|進出|大会[にへ]出場)/;

/** Remarks on a division's size: （50名以内）, 12団体. */
export const SIZE_REMARK_PATTERN = /[(（]?[全計]?[0-9０-９]{1,3}(?:[名人](?:以[内下]|まで)|団体|校|チーム)[)）]?/g;
