import { buildWholePattern } from '../text';

const GROUP_TYPE = '(?:[小中]学[校生]?|高等学校|高校生?|中高|高専|大学|職場|一般|大?職一)';
const CLASS =
  '(?:[大中小]編成|フリー|合同|(?:マーチング|パレード|フェスティバル|ビギナー)(?=の部|部門)|[A-DJS](?:I{1,3}|\\d)?(?![A-Za-z])|第?[1-3一二三](?=部))';
const DIVISION_SUFFIX = '(?:の部門?|部門|部|編成|パート|組|クラス|グループ|以上)';

/** Matches a whole compacted text such as 中学校の部A部門, 職場・一般 or 高校(小編成). */
export const DIVISION_PATTERN = new RegExp(
  `^(?:${GROUP_TYPE}|同?${CLASS})(?:${GROUP_TYPE}|${CLASS}|${DIVISION_SUFFIX}|[・/()「」-]){0,10}$`,
);

/** A division outside the vocabulary, known by its ending: 地域クラブの部. */
export const OTHER_DIVISION_PATTERN = /^[^\d、。]{1,15}(?:の部|部門)$/;

export const BLOCK_WORDS =
  '(?:前半|後半|午前|午後)(?:の部)?|第?[0-9０-９一二三四五A-FＡ-Ｆ]ブロック|第?[1-9１-９一二三四五]日目|第[1-9１-９一二三四五]日';
export const BLOCK_PATTERN = buildWholePattern(BLOCK_WORDS);

export const BULLETS = '◆◇■□●○◎▽▼△▲★☆・•#';

/** Words that say what kind of document a heading belongs to. */
export const DOCUMENT_WORDS_PATTERN =
  /(?:審査)?(?:結果|成績)(?:一覧表?|発表|速報|表)?(?:について|のお知らせ)?|速報|プログラム|タイムテーブル|進行表|(?:出演|演奏)順(?:一覧|表)?|(?:出[演場]|受賞)団体(?:一覧)?|一覧表?|つづき|続き/g;

export const TITLE_PATTERN = /コンクール|コンテスト|フェスティバル|大会|予選|選考会|吹奏楽祭|音楽祭/;

/** What can follow the outcome in a heading: 金賞受賞団体, 優勝(演奏順). */
export const OUTCOME_HEADING_SUFFIX_PATTERN =
  /(?:受賞)?(?:団体|校|グループ)?(?:一覧)?は?(?:(?<=賞|代表)\s*\d+(?:団体|校|組))?(?:\((?:(?:演奏順|出演順|プログラム順|順不同|代表(?:以外|を?除く)|\d+(?:団体|校|組))[・、,]?)+\))?$/;

/** Items of a timetable, totals and links, which are not performances. */
export const BREAK_PATTERN =
  /^(?:[小大昼]?休憩|休息|昼食|お?昼休み?|[開閉]会式?|開場|開演|終演|終了|表彰式?|(?:審査|結果|成績){1,2}(?:発表|集計)|審査$|講評|諸連絡|換気|(?:客席|舞台)?(?:入れ?替え?|転換)|以上(?:団体|校)?$|以下余白|[合小総]?計(?:団体|校)?$|total$|平均$|記$|.{0,8}(?:先頭|トップ|一覧)(?:へ|[にへ]戻る)$)/i;

export const PAGE_NUMBER_PATTERN =
  /^(?:[-‐–—―ー−(]\d{1,3}[-‐–—―ー−)]|\(?\d{1,3}\/\d{1,3}(?:ページ|頁)?\)?|\d{1,3}(?:ページ|頁)|p(?:age|\.)?\d{1,3}(?:of\d+)?|sep=.?)$/i;

/** Remarks on a division's size: （50名以内）, 12団体. */
export const SIZE_REMARK_PATTERN = /[(（]?[全計]?[0-9０-９]{1,3}(?:[名人](?:以[内下]|まで)|団体|校|チーム)[)）]?/g;
