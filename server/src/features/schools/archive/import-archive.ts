import type { Database } from '../../../database/connection';
import { listFieldChanges, listPerformanceChanges } from '../../competitions/changes';
import { lockCompetition } from '../../competitions/queries';
import { toPerformanceRow } from '../../competitions/revision-plan';
import { groupByCompetition, type ArchiveCompetition } from './archive-competitions';
import type { ArchiveRow } from './archive-file';
import { hasOverlappingCompetition, lockArchiveImport } from './archive-queries';
import { writeArchiveRevision } from './archive-writer';
import { mergeArchiveRows } from './merge-rows';
import { createMissingGroups, matchRows, type MatchedRow } from './row-matching';

export interface CompetitionReport {
  competition: ArchiveCompetition;
  /** `edited`: an editor changed or deleted it after an import. `duplicate`: another competition has its results. */
  status: 'created' | 'updated' | 'unchanged' | 'edited' | 'duplicate';
  unmatchedRows: MatchedRow[];
}

interface ImportRun {
  competitionKeys: string[];
  importedAt: Date;
}

async function importCompetition(
  transaction: Database,
  competition: ArchiveCompetition,
  run: ImportRun,
): Promise<CompetitionReport> {
  const earlierImport = await lockArchiveImport(transaction, competition.key);
  const stored = earlierImport?.competitionId
    ? await lockCompetition(transaction, earlierImport.competitionId)
    : undefined;
  if (stored?.revision !== earlierImport?.revision) return { competition, status: 'edited', unmatchedRows: [] };

  await createMissingGroups(transaction, competition.rows);
  const storedRows = stored?.performances.map(toPerformanceRow) ?? [];
  const { rows, unmatchedRows } = mergeArchiveRows(storedRows, await matchRows(transaction, competition.rows));

  const groupIds = rows.flatMap((row) => row.groupIds);
  const overlapFilter = { competition, groupIds, excludedKeys: run.competitionKeys };
  if (stored === undefined && (await hasOverlappingCompetition(transaction, overlapFilter))) {
    return { competition, status: 'duplicate', unmatchedRows: [] };
  }

  const fieldChanges = listFieldChanges(stored, { ...competition.fields, hasDate: competition.hasDate });
  const performanceChanges = listPerformanceChanges(storedRows, rows);
  if (rows.length === 0 || fieldChanges.length + performanceChanges.length === 0) {
    return { competition, status: 'unchanged', unmatchedRows };
  }

  await writeArchiveRevision(transaction, {
    competition,
    stored,
    rows,
    fieldChanges,
    performanceChanges,
    createdAt: run.importedAt,
  });
  return { competition, status: stored === undefined ? 'created' : 'updated', unmatchedRows };
}

/** Imports each competition in its own transaction and yields its report. An interrupted run can be repeated. */
export async function* importArchive(
  database: Database,
  rows: ArchiveRow[],
  importedAt: Date,
): AsyncGenerator<CompetitionReport> {
  const competitions = groupByCompetition(rows);
  const run = { competitionKeys: competitions.map((competition) => competition.key), importedAt };
  for (const competition of competitions) {
    yield await database.transaction().execute((transaction) => importCompetition(transaction, competition, run));
  }
}
