import { CompetitionFields, type FieldChange, type PerformanceChange } from '@wind-band/contract/competitions';
import {
  hasSameGroups,
  Outcome,
  PERFORMANCE_FIELD_NAMES,
  type PerformanceFields,
  type PerformanceInput,
} from '@wind-band/contract/performances';

export type PerformanceRow = PerformanceInput & { id: string };
type DatedFields = CompetitionFields & { hasDate: boolean };
type PerformanceVersion = NonNullable<PerformanceChange['after']>;

export const COMPETITION_FIELD_NAMES = CompetitionFields.props.map((property) => property.key);
const OUTCOME_FIELD_NAMES = Outcome.props.map((property) => property.key);
const ADVANCEMENT_FIELD_NAMES = ['representative', 'runnerUp'] as const;

function hasDifference(
  before: PerformanceVersion,
  after: PerformanceVersion,
  fields: (keyof PerformanceFields)[],
): boolean {
  return fields.some((field) => before[field] !== after[field]) || !hasSameGroups(before, after);
}

/** Lists the added and changed rows in the sequence of `rowsAfter`, then the removed rows. */
export function listPerformanceChanges(rowsBefore: PerformanceRow[], rowsAfter: PerformanceRow[]): PerformanceChange[] {
  const beforeById = new Map(rowsBefore.map((row) => [row.id, row]));
  const afterById = new Map(rowsAfter.map((row) => [row.id, row]));

  return [...new Set([...afterById.keys(), ...beforeById.keys()])]
    .map((id) => ({ performanceId: id, before: beforeById.get(id) ?? null, after: afterById.get(id) ?? null }))
    .filter(
      ({ before, after }) => before === null || after === null || hasDifference(before, after, PERFORMANCE_FIELD_NAMES),
    );
}

/** An unknown date is empty, like any other missing value. */
function formatField(fields: DatedFields, field: keyof CompetitionFields): string {
  return field === 'date' && !fields.hasDate ? '' : String(fields[field] ?? '');
}

export function listFieldChanges(before: DatedFields | undefined, after: DatedFields): FieldChange[] {
  return COMPETITION_FIELD_NAMES.map((field) => ({
    field,
    before: before === undefined ? '' : formatField(before, field),
    after: formatField(after, field),
  })).filter((change) => change.before !== change.after);
}

/** Followers are notified of a new row and of a changed award, advancement or group, but not of a spelling fix. */
export function isNotifiedChange({ before, after }: PerformanceChange): boolean {
  return after !== null && (before === null || hasDifference(before, after, OUTCOME_FIELD_NAMES));
}

/** Lists the fields of an outcome that readers have been told. Advancement can be published before the award. */
export function listAnnouncedFields(outcome: Outcome): (keyof Outcome)[] {
  return outcome.award === 'pending' ? ADVANCEMENT_FIELD_NAMES.filter((field) => outcome[field]) : OUTCOME_FIELD_NAMES;
}

/** A correction changes or removes an outcome that was published. Filling in a pending award is not one. */
export function isCorrection({ before, after }: PerformanceChange): boolean {
  if (before === null) return false;
  const announcedFields = listAnnouncedFields(before);
  return announcedFields.length > 0 && (after === null || hasDifference(before, after, announcedFields));
}
