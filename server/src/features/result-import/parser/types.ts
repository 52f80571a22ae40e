import type { Award } from '@wind-band/contract/performances';
import type { RowWarning, SheetLine, SheetLineError, SheetRow } from '@wind-band/contract/result-import';

/** One logical line of a sheet. A quoted cell or a wrapped row spans several `sourceLines`. */
export interface Line {
  lineNumber: number;
  sourceLines: SheetLine[];
  /** For a delimited line, its non-empty cells joined by CELL_GAP. */
  text: string;
  /** Null unless a delimiter splits the line into two or more non-empty cells. */
  cells: string[] | null;
  /** The index of the first non-empty cell, which is also known if `cells` is null. */
  firstCellIndex: number;
  /** True if the parser decided that the line wraps, rather than reading that from quotes. */
  isJoined: boolean;
}

export type ErrorCode = SheetLineError['code'];

export type ColumnRole =
  | 'order'
  | 'serial'
  | 'bracketedNumber'
  | 'groupName'
  | 'outcome'
  | 'pastOutcome'
  | 'flag'
  | 'note'
  | 'division'
  | 'block'
  | 'date'
  | 'prefecture'
  | 'municipality'
  | 'origin'
  | 'requiredPiece'
  | 'bothPieces'
  | 'freePiece'
  | 'composer'
  | 'arranger'
  | 'conductor'
  | 'instrumentation'
  | 'score'
  | 'ignored'
  | 'unknown';

export interface Column {
  role: ColumnRole;
  title: string;
}

export interface Cell {
  role: ColumnRole;
  text: string;
  /** The column's title. In a `flag` column it is what a mark means: 代表, 金賞. */
  title?: string;
}

/** The cells of one row, each with its role. */
export interface RowCells {
  cells: Cell[];
  warnings: RowWarning[];
}

export interface OutcomeWord {
  /** A `grade` (優秀, 辞退) takes the place of gold, silver or bronze; a `prize` (朝日賞) comes on top. */
  kind: Exclude<Award, 'none' | 'pending'> | 'grade' | 'prize' | 'representative' | 'runnerUp' | 'unknownMark';
  text: string;
  /** The cell that was read as this word only because of its column's title: ○, （○）. */
  checkMark?: string;
}

/** What each mark means. A mark that says nothing about the outcome (※は初出場) maps to no words. */
export type Legend = Map<string, OutcomeWord[]>;

export interface ParsedRow extends Omit<SheetRow, 'matchStatus' | 'groups' | 'candidates'> {
  /** The city or town printed beside the name, which tells schools of the same name apart. */
  municipality: string | null;
}

/** A row whose outcome can still be extended by a heading above it or a list below it. */
export interface Entry extends Omit<ParsedRow, 'award' | 'awardLabel' | 'representative' | 'runnerUp'> {
  outcomeWords: OutcomeWord[];
  /** True for an item of a list such as 代表：A中、B中, which usually names a row printed elsewhere. */
  isReference: boolean;
  /** True if a word such as 山形県代表 stands beside the name. */
  hasOrigin: boolean;
}
