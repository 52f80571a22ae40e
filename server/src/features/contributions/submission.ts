import { isDeepStrictEqual } from 'node:util';
import {
  findContributionError,
  MAX_DAILY_CONTRIBUTION_COUNT,
  type ContributionInput,
} from '@wind-band/contract/contributions';
import type { UserContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { DAY_SECONDS, type RateLimit } from '../../http/rate-limiter';
import { getPublishedCompetition } from '../competitions/service';
import { requireOwnImages } from '../media/service';
import { formatCompetitionTitle, type ContributionPayload } from './payload';
import { lockContribution, upsertSubmission, type StoredContribution } from './queries';

const CONTRIBUTIONS_PER_USER: RateLimit = {
  name: 'contributions_per_user',
  maxCount: MAX_DAILY_CONTRIBUTION_COUNT,
  windowSeconds: DAY_SECONDS,
};

async function getTarget(
  context: UserContext,
  { competitionId, reportedCompetition }: ContributionInput,
): Promise<{ title: string; rowIds: (string | null)[] }> {
  if (competitionId === null && reportedCompetition !== null) {
    return { title: formatCompetitionTitle(reportedCompetition), rowIds: [] };
  }
  if (competitionId !== null && reportedCompetition === null) {
    const competition = await getPublishedCompetition(context, competitionId);
    return { title: formatCompetitionTitle(competition), rowIds: competition.performances.map((row) => row.id) };
  }
  throw new ApiError('INVALID_INPUT', 'exactly one of competitionId and reportedCompetition must be null');
}

/** Drops the edits of rows other than `rowIds`, which must not count towards points. */
function buildPayload(
  { reportedCompetition, changes }: ContributionInput,
  rowIds: (string | null)[],
): ContributionPayload {
  const edits = changes.edits.filter(({ before }) => before === null || rowIds.includes(before.id));
  return { reportedCompetition, changes: { ...changes, edits } };
}

/** A reviewed contribution cannot be replaced, so a retry with other content must fail instead of being dropped. */
function requireSameContent(
  reviewed: StoredContribution,
  payload: ContributionPayload,
  sourceImageId: string | null,
): void {
  if (isDeepStrictEqual(reviewed.payload, payload) && reviewed.sourceImageId === sourceImageId) return;
  throw new ApiError(
    'CONTRIBUTION_CHANGED_AFTER_REVIEW',
    `contributionId=${reviewed.id} was reviewed with other content; submit with a new contributionId`,
  );
}

export async function submitContribution(context: UserContext, input: ContributionInput): Promise<void> {
  const { database, user, clock, rateLimiter } = context;
  const { contributionId, reportedCompetition, changes, ...columns } = input;
  const errorCode = findContributionError({
    hasPhoto: input.sourceImageId !== null,
    hasLink: input.sourceUrl !== null,
    hasContent: changes.edits.length > 0 || reportedCompetition !== null,
  });
  if (errorCode !== null) {
    throw new ApiError(errorCode, 'expected sourceImageId, or sourceUrl with changes.edits or reportedCompetition');
  }

  const { title, rowIds } = await getTarget(context, input);

  await rateLimiter.consume(CONTRIBUTIONS_PER_USER, user.id);
  await database.transaction().execute(async (transaction) => {
    const stored = await lockContribution(transaction, contributionId);
    if (stored?.userId === user.id && stored.status !== 'pending') {
      // performanceIds includes the rows that the acceptance removed.
      const payload = buildPayload(input, [...rowIds, ...stored.performanceIds]);
      return requireSameContent(stored, payload, input.sourceImageId);
    }

    await requireOwnImages(transaction, user.id, [input.sourceImageId]);
    const isSaved = await upsertSubmission(transaction, {
      ...columns,
      id: contributionId,
      userId: user.id,
      title,
      payload: buildPayload(input, rowIds),
      createdAt: clock.getCurrentTime(),
    });
    if (!isSaved) throw new ApiError('CONFLICT', `contributionId=${contributionId} belongs to another contribution`);
  });
}
