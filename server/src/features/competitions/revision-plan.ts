import { randomUUID } from 'node:crypto';
import {
  hasSource,
  type CompetitionReference,
  type CompetitionSaveInput,
  type PerformanceChange,
} from '@wind-band/contract/competitions';
import {
  sortPerformances,
  toPerformanceInput,
  type Performance,
  type PerformanceInput,
} from '@wind-band/contract/performances';
import { ApiError } from '../../http/api-error';
import { listPerformanceChanges, type PerformanceRow } from './changes';
import type { StoredCompetition } from './queries';
import { listRetractions, type Retraction } from './retractions';

/** What saving an input would change. */
export interface RevisionPlan {
  /** The rows to store, sorted, each with an id. */
  rows: PerformanceRow[];
  /** The differences from the stored rows. */
  savedChanges: PerformanceChange[];
  /** The differences from the rows that readers last saw. Empty when a draft is saved. */
  publishedChanges: PerformanceChange[];
  retractions: Retraction[];
}

export function requireExpectedRevision(
  stored: StoredCompetition | undefined,
  { competitionId, expectedRevision }: CompetitionReference,
): void {
  if (stored === undefined && expectedRevision > 0)
    throw new ApiError('NOT_FOUND', `competitionId=${competitionId} does not exist`);
  if (stored !== undefined && stored.revision !== expectedRevision) {
    throw new ApiError(
      'STALE_REVISION',
      `competitionId=${competitionId} has revision=${stored.revision}, expected ${expectedRevision}`,
    );
  }
}

/** Validates `input` against the stored competition, which is undefined for a new one. */
export function planRevision(stored: StoredCompetition | undefined, input: CompetitionSaveInput): RevisionPlan {
  requireExpectedRevision(stored, input);
  if (input.status === 'published' && !hasSource(input)) {
    throw new ApiError('SOURCE_REQUIRED', 'status=published requires sourceNote or sourceUrl');
  }
  const storedRows = stored?.performances.map(toPerformanceRow) ?? [];
  requireStoredRowIds(input.performances, storedRows);

  const rows = sortPerformances(input.performances).map(completeRow);
  const publishedChanges =
    input.status === 'published' ? listPerformanceChanges(getLastPublishedRows(stored) ?? [], rows) : [];
  return {
    rows,
    savedChanges: listPerformanceChanges(storedRows, rows),
    publishedChanges,
    retractions: listRetractions(publishedChanges, rows),
  };
}

/** Returns null for a competition that was never published. */
export function getLastPublishedRows(stored: StoredCompetition | undefined): PerformanceRow[] | null {
  return stored?.status === 'published'
    ? stored.performances.map(toPerformanceRow)
    : (stored?.withdrawnPerformances ?? null);
}

export function toPerformanceRow(performance: Performance): PerformanceRow {
  return { ...toPerformanceInput(performance), id: performance.id };
}

function completeRow(row: PerformanceInput): PerformanceRow {
  // A printed label such as 優秀賞 or 辞退 is the outcome, so the row is not pending.
  const award = row.award === 'pending' && row.awardLabel !== null ? 'none' : row.award;
  return { ...row, id: row.id ?? randomUUID(), award, groupIds: [...new Set(row.groupIds)] };
}

function requireStoredRowIds(rows: PerformanceInput[], storedRows: PerformanceRow[]): void {
  const unusedIds = new Set(storedRows.map((row) => row.id));
  for (const { id } of rows) {
    if (id === null) continue;
    if (!unusedIds.has(id))
      throw new ApiError('INVALID_INPUT', `performance id=${id} is repeated or belongs to no row of this competition`);
    unusedIds.delete(id);
  }
}
