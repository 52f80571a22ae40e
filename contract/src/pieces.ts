import { oc } from '@orpc/contract';
import { GroupResult } from './competitions';
import { Cursor, Integer, MAX_YEAR, Text } from './fields';
import { SearchText } from './groups';
import { MAX_PIECE_TEXT_LENGTH, MAX_REQUIRED_PIECE_NUMBER } from './performances';
import { type } from './schema';

const EXCERPT_PATTERN = /(?<=[」』》曲番])\s*より.*|(?<=.)より(?:\s.*)?$/;

/** Returns 歌劇「星の王女」 for 歌劇「星の王女」より 夜明け. All excerpts of a work count as one piece. */
export function removeExcerpt(title: string): string {
  return title.replace(EXCERPT_PATTERN, '').trim();
}

const PieceText = Text.to(`string <= ${MAX_PIECE_TEXT_LENGTH}`);

/** Identifies a piece by its printed title and composer, a required piece also (or only) by its year and number. */
export const Piece = type({
  'title?': PieceText,
  'composer?': PieceText,
  'year?': Integer.to(`0 <= number.integer <= ${MAX_YEAR}`),
  'requiredPieceNumber?': Integer.to(`1 <= number.integer <= ${MAX_REQUIRED_PIECE_NUMBER}`),
});
export type Piece = typeof Piece.infer;

export const PieceSummary = type({
  title: 'string',
  composer: 'string | null',
  /** The year in which the piece was a required piece. Null for a free piece. */
  year: 'number | null',
  requiredPieceNumber: 'number | null',
});
export type PieceSummary = typeof PieceSummary.infer;

export const PieceStatistics = type({
  performanceCount: 'number',
  awardCounts: { gold: 'number', silver: 'number', bronze: 'number' },
});
export type PieceStatistics = typeof PieceStatistics.infer;

export const piecesContract = {
  search: oc
    .route({ method: 'GET', path: '/public/pieces' })
    .input(type({ text: SearchText, 'cursor?': Cursor }))
    .output(type({ items: PieceSummary.array(), nextCursor: 'string | null' })),
  listPerformances: oc
    .route({ method: 'GET', path: '/public/piece-performances' })
    .input(Piece.merge({ 'cursor?': Cursor }))
    .output(type({ items: GroupResult.array(), nextCursor: 'string | null' })),
  getStatistics: oc.route({ method: 'GET', path: '/public/piece-statistics' }).input(Piece).output(PieceStatistics),
};
