import { isComposerName, isPersonName } from './person-names';
import { splitOutsideBrackets } from './text';
import { parsePieceNumber } from './values';

interface Credits {
  composer?: string;
  arranger?: string;
}

/** Brackets at the end of a title that hold no composer: (1947年版), (抜粋). */
const TITLE_REMARK_PATTERN = /[0-9０-９Ⅰ-Ⅻ](?!世)|版|抜粋|より|から|楽章|ため|による|初演|不明/;
const LEADING_NUMBER_PATTERN =
  /^(?:課題曲|課)?\s?([[(（]?(?:[Ⅰ-Ⅴ①-⑤]|(?:IV|V|I{1,3}|[1-5１-５])(?![A-Za-z0-9０-９つ]))[\])）]?)[\s.．:：/／・,、]*(.*)$/;

function removeCreditLabel(text: string): string {
  return text.replace(/^\s?(?:[作編]曲者?[\s:：]?|arr\.)|[\s(（]?(?:[作編]曲|編)[)）]?\s?$/gi, '').trim();
}

/** Reads レハール/鈴木英史, レハール（鈴木英史 編） and レハール arr. 鈴木英史. */
export function splitComposerCell(text: string): Credits {
  const [composer = '', ...arrangers] = text
    .replace(/[(（]([^()（）]{3,})[)）]$/, '/$1')
    .split(/[/／]|\s(?=arr\.|編曲[:：])/i);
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
  const [title, credits] = splitAtSlash(text) ?? /^(.+)[(（]([^()（）]+)[)）]$/.exec(text)?.slice(1) ?? [];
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
  const [beforeLabel = '', afterLabel] = text
    .replace(/^[[【(（]課(?:題曲)?[\]】)）]\s?/, '')
    .split(/[[【(（]自(?:由曲)?[\]】)）]|自由曲[:：]?/);
  if (afterLabel !== undefined) return { requiredText: beforeLabel.trim(), freeText: afterLabel.trim() };
  const { pieceNumber, rest } = splitPieceNumber(beforeLabel);
  return { requiredText: String(pieceNumber ?? ''), freeText: rest };
}
