const NUMBER = '\\s?[0-9０-９元]{1,4}\\s?';
const WEEKDAY = '(?:\\s?[(（][日月火水木金土祝][^()（）]{0,4}[)）])?';
const DATE_LABEL = '(?:期\\s*日|日\\s*[時程付]|開催日時?)[\\s:：]*';
const YEAR = `(?:令和|平成|昭和|[RH])?${NUMBER}年(?:[(（][^()（）]{1,8}[)）])?`;
const KANJI_DATE = `(?:${YEAR})?${NUMBER}月${NUMBER}日`;
const NUMERIC_DATE = `[RH]?${NUMBER}[./／-]${NUMBER}[./／-][0-9０-９]{1,2}|${NUMBER}[/／]${NUMBER}(?=[(（])`;
const FURTHER_DAY = `\\s?[・、,~〜～](?:${NUMBER}月)?${NUMBER}日${WEEKDAY}`;

/** A date with all that belongs to it: 期日：令和8年8月1日（土）・2日（日）開催. */
export const DATE_PATTERN = new RegExp(
  `(?:${DATE_LABEL})?(?:${KANJI_DATE}|${NUMERIC_DATE})${WEEKDAY}(?:${FURTHER_DAY})*(?:開催|実施)?`,
);

export const TIME_PATTERN = /(?:午[前後])?[0-9０-９]{1,2}(?:[:：][0-9０-９]{2}|時(?:[0-9０-９]{1,2}分)?)|[~〜～]/g;

/** The time that a browser prints at the top of each page: 2026/08/10 19:32, or 8/10/26, 7:32 PM. */
export const PRINT_TIME_PATTERN = /^\d{1,4}\/\d{1,2}\/\d{1,2},? \d{1,2}:\d\d(?: [AP]M)?(?!\s*(?:開|[~〜～]))/;

/** Beside one of these, a date is the page's and not the competition's. */
export const UPDATE_TIME_PATTERN = /(?:最終)?更新日?|現在|掲載日?|投稿日?|印刷日?/;

export const DAY_NUMBER_PATTERN = /第?.日目|第.日/g;

export const YEAR_BEFORE_ERA: Record<string, number> = {
  令和: 2018,
  R: 2018,
  平成: 1988,
  H: 1988,
  昭和: 1925,
  S: 1925,
};
export const ERA_YEAR_PATTERN = /(令和|平成|昭和|(?<![A-Za-z])[RHS])(元|\d{1,2})[年./]/;
export const FULL_DATE_PATTERN = /(?:\d{4}|[RHS]\d{1,2})[./-](\d{1,2})[./-](\d{1,2})/;
export const MONTH_DAY_PATTERN = /(\d{1,2})(?:月|\/(?=\d{1,2}\([日月火水木金土]))(\d{1,2})/;
