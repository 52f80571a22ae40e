import { MARKS } from './outcomes';

/** Endings that only the name of a school or band has. */
export const GROUP_NAME_PATTERN =
  /.(?:学校|[中大]学|高校|高専|[中高]等部|[中小]学部|学[園院]|楽団|吹奏楽部|音楽[部隊]|クラブ|バンド|合同|研究会|同好会)(?:\(.{1,20}\))?$|^.{0,8}[都道府県市区町村]立.|.(?:ウ[イィ]ンズ|ウ[イィ]ンド・?オーケストラ|アンサンブル|ブラス|winds|ensemble|orchestra|band|brass)$/i;

/** A school's full name anywhere in a text. The type alone (中学校の部, 全日本小学校…) is none. */
export const SCHOOL_NAME_PATTERN =
  /[\p{sc=Han}\p{sc=Kana}]{2}(?<![小中本国各])(?:[小中]学校|高等学校|高校)(?![生部A-D]|の部|[大中小]編成|以上|吹奏楽連盟)/u;

/** Endings of abbreviated school names. Surnames such as 田中 are too short to match. */
export const ABBREVIATED_NAME_PATTERN = /^.{2,}[^の][中高大小]$|^\p{Script=Han}{2}[中高大小]$/u;

/** The first words of a name that a space or a line break interrupts: 埼玉県立, 東海大学付属. */
export const NAME_PREFIX_PATTERN = /[都道府県市区町村国私]立|^学校法人|(?:[附付]属|大学|学[園院]|・)$/;

/** The last words of such a name: 高等学校, 附属中学校, 吹奏楽部. */
export const NAME_SUFFIX_PATTERN =
  /^(?:[附付]属.*|・.+|(?:[小中]|高?等)?学?校|高校|[中高]等部|吹奏楽[部団]|音楽部|合同(?:バンド)?|(?:ウ[イィ]ンド)?(?:オーケストラ|アンサンブル)|ウ[イィ]ン[ドズ]|ブラス|バンド|\(.*\))$/;

/** A name that is complete, so that a following name is another one. */
export const COMPLETE_NAME_PATTERN = new RegExp(`(?:学校|高校|楽団|[中高]|[)）${MARKS}])$`);

const INSTRUMENTS = [
  '[金木打管弦混](?:楽器?|[合成])?',
  'フ(?:ルート)?|ク(?:ラ|ラリネット)?|サ(?:ックス|[クキ]ソ(?:フォー?|ホ)ン)?|ホ(?:ルン)?|ユ(?:ーフォ|ーフォニ[アウ]ム)?',
  'ト(?:[ラロ]|ランペット|ロンボーン)?|[チテ]ューバ|オーボエ|ファゴット|ダブルリード|バリ・?チュー',
  'fl|cl|sax|sx|tr?p|hr|tr?b|euph|tuba?|perc?|br(?:ass)?|ww|mix',
].join('|');
const PLAYER_COUNT = '(?:[2-9二三四五六七八九十]|1\\d)';

/** 金管八重奏, 金八, Cl.4. */
export const INSTRUMENTATION_PATTERN = new RegExp(
  `^(?:.{0,20}${PLAYER_COUNT}重奏|(?:(?:${INSTRUMENTS})[・.]?){1,3}${PLAYER_COUNT})[${MARKS}]?$`,
  'i',
);

/** Labels that some sheets print inside a row: 指揮：見本太郎. */
export const INLINE_LABELS = [
  ['requiredPiece', /^[[【（(]?(?:課題曲[\]】）):：]?|課[\]】）):：])/],
  ['freePiece', /^[[【（(]?(?:自由曲[\]】）):：]?|(?:自|曲[名目])[\]】）):：])/],
  ['composer', /^[[【（(]?作曲者?[\]】）):：/／]/],
  ['arranger', /^[[【（(]?編曲者?[\]】）):：/／]/],
  ['conductor', /^[[【（(]?指揮者?(?:[\]】）):：/／]|$)/],
  ['ignored', /^[[【（(]?(?:演奏者|出演者|メンバー|人数)[\]】）):：]/],
] as const;

export const SURNAME_PATTERN =
  /^(?:[\p{Script=Han}]{1,2}|佐々木|長谷[川部]|五十嵐|八木[澤沢]|[大小]久保|久保田|小[笠野]原|小野寺|宇[佐都][美宮])$/u;
export const GIVEN_NAME_PATTERN = /^(?:\p{Script=Han}{1,3}|(?!より)\p{Script=Hiragana}{2,3})$/u;
export const INITIALS_PATTERN = /^(?:[A-ZＡ-Ｚ][.．・]){1,3}$/;

export const JAPANESE_NAME_PATTERN = /^\p{sc=Han}{1,3} ?(?:\p{sc=Han}{1,3}|\p{sc=Hira}{2,3})$/u;

/** Endings that a piece's title can have and a person's name cannot. */
export const PIECE_END_PATTERN = /(?:[」』》〉”)）~〜～―!！0-9０-９Ⅰ-Ⅻ]|より|から|楽章|番|曲|[のと]\S{1,8})$/;

/** Page furniture and captions, which no group is called: Source : 朝日新聞, 青葉中学校の演奏. */
export const NON_NAME_PATTERN = /^[〈《[]|[【:：]|(?:学校|高校|楽団)[のはがを]|\d(?:校|団体)|ニュース|ページ|へ$/;

/** A person's name in one word: 保科洋, C.T.スミス, リムスキー＝コルサコフ. */
export const PERSON_NAME_PATTERN =
  /^(?:\p{Script=Han}{3,6}|(?:[A-ZＡ-Ｚ][.．・]-?){0,3}[\p{Script=Katakana}ー＝=・]{2,16})$/u;

export const SCHOOL_SUFFIX_PATTERN = /(?:学校|高校)$/;
export const SCHOOL_WORD_PATTERN = /学校|高校/;
export const FULL_NAME_SUFFIX_PATTERN = /(?:学校|高校|楽団)$/;
export const ANY_NAME_SUFFIX_PATTERN = /(?:学校|高校|楽団|[中高])$/;
export const BAND_SUFFIX_PATTERN = /(?:楽団|バンド)$/;
export const AFFILIATE_PREFIX_PATTERN = /^[附付]属/;

/** Endings after which a name must go on: 県立, 付属. */
export const INCOMPLETE_NAME_PATTERN = /(?:立|[附付]属|法人|・)$/;

/** A name with its own founder, or a university, continues no other name. */
export const INDEPENDENT_NAME_PATTERN = /立.|大学$/;

/** The 熊本県立 and the 高等学校 of 熊本県立玉名高等学校. */
export const FOUNDER_OR_SCHOOL_TYPE_PATTERN =
  /^.*[都道府県市区町村]立(?=..)|(?<=..)(?:[小中大]学?校?|高(?:等学)?校?)$/g;

/** What a list can omit before a name: nothing, 上尾市立 or 北海道. */
export const OMITTED_FOUNDER_PATTERN = /(?:^|[立都道府県市])$/;

export const FOREIGN_NAME_PATTERN = /[\p{sc=Kana}ーA-Za-z]{2}/u;

/** A conductor, a reading, or how often the band has taken part. */
export const IGNORED_REMARK_PATTERN = /^指揮|^[\p{Script=Hiragana}ー\s]+$|^初(?:出場)?$|[回度]目$/u;
