import { CompetitionFields } from '@wind-band/contract/competitions';
import type { AcceptanceInput, ContributionReview } from '@wind-band/contract/contributions';
import { sortPerformances } from '@wind-band/contract/performances';
import { buildRowChangesInput } from '@wind-band/contract/row-changes';
import { createEmptyReport, RowFormValues } from '../row-form-values';

export const ReviewFormValues = RowFormValues.merge(CompetitionFields);
export type ReviewFormValues = typeof ReviewFormValues.infer;

/** `photoSourceNote` is the source that a new competition names if the contribution has a photo. */
export function createInitialValues(review: ContributionReview, photoSourceNote: string): ReviewFormValues {
  const { competition, reportedCompetition, sourceImage, sourceUrl, kind, proposedRows } = review;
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
  };
}

export function toAcceptanceInput(
  { id, competition }: ContributionReview,
  { kind, baseRows, rows, ...fields }: ReviewFormValues,
): AcceptanceInput {
  return {
    contributionId: id,
    kind,
    competitionId: competition?.id ?? null,
    newCompetition: competition === null ? fields : null,
    changes: buildRowChangesInput(baseRows, rows),
  };
}
