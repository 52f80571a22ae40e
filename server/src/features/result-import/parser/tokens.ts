import { isDivision } from './heading';
import { parseOutcomeWords } from './outcome';
import { compactText, splitWords } from './text';
import type { ColumnRole } from './types';
import { isGroupName, parseOrder, parsePieceNumber, parsePrefecture } from './values';
import { BLOCK_PATTERN } from './vocabulary/headings';
import { INSTRUMENTATION_PATTERN } from './vocabulary/names';
import { BLANK_CELL_PATTERN, MARKS } from './vocabulary/outcomes';
import { AREA_PATTERN } from './vocabulary/places';

/** The first test that a compacted word passes gives its kind. */
const TOKEN_TESTS = [
  ['number', (word) => parseOrder(word) !== null],
  ['pieceNumber', (word) => parsePieceNumber(word) !== null],
  [
    'ignored',
    (word) =>
      /^\(?(?:\d{1,2}[:時]\d{2}(?::\d{2}|分)?[~〜-]?){1,2}\)?$|^\(?\d+(?:\.\d+)?[名人点]?\)?$|^[~〜]$/.test(word),
  ],
  ['blank', (word) => BLANK_CELL_PATTERN.test(word)],
  ['letter', (word) => /^[A-E]$/.test(word)],
  ['outcome', (word) => parseOutcomeWords(word.replace(/(?<=[金銀銅]賞|代表)\(.*\)$/, '')) !== null],
  ['prefecture', (word) => parsePrefecture(word) !== null],
  ['area', (word) => AREA_PATTERN.test(word)],
  ['block', (word) => BLOCK_PATTERN.test(word)],
  ['division', isDivision],
  ['instrumentation', (word) => INSTRUMENTATION_PATTERN.test(word)],
  ['name', isGroupName],
] as const satisfies [string, (word: string) => boolean][];

export type TokenKind = (typeof TOKEN_TESTS)[number][0] | 'text';

/** The kinds that say by themselves which column a word belongs to. */
export const ROLE_BY_KIND: Partial<Record<TokenKind, ColumnRole>> = {
  outcome: 'outcome',
  prefecture: 'prefecture',
  block: 'block',
  division: 'division',
  instrumentation: 'instrumentation',
  pieceNumber: 'requiredPiece',
};

export interface Token {
  text: string;
  kind: TokenKind;
  /** False if the space before the word is of another kind than the spaces between this line's cells. */
  startsCell: boolean;
}

const LETTER = '[\\p{sc=Han}\\p{sc=Hira}\\p{sc=Kana}ー]';
const AWARD_AFTER_NAME = '(?<=\\S[校団中高]\\s)[金銀銅]';
const SPACED_LETTERS_PATTERN = new RegExp(`(?<=^|\\s)(?!${AWARD_AFTER_NAME})${LETTER}(?:\\s${LETTER}(?=\\s|$))+`, 'gu');
const ATTACHED_ORDER_PATTERN =
  /^([①-⑳㉑-㉟]|[0-9０-９]{1,3}(?:[.．)）]|番)|[(（][0-9０-９]{1,3}[)）]|[0-9０-９]{1,3}(?=\S{0,8}[都道府県市区町村]立|(?![年月日回位人名組校]|団体)[^\s0-9０-９]{1,20}(?:[中大]学|高等学校|高校|楽[団部])|日[本大立]))(?=[^\s0-9０-９])/;
