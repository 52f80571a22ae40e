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

/** Parts that a heading of one word has and a band's name does not. */
export const CERTAIN_HEADING_PATTERN =
  /^\P{L}|\p{N}|[:：]|..[都道府県]$|地区|支部|吹奏楽連盟|大会$|予選|コンクール|コンテスト/u;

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

export const DETACHED_DIVISION_SUFFIX_PATTERN = /^(?:の部|部門|編成)$/;

/** A division without a group type: A組, 小編成の部. */
export const CLASS_ONLY_PATTERN = /^(?:[A-DJS]|[大中小]編成)[^学校般]*$/;

export const LEADING_GROUP_TYPE_PATTERN = /^(?:[小中高大]学?校?|高等学校|職場|一般)(?!等)/;

/** The position before the bracket in 中学校の部（県大会）. */
export const DIVISION_EVENT_BOUNDARY_PATTERN = /(?<=の部|部門|編成)(?=[(（][^()（）]*(?:大会|予選|選考会))/;

/** The コンクール of 吹奏楽コンクール中学校の部. */
export const EVENT_BEFORE_DIVISION_PATTERN =
  /(コンクール|コンテスト|大会)・?(?=[(（]?(?:[小中]学|高等学校|高校|大学|職場|一般))/;

export const ITEM_NUMBER_OR_YEAR_PATTERN = /^(?:\(?\d[.)]?|.{2,5}年度?)$/;
export const SPACED_EDITION_PATTERN = /第 ?(\S{1,3}) 回/;
export const WORD_AFTER_WEEKDAY_PATTERN = /(?<=[(（][日月火水木金土][^()（）]{0,4}[)）]\s+)\S{3,}$/;
export const NON_VENUE_PATTERN = /[:：於]|[0-9０-９]|開催/;

export const ORGANIZER_LABEL_PATTERN = /主\s*催/;
export const NON_OUTCOME_HEADING_PATTERN = /(?:大会|コンクール|コンテスト|選考会|^出場)$/;

/** Captures both parts of 青葉県大会 金賞受賞団体. */
export const HEADING_WITH_OUTCOME_PATTERN = /^(.+)[\s(（](\S+(?:団体|校)(?:一覧)?|[金銀銅]賞)[)）]?$/;

/** A number, a remark, a sentence or an outcome. */
export const NON_HEADING_PATTERN = /^\d+$|^※|。|[金銀銅]賞|(?:大会|コンクール)(?:へ|出場(?!団体|校)|推薦|代表(?!選考))/;

/** Captures the text after 会場：. */
export const VENUE_PATTERN = /(?:^|[\s(（【])(?:会\s*場|場\s*所|於)[\s:：】・]*([^\s:：].*?)(?=[)）]?$|\s主催)/;

/** A venue without a label, unless a band is named after it: 青葉会館吹奏楽団. */
export const HALL_PATTERN =
  /(?:ホール|センター|アリーナ|プラザ|ドーム)[)）]?$|(?:会館|劇場|文化館|交流館|体育館|公会堂|会議場)(?!.*(?:楽団|バンド|。))/;

export const ORGANIZER_PATTERN = /主\s*催[\s:：】]*(.+)|(\S*連盟)(?=\s|$)/;
export const BLOCK_LABEL_PATTERN = new RegExp(`[(（]?((?:${BLOCK_WORDS})(?:[\\s・]?(?:${BLOCK_WORDS}))?)[)）]?`);
export const DECORATION_PATTERN = new RegExp(
  `[${BULLETS.replace('・', '')}【】＜＞<>〈〉《》≪≫[\\]［］〔〕=＝―─*:：|｜]|^・|-{2,}`,
  'g',
);
