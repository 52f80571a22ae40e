import { oc } from '@orpc/contract';
import { Competition, CompetitionFields, CompetitionSummary } from './competitions';
import { Cursor, Id, NoContent, Text, Timestamp } from './fields';
import { Image } from './media';
import { Performance } from './performances';
import { RejectionReason } from './review';
import { RowChangesInput } from './row-changes';
import { type } from './schema';

export const MAX_CONTRIBUTION_NOTE_LENGTH = 500;
export const MAX_DAILY_CONTRIBUTION_COUNT = 50;

export const CONTRIBUTIONS_ERRORS = {
  CONTRIBUTION_SOURCE_REQUIRED: 400,
  CONTRIBUTION_EMPTY: 400,
  CONTRIBUTION_ROW_UNLINKED: 400,
  CONTRIBUTION_ALREADY_REVIEWED: 409,
  CONTRIBUTION_CHANGED_AFTER_REVIEW: 409,
  CONTRIBUTION_REPLACED: 409,
  CONTRIBUTION_REVIEW_STALE: 409,
} as const;

const ContributionKind = type("'result' | 'program' | 'flyer'");
const ContributionStatus = type("'pending' | 'accepted' | 'rejected'");

/** The kinds whose target is a competition. A flyer is submitted and reviewed as a concert. */
export const COMPETITION_CONTRIBUTION_KINDS = ['result', 'program'] as const;
export const CompetitionContributionKind = type.enumerated(...COMPETITION_CONTRIBUTION_KINDS);

/** A contribution as its submitter sees it. */
export const Contribution = type({
  id: Id,
  kind: ContributionKind,
  /** The competition or, for a flyer, the concert. Null while that is not published. */
  targetId: Id.or('null'),
  /** Empty for a flyer that was submitted without a title. */
  title: 'string',
  status: ContributionStatus,
  pointsAwarded: 'number',
  rejectionReason: 'string | null',
  createdAt: Timestamp,
  reviewedAt: Timestamp.or('null'),
});
export type Contribution = typeof Contribution.infer;

export const ReportedCompetition = CompetitionFields.omit('sourceNote', 'sourceUrl');
export type ReportedCompetition = typeof ReportedCompetition.infer;

export const ContributionFields = CompetitionFields.pick('sourceUrl').merge({
  /** Chosen by the client, so that a retried request cannot create a second contribution. */
  contributionId: Id,
  kind: CompetitionContributionKind,
  note: Text.to(`string <= ${MAX_CONTRIBUTION_NOTE_LENGTH}`),
});

/** Exactly one of `competitionId` and `reportedCompetition` must be null. */
export const ContributionInput = ContributionFields.merge({
  competitionId: Id.or('null'),
  reportedCompetition: ReportedCompetition.or('null'),
  changes: RowChangesInput,
  sourceImageId: Id.or('null'),
});
export type ContributionInput = typeof ContributionInput.infer;

interface ContributionParts {
  hasPhoto: boolean;
  hasLink: boolean;
  /** True if it edits a row or reports a competition. */
  hasContent: boolean;
}

/** A photo alone is a complete contribution. Without one, both a link and content are required. */
export function findContributionError({
  hasPhoto,
  hasLink,
  hasContent,
}: ContributionParts): 'CONTRIBUTION_SOURCE_REQUIRED' | 'CONTRIBUTION_EMPTY' | null {
  if (hasPhoto) return null;
  if (!hasLink) return 'CONTRIBUTION_SOURCE_REQUIRED';
  return hasContent ? null : 'CONTRIBUTION_EMPTY';
}

const EditableRow = Performance.merge({ id: Id.or('null') });

/** A pending contribution, applied to the current rows of its competition. */
export const ContributionReview = type({
  id: Id,
  kind: CompetitionContributionKind,
  submitterName: 'string | null',
  createdAt: Timestamp,
  note: 'string',
  sourceUrl: 'string | null',
  sourceImage: Image.or('null'),
  /** Null for a reported competition that is to be created, and for a competition that was deleted. */
  competition: Competition.or('null'),
  reportedCompetition: ReportedCompetition.or('null'),
  /** The stored competitions that the reported one may be. */
  similarCompetitions: CompetitionSummary.array(),
  /** The rows as they would be after acceptance. */
  proposedRows: EditableRow.array(),
  /** The edits that `proposedRows` omits, because the same values were changed after submission. */
  conflicts: type({ before: EditableRow.or('null'), after: EditableRow.or('null') }).array(),
});
export type ContributionReview = typeof ContributionReview.infer;

/** `competitionId` applies a reported competition to one of its `similarCompetitions`. */
export const ContributionReviewInput = type({ contributionId: Id, 'competitionId?': Id });
export type ContributionReviewInput = typeof ContributionReviewInput.infer;

/** The contribution as the editor amended it. Exactly one of `competitionId` and `newCompetition` must be null. */
export const AcceptanceInput = type({
  contributionId: Id,
  /** The review's `createdAt`, which changes when a retry replaces the contribution. */
  'expectedCreatedAt?': Timestamp.exactlyLength('YYYY-MM-DDTHH:mm:ss.sssZ'.length),
  kind: CompetitionContributionKind,
  competitionId: Id.or('null'),
  newCompetition: CompetitionFields.or('null'),
  changes: RowChangesInput,
});
export type AcceptanceInput = typeof AcceptanceInput.infer;

export const RejectionInput = type({ contributionId: Id, reason: RejectionReason });
export type RejectionInput = typeof RejectionInput.infer;

export const contributionsContract = {
  list: oc
    .route({ method: 'GET', path: '/me/contributions' })
    .input(type({ 'cursor?': Cursor }))
    .output(type({ items: Contribution.array(), nextCursor: 'string | null' })),
  submit: oc
    .route({ method: 'PUT', path: '/me/contributions/{contributionId}' })
    .input(ContributionInput)
    .output(NoContent),
  getReview: oc
    .route({ method: 'GET', path: '/editor/contributions/{contributionId}' })
    .input(ContributionReviewInput)
    .output(ContributionReview),
  accept: oc
    .route({ method: 'POST', path: '/editor/contributions/{contributionId}/acceptance' })
    .input(AcceptanceInput)
    .output(type({ competitionId: Id, pointsAwarded: 'number' })),
  reject: oc
    .route({ method: 'POST', path: '/editor/contributions/{contributionId}/rejection' })
    .input(RejectionInput)
    .output(NoContent),
};
