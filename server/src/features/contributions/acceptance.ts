import { randomUUID } from 'node:crypto';
import { applyRowChanges } from '@wind-band/contract/apply-row-changes';
import type { Competition, CompetitionFields } from '@wind-band/contract/competitions';
import type { AcceptanceInput } from '@wind-band/contract/contributions';
import { toPerformanceInput, type Performance } from '@wind-band/contract/performances';
import { listRowEdits, locateRowEdits, type RowChanges } from '@wind-band/contract/row-changes';
import type { UserContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../http/api-error';
import { lockCompetition } from '../competitions/queries';
import { writeRevision } from '../competitions/revision-writer';
import { recordAcceptance, type Review } from './decisions';
import { loadRowChanges, readPayload } from './payload';
import { lockContribution, updateContribution } from './queries';
import { requirePending } from './review';
import { hasCoveringContribution } from './review-queries';

/** A stored competition, or a new one at revision 0. */
type Target = CompetitionFields & Pick<Competition, 'id' | 'status' | 'revision' | 'performances'>;

async function lockTarget(transaction: Database, { competitionId, newCompetition }: AcceptanceInput): Promise<Target> {
  if (competitionId === null && newCompetition !== null) {
    return { ...newCompetition, id: randomUUID(), status: 'published', revision: 0, performances: [] };
  }
  if (competitionId !== null && newCompetition === null) {
    const competition = await lockCompetition(transaction, competitionId);
    if (competition === undefined) throw new ApiError('NOT_FOUND', `competitionId=${competitionId} does not exist`);
    return competition;
  }
  throw new ApiError('INVALID_INPUT', 'exactly one of competitionId and newCompetition must be null');
}

/** Keeps the target's status, so a withdrawn competition stays a draft. */
async function saveChanges(
  transaction: Database,
  target: Target,
  changes: RowChanges,
  review: Review,
): Promise<Target> {
  const { rows, conflicts } = applyRowChanges(target.performances, changes);
  if (conflicts.length > 0) {
    throw new ApiError(
      'CONTRIBUTION_REVIEW_STALE',
      `${conflicts.length} edits conflict with revision=${target.revision}`,
    );
  }
  const unlinkedRow = rows.find((row) => row.groups.length === 0);
  if (unlinkedRow !== undefined) {
    throw new ApiError('CONTRIBUTION_ROW_UNLINKED', `the row with groupName=${unlinkedRow.groupName} has no group`);
  }
  if (target.revision > 0 && listRowEdits(target.performances, rows).length === 0) return target;

  const performances = rows.map(toPerformanceInput);
  return writeRevision(
    transaction,
    { ...target, competitionId: target.id, expectedRevision: target.revision, performances },
    { editorId: review.editorId, savedAt: review.reviewedAt },
  );
}

function listEditedRowIds(savedRows: Performance[], changes: RowChanges): string[] {
  return locateRowEdits(savedRows, changes).flatMap(({ before, current }) => before?.id ?? current?.id ?? []);
}

/** A contribution covers the rows that it edits. A photo alone covers those transcribed from it, or else all rows. */
function listCoveredRowIds(savedRows: Performance[], submitted: RowChanges, accepted: RowChanges): string[] {
  const candidates = [listEditedRowIds(savedRows, submitted), listEditedRowIds(savedRows, accepted)];
  return candidates.find((rowIds) => rowIds.length > 0) ?? savedRows.map((row) => row.id);
}

export function acceptContribution(
  { database, user, clock }: UserContext,
  input: AcceptanceInput,
): Promise<{ competitionId: string; pointsAwarded: number }> {
  const { contributionId, expectedCreatedAt, kind } = input;
  const review = { editorId: user.id, reviewedAt: clock.getCurrentTime() };

  return database.transaction().execute(async (transaction) => {
    const contribution = await lockContribution(transaction, contributionId);
    requirePending(contribution, contributionId);
    if (expectedCreatedAt !== undefined && expectedCreatedAt !== contribution.createdAt) {
      throw new ApiError(
        'CONTRIBUTION_REPLACED',
        `contributionId=${contributionId} was replaced at createdAt=${contribution.createdAt}`,
      );
    }

    // The competition's lock also orders simultaneous duplicates, so that only the first earns points.
    const target = await lockTarget(transaction, input);
    const payload = await readPayload(transaction, contribution);
    const submitted = await loadRowChanges(transaction, payload.changes);
    const accepted = await loadRowChanges(transaction, input.changes);
    const competition = await saveChanges(transaction, target, accepted, review);

    const performanceIds = listCoveredRowIds(competition.performances, submitted, accepted);
    const coverage = { competitionId: competition.id, kind, performanceIds };
    const isDuplicate = await hasCoveringContribution(transaction, coverage);
    await updateContribution(transaction, contributionId, coverage);
    const pointsAwarded = await recordAcceptance(transaction, { ...contribution, kind }, { ...review, isDuplicate });
    return { competitionId: competition.id, pointsAwarded };
  });
}
