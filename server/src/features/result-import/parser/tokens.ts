import { parseOutcomeWords } from './outcome';
import { compactText, splitWords } from './text';
import type { ColumnRole } from './types';
import { isDivision, isGroupName, parseOrder, parsePieceNumber, parsePrefecture } from './values';
import { BLOCK_PATTERN } from './vocabulary/headings';
import { INSTRUMENTATION_PATTERN, SCHOOL_WORD_PATTERN } from './vocabulary/names';
import { BULLET_BEFORE_NUMBER_PATTERN, TIME_OR_COUNT_PATTERN } from './vocabulary/numbers';
import {
  AWARD_BEFORE_TEXT_PATTERN,
  BLANK_CELL_PATTERN,
  OUTCOME_AFTER_TEXT_PATTERN,
  OUTCOME_BEFORE_ROW_PATTERN,
  OUTCOME_REMARK_PATTERN,
} from './vocabulary/outcomes';
import { AREA_PATTERN } from './vocabulary/places';
import {
  ATTACHED_AWARD_PATTERN,
  ATTACHED_ENSEMBLE_PATTERN,
  ATTACHED_ORDER_PATTERN,
  GAP_PATTERN,
  MARK_BEFORE_ORDER_PATTERN,
  SPACED_ENSEMBLE_PATTERN,
  SPACED_LETTERS_PATTERN,
} from './vocabulary/word-boundaries';

/** The first test that a compacted word passes gives its kind. */
const TOKEN_TESTS = [
  ['number', (word) => parseOrder(word) !== null],
  ['pieceNumber', (word) => parsePieceNumber(word) !== null],
  ['ignored', (word) => TIME_OR_COUNT_PATTERN.test(word)],
  ['blank', (word) => BLANK_CELL_PATTERN.test(word)],
  ['letter', (word) => /^[A-E]$/.test(word)],
  ['outcome', (word) => parseOutcomeWords(word.replace(OUTCOME_REMARK_PATTERN, '')) !== null],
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
    letters.replace(/\s/g, '').replace(AWARD_BEFORE_TEXT_PATTERN, '$& ').replace(OUTCOME_AFTER_TEXT_PATTERN, ' $&'),
  );
}

/** Puts a space after the number in 1.青葉中学校 or ①青葉中学校, and drops a bullet before it. */
export function detachOrder(text: string): string {
  return text
    .replace(BULLET_BEFORE_NUMBER_PATTERN, '')
    .replace(/\S+/g, (word, offset: number) =>
      offset === 0 || SCHOOL_WORD_PATTERN.test(word) ? word.replace(ATTACHED_ORDER_PATTERN, '$1 ') : word,
    );
}

/** Returns the number that a line starts with, or that follows the award that it starts with. */
export function findLeadingOrder(text: string): number | null {
  const textAfterAward = text.replace(OUTCOME_BEFORE_ROW_PATTERN, '');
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
