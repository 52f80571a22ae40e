import { isFiller } from './fillers';
import { collapseSpaces, compactText, splitWords } from './text';
import { isGroupName, parsePrefecture } from './values';
import {
  DATE_PATTERN,
  DAY_NUMBER_PATTERN,
  PRINT_TIME_PATTERN,
  TIME_PATTERN,
  UPDATE_TIME_PATTERN,
} from './vocabulary/dates';
import {
  BLOCK_LABEL_PATTERN,
  CERTAIN_HEADING_PATTERN,
  DECORATION_PATTERN,
  DETACHED_DIVISION_SUFFIX_PATTERN,
  DIVISION_EVENT_BOUNDARY_PATTERN,
  DIVISION_PATTERN,
  DOCUMENT_WORDS_PATTERN,
  EVENT_BEFORE_DIVISION_PATTERN,
  HALL_PATTERN,
  ITEM_NUMBER_OR_YEAR_PATTERN,
  NON_HEADING_PATTERN,
  NON_VENUE_PATTERN,
  ORGANIZER_LABEL_PATTERN,
  ORGANIZER_PATTERN,
  OTHER_DIVISION_PATTERN,
  SIZE_REMARK_PATTERN,
  SPACED_EDITION_PATTERN,
  TITLE_PATTERN,
  VENUE_PATTERN,
  WORD_AFTER_WEEKDAY_PATTERN,
} from './vocabulary/headings';
import { NUMBERED_LINE_PATTERN } from './vocabulary/lists';
import { BAND_SUFFIX_PATTERN } from './vocabulary/names';
import { AREA_PATTERN, AREA_SUFFIX_PATTERN } from './vocabulary/places';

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
const SINGLE_CHARACTERS_PATTERN = /(?<=^|\s)\S(?:\s\S(?=\s|$))+/g;
const LEFTOVER_PUNCTUATION_PATTERN = /[\s(（・/／-]+$|(?<=^[^(（]*)[)）]$/g;
const BRACKETED_REMARK_PATTERN = /(?<=.)[(（][^()（）]*[)）]/g;

function isDivisionWord(word: string): boolean {
  return (
    DIVISION_PATTERN.test(compactText(word).replace(/^\(/, '')) ||
    DETACHED_DIVISION_SUFFIX_PATTERN.test(word) ||
    OTHER_DIVISION_PATTERN.test(word)
  );
}

function joinSingleCharacters(text: string): string {
  return text.replace(SINGLE_CHARACTERS_PATTERN, (letters) => letters.replace(/\s/g, ''));
}

/** Drops enclosing brackets, and the brackets and dots that are left over from a date or block between them. */
function joinWords(words: string[]): string | undefined {
  const text = words.join(' ').replace(/^[(（](.*)[)）]$/, '$1');
  return text.replace(LEFTOVER_PUNCTUATION_PATTERN, '') || undefined;
}

/** Reads the words that remain once the labelled parts are gone. Returns null if one of them belongs to no heading. */
function parseHeadingWords(text: string): Heading | null {
  const words = splitWords(
    joinSingleCharacters(text.replace(DECORATION_PATTERN, ' '))
      .replace(DOCUMENT_WORDS_PATTERN, ' ')
      .replace(DIVISION_EVENT_BOUNDARY_PATTERN, ' ')
      .replace(EVENT_BEFORE_DIVISION_PATTERN, '$1 '),
  ).filter((word) => !isFiller(word));
  const divisionWords = words.filter(isDivisionWord);
  const hallWords = words.filter((word) => HALL_PATTERN.test(word));
  const otherWords = words.filter((word) => !divisionWords.includes(word) && !hallWords.includes(word));

  // 青葉高校（県大会） is a row.
  const isTitle = (word: string): boolean => TITLE_PATTERN.test(word.replace(BRACKETED_REMARK_PATTERN, ''));
  const hasTitle = otherWords.some(isTitle);
  const isName = (word: string): boolean => isGroupName(word) && (!isTitle(word) || BAND_SUFFIX_PATTERN.test(word));
  const isContext = (word: string): boolean =>
    ITEM_NUMBER_OR_YEAR_PATTERN.test(compactText(word)) ||
    (AREA_SUFFIX_PATTERN.test(word) &&
      (parsePrefecture(word) !== null || AREA_PATTERN.test(word.replace(/[()（）]/g, ''))));
  if (hasTitle ? otherWords.some(isName) : !otherWords.every(isContext)) return null;

  return {
    title: hasTitle ? otherWords.join(' ').replace(SPACED_EDITION_PATTERN, '第$1回') : undefined,
    division: joinWords(divisionWords)?.replace(/^部門 /, ''),
    venue: joinWords(hallWords),
  };
}

/** A last word after the weekday is the venue, whatever the hall is called: 7月27日（土） アルカス青葉. */
function labelVenue(text: string): string {
  return text.replace(WORD_AFTER_WEEKDAY_PATTERN, (word) =>
    isGroupName(word) || NON_VENUE_PATTERN.test(word) || parseHeading(word) !== null ? word : `会場：${word}`,
  );
}

/** True for a heading of one word that can also be a band's name: 四日市, 青葉フェスティバルブラス. */
export function isNameLikeHeading(text: string, { division, blockLabel }: Heading): boolean {
  const isPlainWord = splitWords(text).length === 1 && text.search(DOCUMENT_WORDS_PATTERN) < 0;
  return isPlainWord && (division ?? blockLabel) === undefined && !CERTAIN_HEADING_PATTERN.test(text);
}

/** Reads a line of title, date, venue, organizer, division and block in any combination. Returns null for any other. */
export function parseHeading(lineText: string): Heading | null {
  if (lineText.length > MAX_HEADING_LENGTH || NON_HEADING_PATTERN.test(compactText(lineText))) return null;
  let text = labelVenue(lineText.replace(PRINT_TIME_PATTERN, ''));

  function takeMatch(pattern: RegExp): string | undefined {
    const match = pattern.exec(text);
    if (match === null) return undefined;
    text = text.replace(pattern, ' ');
    return collapseSpaces(match[1] ?? match[0]);
  }

  const dateText = takeMatch(DATE_PATTERN);
  text = text.split(DATE_PATTERN).join(' ');
  const isUpdateTime = takeMatch(UPDATE_TIME_PATTERN) !== undefined;
  text = text.replace(TIME_PATTERN, ' ').replace(SIZE_REMARK_PATTERN, ' ').trim();
  const venue = takeMatch(VENUE_PATTERN);
  const organizer = takeMatch(ORGANIZER_PATTERN);
  // Beside a date, 第2日 adds nothing.
  if (dateText !== undefined) text = text.replace(DAY_NUMBER_PATTERN, ' ');
  const blockLabel = takeMatch(BLOCK_LABEL_PATTERN)?.replace(/(?<=[前後]半)の部/, '');

  const heading = parseHeadingWords(text);
  // A numbered line is a row, whatever words it holds, unless it is an item such as "1 日時" or "2 中学校の部".
  const isRow = NUMBERED_LINE_PATTERN.test(lineText) && (dateText ?? venue ?? heading?.division) === undefined;
  if (heading === null || (isRow && !ORGANIZER_LABEL_PATTERN.test(lineText))) return null;
  return {
    ...heading,
    blockLabel,
    organizer,
    venue: venue ?? heading.venue,
    dateText: isUpdateTime ? undefined : dateText,
  };
}
