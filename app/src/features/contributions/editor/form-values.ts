import { applyRowChanges } from '@wind-band/contract/apply-row-changes';
import { CompetitionFields } from '@wind-band/contract/competitions';
import type { AcceptanceInput, ContributionReview } from '@wind-band/contract/contributions';
import { sortPerformances, type Performance } from '@wind-band/contract/performances';
import { buildRowChanges, buildRowChangesInput, type RowEdit } from '@wind-band/contract/row-changes';
import { type } from '@wind-band/contract/schema';
import { createEmptyReport, RowFormValues } from '../row-form-values';

export const ReviewFormValues = RowFormValues.merge(CompetitionFields).merge({
  /** The `createdAt` of the contribution that the rows came from, which a refetch of the review must not change. */
  expectedCreatedAt: 'string',
  conflicts: type('object[]').as<RowEdit[]>(),
});
export type ReviewFormValues = typeof ReviewFormValues.infer;

/** `photoSourceNote` is the source that a new competition names if the contribution has a photo. */
export function createInitialValues(review: ContributionReview, photoSourceNote: string): ReviewFormValues {
  const { competition, reportedCompetition, sourceImage, sourceUrl, kind, proposedRows, conflicts } = review;
  const newCompetition = {
    ...(reportedCompetition ?? createEmptyReport()),
    sourceNote: sourceImage === null ? '' : photoSourceNote,
    sourceUrl,
  };
  return {
    ...(competition === null ? newCompetition : CompetitionFields.assert(competition)),
    kind,
    baseRows: competition?.performances ?? [],
    rows: sortPerformances(proposedRows),
    expectedCreatedAt: review.createdAt,
    conflicts,
  };
}

/** Applies the form's edits to `latestRows`. Those that would undo a later change join `conflicts`. */
export function rebaseReviewFormValues(values: ReviewFormValues, latestRows: Performance[]): ReviewFormValues {
  const { rows, conflicts } = applyRowChanges(latestRows, buildRowChanges(values.baseRows, values.rows));
  return {
    ...values,
    baseRows: latestRows,
    rows: sortPerformances(rows),
    conflicts: [...values.conflicts, ...conflicts],
  };
}

export function toAcceptanceInput(
  { id, competition }: ContributionReview,
  { kind, baseRows, rows, expectedCreatedAt, conflicts, ...fields }: ReviewFormValues,
): AcceptanceInput {
  return {
    contributionId: id,
    expectedCreatedAt,
    kind,
    competitionId: competition?.id ?? null,
    newCompetition: competition === null ? fields : null,
    changes: buildRowChangesInput(baseRows, rows),
  };
}
