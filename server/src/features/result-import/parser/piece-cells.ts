import { isComposerName, isPersonName } from './person-names';
import { splitOutsideBrackets } from './text';
import { parsePieceNumber } from './values';
import {
  BRACKETED_ARRANGER_PATTERN,
  CREDIT_LABEL_PATTERN,
  CREDIT_SEPARATOR_PATTERN,
  FREE_PIECE_LABEL_PATTERN,
  LEADING_NUMBER_PATTERN,
  REQUIRED_PIECE_LABEL_PATTERN,
  TITLE_AND_BRACKETS_PATTERN,
  TITLE_REMARK_PATTERN,
} from './vocabulary/pieces';

interface Credits {
  composer?: string;
  arranger?: string;
}

function removeCreditLabel(text: string): string {
  return text.replace(CREDIT_LABEL_PATTERN, '').trim();
}

/** Reads レハール/鈴木英史, レハール（鈴木英史 編） and レハール arr. 鈴木英史. */
export function splitComposerCell(text: string): Credits {
  const [composer = '', ...arrangers] = text.replace(BRACKETED_ARRANGER_PATTERN, '/$1').split(CREDIT_SEPARATOR_PATTERN);
  return {
    composer: removeCreditLabel(composer) || undefined,
    arranger: arrangers.map(removeCreditLabel).filter(Boolean).join('・') || undefined,
  };
}

/** A slash also separates movements (組曲より 前奏曲／終曲), so after より only a known composer ends the title. */
function splitAtSlash(text: string): [title: string, credits: string] | null {
  const parts = splitOutsideBrackets(text, '/／');
  const listsMovements = /より./.test(parts[0] ?? '');
  const creditIndex = listsMovements
    ? parts.findIndex(
        (part, index) => index >= Math.max(1, parts.length - 2) && isPersonName(part) && isComposerName(part),
      )
    : 1;
  if (creditIndex < 0 || parts.length < 2) return null;
  return [parts.slice(0, creditIndex).join('／'), parts.slice(creditIndex).join('/')];
}

/** Reads 曲名(作曲者/編曲者) and 曲名／作曲者. */
export function splitPieceCell(text: string): Credits & { freePiece: string } {
  const [title, credits] = splitAtSlash(text) ?? TITLE_AND_BRACKETS_PATTERN.exec(text)?.slice(1) ?? [];
  if (title === undefined || credits === undefined || TITLE_REMARK_PATTERN.test(credits)) return { freePiece: text };
  return { freePiece: title.trim(), ...splitComposerCell(credits) };
}

/** Splits Ⅲ 行進曲「春」 into the number of the required piece and the text after it. */
export function splitPieceNumber(text: string): { pieceNumber: number | null; rest: string } {
  if (parsePieceNumber(text) !== null) return { pieceNumber: parsePieceNumber(text), rest: '' };
  const [, numeral = '', rest = text] = LEADING_NUMBER_PATTERN.exec(text) ?? [];
  return { pieceNumber: parsePieceNumber(numeral), rest };
}

/** Splits a cell of both pieces: Ⅲ／風紋, or [課] Ⅲ 行進曲「春」 [自] 風紋. */
export function splitBothPiecesCell(text: string): { requiredText: string; freeText: string } {
  const [beforeLabel = '', afterLabel] = text.replace(REQUIRED_PIECE_LABEL_PATTERN, '').split(FREE_PIECE_LABEL_PATTERN);
  if (afterLabel !== undefined) return { requiredText: beforeLabel.trim(), freeText: afterLabel.trim() };
  const { pieceNumber, rest } = splitPieceNumber(beforeLabel);
  return { requiredText: String(pieceNumber ?? ''), freeText: rest };
}
