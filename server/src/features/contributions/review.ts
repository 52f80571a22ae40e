import { applyRowChanges } from '@wind-band/contract/apply-row-changes';
import {
  CompetitionContributionKind,
  type ContributionReview,
  type ContributionReviewInput,
  type RejectionInput,
  type ReportedCompetition,
} from '@wind-band/contract/contributions';
import type { RowChanges } from '@wind-band/contract/row-changes';
import type { ServerContext, UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { getCompetition } from '../competitions/service';
import { recordRejection } from './decisions';
import { loadRowChanges, readPayload } from './payload';
import { lockContribution, type StoredContribution } from './queries';
import { findContributionWithSource, listSimilarCompetitions } from './review-queries';

/** Throws unless `contribution` is a result or program that awaits its review. */
export function requirePending(
  contribution: StoredContribution | undefined,
  contributionId: string,
): asserts contribution is StoredContribution {
  if (contribution === undefined || contribution.kind === 'flyer') {
    throw new ApiError('NOT_FOUND', `contributionId=${contributionId} is no result or program contribution`);
  }
  if (contribution.status !== 'pending') {
    throw new ApiError(
      'CONTRIBUTION_ALREADY_REVIEWED',
      `contributionId=${contributionId} has status=${contribution.status}, expected pending`,
    );
  }
}

/** A competition without an area is missing from the prefecture filter, so its groups' prefectures are the default. */
function applyDefaultArea(reported: ReportedCompetition, { edits }: RowChanges): ReportedCompetition {
  if (reported.level === 'national' || reported.prefectures.length > 0) return reported;

  const groups = edits.flatMap(({ after }) => after?.groups ?? []);
  return { ...reported, prefectures: [...new Set(groups.map((group) => group.prefecture))] };
}

export async function getContributionReview(
  context: ServerContext,
  input: ContributionReviewInput,
): Promise<ContributionReview> {
  const { database } = context;
  const contribution = await findContributionWithSource(database, input.contributionId);
  requirePending(contribution, input.contributionId);

  const payload = await readPayload(database, contribution);
  const changes = await loadRowChanges(database, payload.changes);
  const reportedCompetition = payload.reportedCompetition && applyDefaultArea(payload.reportedCompetition, changes);
  const competitionId = contribution.competitionId ?? input.competitionId;
  const competition = competitionId === undefined ? null : await getCompetition(context, competitionId);
  const { rows, conflicts } = applyRowChanges(competition?.performances ?? [], changes);
  return {
    ...contribution,
    kind: CompetitionContributionKind.assert(contribution.kind),
    competition,
    reportedCompetition,
    similarCompetitions:
      reportedCompetition === null ? [] : await listSimilarCompetitions(database, reportedCompetition),
    proposedRows: rows,
    conflicts,
  };
}

export function rejectContribution(
  { database, user, clock }: UserContext,
  { contributionId, reason }: RejectionInput,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const contribution = await lockContribution(transaction, contributionId);
    requirePending(contribution, contributionId);
    await recordRejection(transaction, contribution, { editorId: user.id, reviewedAt: clock.getCurrentTime(), reason });
  });
}
