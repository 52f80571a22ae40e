import { CompetitionFields, type CompetitionSaveInput, type CompetitionStatus } from '@wind-band/contract/competitions';
import {
  BLANK_PERFORMANCE_FIELDS,
  toPerformanceInput,
  type EditablePerformance,
} from '@wind-band/contract/performances';
import { type } from '@wind-band/contract/schema';

/** The form holds the id and revision too, so that a restored draft is saved against the revision it began from. */
export const CompetitionFormValues = CompetitionFields.merge({
  competitionId: 'string',
  expectedRevision: 'number',
  // Each row is validated in its own sheet.
  performances: type('object[]').as<EditablePerformance[]>(),
});
export type CompetitionFormValues = typeof CompetitionFormValues.infer;

export function toSaveInput(values: CompetitionFormValues, status: CompetitionStatus): CompetitionSaveInput {
  return { ...values, status, performances: values.performances.map(toPerformanceInput) };
}

/** Returns an empty row that continues the block and order of `previousRow`. */
export function createNextPerformance(previousRow: EditablePerformance | undefined): EditablePerformance {
  return {
    ...BLANK_PERFORMANCE_FIELDS,
    id: null,
    groups: [],
    groupName: '',
    order: previousRow?.order === null ? null : (previousRow?.order ?? 0) + 1,
    blockLabel: previousRow?.blockLabel ?? null,
  };
}
