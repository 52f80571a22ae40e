import type { Competition } from '@wind-band/contract/competitions';
import { ContributionFields, ReportedCompetition } from '@wind-band/contract/contributions';
import { FormImage } from '../../media/form-image';
import { createEmptyReport, RowFormValues } from '../row-form-values';

export const ContributionFormValues = RowFormValues.merge(ContributionFields).merge({
  photos: FormImage.array().atMostLength(1),
});
export type ContributionFormValues = typeof ContributionFormValues.infer;

/** `competition` is null for the report of one that is not listed. */
export function createInitialValues(contributionId: string, competition: Competition | null): ContributionFormValues {
  const rows = competition?.performances ?? [];
  return {
    ...(competition === null ? createEmptyReport() : ReportedCompetition.assert(competition)),
    contributionId,
    kind: 'result',
    baseRows: rows,
    rows,
    photos: [],
    sourceUrl: null,
    note: '',
  };
}
