import { isDivision } from './heading';
import { parseOutcomeWords } from './outcome';
import { compactText } from './text';
import { isGroupName, parseOrder, parsePieceNumber, parsePrefecture } from './values';
import { BLOCK_PATTERN } from './vocabulary/headings';
import { INSTRUMENTATION_PATTERN } from './vocabulary/names';
import { BLANK_CELL_PATTERN } from './vocabulary/outcomes';
import { AREA_PATTERN } from './vocabulary/places';

/** The first test that a compacted word passes gives its kind. */
const TOKEN_TESTS = [
  ['number', (word) => parseOrder(word) !== null],
  ['pieceNumber', (word) => parsePieceNumber(word) !== null],
  [
    'ignored',
    (word) => /^\(?(?:\d{1,2}[:時]\d{2}(?::\d{2}|分)?[~〜-]?){1,2}\)?$|^\(?[\d.]+[名人点]?\)?$|^[~〜]$/.test(word),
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

export interface Token {
  text: string;
  kind: TokenKind;
  /** False if the space before the word is of another kind than the spaces between this line's cells. */
  startsCell: boolean;
}

const SPACED_LETTERS_PATTERN =
  /(?<=^|\s)[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー](?:\s[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー](?=\s|$))+/gu;
const ATTACHED_ORDER_PATTERN =
  /^([①-⑳㉑-㉟]|[0-9０-９]{1,3}(?:[.．)）]|番)|[(（][0-9０-９]{1,3}[)）]|[0-9０-９]{1,3}(?=\S{0,8}[都道府県市区町村]立|[^\s年月日回]{2,12}(?:中学|高等学|高)校))(?=[^\s0-9０-９])/;
const ATTACHED_AWARD_PATTERN =
  /(?<=学校|高校|楽団|[)）])(?=[金銀銅]賞?(?:\s|$|[・(（]|代表))|(?:[…‥]{1,20}|[・.]{3,40}|[:：→⇒])(?=\s?(?:[金銀銅]|優[秀良]))/g;
const SPACED_ENSEMBLE_PATTERN = /(?<=[\p{sc=Kana}a-zー管器打弦合成])\s([2-9２-９二三四五六七八九])\s?重奏/gu;
/** Spaces that no round bracket encloses. */
const GAP_PATTERN = /(?=\s)(?!(?<=[(（][^()（）]{0,40})[^()（）]{0,40}[)）])\s+/g;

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

/** Puts a space after the number in 1.青葉中学校 or ①青葉中学校. */
export function detachOrder(text: string): string {
  return text.replace(/\S+/g, (word, offset: number) =>
    offset === 0 || /学校|高校/.test(word) ? word.replace(ATTACHED_ORDER_PATTERN, '$1 ') : word,
  );
}

/** Splits a line into its words and finds what each one is. */
export function splitTokens(lineText: string): Token[] {
  const text = detachOrder(closeSpacedLetters(lineText))
    .replace(ATTACHED_AWARD_PATTERN, ' ')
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
