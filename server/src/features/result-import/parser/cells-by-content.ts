import type { RowWarning } from '@wind-band/contract/result-import';
import { findNameSpan } from './name-span';
import { isOrderRole, TEXT_ROLES } from './roles';
import { assignTextColumns } from './text-columns';
import { isWord, ROLE_BY_KIND, type Token } from './tokens';
import type { Cell, Column, ColumnRole, RowCells } from './types';
import { parsePieceNumber } from './values';
import { GIVEN_NAME_PATTERN, INLINE_LABELS } from './vocabulary/names';
import { MARKS } from './vocabulary/outcomes';
import { ORIGIN_PATTERN } from './vocabulary/places';

/** The columns that can hold any word. */
const WORD_ROLES: ColumnRole[] = [...TEXT_ROLES, 'unknown'];

function assignCellsBeforeName(tokens: Token[], roles: ColumnRole[]): Cell[] {
  const numberRoles = roles.filter((role) => ['order', 'serial', 'score', 'requiredPiece'].includes(role));
  if (numberRoles.length === 0) numberRoles.push('order');
  const textRole = roles.find((role) => [...WORD_ROLES, 'ignored'].includes(role)) ?? 'note';

  return tokens.map(({ kind, text }, index): Cell => {
    const endsOrigin = !roles.includes('flag') && ORIGIN_PATTERN.test(`${tokens[index - 1]?.text}${text}`);
    if (ORIGIN_PATTERN.test(text) || (text === '代表' && endsOrigin)) return { role: 'origin', text };
    if (kind === 'number') return { role: numberRoles.shift() ?? 'note', text };
    if (kind === 'text') return { role: textRole, text };
    if (kind === 'letter') return { role: 'division', text };
    return { role: ROLE_BY_KIND[kind] ?? 'ignored', text };
  });
}

/** Returns the index of the token that is the number of the required piece, or -1. */
function findPieceNumberIndex(tokens: Token[], roles: ColumnRole[] | null): number {
  const index = tokens.findIndex(
    ({ text, startsCell }, tokenIndex) =>
      parsePieceNumber(text) !== null && (startsCell || !tokens.slice(0, tokenIndex).some(isWord)),
  );
  const followsText = tokens.slice(0, index).some(isWord);
  if (roles === null) return followsText ? -1 : index;
  const columnIndex = roles.findIndex((role) => role === 'requiredPiece' || role === 'bothPieces');
  const canFollowText = roles.slice(0, columnIndex).some((role) => TEXT_ROLES.includes(role));
  // The narrow column of the required piece often has no title.
  const isBeforePiece = index === 0 && tokens.slice(1, 2).some(isWord) && !roles.includes('score');
  if (columnIndex < 0) return isBeforePiece ? index : -1;
  return !followsText || canFollowText ? index : -1;
}

/** Splits off the tokens from the first inline label on, each label with the words up to the next one. */
function splitLabelledCells(tokens: Token[]): { tokens: Token[]; cells: Cell[] } {
  const unlabelledTokens: Token[] = [];
  const cells: Cell[] = [];
  for (const token of tokens) {
    const [role, pattern] = INLINE_LABELS.find(([, labelPattern]) => labelPattern.test(token.text)) ?? [];
    const cell = cells.at(-1);
    if (role !== undefined && pattern !== undefined) cells.push({ role, text: token.text.replace(pattern, '') });
    else if (cell === undefined || token.kind === 'outcome' || token.kind === 'ignored') unlabelledTokens.push(token);
    else cell.text = `${cell.text} ${token.text}`.trim();
  }
  return { tokens: unlabelledTokens, cells };
}

/** Before a given name, 金 is a conductor's surname, unless the header has the award before the conductor. */
function correctSurnames(tokens: Token[], roles: ColumnRole[]): Token[] {
  const conductorIndex = roles.indexOf('conductor');
  if (conductorIndex < 0 || roles.slice(0, conductorIndex).includes('outcome')) return tokens;
  return tokens.map((token, index) => {
    const nextToken = tokens[index + 1];
    const isSurname = token.text === '金' && nextToken?.kind === 'text' && GIVEN_NAME_PATTERN.test(nextToken.text);
    return isSurname ? { ...token, kind: 'text' } : token;
  });
}

