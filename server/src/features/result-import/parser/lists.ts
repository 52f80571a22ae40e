import { splitNameCell } from './name-cell';
import { isNamePart } from './name-span';
import { parseOutcomeWords } from './outcome';
import { splitOutsideBrackets } from './text';
import { isWord, splitTokens, type Token } from './tokens';
import {
  BRACKETED_ITEM_BOUNDARY_PATTERN,
  MARKED_ITEM_BOUNDARY_PATTERN,
  REMARK_OR_PREFECTURE_PATTERN,
  SLASH_AFTER_PREFECTURE_PATTERN,
  UNSEPARATED_LIST_PATTERN,
} from './vocabulary/lists';
import { AFFILIATE_PREFIX_PATTERN } from './vocabulary/names';

const RANGE_REMARK_PATTERN = /[(（=＝]以上[、,\s]?([^()（）]+)[)）]?$/;

/** Splits the tokens of a line that holds several rows, each starting with the kind of token that the line does. */
function splitRepeatedRows(tokens: Token[]): Token[][] {
  const rows: Token[][] = [];
  for (const [index, token] of tokens.entries()) {
    const row = rows.at(-1);
    const firstWord = tokens.slice(index, index + 4).find(({ kind }) => ['name', 'text'].includes(kind));
    const isNumberRepeated = token.kind === 'number' && tokens[index + 1]?.kind === 'number';
    const startsRow =
      token.kind === tokens[0]?.kind &&
      firstWord?.kind === 'name' &&
      !isNumberRepeated &&
      !isNamePart(tokens[index - 1], token) &&
      row?.some(({ kind }) => kind === 'name');
    if (row === undefined || startsRow) rows.push([token]);
    else row.push(token);
  }
  return rows;
}

/** Returns the tokens of each row in a line that no outcome heading applies to. */
export function splitRows(text: string): Token[][] {
  return splitRepeatedRows(splitTokens(text));
}

/** Within one item of a list, a space does not end the name. */
function splitItemTokens(item: string): Token[] {
  return splitTokens(item).map((token, index) => ({ ...token, startsCell: index === 0 }));
}

/** Rewrites A、B（以上県代表）、C as A（県代表）、B（県代表）、C. A place stops at an item with its own brackets. */
function expandRangeRemarks(items: string[]): string[] {
  const expandedItems: string[] = [];
  let remark = '';
  for (const item of [...items].reverse()) {
    const ownRemark = RANGE_REMARK_PATTERN.exec(item)?.[1];
    if (ownRemark !== undefined) remark = `（${ownRemark}）`;
    else if (/[)）]$/.test(item) && parseOutcomeWords(remark) === null) remark = '';
    expandedItems.unshift(item.replace(RANGE_REMARK_PATTERN, '') + remark);
  }
  return expandedItems;
}

/** ／ after a prefecture separates no items. A mark between two names does, as do the brackets in 青葉（長野）若松（岐阜）. */
function normalizeSeparators(list: string): string {
  const text = list
    .replace(/。$/, '')
    .replace(SLASH_AFTER_PREFECTURE_PATTERN, '・')
    .replace(MARKED_ITEM_BOUNDARY_PATTERN, '、');
  return UNSEPARATED_LIST_PATTERN.test(text) ? text.replace(BRACKETED_ITEM_BOUNDARY_PATTERN, '、') : text;
}

/** True if spaces separate names, as in 青葉 若松 白鳥吹奏楽団, and not a name from its piece or its prefecture. */
function isNameList(tokens: Token[]): boolean {
  const isShortName = ({ kind, text }: Token): boolean =>
    ['text', 'prefecture', 'area'].includes(kind) && !REMARK_OR_PREFECTURE_PATTERN.test(text);
  const looksLikeName = ({ kind, text }: Token): boolean =>
    kind === 'name' ||
    splitNameCell(text).some(({ role }) => ['outcome', 'prefecture', 'instrumentation'].includes(role));
  const isName = (token: Token): boolean => isWord(token) || (isShortName(token) && tokens[0]?.kind === 'text');
  return tokens.every(isShortName) || (tokens.every(isName) && tokens.slice(1).some(looksLikeName));
}

function splitNames(tokens: Token[]): Token[][] {
  const names: Token[][] = [];
  for (const [index, token] of tokens.entries()) {
    const previousToken = tokens[index - 1];
    const areTwoNames =
      previousToken?.kind === 'name' && token.kind === 'name' && !AFFILIATE_PREFIX_PATTERN.test(token.text);
    if (!areTwoNames && isNamePart(previousToken, token)) names.at(-1)?.push(token);
    else names.push([token]);
  }
  return names;
}

/** Returns the tokens of each item listed under an outcome heading. Newspapers omit 中学校, so any word is a name. */
export function splitListItems(text: string): Token[][] {
  const items = splitOutsideBrackets(normalizeSeparators(text), '、，,▽／');
  const [firstItem = ''] = items;
  const tokens = splitTokens(firstItem);
  // A piece after the name can contain 、 itself.
  const hasPiece = tokens.some(
    ({ kind }, index) => kind === 'text' && tokens.slice(0, index).some((token) => token.kind === 'name'),
  );
  if (items.length > 1 && !hasPiece) return expandRangeRemarks(items).map(splitItemTokens);

  if (items.length === 1 && isNameList(tokens)) return splitNames(tokens);
  return splitRows(text.replace(/[、。]$/, ''));
}
