import { collapseSpaces, compactText, splitWords } from './text';
import { isGroupName, parsePrefecture } from './values';
import {
  BLOCK_WORDS,
  BREAK_PATTERN,
  BULLETS,
  DIVISION_PATTERN,
  DOCUMENT_WORDS_PATTERN,
  OTHER_DIVISION_PATTERN,
  PAGE_NUMBER_PATTERN,
  SIZE_REMARK_PATTERN,
  TITLE_PATTERN,
} from './vocabulary/headings';
import { CREDIT_PATTERN, NOTE_PATTERN, OUTCOME_SENTENCE_PATTERN } from './vocabulary/notes';
import { AREA_PATTERN } from './vocabulary/places';

/** What one line says about the rows below it. */
export interface Heading {
  title?: string;
  division?: string;
  blockLabel?: string;
  dateText?: string;
  venue?: string;
  organizer?: string;
}

const MAX_HEADING_LENGTH = 200;
const NON_HEADING_PATTERN = /^\d+$|^※|。|[金銀銅]賞|(?:大会|コンクール)(?:へ|出場(?!団体|校)|推薦|代表(?!選考))/;
const NUMBER = '\\s?[0-9０-９元]{1,4}\\s?';
const WEEKDAY = '(?:\\s?[(（][日月火水木金土祝][^()（）]{0,4}[)）])?';
const DATE_PATTERN = new RegExp(
  `(?:(?:期\\s*日|日\\s*[時程付]|開催日時?)[\\s:：]*)?(?:(?:(?:令和|平成|昭和|[RH])?${NUMBER}年(?:[(（][^()（）]{1,8}[)）])?)?${NUMBER}月${NUMBER}日|[RH]?${NUMBER}[./／-]${NUMBER}[./／-][0-9０-９]{1,2}|${NUMBER}[/／]${NUMBER}(?=[(（]))${WEEKDAY}(?:\\s?[・、,~〜～](?:${NUMBER}月)?${NUMBER}日${WEEKDAY})*(?:開催|実施)?`,
);
const TIME_PATTERN = /(?:午[前後])?[0-9０-９]{1,2}(?:[:：][0-9０-９]{2}|時(?:[0-9０-９]{1,2}分)?)|[~〜～]/g;
const VENUE_PATTERN = /(?:^|[\s(（【])(?:会\s*場|場\s*所|於)[\s:：】・]*([^\s:：].*?)(?=[)）]?$|\s主催)/;
const HALL_PATTERN =
  /(?:ホール|センター|アリーナ|プラザ|ドーム)[)）]?$|(?:会館|劇場|文化館|交流館|体育館|公会堂|会議場)(?!.*(?:楽団|バンド|。))/;
const ORGANIZER_PATTERN = /主\s*催[\s:：】]*(.+)|(\S*連盟)(?=\s|$)/;
const BLOCK_PATTERN = new RegExp(`[(（]?((?:${BLOCK_WORDS})(?:[\\s・]?(?:${BLOCK_WORDS}))?)[)）]?`);
const DECORATION_PATTERN = new RegExp(
  `[${BULLETS.replace('・', '')}【】＜＞<>〈〉《》≪≫[\\]［］〔〕=＝―─*:：|｜]|^・|-{2,}`,
  'g',
);

export function isDivision(text: string): boolean {
  const compactedText = compactText(text).replace(SIZE_REMARK_PATTERN, '');
  return compactedText.length > 1 && DIVISION_PATTERN.test(compactedText);
}

