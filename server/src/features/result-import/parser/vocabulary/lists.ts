import { PREFECTURES } from '@wind-band/contract/prefectures';
import { BULLETS } from './headings';

export const DECORATED_HEADING_PATTERN = /^[【◆◇■●＜<]./;
export const NUMBERED_LINE_PATTERN = /^[0-9０-９]{1,3}[\s.．]/;

/** No item starts with one of these, so the line before it was wrapped. */
export const CONTINUATION_START_PATTERN = /^[、(（＝]/;

export const BRACKETED_AWARD_START_PATTERN = /^.[金銀銅]賞/;
export const ITEM_END_PATTERN = /(?:[)）賞]\P{L}?|学校|高校|楽団)$/u;
export const SPACE_OR_BULLET_PATTERN = /\s|^[※【〈《◆◇■▽▼]/;
export const SLASH_AFTER_PREFECTURE_PATTERN = new RegExp(`(?<=${PREFECTURES.join('|')})／`, 'g');

/** The position before the mark in 青葉◎若松. */
export const MARKED_ITEM_BOUNDARY_PATTERN = /(?<=[\p{L})）])(?=[◎○]\p{L})/gu;

/** 青葉（長野）若松（岐阜）. */
export const UNSEPARATED_LIST_PATTERN = /^[^\s、]+[)）]$/;

export const BRACKETED_ITEM_BOUNDARY_PATTERN = /(?<=[)）])(?=[◎○☆★]?\p{L})/gu;
export const REMARK_OR_PREFECTURE_PATTERN = /^[(（]|[都道府県]$/;

/** 青葉中、若松中, with no heading above it. */
export const NAME_LIST_PATTERN = /^\S+(?:[中高校団]|重奏)、\S+$/;

export const LIST_PUNCTUATION_PATTERN = /[【〈《▽◆:：=＝、]/;
export const LEADING_ROUND_AWARD_PATTERN = /^[(（][金銀銅]賞[)）]./;
export const ROUND_AWARD_PATTERN = /[(（]([金銀銅]賞)[)）]/g;

/** The （福井） of （福井）金賞＝青葉. */
export const ROUND_LABEL_PATTERN = /(?<=^|[▽▼◆◇■】。])\s?[(（]([^()（）]{2,8})[)）](?=\s?\P{L}?[金銀銅]賞)/gu;

const OPENING_BRACKETS = '【〈《≪＜<[［〔';
const BRACKETED_LABEL = `[${OPENING_BRACKETS}]([^${OPENING_BRACKETS}]{1,40}?)[】〉》≫＞>\\]］〕]`;
const PLAIN_LABEL = '(代\\s+表|[^\\s:：=＝…]{1,40})(?=[\\s:：=＝…])';

/** Captures the bullet and the label of ◆【金賞】青葉 or of ◆金賞：青葉. */
export const LABEL_PATTERN = new RegExp(`^([${BULLETS}※])?\\s?(?:${BRACKETED_LABEL}|${PLAIN_LABEL})[\\s:：=＝…]*`);

const AWARD = '(?:[金銀銅]|優[秀良]|奨励)';
export const AWARD_LIST_PATTERN = new RegExp(`^\\P{L}?${AWARD}賞?[】〉》=＝:：]\\s?\\S`, 'u');
const PLAIN_AWARD_LABEL = `${AWARD}(?:賞?[=＝:：…]|賞\\s)`;
export const FIRST_PLAIN_AWARD_PATTERN = new RegExp(`^\\s*\\P{L}?${PLAIN_AWARD_LABEL}`, 'u');
export const NEXT_PLAIN_AWARD_PATTERN = new RegExp(`(?<=\\S)[、\\s●]+(?=${PLAIN_AWARD_LABEL})`);

/** The position before a bullet or a bracketed label, or after a period. */
export const SEGMENT_BOUNDARY_PATTERN = new RegExp(`(?<![▽▼◆◇■])(?=[▽▼◆◇■${OPENING_BRACKETS}][^▽▼◆◇■])|(?<=。)(?!。)`);

/** A word of the length of a name, with or without a period. */
export const SINGLE_WORD_PATTERN = /^\p{L}{4,12}。?$/u;
