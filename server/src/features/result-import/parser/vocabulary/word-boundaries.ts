import { MARKS } from './outcomes';

const LETTER = '[\\p{sc=Han}\\p{sc=Hira}\\p{sc=Kana}ー]';
const AWARD_AFTER_NAME = '(?<=\\S[校団中高]\\s)[金銀銅]';

/** Justified text: 青 葉 中 学 校. */
export const SPACED_LETTERS_PATTERN = new RegExp(
  `(?<=^|\\s)(?!${AWARD_AFTER_NAME})${LETTER}(?:\\s${LETTER}(?=\\s|$))+`,
  'gu',
);

/** The number in ①青葉, 1.青葉 or 1青葉中学校, but not in 3年 or 5団体. */
export const ATTACHED_ORDER_PATTERN =
  /^([①-⑳㉑-㉟]|[0-9０-９]{1,3}(?:[.．)）]|番)|[(（][0-9０-９]{1,3}[)）]|[0-9０-９]{1,3}(?=\S{0,8}[都道府県市区町村]立|(?![年月日回位人名組校]|団体)[^\s0-9０-９]{1,20}(?:[中大]学|高等学校|高校|楽[団部])|日[本大立]))(?=[^\s0-9０-９])/;

/** The ◎ of ◎1 and the 1 of 1◎. */
export const MARK_BEFORE_ORDER_PATTERN = new RegExp(
  `^[${MARKS}](?=[0-9０-９]{1,3}[\\s.．])|^[0-9０-９]{1,3}(?=[${MARKS}]\\s)`,
);

/** What stands before the award in 青葉中学校金賞 or 青葉中……金賞. */
export const ATTACHED_AWARD_PATTERN =
  /(?<=学校|高校|楽団|[)）])(?=[金銀銅]賞?(?:\s|$|[・(（]|代表))|(?:[…‥]{1,20}|[・.]{3,40}|[:：→⇒])(?=\s?(?:[金銀銅]|優[秀良]))/g;

const ENSEMBLE_WORDS = '[木金]管|管[楽打弦]|打楽器|混[合成]|\\p{sc=Kana}{2}';

/** The position after the name in 青葉中金管八重奏. */
export const ATTACHED_ENSEMBLE_PATTERN = new RegExp(
  `(?<=\\S[\\p{sc=Han})）])(?<![管打弦器音合成])[=＝・]?(?=(?:${ENSEMBLE_WORDS})[\\p{L}\\p{N}・]{1,15}重奏)`,
  'gu',
);

/** The end of 金管 8 重奏. */
export const SPACED_ENSEMBLE_PATTERN = /(?<=[\p{sc=Kana}a-zー管器打弦合成])\s([2-9２-９二三四五六七八九])\s?重奏/gu;

const IN_BRACKETS = '(?<=[(（][^()（）]{0,40})[^()（）]{0,40}[)）]';
const MOVEMENT_NUMBER = '(?:[IVXⅠ-Ⅻ]{1,4}|\\d)[.,、]?';
const BEFORE_MOVEMENT_NUMBER = `(?<=より(?: ${MOVEMENT_NUMBER}){0,8}) ${MOVEMENT_NUMBER}(?:\\s|$)`;

/** Spaces, except inside round brackets and between the movements in 交響曲より I. III. */
export const GAP_PATTERN = new RegExp(`(?=\\s)(?!${IN_BRACKETS}|${BEFORE_MOVEMENT_NUMBER})\\s+`, 'g');