const MARK_BEFORE_ORDER_PATTERN = new RegExp(
  `^[${MARKS}](?=[0-9０-９]{1,3}[\\s.．])|^[0-9０-９]{1,3}(?=[${MARKS}]\\s)`,
);
const ATTACHED_AWARD_PATTERN =
  /(?<=学校|高校|楽団|[)）])(?=[金銀銅]賞?(?:\s|$|[・(（]|代表))|(?:[…‥]{1,20}|[・.]{3,40}|[:：→⇒])(?=\s?(?:[金銀銅]|優[秀良]))/g;
const ENSEMBLE_WORDS = '[木金]管|管[楽打弦]|打楽器|混[合成]|\\p{sc=Kana}{2}';
const ATTACHED_ENSEMBLE_PATTERN = new RegExp(
  `(?<=\\S[\\p{sc=Han})）])(?<![管打弦器音合成])[=＝・]?(?=(?:${ENSEMBLE_WORDS})[\\p{L}\\p{N}・]{1,15}重奏)`,
  'gu',
);
const SPACED_ENSEMBLE_PATTERN = /(?<=[\p{sc=Kana}a-zー管器打弦合成])\s([2-9２-９二三四五六七八九])\s?重奏/gu;
const IN_BRACKETS = '(?<=[(（][^()（）]{0,40})[^()（）]{0,40}[)）]';
const MOVEMENT_NUMBER = '(?:[IVXⅠ-Ⅻ]{1,4}|\\d)[.,、]?';
const BEFORE_MOVEMENT_NUMBER = `(?<=より(?: ${MOVEMENT_NUMBER}){0,8}) ${MOVEMENT_NUMBER}(?:\\s|$)`;
/** Spaces, except inside round brackets and between the movements in 交響曲より I. III. */
const GAP_PATTERN = new RegExp(`(?=\\s)(?!${IN_BRACKETS}|${BEFORE_MOVEMENT_NUMBER})\\s+`, 'g');

export function isWord(token: Token): boolean {
  return token.kind === 'name' || token.kind === 'text';
}

export function classifyWord(word: string): TokenKind {
  const compactedWord = compactText(word);
  return TOKEN_TESTS.find(([, test]) => test(compactedWord))?.[0] ?? 'text';
}

/** Closes up justified text, as in 水 戸 中 学 校 金 賞, keeping the award apart from the name. */
export function closeSpacedLetters(text: string): string {
  return text.replace(SPACED_LETTERS_PATTERN, (letters) =>
    letters
      .replace(/\s/g, '')
      .replace(/^[金銀銅]賞(?=.)/, '$& ')
      .replace(/(?<=.)(?:[金銀銅]賞?(?:代表|次点)?|優[秀良]賞?)$/, ' $&'),
  );
}

/** Puts a space after the number in 1.青葉中学校 or ①青葉中学校, and drops a bullet before it. */
export function detachOrder(text: string): string {
  return text
    .replace(/^[・•]\s?(?=\p{N})/u, '')
    .replace(/\S+/g, (word, offset: number) =>
      offset === 0 || /学校|高校/.test(word) ? word.replace(ATTACHED_ORDER_PATTERN, '$1 ') : word,
    );
}

/** Returns the number that a line starts with, or that follows the award that it starts with. */
export function findLeadingOrder(text: string): number | null {
  const textAfterAward = text.replace(/^[金銀銅]\s?(?:[賞・(（]\S*)?\s+(?:(?:[◎○]|\S{0,3}代表)\s+)?(?=\S+\s+\S)/, '');
  return parseOrder(splitWords(detachOrder(textAfterAward))[0] ?? '');
}

/** Splits a line into its words and finds what each one is. */
export function splitTokens(lineText: string): Token[] {
  const text = detachOrder(closeSpacedLetters(lineText))
    .replace(MARK_BEFORE_ORDER_PATTERN, '$& ')
    .replace(ATTACHED_AWARD_PATTERN, ' ')
    .replace(ATTACHED_ENSEMBLE_PATTERN, ' ')
    .replace(SPACED_ENSEMBLE_PATTERN, '$1重奏')
    .trim();
  const gaps = text.match(GAP_PATTERN) ?? [];
  const hasWideGaps = gaps.filter((gap) => gap.length > 1).length > 1;
  const isCellGap = (gap: string): boolean =>
    gap.length > 1 || (!hasWideGaps && (gap === gaps[0] || gap === gaps.at(-1)));

  return text.split(GAP_PATTERN).map((word, index) => {
    const gap = gaps[index - 1];
    return { text: word, kind: classifyWord(word), startsCell: gap === undefined || isCellGap(gap) };
  });
}
