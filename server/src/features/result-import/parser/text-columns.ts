import { isPersonName, isSpacedPersonName } from './person-names';
import { splitPieceCell } from './piece-cells';
import { isPieceRole, TEXT_ROLES } from './roles';
import type { Token } from './tokens';
import type { Cell, ColumnRole, RowCells } from './types';
import { PERSON_NAME_PATTERN, PIECE_END_PATTERN } from './vocabulary/names';

const ATTACHED_START_PATTERN = /^[(（/／]/;
/** A final slash, or a bracket that is not closed. */
const OPEN_END_PATTERN = /[/／]$|[(（「『][^()（）「」『』]*$/;

function joinCellWords(tokens: Token[]): string[] {
  const texts: string[] = [];
  for (const { text, startsCell } of tokens) {
    const previousText = texts.at(-1);
    const isAttached = ATTACHED_START_PATTERN.test(text) || OPEN_END_PATTERN.test(previousText ?? '');
    if (previousText === undefined || (startsCell && !isAttached)) texts.push(text);
    else texts[texts.length - 1] = `${previousText} ${text}`;
  }
  return texts;
}

/** Without a header, the usual sequence is piece, composer, arranger, conductor. */
function guessRoles(texts: string[]): ColumnRole[] {
  // The first two words of 復興 保科洋 and of 復興 保科 洋 only look like a person.
  const isPieceAndComposer =
    texts.length === 2 || (texts.length === 3 && isSpacedPersonName(texts.slice(1)) && !texts[0]?.includes(' '));
  const startsWithPerson = isSpacedPersonName(texts.join(' ').split(' ')) && !isPieceAndComposer;
  if (startsWithPerson) return texts.length === 1 ? ['conductor'] : ['conductor', 'freePiece', 'composer'];
  const creditIndex = texts.findIndex((text) => splitPieceCell(text).composer !== undefined);
  if (creditIndex >= 0) return creditIndex === texts.length - 1 ? ['freePiece'] : ['freePiece', 'conductor'];
  const hasTwoPeople = texts.length > 2 && isPersonName(texts.at(-2) ?? '');
  return hasTwoPeople ? ['freePiece', 'composer', 'arranger', 'conductor'] : ['freePiece', 'composer'];
}

/** People take one or two words each from both ends; the piece takes the words that remain. */
function distributeTexts(cellTexts: string[], roles: ColumnRole[]): Cell[] {
  const texts = [...cellTexts];
  const pieceIndex = Math.max(0, roles.findIndex(isPieceRole));
  const cells: Cell[] = roles.slice(0, pieceIndex).map((role) => ({
    role,
    text: texts.splice(0, texts.length > roles.length && isSpacedPersonName(texts) ? 2 : 1).join(' '),
  }));

  const openRoles = roles.slice(pieceIndex);
  for (const role of openRoles.slice(1).reverse()) {
    openRoles.pop();
    const reservedCount = openRoles.filter((openRole) => openRole !== 'arranger').length;
    const wordCount = texts.length - 2 >= reservedCount && isSpacedPersonName(texts.slice(-2)) ? 2 : 1;
    const textsBefore = texts.slice(0, -wordCount);
    const followsPerson =
      PERSON_NAME_PATTERN.test(textsBefore.at(-1)?.replace(' ', '') ?? '') ||
      isSpacedPersonName(textsBefore.slice(1).slice(-2));
    if (textsBefore.length < reservedCount || (role === 'arranger' && !followsPerson)) continue;
    cells.push({ role, text: texts.splice(-wordCount).join(' ') });
  }
  return [...cells, { role: openRoles[0] ?? 'note', text: texts.join(' ') }];
}

/** True if the piece's ending shows where the composer starts, however many words the title has. */
function isPieceDelimited([composer, piece]: Cell[], roles: ColumnRole[]): boolean {
  if (roles.includes('conductor') || composer?.role !== 'composer' || piece?.role !== 'freePiece') return false;
  return isPersonName(composer.text) && (!piece.text.includes(' ') || PIECE_END_PATTERN.test(piece.text));
}

/** Assigns the free text after the name to the piece and people columns among `headerRoles`. */
export function assignTextColumns(tokens: Token[], headerRoles: ColumnRole[] | null): RowCells {
  const texts = joinCellWords(tokens);
  if (texts.length === 0) return { cells: [], warnings: [] };

  const roles = headerRoles?.filter((role) => TEXT_ROLES.includes(role)) ?? guessRoles(texts);
  const cells = distributeTexts(texts, roles);
  if (headerRoles !== null) {
    // Many pieces have no arranger, so with that column the number of texts proves nothing.
    const hasTextPerRole =
      roles.length === texts.length && cells.length === texts.length && !roles.includes('arranger');
    const fitsHeader = roles.length <= 1 || hasTextPerRole || isPieceDelimited(cells, roles);
    return { cells, warnings: fitsHeader ? [] : ['GUESSED_COLUMNS'] };
  }
  const isSplitCredible = cells.every(({ role, text }) =>
    isPieceRole(role) ? texts.includes(text) : isPersonName(text),
  );
  if (!isSplitCredible) return { cells, warnings: ['GUESSED_COLUMNS'] };
  // Unless the piece names its composer, only a header tells the composer from the conductor.
  const hasCredits = texts.some((text) => splitPieceCell(text).composer !== undefined);
  return { cells, warnings: hasCredits ? [] : ['MISSING_HEADER'] };
}