function isDivisionWord(word: string): boolean {
  return (
    DIVISION_PATTERN.test(compactText(word).replace(/^\(/, '')) ||
    /^(?:の部|部門|編成)$/.test(word) ||
    OTHER_DIVISION_PATTERN.test(word)
  );
}

/** True for a page number, a rule, or a timetable item such as 休憩. */
export function isFiller(text: string): boolean {
  const compactedText = compactText(text);
  if (!/[\p{L}\p{N}]/u.test(compactedText) || PAGE_NUMBER_PATTERN.test(compactedText)) return true;
  return (
    BREAK_PATTERN.test(compactedText.replace(/\d+分間?|[^\p{L}]/gu, '')) &&
    !/[金銀銅]賞|辞退|棄権/.test(text) &&
    !splitWords(text).some(isGroupName)
  );
}

/** True for a sentence, a remark or a credit. */
export function isNote(text: string): boolean {
  return [NOTE_PATTERN, CREDIT_PATTERN, OUTCOME_SENTENCE_PATTERN].some((pattern) => pattern.test(compactText(text)));
}

function joinSingleCharacters(text: string): string {
  return text.replace(/(?<=^|\s)\S(?:\s\S(?=\s|$))+/g, (letters) => letters.replace(/\s/g, ''));
}

/** Drops enclosing brackets, and the brackets and dots that are left over from a date or block between them. */
function joinWords(words: string[]): string | undefined {
  const text = words.join(' ').replace(/^[(（](.*)[)）]$/, '$1');
  return text.replace(/[\s(（・/／-]+$|(?<=^[^(（]*)[)）]$/g, '') || undefined;
}

/** Reads the words that remain once the labelled parts are gone. Returns null if one of them belongs to no heading. */
function parseHeadingWords(text: string): Heading | null {
  const words = splitWords(
    joinSingleCharacters(text.replace(DECORATION_PATTERN, ' '))
      .replace(DOCUMENT_WORDS_PATTERN, ' ')
      .replace(/(?<=の部|部門|編成)(?=[(（][^()（）]*(?:大会|予選|選考会))/, ' ')
      .replace(/(コンクール|コンテスト|大会)・?(?=[(（]?(?:[小中]学|高等学校|高校|大学|職場|一般))/, '$1 '),
  ).filter((word) => !isFiller(word));
  const divisionWords = words.filter(isDivisionWord);
  const hallWords = words.filter((word) => HALL_PATTERN.test(word));
  const otherWords = words.filter((word) => !divisionWords.includes(word) && !hallWords.includes(word));

  // 青葉高校（県大会） is a row.
  const isTitle = (word: string): boolean => TITLE_PATTERN.test(word.replace(/(?<=.)[(（][^()（）]*[)）]/g, ''));
  const hasTitle = otherWords.some(isTitle);
  const isName = (word: string): boolean => isGroupName(word) && (!isTitle(word) || /(?:楽団|バンド)$/.test(word));
  const isContext = (word: string): boolean =>
    /^(?:\(?\d[.)]?|.{2,5}年度?)$/.test(compactText(word)) ||
    (/[都道府県区部市][)）]?$/.test(word) &&
      (parsePrefecture(word) !== null || AREA_PATTERN.test(word.replace(/[()（）]/g, ''))));
  if (hasTitle ? otherWords.some(isName) : !otherWords.every(isContext)) return null;

  return {
    title: hasTitle ? otherWords.join(' ').replace(/第 ?(\S{1,3}) 回/, '第$1回') : undefined,
    division: joinWords(divisionWords)?.replace(/^部門 /, ''),
    venue: joinWords(hallWords),
  };
}

/** A last word after the weekday is the venue, whatever the hall is called: 7月27日（土） アルカス青葉. */
function labelVenue(text: string): string {
  return text.replace(/(?<=[(（][日月火水木金土][^()（）]{0,4}[)）]\s+)\S{3,}$/, (word) =>
    isGroupName(word) || /[:：於]|[0-9０-９]|開催/.test(word) || parseHeading(word) !== null ? word : `会場：${word}`,
  );
}

/** Reads a line of title, date, venue, organizer, division and block in any combination. Returns null for any other. */
export function parseHeading(lineText: string): Heading | null {
  if (lineText.length > MAX_HEADING_LENGTH || NON_HEADING_PATTERN.test(compactText(lineText))) return null;
  let text = labelVenue(lineText);

  function takeMatch(pattern: RegExp): string | undefined {
    const match = pattern.exec(text);
    if (match === null) return undefined;
    text = text.replace(pattern, ' ');
    return collapseSpaces(match[1] ?? match[0]);
  }

  const dateText = takeMatch(DATE_PATTERN);
  text = text.split(DATE_PATTERN).join(' ');
  const isUpdateTime = takeMatch(/(?:最終)?更新日?|現在|掲載日?|投稿日?|印刷日?/) !== undefined;
  text = text.replace(TIME_PATTERN, ' ').replace(SIZE_REMARK_PATTERN, ' ').trim();
  const venue = takeMatch(VENUE_PATTERN);
  const organizer = takeMatch(ORGANIZER_PATTERN);
  // Beside a date, 第2日 adds nothing.
  if (dateText !== undefined) text = text.replace(/第?.日目|第.日/g, ' ');
  const blockLabel = takeMatch(BLOCK_PATTERN)?.replace(/(?<=[前後]半)の部/, '');

  const heading = parseHeadingWords(text);
  // A numbered line is a row, whatever words it holds, unless it is an item such as "1 日時" or "2 中学校の部".
  const isRow = /^[0-9０-９]{1,3}[\s.．]/.test(lineText) && (dateText ?? venue ?? heading?.division) === undefined;
  if (heading === null || (isRow && !/主\s*催/.test(lineText))) return null;
  return {
    ...heading,
    blockLabel,
    organizer,
    venue: venue ?? heading.venue,
    dateText: isUpdateTime ? undefined : dateText,
  };
}
