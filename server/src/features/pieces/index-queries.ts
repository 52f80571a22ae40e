import type { CompetitionSummary } from '@wind-band/contract/competitions';
import { getSchoolYear } from '@wind-band/contract/tokyo-time';
import { matchAnyId } from '../../database/column-types';
import type { Database } from '../../database/connection';
import type { PieceSpelling } from '../../database/schema';
import type { PerformanceRow } from '../competitions/changes';
import { buildComposerKey, buildNumberKey, buildTitleKey, normalizePieceText } from './piece-keys';

interface PlayedPiece extends PieceSpelling {
  isRequired: boolean;
  numberKey: string | null;
}

function buildSpelling(title: string, composer: string): PieceSpelling {
  return {
    titleKey: buildTitleKey(title),
    composerKey: buildComposerKey(composer),
    searchText: `${normalizePieceText(title)} ${normalizePieceText(composer)}`,
  };
}

function listPlayedPieces(row: PerformanceRow, year: number): PlayedPiece[] {
  const numberKey = row.requiredPieceNumber === null ? null : buildNumberKey(year, row.requiredPieceNumber);
  return [
    { ...buildSpelling(row.requiredPiece ?? '', ''), isRequired: true, numberKey },
    { ...buildSpelling(row.freePiece ?? '', row.composer ?? ''), isRequired: false, numberKey: null },
  ].filter((piece) => piece.titleKey !== '' || piece.numberKey !== null);
}

async function insertSpellings(transaction: Database, pieces: PieceSpelling[]): Promise<void> {
  const spellings = pieces
    .filter(({ titleKey }) => titleKey !== '')
    .map(({ titleKey, composerKey, searchText }) => ({ titleKey, composerKey, searchText }));
  if (spellings.length === 0) return;

  // Inserting in one order keeps two concurrent saves from deadlocking.
  await transaction
    .insertInto('pieceSpelling')
    .values(spellings.toSorted((left, right) => (JSON.stringify(left) < JSON.stringify(right) ? -1 : 1)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call after every write of a competition's rows. The pieces of a draft are left out. */
export async function replacePiecePerformances(
  transaction: Database,
  { status, date, level }: Pick<CompetitionSummary, 'status' | 'date' | 'level'>,
  rows: PerformanceRow[],
): Promise<void> {
  const rowIds = rows.map((row) => row.id);
  await transaction.deleteFrom('piecePerformance').where('performanceId', '=', matchAnyId(rowIds)).execute();
  if (status !== 'published') return;

  const year = getSchoolYear(date);
  const pieces = rows.flatMap((row) =>
    listPlayedPieces(row, year).map((piece) => ({ ...piece, performanceId: row.id, award: row.award, date, level })),
  );
  if (pieces.length === 0) return;

  await transaction
    .insertInto('piecePerformance')
    .values(pieces.map(({ searchText, ...columns }) => columns))
    .execute();
  await insertSpellings(transaction, pieces);
}