/** Directly after the award, a place or a number can say that the band advances: 金 東海. */
function findRoleAfterName(token: Token, previousToken: Token | undefined, roles: ColumnRole[]): ColumnRole {
  if (token.kind === 'number' && roles.some(isOrderRole)) return 'order';
  const isPlace = token.kind === 'prefecture' || token.kind === 'area';
  if (previousToken?.kind === 'outcome') {
    if (roles.at(-1) === 'flag' && (isPlace || token.kind === 'number')) return 'flag';
    if (isPlace) return 'origin';
  } else if (ORIGIN_PATTERN.test(token.text) && !roles.includes('flag')) {
    return 'origin';
  }
  return ROLE_BY_KIND[token.kind] ?? 'ignored';
}

function assignCellsAfterName(tokensAfterName: Token[], roles: ColumnRole[] | null): RowCells {
  const { tokens, cells } = splitLabelledCells(correctSurnames(tokensAfterName, roles ?? []));
  const pieceNumberIndex = findPieceNumberIndex(tokens, roles);
  const isWordByIndex = tokens.map(isWord);
  const firstWordIndex = isWordByIndex.indexOf(true);
  const lastWordIndex = isWordByIndex.lastIndexOf(true);

  const textTokens: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    // Inside a title, words such as 3, Ⅱ or 大阪 are part of the title.
    const endsTitle = index === lastWordIndex + 1 && parsePieceNumber(token.text) !== null && !roles?.includes('score');
    const isAmongWords =
      firstWordIndex >= 0 && index >= firstWordIndex && (index <= lastWordIndex || !token.startsCell || endsTitle);
    const isOwnCell =
      token.kind === 'outcome' ||
      (token.kind === 'instrumentation' && roles?.includes('instrumentation')) ||
      (token.startsCell && ['ignored', 'instrumentation'].includes(token.kind));
    if (index === pieceNumberIndex) cells.push({ role: 'requiredPiece', text: token.text });
    else if (isAmongWords && !isOwnCell) textTokens.push(token);
    else cells.push({ role: findRoleAfterName(token, tokens[index - 1], roles ?? []), text: token.text });
  }
  const textCells = assignTextColumns(textTokens, roles);
  // Without a header or a piece after it, a digit can also be a rank or a number of players.
  const isNumberGuessed = roles === null && textTokens.length === 0 && tokens[pieceNumberIndex]?.kind === 'number';
  return { cells: [...cells, ...textCells.cells], warnings: isNumberGuessed ? ['MISSING_HEADER'] : textCells.warnings };
}

/** Without delimiters a mark has no column, but if the header has only one for marks, it is that one. */
function assignFlagColumn(cells: Cell[], columns: Column[]): Cell[] {
  const [flagColumn, ...otherFlagColumns] = columns.filter((column) => column.role === 'flag');
  if (flagColumn === undefined || otherFlagColumns.length > 0) return cells;
  return cells.map((cell) =>
    cell.role === 'flag' || (cell.role === 'outcome' && MARKS.includes(cell.text)) ? { ...cell, ...flagColumn } : cell,
  );
}

/** Finds the role of each word from what it says and where it stands. Returns null if no word can be a name. */
export function assignCellsByContent(tokens: Token[], columns: Column[] | null): RowCells | null {
  const roles = columns?.map((column) => column.role);
  const nameColumnIndex = roles?.indexOf(roles.includes('groupName') ? 'groupName' : 'unknown') ?? -1;
  const rolesBefore = roles?.slice(0, nameColumnIndex);
  const rolesAfter = roles?.slice(nameColumnIndex + 1);

  const nameSpan = findNameSpan(tokens, {
    takesWordsBefore: rolesBefore?.every((role) => ![...WORD_ROLES, 'ignored'].includes(role)) ?? false,
    takesWordsAfter: rolesAfter?.every((role) => !WORD_ROLES.includes(role)) ?? false,
  });
  if (nameSpan === null) return null;
  const name = tokens
    .slice(nameSpan.startIndex, nameSpan.endIndex)
    .map((token) => token.text)
    .join(' ');

  const cellsBefore = assignCellsBeforeName(tokens.slice(0, nameSpan.startIndex), rolesBefore ?? []);
  const after = assignCellsAfterName(tokens.slice(nameSpan.endIndex), rolesAfter ?? null);
  const cells: Cell[] = [...cellsBefore, { role: 'groupName', text: name }, ...after.cells];
  // Without delimiters, last year's award looks like this year's.
  const warnings: RowWarning[] = roles?.includes('pastOutcome') ? ['GUESSED_COLUMNS'] : after.warnings;
  return { cells: assignFlagColumn(cells, columns ?? []), warnings };
}
