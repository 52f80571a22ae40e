import { isDivision } from './heading';
import { parseOutcomeHeading, parseOutcomeWords } from './outcome';
import { splitOutsideBrackets } from './text';
import { splitTokens, type Token } from './tokens';
import { isNamePart } from './name-span';
import { BULLETS } from './vocabulary/headings';

const LABEL_PATTERN = new RegExp(
  `^[${BULLETS}※]?\\s?(?:[【〈《＜<[［]([^【〈《＜<[［]{1,40}?)[】〉》＞>\\]］]|([金銀銅]\\s賞|代\\s表|[^\\s:：=＝…]{1,40})(?=[\\s:：=＝…]))[\\s:：=＝…]*`,
);

const RANGE_REMARK_PATTERN = /[(（=＝]以上[、,\s]?([^()（）]+)[)）]?$/;

/** Splits 【金賞】A、B or 中学校の部：A、B into its outcome or division label and the rest. */
export function splitLeadingLabel(text: string): { label: string; rest: string } | null {
  const match = LABEL_PATTERN.exec(text);
  const label = match?.[1] ?? match?.[2];
  if (match === null || label === undefined) return null;
  const isLabel = isDivision(label) || parseOutcomeHeading(label) !== null;
  return isLabel ? { label, rest: text.slice(match[0].length) } : null;
}

/** Splits 金賞＝A、B、銀賞＝C, where no bullet separates the lists. In a row such as A中学校 金賞 愛知, no list starts. */
function splitAwardLists(text: string): string[] {
  if (!/^\s*(?:【[^】]*】\s*)?\P{L}?[金銀銅]賞?[\s=＝:：]/u.test(text)) return [text];
  return text.split(/(?<=[^\s】])[、\s]+(?=[金銀銅]賞?[=＝:：]|[金銀銅]賞\s)/);
}

/** Splits a paragraph that runs several lists together: 【高校】▽金賞 A、B▽銀賞 C。銅賞 D. */
export function splitParagraph(text: string): string[] {
  const segments: string[] = [];
  for (const part of text.split(/(?=[▽▼◆◇■【〈《][^▽▼◆◇■])|(?<=。)(?!。)/)) {
    const labelledPart = splitLeadingLabel(`${part.trim()} `);
    // In A中学校【金賞】 the label ends a row.
    const startsList = labelledPart !== null && (labelledPart.rest !== '' || isDivision(labelledPart.label));
    const isInRow = /^[0-9０-９]{1,3}[\s.．]/.test(segments.at(-1) ?? '');
    if (segments.length === 0 || (startsList && !isInRow)) segments.push(part);
    else segments[segments.length - 1] += part;
  }
  return segments.flatMap(splitAwardLists).map((segment) => segment.trim());
}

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

/** ／ after a prefecture separates no items. In 青葉（長野）若松（岐阜）, each closing bracket does. */
function normalizeSeparators(list: string): string {
  const text = list.replace(/。$/, '').replace(/(?<=[^\s、]{2}[府県]|東京都|北海道)／/g, '・');
  return /^[^\s、]+[)）]$/.test(text) ? text.replace(/(?<=[)）])(?=[◎○☆★\p{L}])/gu, '、') : text;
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

  const words = splitOutsideBrackets(text, ' \u3000');
  const isBareName = (token: Token): boolean =>
    ['text', 'prefecture', 'area'].includes(token.kind) && !/^[(（A-Za-z]/.test(token.text);
  if (items.length === 1 && tokens.every(isBareName))
    return words.map((word) => splitTokens(word.replace(/[、。]$/, '')));
  return splitRows(text.replace(/[、。]$/, ''));
}
